import { defineMessages } from '../defineMessages';

export const widgetText = defineMessages('widgets', {
  suggestion: {
    en: 'What shall we brew?',
    msa: 'ماذا نحضّر؟',
    ae: 'شو نسوّي؟',
    gulf: 'شنو نسوّي؟',
  },
  lastDose: { en: 'Last dose', msa: 'آخر مقدار', ae: 'آخر وزنة', gulf: 'آخر وزنة' },
  quickTimer: { en: 'Quick timer', msa: 'مؤقّت سريع', ae: 'مؤقّت عالسريع', gulf: 'مؤقّت سريع' },
  amounts: {
    en: '{tea} g of tea and {sugar} g of sugar for {water} ml',
    msa: '{tea} غ شاي و{sugar} غ سكر لكل {water} مل',
    ae: '{tea} غ چاي و{sugar} غ شكر حق {water} مل',
    gulf: '{tea} غ شاهي و{sugar} غ سكر حق {water} مل',
  },
  start: {
    en: 'Start {time}',
    msa: 'بدء {time}',
    ae: 'نخدّره {time}',
    gulf: 'نخدّره {time}',
  },
  empty: {
    en: 'No tea yet',
    msa: 'لا يوجد شاي بعد',
    ae: 'ما شي چاي للحين',
    gulf: 'ما في شاهي للحين',
  },
  locked: { en: 'With premium', msa: 'مع الاشتراك المميّز', formal: true },
  lockedHint: { en: 'See the plans', msa: 'عرض الخطط', formal: true },
  doseGone: {
    en: 'That dose is no longer in the book.',
    msa: 'لم يعد هذا المقدار في الدفتر.',
    ae: 'هالوزنة مب موجودة في الدفتر الحين.',
    gulf: 'هالوزنة مو موجودة في الدفتر الحين.',
  },
});
