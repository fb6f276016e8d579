import { defineMessages } from '../defineMessages';

/** What can go wrong with any call. A message's name is its error code. */
export const apiErrorText = defineMessages('apiErrors', {
  offline: { en: 'No connection', msa: 'لا يوجد اتصال', ae: 'ما شي اتصال' },
  timedOut: {
    en: 'The server took too long to answer',
    msa: 'تأخر الخادم في الرد',
    ae: 'السيرفر وايد تأخر في الرد',
  },
  noServer: {
    en: 'This copy of the app has no server',
    msa: 'هذه النسخة من التطبيق غير مرتبطة بخادم',
    ae: 'هالنسخة من التطبيق مب مربوطة بسيرفر',
  },
  unauthorized: {
    en: 'Signing in is needed',
    msa: 'يلزم تسجيل الدخول',
    ae: 'لازم نسجّل الدخول أول',
  },
  forbidden: {
    en: 'This is for moderators only',
    msa: 'هذا للمشرفين فقط',
    ae: 'هذا حق المشرفين بس',
  },
  notFound: { en: 'This was not found', msa: 'لم نجد المطلوب', ae: 'ما حصّلنا المطلوب' },
  invalid: {
    en: 'Some of what was sent is not right',
    msa: 'بعض البيانات المرسلة غير صحيح',
    ae: 'شي من البيانات مب صح',
  },
  tooLarge: {
    en: 'What was sent is too large',
    msa: 'البيانات المرسلة أكبر من الحد المسموح',
    ae: 'اللي طرّشناه وايد كبير',
  },
  tooManyRequests: {
    en: 'Too many requests. Trying again in a minute will work',
    msa: 'الطلبات كثيرة. يمكن إعادة المحاولة بعد دقيقة',
    ae: 'الطلبات وايد. نجرّب عقب دقيقة',
  },
  dailyLimit: {
    en: "Today's limit is reached. It starts again tomorrow",
    msa: 'بلغنا الحد اليومي. يمكن إعادة المحاولة غدًا',
    ae: 'وصلنا حدّ اليوم. نجرّب باجر',
  },
  deviceError: {
    en: 'Something went wrong on this device',
    msa: 'حدث خلل في هذا الجهاز',
    ae: 'استوى خلل في هالجهاز',
  },
  serverError: {
    en: 'Something went wrong on the server',
    msa: 'حدث خلل في الخادم',
    ae: 'استوى خلل في السيرفر',
  },
});
