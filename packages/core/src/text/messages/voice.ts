import { defineMessages } from '../defineMessages';

export const voiceText = defineMessages('voice', {
  language: { en: 'Language', msa: 'اللغة واللهجة', ae: 'بأي لهجة نرمس؟', gulf: 'بأي لهجة نسولف؟' },
  ae: { en: 'Emirati', msa: 'الإماراتية', ae: 'إماراتي', gulf: 'إماراتي' },
  msa: { en: 'Standard Arabic', msa: 'العربية الفصحى', ae: 'فصحى', gulf: 'فصحى' },
  gulf: {
    en: 'Gulf (experimental)',
    msa: 'الخليجية (تجريبية)',
    ae: 'خليجي (تجريبي)',
    gulf: 'خليجي (تجريبي)',
  },
  sample: {
    en: 'The tea is ready. Shall we pour it now? (a sample of the voice)',
    msa: {
      neutral: 'الشاي جاهز. أنسكبه الآن؟',
      woman: 'الشاي جاهز. أتريدين سكبه الآن؟',
      man: 'الشاي جاهز. أتريد سكبه الآن؟',
    },
    ae: {
      neutral: 'الچاي زاهب. نصبّه الحين؟',
      woman: 'الچاي زاهب. تبين تصبّينه الحين؟',
      man: 'الچاي زاهب. تبا تصبّه الحين؟',
    },
    gulf: {
      neutral: 'الشاهي جاهز. نصبّه الحين؟',
      woman: 'الشاهي جاهز. تبين تصبّينه الحين؟',
      man: 'الشاهي جاهز. تبي تصبّه الحين؟',
    },
  },
  address: { en: 'Form of address', msa: 'صيغة المخاطبة', ae: 'صيغة الرمسة', gulf: 'صيغة الكلام' },
  neutral: { en: 'Neutral', msa: 'محايدة', ae: 'للكل', gulf: 'للكل' },
  woman: { en: 'As a woman', msa: 'للمؤنث', ae: 'للمؤنث', gulf: 'للمؤنث' },
  man: { en: 'As a man', msa: 'للمذكر', ae: 'للمذكر', gulf: 'للمذكر' },
  digits: { en: 'Digits', msa: 'شكل الأرقام', ae: 'شكل الأرقام', gulf: 'شكل الأرقام' },
});
