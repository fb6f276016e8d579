import { defineMessages } from '../defineMessages';

export const submissionText = defineMessages('submissions', {
  submit: { en: 'Submit to community', msa: 'إرسال إلى المجتمع', ae: 'مشاركة ويا الميلس' },
  whatIsShared: {
    en: 'After review, the brand, type and amounts are published with my display name. The dose’s label and note stay private.',
    msa: 'بعد المراجعة تُنشر العلامة والنوع والمقادير مع اسمي الظاهر. اسم المقدار والملاحظة لا يُنشران.',
    formal: true,
  },
  send: { en: 'Send for review', msa: 'إرسال للمراجعة', ae: 'تطريش للمراجعة' },
  mine: { en: 'My submissions', msa: 'مشاركاتي', ae: 'مشاركاتي' },
  none: { en: 'I have submitted nothing yet', msa: 'لم أشارك بشيء بعد', ae: 'بعدني ما شاركت بشي' },
  brand: { en: 'Brand', msa: 'علامة', ae: 'ماركة' },
  type: { en: 'Type', msa: 'نوع', ae: 'نوع' },
  dose: { en: 'Dose', msa: 'مقدار', ae: 'وزنة' },
  place: { en: 'Shop or event', msa: 'متجر أو فعالية', ae: 'محل أو فعالية' },
  name: { en: 'Display name', msa: 'اسم ظاهر', ae: 'اسم في الميلس' },
  user: { en: 'Account', msa: 'حساب', ae: 'حساب' },
  unsent: { en: 'Not sent yet', msa: 'لم تُرسل بعد', ae: 'بعدها ما تطرّشت' },
  pending: { en: 'Pending', msa: 'قيد المراجعة', ae: 'نتريّا المراجعة' },
  published: { en: 'Published', msa: 'مشاركة منشورة', ae: 'مشاركة منشورة' },
  hidden: {
    en: 'Hidden after reports',
    msa: 'مشاركة مخفية بعد بلاغات',
    ae: 'مشاركة مخفية عقب بلاغات',
  },
  rejected: { en: 'Rejected', msa: 'مشاركة مرفوضة', ae: 'مشاركة مرفوضة' },
  moderatorSaid: {
    en: 'The moderator’s reason: {reason}',
    msa: 'ردّ الإشراف: {reason}',
    ae: 'ردّ المشرفين: {reason}',
  },
  withdraw: { en: 'Withdraw', msa: 'سحب المشاركة', formal: true },
  withdrawBody: {
    en: 'This submission is deleted. The dose in my book stays.',
    msa: 'تُحذف هذه المشاركة، ويبقى المقدار في دفتري.',
    formal: true,
  },
  moderation: { en: 'Moderation', msa: 'الإشراف', ae: 'الإشراف' },
});
