import { defineMessages } from '../defineMessages';

export const placeReviewText = defineMessages('placeReview', {
  title: { en: 'Review the place', msa: 'مراجعة المكان', ae: 'مراجعة المكان' },
  authorsNote: {
    en: 'The note with the suggestion: {note}',
    msa: 'الملاحظة المرفقة بالاقتراح: {note}',
    ae: 'الملاحظة اللي ويا الاقتراح: {note}',
  },
  pin: { en: 'The pin', msa: 'الموقع على الخريطة', ae: 'المكان على الخريطة' },
  pinHint: {
    en: 'A tap on the map moves the pin.',
    msa: 'الضغط على الخريطة ينقل الدبوس.',
    ae: 'ضغطة على الخريطة تحرّك الدبوس.',
  },
  lat: { en: 'Latitude', msa: 'خط العرض', ae: 'خط العرض' },
  lon: { en: 'Longitude', msa: 'خط الطول', ae: 'خط الطول' },
  contacts: { en: 'Contact details', msa: 'بيانات التواصل', ae: 'بيانات التواصل' },
  phone: { en: 'Phone number', msa: 'رقم الهاتف', ae: 'رقم التلفون' },
  instagram: { en: 'Instagram account', msa: 'حساب إنستغرام', ae: 'حساب الإنستغرام' },
  consented: {
    en: 'The owners agreed to be listed',
    msa: 'وافق أصحاب المكان على إدراجه',
    formal: true,
  },
  consentHint: {
    en: 'Without consent, contact details are not shown and a home business is not published.',
    msa: 'من دون الموافقة لا تظهر بيانات التواصل، ولا يُنشر المشروع المنزلي.',
    formal: true,
  },
  approve: { en: 'Save and publish', msa: 'حفظ ونشر', ae: 'حفظ ونشر' },
  saved: { en: 'The place is saved', msa: 'حُفظ المكان', ae: 'انحفظ المكان' },
});
