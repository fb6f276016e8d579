import { defineMessages } from '../defineMessages';

export const problemText = defineMessages('problems', {
  required: {
    en: 'This field is needed',
    msa: 'هذا الحقل مطلوب',
    ae: 'لازم نعبّي هالخانة',
    gulf: 'هالخانة لازم تتعبّى',
  },
  notNumber: {
    en: 'Only a number fits here, such as 5',
    msa: 'المطلوب هنا رقم فقط، مثل 5',
    ae: 'هني نبا رقم بس، مثل 5',
    gulf: 'هنا نبي رقم بس، مثل 5',
  },
  notWhole: {
    en: 'A whole number, with no fraction',
    msa: 'المطلوب عدد صحيح بلا كسور',
    ae: 'نبا رقم كامل بدون كسور',
    gulf: 'نبي رقم كامل بدون كسور',
  },
  tooPrecise: {
    en: 'At most two digits after the point',
    msa: 'رقمان على الأكثر بعد الفاصلة',
    ae: 'رقمين بس عقب الفاصلة',
    gulf: 'رقمين بس بعد الفاصلة',
  },
  taken: {
    en: 'This name is already there',
    msa: 'هذا الاسم موجود من قبل',
    ae: 'هالاسم موجود من قبل',
    gulf: 'هالاسم موجود من قبل',
  },
  notPhone: {
    en: 'This is not a phone number',
    msa: 'رقم الهاتف غير صحيح',
    ae: 'رقم التلفون مب صح',
    gulf: 'رقم التلفون مو صح',
  },
  notInstagram: {
    en: 'This is not an Instagram account',
    msa: 'حساب إنستغرام غير صحيح',
    ae: 'حساب الإنستغرام مب صح',
    gulf: 'حساب الإنستغرام مو صح',
  },
  notDate: {
    en: 'This is not a date',
    msa: 'التاريخ غير صحيح',
    ae: 'التاريخ مب صح',
    gulf: 'التاريخ مو صح',
  },
  endsBeforeStart: {
    en: 'The end is before the start',
    msa: 'تاريخ النهاية يسبق تاريخ البداية',
    ae: 'ما يستوي النهاية قبل البداية',
    gulf: 'ما يصير النهاية قبل البداية',
  },
  tooLong: {
    en: 'Too long. The limit in characters is {max}',
    msa: 'النص طويل. الحد الأقصى للأحرف {max}',
    ae: 'الكلام وايد طويل. حدّ الحروف {max}',
    gulf: 'الكلام طويل. حدّ الحروف {max}',
  },
  outOfRange: {
    en: 'Must be from {min} to {max}',
    msa: 'يجب أن تكون القيمة من {min} إلى {max}',
    ae: 'لازم يكون من {min} لين {max}',
    gulf: 'لازم يكون من {min} إلى {max}',
  },
  invalid: {
    en: 'This value is not right',
    msa: 'هذه القيمة غير صحيحة',
    ae: 'المكتوب هني مب صح',
    gulf: 'المكتوب هنا مو صح',
  },
});
