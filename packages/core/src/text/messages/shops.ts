import { defineMessages } from '../defineMessages';

export const shopText = defineMessages('shops', {
  map: { en: 'Map', msa: 'الخريطة', ae: 'الخريطة' },
  list: { en: 'List', msa: 'القائمة', ae: 'القايمة' },
  country: { en: 'Country', msa: 'الدولة', ae: 'الدولة' },
  AE: { en: 'The UAE', msa: 'الإمارات', ae: 'الإمارات' },
  SA: { en: 'Saudi Arabia', msa: 'السعودية', ae: 'السعودية' },
  KW: { en: 'Kuwait', msa: 'الكويت', ae: 'الكويت' },
  QA: { en: 'Qatar', msa: 'قطر', ae: 'قطر' },
  BH: { en: 'Bahrain', msa: 'البحرين', ae: 'البحرين' },
  OM: { en: 'Oman', msa: 'عُمان', ae: 'عُمان' },
  comingSoon: {
    en: 'Coming soon to {country}',
    msa: 'قريبًا في {country}',
    ae: 'جريب في {country}',
    gulf: 'قريب في {country}',
  },
  onlyEmirates: {
    en: 'For now the shops are in the UAE only.',
    msa: 'المتاجر متاحة حاليًا في الإمارات فقط.',
    ae: 'الحين عندنا محلات الإمارات بس.',
  },
  seeEmirates: { en: "See the UAE's shops", msa: 'عرض متاجر الإمارات', ae: 'نشوف محلات الإمارات' },
  emptyTitle: { en: 'No places yet', msa: 'لا توجد أماكن بعد', ae: 'بعده ما شي أماكن' },
  noneOfKind: {
    en: 'No places of this kind yet',
    msa: 'لا توجد أماكن من هذا النوع بعد',
    ae: 'بعده ما شي أماكن من هالنوع',
  },
  emptyBody: {
    en: "Let's suggest the first: it shows here once it is reviewed.",
    msa: 'لنقترح أول مكان، وسيظهر هنا بعد مراجعته.',
    ae: 'خلّنا نقترح أول مكان، وبيطلع هني عقب المراجعة.',
  },
  unasked: {
    en: 'Sorted by name. Location is used on this device only, and is never stored or sent.',
    msa: 'الترتيب حسب الاسم. يُستخدم الموقع على الجهاز فقط، ولا يُحفظ ولا يُرسل.',
    formal: true,
  },
  refused: {
    en: 'Sorted by name, because location is not allowed. The settings of the phone or browser can allow it.',
    msa: 'الترتيب حسب الاسم لأن إذن الموقع مغلق. يمكن فتحه من إعدادات الهاتف أو المتصفح.',
    ae: 'الترتيب حسب الاسم لأن إذن الموقع مسكّر. نقدر نفتحه من إعدادات التلفون أو المتصفح.',
  },
  unavailable: {
    en: 'Sorted by name, because the device could not tell where it is.',
    msa: 'الترتيب حسب الاسم لأن الجهاز لم يتمكن من تحديد موقعه.',
    ae: 'الترتيب حسب الاسم لأن الجهاز ما عرف وين مكانه.',
  },
  nearestFirst: { en: 'Sort by nearest', msa: 'الترتيب حسب الأقرب', ae: 'نرتّب حسب الأقرب' },
  openSettings: { en: 'Open settings', msa: 'فتح الإعدادات', ae: 'نفتح الإعدادات' },
  placesHere: {
    en: '{count} places here',
    msa: {
      zero: 'لا أماكن هنا',
      one: 'مكان واحد هنا',
      two: 'مكانان هنا',
      few: '{count} أماكن هنا',
      many: '{count} مكانًا هنا',
      other: '{count} مكان هنا',
    },
    ae: {
      zero: 'ما شي أماكن هني',
      one: 'مكان واحد هني',
      two: 'مكانين هني',
      few: '{count} أماكن هني',
      many: '{count} مكان هني',
      other: '{count} مكان هني',
    },
  },
});
