import { defineMessages } from '../defineMessages';

export const ratingText = defineMessages('ratings', {
  heavy: { en: 'Heavy', msa: 'ثقيل', ae: 'ثجيل', gulf: 'ثقيل' },
  balanced: { en: 'Balanced', msa: 'متوازن', ae: 'موزون', gulf: 'موزون' },
  light: { en: 'Light', msa: 'خفيف', ae: 'خفيف', gulf: 'خفيف' },
  // Not حلو, which is also praise: someone who liked the tea would lose sugar.
  sweet: { en: 'Too sweet', msa: 'زائد الحلاوة', ae: 'شكره زايد', gulf: 'سكره زايد' },
  justRight: { en: 'Just right', msa: 'مضبوط', ae: 'مضبوط', gulf: 'مضبوط' },
  bitter: { en: 'Bitter', msa: 'مُرّ', ae: 'مُرّ', gulf: 'مُرّ' },
  moreSugar: { en: 'Needs sugar', msa: 'قليل الحلاوة', ae: 'شكره ناقص', gulf: 'سكره ناقص' },
  steepLonger: {
    en: 'Needs a longer steep',
    msa: 'نقعه قصير',
    ae: 'خدرته ناقصة',
    gulf: 'خدرته ناقصة',
  },
  very: {
    en: 'Very {complaint}',
    msa: '{complaint} جدًا',
    ae: '{complaint} وايد',
    gulf: '{complaint} واجد',
  },
});
