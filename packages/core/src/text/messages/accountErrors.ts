import { defineMessages } from '../defineMessages';

export const accountErrorText = defineMessages('accountErrors', {
  wrongCode: { en: 'The code is not right', msa: 'الرمز غير صحيح', ae: 'الرمز مب صح' },
  codeExpired: {
    en: 'The code no longer works. A new one is needed',
    msa: 'لم يعد الرمز صالحًا. يلزم طلب رمز جديد',
    ae: 'هالرمز ما عاد يشتغل. نبا رمز يديد',
  },
  mailFailed: {
    en: 'The mail could not be sent. Trying again shortly may work',
    msa: 'تعذّر إرسال البريد. يمكن إعادة المحاولة بعد قليل',
    ae: 'ما قدرنا نطرّش الإيميل. نجرّب عقب شوي',
  },
  providerRefused: {
    en: 'The sign-in could not be confirmed',
    msa: 'تعذّر التحقق من تسجيل الدخول',
    ae: 'ما قدرنا نتأكد من تسجيل الدخول',
  },
  providerUnreachable: {
    en: 'The sign-in provider does not answer now',
    msa: 'خدمة تسجيل الدخول لا تستجيب الآن',
    ae: 'خدمة الدخول ما ترد الحين',
  },
});
