import { defineMessages } from '../defineMessages';

export const placeFormText = defineMessages('placeForm', {
  startsAt: { en: 'First day (optional)', msa: 'أول يوم (اختياري)', ae: 'أول يوم (مب لازم)' },
  endsAt: { en: 'Last day (optional)', msa: 'آخر يوم (اختياري)', ae: 'آخر يوم (مب لازم)' },
  pickDay: { en: 'Pick a day', msa: 'اختيار اليوم', ae: 'نختار اليوم' },
  clearDay: { en: 'Clear the day', msa: 'مسح التاريخ', ae: 'مسح التاريخ' },
  addressHint: {
    en: 'The area first, in Arabic or English, then the street.',
    msa: 'المنطقة أولًا، بالعربية أو الإنجليزية، ثم الشارع.',
    ae: 'المنطقة أول، بالعربي أو الإنجليزي، وعقبها الشارع.',
  },
  areaFound: {
    en: 'We found the area. The street can be added after it.',
    msa: 'وجدنا المنطقة. يمكن إضافة الشارع بعدها.',
    ae: 'حصّلنا المنطقة. نقدر نزيد الشارع عقبها.',
  },
  areaUnknown: {
    en: 'We found no such area, so the address goes as it is written.',
    msa: 'لم نجد هذه المنطقة، وسنرسل العنوان كما كُتب.',
    ae: 'ما حصّلنا هالمنطقة، وبنطرّش العنوان مثل ما انكتب.',
  },
  note: {
    en: 'A note for the moderators (optional)',
    msa: 'ملاحظة للمشرفين (اختياري)',
    ae: 'ملاحظة حق المشرفين (مب لازم)',
  },
  noteHint: {
    en: 'Such as the hours, or how to reach the owners. It is not published.',
    msa: 'مثل ساعات العمل أو طريقة التواصل مع أصحاب المكان. لا تُنشر الملاحظة.',
    formal: true,
  },
  send: { en: 'Send the suggestion', msa: 'إرسال الاقتراح', ae: 'نطرّش الاقتراح' },
  sent: {
    en: 'The suggestion arrived, and shows once it is reviewed',
    msa: 'وصل الاقتراح، وسيظهر بعد مراجعته',
    ae: 'وصل الاقتراح، وبيطلع عقب المراجعة',
  },
});
