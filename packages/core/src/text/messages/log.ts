import { defineMessages } from '../defineMessages';

export const logText = defineMessages('log', {
  allTypes: { en: 'All types', msa: 'جميع الأنواع', ae: 'كل الأنواع' },
  emptyTitle: {
    en: 'No brews yet',
    msa: 'لا تحضيرات بعد',
    ae: 'بعدنا ما سوّينا شي',
    gulf: 'للحين ما سوّينا شي',
  },
  emptyBody: {
    en: 'Each pot is written here when its timer ends.',
    msa: 'يُسجَّل هنا كل إبريق عند انتهاء مؤقّته.',
    ae: 'كل غوري يخدر بنكتبه هني.',
    gulf: 'كل إبريق يخدر بنكتبه هنا.',
  },
  lockedTitle: {
    en: 'The log is part of Premium',
    msa: 'السجل من مزايا الاشتراك المميّز',
    formal: true,
  },
  lockedBody: {
    en: 'Every brew is recorded all the same, and can be exported free from Settings.',
    msa: 'تُسجَّل كل تحضيرة في جميع الأحوال، ويمكن تصديرها مجانًا من الإعدادات.',
    formal: true,
  },
  unlock: { en: 'Unlock the log', msa: 'فتح السجل بالاشتراك', formal: true },
  unrated: { en: 'Not rated', msa: 'بلا تقييم', ae: 'ما قيّمناها', gulf: 'ما قيّمناها' },
  rate: { en: 'Rate this brew', msa: 'تقييم هذه التحضيرة', ae: 'نقيّمها الحين' },
  water: { en: 'Water', msa: 'الماء', ae: 'الماي', gulf: 'الماي' },
  milk: { en: 'Milk', msa: 'الحليب', ae: 'الحليب' },
  steeped: { en: 'Steeped for', msa: 'مدة النقع', ae: 'الخدرة', gulf: 'الخدرة' },
  planned: { en: 'The dose’s own time', msa: 'مدة المقدار', ae: 'وقت الوزنة', gulf: 'وقت الوزنة' },
  rating: { en: 'Rating', msa: 'التقييم', ae: 'التقييم' },
});

export const logColumnText = defineMessages('logColumns', {
  date: { en: 'Date', msa: 'التاريخ', ae: 'التاريخ' },
  teaG: { en: 'Tea (g)', msa: 'الشاي (غ)', ae: 'الچاي (غ)', gulf: 'الشاهي (غ)' },
  sugarG: { en: 'Sugar (g)', msa: 'السكر (غ)', ae: 'الشكر (غ)' },
  milkMl: { en: 'Milk (ml)', msa: 'الحليب (مل)', ae: 'الحليب (مل)' },
  steepSec: { en: 'Steep (s)', msa: 'النقع (ث)', ae: 'الخدرة (ث)', gulf: 'الخدرة (ث)' },
  yes: { en: 'Yes', msa: 'نعم', ae: 'هيه', gulf: 'إي' },
});
