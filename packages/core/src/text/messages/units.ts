import { defineMessages } from '../defineMessages';

const minutesInDialect = {
  zero: '{count} دقيقة',
  one: 'دقيقة',
  two: 'دقيقتين',
  few: '{count} دقايق',
  many: '{count} دقيقة',
  other: '{count} دقيقة',
} as const;
const secondsInDialect = {
  zero: '{count} ثانية',
  one: 'ثانية',
  two: 'ثانيتين',
  few: '{count} ثواني',
  many: '{count} ثانية',
  other: '{count} ثانية',
} as const;
const hoursInDialect = {
  zero: '{count} ساعة',
  one: 'ساعة',
  two: 'ساعتين',
  few: '{count} ساعات',
  many: '{count} ساعة',
  other: '{count} ساعة',
} as const;
const cubesInDialect = {
  zero: '{count} مكعب',
  one: 'مكعب',
  two: 'مكعبين',
  few: '{count} مكعبات',
  many: '{count} مكعب',
  other: '{count} مكعب',
} as const;
const bagsInDialect = {
  zero: '{count} كيس',
  one: 'كيس',
  two: 'كيسين',
  few: '{count} أكياس',
  many: '{count} كيس',
  other: '{count} كيس',
} as const;

const standardMinutes = { ...minutesInDialect, few: '{count} دقائق' } as const;
const standardSeconds = { ...secondsInDialect, few: '{count} ثوانٍ' } as const;

export const unitText = defineMessages('units', {
  grams: { en: '{amount} g', msa: '{amount} غ', ae: '{amount} غ', gulf: '{amount} غ' },
  gramsPerLitre: {
    en: '{amount} g/L',
    msa: '{amount} غ/لتر',
    ae: '{amount} غ/لتر',
    gulf: '{amount} غ/لتر',
  },
  millilitres: { en: '{amount} ml', msa: '{amount} مل', ae: '{amount} مل', gulf: '{amount} مل' },
  gram: { en: 'g (beside a number)', msa: 'غ', ae: 'غ', gulf: 'غ' },
  millilitre: { en: 'ml (beside a number)', msa: 'مل', ae: 'مل', gulf: 'مل' },

  hours: {
    en: '{count} hours',
    msa: { ...hoursInDialect, two: 'ساعتان' },
    ae: hoursInDialect,
    gulf: hoursInDialect,
  },
  minutes: {
    en: '{count} minutes',
    msa: { ...standardMinutes, two: 'دقيقتان' },
    ae: minutesInDialect,
    gulf: minutesInDialect,
  },
  seconds: {
    en: '{count} seconds',
    msa: { ...standardSeconds, two: 'ثانيتان' },
    ae: secondsInDialect,
    gulf: secondsInDialect,
  },
  hoursGoverned: {
    en: '{count} hours (after a preposition or verb)',
    msa: hoursInDialect,
    ae: hoursInDialect,
    gulf: hoursInDialect,
  },
  minutesGoverned: {
    en: '{count} minutes (after a preposition or verb)',
    msa: standardMinutes,
    ae: minutesInDialect,
    gulf: minutesInDialect,
  },
  secondsGoverned: {
    en: '{count} seconds (after a preposition or verb)',
    msa: standardSeconds,
    ae: secondsInDialect,
    gulf: secondsInDialect,
  },

  teaspoons: {
    en: '{count} teaspoons',
    msa: {
      zero: '{count} ملعقة صغيرة',
      one: 'ملعقة صغيرة',
      two: 'ملعقتان صغيرتان',
      few: '{count} ملاعق صغيرة',
      many: '{count} ملعقة صغيرة',
      other: '{count} ملعقة صغيرة',
    },
    ae: {
      zero: '{count} قفشة',
      one: 'قفشة',
      two: 'قفشتين',
      few: '{count} قفشات',
      many: '{count} قفشة',
      other: '{count} قفشة',
    },
    gulf: {
      zero: '{count} ملعقة',
      one: 'ملعقة',
      two: 'ملعقتين',
      few: '{count} ملاعق',
      many: '{count} ملعقة',
      other: '{count} ملعقة',
    },
  },
  tablespoons: {
    en: '{count} tablespoons',
    msa: {
      zero: '{count} ملعقة كبيرة',
      one: 'ملعقة كبيرة',
      two: 'ملعقتان كبيرتان',
      few: '{count} ملاعق كبيرة',
      many: '{count} ملعقة كبيرة',
      other: '{count} ملعقة كبيرة',
    },
    ae: {
      zero: '{count} قفشة عودة',
      one: 'قفشة عودة',
      two: 'قفشتين كبار',
      few: '{count} قفشات كبار',
      many: '{count} قفشة عودة',
      other: '{count} قفشة عودة',
    },
    gulf: {
      zero: '{count} ملعقة كبيرة',
      one: 'ملعقة كبيرة',
      two: 'ملعقتين كبار',
      few: '{count} ملاعق كبار',
      many: '{count} ملعقة كبيرة',
      other: '{count} ملعقة كبيرة',
    },
  },
  cubes: {
    en: '{count} sugar cubes',
    msa: { ...cubesInDialect, two: 'مكعبان', many: '{count} مكعبًا' },
    ae: cubesInDialect,
    gulf: cubesInDialect,
  },
  bags: {
    en: '{count} tea bags',
    msa: { ...bagsInDialect, two: 'كيسان', many: '{count} كيسًا' },
    ae: bagsInDialect,
    gulf: bagsInDialect,
  },

  half: { en: 'half a {unit}', msa: 'نصف {unit}', ae: 'نص {unit}', gulf: 'نص {unit}' },
  underHalf: {
    en: 'less than half a {unit}',
    msa: 'أقل من نصف {unit}',
    ae: 'أقل من نص {unit}',
    gulf: 'أقل من نص {unit}',
  },
  andHalf: {
    en: '{whole} and a half',
    msa: '{whole} ونصف',
    ae: '{whole} ونص',
    gulf: '{whole} ونص',
  },
  andQuarter: {
    en: '{whole} and a quarter',
    msa: '{whole} وربع',
    ae: '{whole} وربع',
    gulf: '{whole} وربع',
  },
  and: {
    en: '{first} and {second}',
    msa: '{first} و{second}',
    ae: '{first} و{second}',
    gulf: '{first} و{second}',
  },
  or: { en: 'or {other}', msa: 'أو {other}', ae: 'أو {other}', gulf: 'أو {other}' },
  range: {
    en: 'from {from} to {to}',
    msa: 'من {from} إلى {to}',
    ae: 'من {from} لين {to}',
    gulf: 'من {from} إلى {to}',
  },
});
