import { defineMessages } from '../defineMessages';

export const kitchenText = defineMessages('kitchen', {
  sugarUnit: {
    en: 'Sugar unit',
    msa: 'وحدة السكر',
    ae: 'بشو نقيس الشكر؟',
    gulf: 'بشنو نقيس السكر؟',
  },
  grams: { en: 'Grams only', msa: 'غرامات فقط', ae: 'غرامات بس', gulf: 'غرامات بس' },
  teaspoons: { en: 'Teaspoon', msa: 'ملعقة صغيرة', ae: 'قفشة', gulf: 'ملعقة' },
  tablespoons: { en: 'Tablespoon', msa: 'ملعقة كبيرة', ae: 'قفشة عودة', gulf: 'ملعقة كبيرة' },
  cubes: { en: 'Cubes', msa: 'مكعبات', ae: 'مكعبات', gulf: 'مكعبات' },
  measures: {
    en: 'My spoons and bags',
    msa: 'ملاعقي وأكياسي',
    ae: 'قفشاتي وأكياسي',
    gulf: 'ملاعقي وأكياسي',
  },
  measuresHint: {
    en: 'For an exact figure, weigh ten level spoons and divide by ten.',
    msa: {
      neutral: 'لرقم أدقّ نزن عشر ملاعق ممسوحة ونقسم على عشرة.',
      woman: 'لرقم أدقّ زِني عشر ملاعق ممسوحة واقسمي على عشرة.',
      man: 'لرقم أدقّ زِن عشر ملاعق ممسوحة واقسم على عشرة.',
    },
    ae: {
      neutral: 'عشان يطلع مضبوط، نوزن عشر قفشات ممسوحة ونقسم على عشرة.',
      woman: 'عشان يطلع مضبوط، وزني عشر قفشات ممسوحة وقسمي على عشرة.',
      man: 'عشان يطلع مضبوط، اوزن عشر قفشات ممسوحة واقسم على عشرة.',
    },
  },
  teaSpoonG: {
    en: 'A teaspoon of tea (g)',
    msa: 'ملعقة الشاي الصغيرة (غ)',
    ae: 'قفشة الچاي (غ)',
    gulf: 'ملعقة الشاهي (غ)',
  },
  teaBagG: {
    en: 'A tea bag (g)',
    msa: 'كيس الشاي (غ)',
    ae: 'كيس الچاي (غ)',
    gulf: 'كيس الشاهي (غ)',
  },
  sugarTeaspoonG: {
    en: 'A teaspoon of sugar (g)',
    msa: 'ملعقة السكر الصغيرة (غ)',
    ae: 'قفشة الشكر (غ)',
    gulf: 'ملعقة السكر (غ)',
  },
  sugarTablespoonG: {
    en: 'A tablespoon of sugar (g)',
    msa: 'ملعقة السكر الكبيرة (غ)',
    ae: 'قفشة الشكر العودة (غ)',
    gulf: 'ملعقة السكر الكبيرة (غ)',
  },
  sugarCubeG: {
    en: 'A sugar cube (g)',
    msa: 'مكعب السكر (غ)',
    ae: 'مكعب الشكر (غ)',
    gulf: 'مكعب السكر (غ)',
  },
  usually: {
    en: 'Usually {amount} g',
    msa: 'المعتاد {amount} غ',
    ae: 'في العادة {amount} غ',
    gulf: 'بالعادة {amount} غ',
  },
  addVessel: { en: 'New vessel', msa: 'إناء جديد', ae: 'ماعون يديد', gulf: 'ماعون جديد' },
  editVessel: {
    en: 'Edit {name}',
    msa: 'تعديل «{name}»',
    ae: 'تعديل «{name}»',
    gulf: 'تعديل «{name}»',
  },
  noVessels: {
    en: 'No vessels yet. Each one sets the water in one tap.',
    msa: 'لا أواني بعد. كل إناء يضبط كمية الماء بلمسة.',
    ae: 'ما شي مواعين. كل ماعون يضبط الماي بضغطة وحدة.',
    gulf: 'مافي مواعين. كل ماعون يضبط الماي بضغطة وحدة.',
  },
});
