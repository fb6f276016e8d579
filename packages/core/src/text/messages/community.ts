import { defineMessages } from '../defineMessages';

export const communityText = defineMessages('community', {
  guestsRead: {
    en: 'Anyone can read here. Sharing and rating need an account.',
    msa: 'التصفح متاح للجميع. المشاركة والتقييم يحتاجان إلى حساب.',
    ae: 'الكل يروم يشوف. المشاركة والتقييم يبالهم حساب.',
  },
  emptyTitle: { en: 'No brands yet', msa: 'لا توجد علامات بعد', ae: 'ما شي ماركات لين الحين' },
  emptyBody: {
    en: 'The first tea here could be yours. It appears after review.',
    msa: 'لنبدأ بأول شاي هنا. يظهر للجميع بعد المراجعة.',
    ae: 'خلّنا نبدا بأول چاي في الميلس. بيبيّن للكل عقب المراجعة.',
  },
  addTea: { en: 'Add a tea', msa: 'إضافة شاي', ae: 'إضافة چاي' },
  noTypes: {
    en: 'This brand has no types yet',
    msa: 'لا توجد أنواع لهذه العلامة بعد',
    ae: 'هالماركة بعدها بدون أنواع',
  },
  noDoses: {
    en: 'There are no shared doses of this type',
    msa: 'لا توجد مقادير منشورة لهذا النوع',
    ae: 'ما شي وزنات حق هالنوع',
  },
  howToShare: {
    en: 'A dose is shared from its page in the Dose Book.',
    msa: 'يمكن مشاركة أي مقدار من صفحته في دفتر المقادير.',
    ae: 'نروم نشارك أي وزنة من صفحتها في دفتر الوزنات.',
  },
  unrated: { en: 'Not rated yet', msa: 'لم يُقيَّم بعد', ae: 'محد قيّمه لين الحين' },
  average: {
    en: '{average} of 5, from {count} ratings',
    msa: {
      zero: '{average} من 5 (بلا تقييمات)',
      one: '{average} من 5 (تقييم واحد)',
      two: '{average} من 5 (تقييمان)',
      few: '{average} من 5 ({count} تقييمات)',
      many: '{average} من 5 ({count} تقييمًا)',
      other: '{average} من 5 ({count} تقييم)',
    },
    ae: {
      zero: '{average} من 5 (بدون تقييمات)',
      one: '{average} من 5 (تقييم واحد)',
      two: '{average} من 5 (تقييمين)',
      few: '{average} من 5 ({count} تقييمات)',
      many: '{average} من 5 ({count} تقييم)',
      other: '{average} من 5 ({count} تقييم)',
    },
  },
  rate: { en: 'Rate this type', msa: 'تقييم النوع', ae: 'تقييم هالنوع' },
  myRating: {
    en: 'My rating: {stars} of 5',
    msa: 'تقييمي: {stars} من 5',
    ae: 'تقييمي: {stars} من 5',
  },
  stars: {
    en: '{count} stars',
    msa: {
      zero: 'بلا نجوم',
      one: 'نجمة واحدة',
      two: 'نجمتان',
      few: '{count} نجوم',
      many: '{count} نجمة',
      other: '{count} نجمة',
    },
    ae: {
      zero: 'بدون نجوم',
      one: 'نجمة وحدة',
      two: 'نجمتين',
      few: '{count} نجوم',
      many: '{count} نجمة',
      other: '{count} نجمة',
    },
  },
  afterBrewing: {
    en: 'Stars are for those who have brewed it.',
    msa: 'التقييم لمن حضّر هذا النوع.',
    ae: 'التقييم حق اللي سوّوه وذاقوه.',
  },
  saveToBook: { en: 'Save to my book', msa: 'حفظ في دفتري', ae: 'حفظ في دفتري' },
  inMyBook: { en: 'Saved in my book', msa: 'محفوظ في دفتري', ae: 'محفوظة في دفتري' },
});
