import { defineMessages } from '../defineMessages';

export const reportText = defineMessages('reports', {
  unnamed: { en: 'A tea lover', msa: 'من محبّي الشاي', ae: 'من أهل الچاي' },
  menu: { en: 'Report or block: {name}', msa: 'إبلاغ أو حظر: {name}', ae: 'تبليغ أو حظر: {name}' },
  reportContent: {
    en: 'Report this content',
    msa: 'الإبلاغ عن هذا المحتوى',
    ae: 'تبليغ عن هالمحتوى',
  },
  reportAuthor: {
    en: 'Report the account that posted it',
    msa: 'الإبلاغ عن الحساب الناشر',
    ae: 'تبليغ عن الحساب اللي نشره',
  },
  blockAuthor: {
    en: 'Block the account that posted it',
    msa: 'حظر الحساب الناشر',
    ae: 'حظر الحساب اللي نشره',
  },
  blockBody: {
    en: 'What this account posts will be hidden from me. It is not told. I can undo this in Settings.',
    msa: 'لن يظهر لي ما ينشره هذا الحساب، ولن يُبلَّغ بذلك. يمكن إلغاء الحظر من الإعدادات.',
    ae: 'ما بشوف اللي ينشره هالحساب، وما بيوصله خبر. أروم أشلّ الحظر من الإعدادات.',
  },
  block: { en: 'Block', msa: 'حظر', ae: 'حظر' },
  unblock: { en: 'Unblock', msa: 'إلغاء الحظر', ae: 'فكّ الحظر' },
  blockedList: { en: 'Blocked accounts', msa: 'الحسابات المحظورة', ae: 'الحسابات المحظورة' },
  blockedOn: { en: 'Blocked since {date}', msa: 'محظور منذ {date}', ae: 'محظور من {date}' },
  nobodyBlocked: { en: 'I have blocked nobody', msa: 'لم أحظر أحدًا', ae: 'ما حظرت حد' },
  whereToFind: {
    en: 'Reporting and blocking are under the flag beside each entry.',
    msa: 'الإبلاغ والحظر من زر العلَم بجانب كل مشاركة.',
    ae: 'التبليغ والحظر من زر العلَم اللي عدال كل مشاركة.',
  },
  reason: { en: 'Reason', msa: 'السبب', ae: 'شو السبب؟' },
  send: { en: 'Send the report', msa: 'إرسال البلاغ', ae: 'تطريش البلاغ' },
  mine: { en: 'My reports', msa: 'بلاغاتي', ae: 'بلاغاتي' },
  none: { en: 'I have reported nothing', msa: 'لم أبلّغ عن شيء', ae: 'ما بلّغت عن شي' },
  open: { en: 'Awaiting review', msa: 'قيد المراجعة', ae: 'يتريّا المراجعة' },
  actioned: { en: 'Upheld', msa: 'قُبل البلاغ', ae: 'البلاغ انقبل' },
  dismissed: { en: 'Dismissed', msa: 'رُفض البلاغ', ae: 'البلاغ انرفض' },
});
