import { defineMessages } from '../defineMessages';

export const onboardingText = defineMessages('onboarding', {
  welcome: {
    en: 'Welcome',
    msa: { neutral: 'أهلًا وسهلًا', woman: 'أهلًا بكِ', man: 'أهلًا بكَ' },
    ae: { neutral: 'مرحبا الساع', woman: 'مرحبا الساع، حيّاج', man: 'مرحبا الساع، حيّاك' },
    gulf: { neutral: 'يا هلا', woman: 'يا هلا، حيّاج', man: 'يا هلا، حيّاك' },
  },
  promise: {
    en: 'Tea that is right every time, for any amount of water',
    msa: 'شاي مضبوط في كل مرة، لأي كمية من الماء',
    ae: 'چاي مضبوط كل مرة، من الاستكانة لين الدلّة',
    gulf: 'شاهي مضبوط كل مرة، من الاستكانة للترمس',
  },
  locationTitle: { en: 'Location is optional', msa: 'الموقع اختياري', formal: true },
  locationBody: {
    en: 'It only sorts shops on this device, and is never stored or sent.',
    msa: 'يُستخدم على الجهاز فقط لترتيب المتاجر، ولا يُحفظ ولا يُرسل.',
    formal: true,
  },
  accountTitle: { en: 'No account is needed', msa: 'لا حاجة إلى حساب', formal: true },
  accountBody: {
    en: 'Without one, your data stays on this device. No ads and no tracking.',
    msa: 'من دونه تبقى بياناتك على هذا الجهاز. لا إعلانات ولا تتبّع.',
    formal: true,
  },
  begin: { en: 'Let us begin', msa: 'لنبدأ', ae: 'يلا نسوّي چاي', gulf: 'يلا نسوّي شاهي' },
});
