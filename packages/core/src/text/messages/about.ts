import { defineMessages } from '../defineMessages';

export const aboutText = defineMessages('about', {
  version: { en: 'Version {version}', msa: 'الإصدار {version}', ae: 'الإصدار {version}' },
  privacy: { en: 'Privacy', msa: 'الخصوصية', formal: true },
  credits: { en: 'Credits', msa: 'المصادر والتراخيص', formal: true },
  contact: { en: 'Contact', msa: 'التواصل', ae: 'التواصل ويانا' },
  write: { en: 'Write to us', msa: 'مراسلتنا', ae: 'نطرّش إيميل' },
  noContact: {
    en: 'Whoever runs this service has not given a contact address.',
    msa: 'لم يحدّد مشغّل الخدمة عنوانًا للتواصل.',
    ae: 'راعي الخدمة بعده ما حطّ عنوان حق التواصل.',
  },
  noMailApp: {
    en: 'No mail app could be opened',
    msa: 'تعذّر فتح تطبيق البريد.',
    ae: 'ما رمنا نبطّل تطبيق الإيميل.',
  },
});

export const privacyText = defineMessages('privacy', {
  onDevice: {
    en: 'Without an account, the book and log stay on this device. There are no ads and no tracking.',
    msa: 'من دون حساب يبقى الدفتر والسجل على هذا الجهاز. لا إعلانات ولا تتبّع.',
    formal: true,
  },
  account: {
    en: 'With an account, the server keeps its sign-in details, book, log and contributions. Deleting the account removes them, apart from approved entries that others use, which stay without a name.',
    msa: 'مع الحساب يحفظ الخادم بيانات الدخول والدفتر والسجل والمشاركات. حذف الحساب يزيلها، عدا المشاركات المعتمدة التي يستخدمها الآخرون فتبقى بلا اسم.',
    formal: true,
  },
  location: {
    en: 'Location only sorts shops on the device, and is never stored or sent. The map’s provider sees which parts of the map are viewed.',
    msa: 'يُستخدم الموقع على الجهاز فقط لترتيب المتاجر، ولا يُحفظ ولا يُرسل. يرى مزوّد الخريطة الأجزاء التي تُعرض منها.',
    formal: true,
  },
  links: {
    en: 'A dose’s link carries its names and amounts only, without notes or anything about its sender.',
    msa: 'يحمل رابط المقدار أسماءه وكمياته فقط، دون الملاحظات أو أي بيانات عن مرسله.',
    formal: true,
  },
});

export const creditText = defineMessages('credits', {
  arabic: {
    en: 'The Arabic, dialects included, was written by a language model. No native speaker has reviewed it.',
    msa: 'كتب النصوصَ العربية ولهجاتِها نموذجُ ذكاء اصطناعي، ولم يراجعها متحدث أصلي.',
    formal: true,
  },
  font: {
    en: 'The font is Vazirmatn, by its project’s authors, under the OFL.',
    msa: 'الخط: Vazirmatn من مؤلفي مشروعه، برخصة OFL.',
    formal: true,
  },
  icons: {
    en: 'The icons are Lucide’s, under the ISC licence.',
    msa: 'الرموز: Lucide، برخصة ISC.',
    formal: true,
  },
  areas: {
    en: 'Area names are from GeoNames, under CC BY.',
    msa: 'أسماء المناطق: GeoNames، برخصة CC BY.',
    formal: true,
  },
  map: {
    en: 'The web map uses Leaflet, and borders from mledoze/countries under the ODbL.',
    msa: 'خريطة الويب: Leaflet، وحدودها من mledoze/countries برخصة ODbL.',
    formal: true,
  },
});
