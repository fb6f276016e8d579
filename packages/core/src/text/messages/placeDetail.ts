import { defineMessages } from '../defineMessages';

export const placeDetailText = defineMessages('placeDetail', {
  title: { en: 'About the place', msa: 'تفاصيل المكان', ae: 'عن المكان' },
  dates: { en: 'Dates', msa: 'الموعد', ae: 'الموعد' },
  distance: { en: 'Distance', msa: 'المسافة', ae: 'المسافة' },
  noHours: {
    en: 'Not known yet',
    msa: 'غير معروفة بعد',
    ae: 'بعدنا ما نعرفه',
    gulf: 'للحين ما نعرفه',
  },
  call: { en: 'Call', msa: 'اتصال', ae: 'اتصال' },
  instagram: { en: 'Instagram', msa: 'إنستغرام', ae: 'إنستغرام' },
  cannotOpen: {
    en: 'No app on this device can open this',
    msa: 'لا يوجد على هذا الجهاز تطبيق يفتح هذا الرابط',
    ae: 'ما شي تطبيق في هالجهاز يفتح هالرابط',
  },
  gone: {
    en: 'This place is no longer listed',
    msa: 'لم يعد هذا المكان معروضًا',
    ae: 'هالمكان مب معروض الحين',
  },
  toShops: { en: 'Go to Shops', msa: 'العودة إلى المتاجر', ae: 'نردّ للمحلات' },
});
