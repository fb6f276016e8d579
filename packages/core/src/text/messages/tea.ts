import { defineMessages } from '../defineMessages';

export const teaText = defineMessages('tea', {
  tea: { en: 'Tea', msa: 'الشاي', ae: 'الچاي', gulf: 'الشاهي' },
  sugar: { en: 'Sugar', msa: 'السكر', ae: 'الشكر', gulf: 'السكر' },
  brand: { en: 'Brand', msa: 'العلامة', ae: 'الماركة', gulf: 'الماركة' },
  type: { en: 'Type', msa: 'النوع', ae: 'النوع', gulf: 'النوع' },
  dose: { en: 'Dose', msa: 'المقدار', ae: 'الوزنة', gulf: 'الوزنة' },
  numberedDose: {
    en: 'Dose {number}',
    msa: 'المقدار {number}',
    ae: 'الوزنة {number}',
    gulf: 'الوزنة {number}',
  },
  teaPerLitre: {
    en: 'Tea {amount} g/L',
    msa: 'الشاي {amount} غ/لتر',
    ae: 'الچاي {amount} غ/لتر',
    gulf: 'الشاهي {amount} غ/لتر',
  },
  sugarPerLitre: {
    en: 'Sugar {amount} g/L',
    msa: 'السكر {amount} غ/لتر',
    ae: 'الشكر {amount} غ/لتر',
    gulf: 'السكر {amount} غ/لتر',
  },
  milkPerLitre: {
    en: 'Milk {amount} ml/L',
    msa: 'الحليب {amount} مل/لتر',
    ae: 'الحليب {amount} مل/لتر',
    gulf: 'الحليب {amount} مل/لتر',
  },
  milkAmount: {
    en: 'Milk {amount} ml',
    msa: 'الحليب {amount} مل',
    ae: 'الحليب {amount} مل',
    gulf: 'الحليب {amount} مل',
  },
  noSugar: { en: 'No sugar', msa: 'بلا سكر', ae: 'بدون شكر', gulf: 'بدون سكر' },
});
