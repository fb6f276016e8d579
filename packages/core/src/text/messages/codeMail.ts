import { defineMessages } from '../defineMessages';

export const codeMailText = defineMessages('codeMail', {
  subject: { en: 'Sign-in code', msa: 'رمز تسجيل الدخول', formal: true },
  advice: {
    en: 'This code signs in to the tea app once, within ten minutes. If it was not asked for, this mail can be ignored.',
    msa: 'يصلح هذا الرمز لتسجيل الدخول إلى تطبيق الشاي مرة واحدة خلال عشر دقائق. إن لم يُطلب فيمكن تجاهل هذه الرسالة.',
    formal: true,
  },
});
