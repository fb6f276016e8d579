import { defineMessages } from '../defineMessages';

export const tasteText = defineMessages('taste', {
  howWasIt: {
    en: 'How was the tea?',
    msa: 'كيف كان الشاي؟',
    ae: 'كيف طلع الچاي؟',
    gulf: 'شلون طلع الشاهي؟',
  },
  noRating: {
    en: 'Leave this brew unrated',
    msa: 'ترك التحضيرة بلا تقييم',
    ae: 'نخلّيها بدون تقييم',
    gulf: 'نخلّيها بدون تقييم',
  },
  steep: { en: 'Steep', msa: 'النقع', ae: 'الخدرة', gulf: 'الخدرة' },
  steepFor: { en: 'Steep {time}', msa: 'النقع {time}', ae: 'الخدرة {time}', gulf: 'الخدرة {time}' },
  changed: {
    en: 'The dose is now: {values}',
    msa: 'صار المقدار: {values}',
    ae: 'الوزنة الحين: {values}',
    gulf: 'صارت الوزنة: {values}',
  },
  undo: { en: 'Undo', msa: 'تراجع', ae: 'نردّها', gulf: 'نرجّعها' },
  undoLastChange: {
    en: 'Undo the last change',
    msa: 'التراجع عن آخر تغيير',
    ae: 'نردّها مثل قبل آخر تغيير',
    gulf: 'نرجّعها مثل قبل آخر تغيير',
  },
  undone: {
    en: 'The dose is as it was, and that rating is forgotten',
    msa: 'عاد المقدار كما كان، ولن يُحتسب ذلك التقييم.',
    ae: 'ردّت الوزنة مثل أول، وهذاك التقييم ما ينحسب.',
    gulf: 'رجعت الوزنة مثل أول، وذاك التقييم ما ينحسب.',
  },
});
