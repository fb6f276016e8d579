import { defineMessages } from '../defineMessages';

export const syncText = defineMessages('syncLine', {
  synced: { en: 'Everything is synced', msa: 'اكتملت المزامنة', ae: 'كل شي محفوظ في الحساب' },
  waiting: {
    en: 'Saved on this device, and waiting to sync',
    msa: 'محفوظ على الجهاز، وبانتظار المزامنة',
    ae: 'محفوظ في الجهاز، ونتريّا المزامنة',
  },
  failed: {
    en: 'The sync did not finish. Everything is saved on this device',
    msa: 'لم تكتمل المزامنة. كل شيء محفوظ على الجهاز',
    ae: 'المزامنة ما كملت. كل شي محفوظ في الجهاز',
  },
  lapsed: {
    en: 'The session has ended. Syncing resumes after signing in',
    msa: 'انتهت الجلسة. تعود المزامنة بعد تسجيل الدخول',
    ae: 'الجلسة خلصت. المزامنة ترد عقب تسجيل الدخول',
  },
  progress: {
    en: 'Syncing. Records so far: {moved}',
    msa: 'المزامنة جارية. السجلات حتى الآن: {moved}',
    ae: 'المزامنة شغّالة. السجلات لين الحين: {moved}',
  },
});
