import { defineMessages } from '../defineMessages';

export const commonText = defineMessages('common', {
  appName: {
    en: 'Tea Companion (the app’s name)',
    msa: 'رفيق الشاي',
    ae: 'رفيق الشاي',
    gulf: 'رفيق الشاي',
  },
  save: { en: 'Save', msa: 'حفظ', ae: 'حفظ', gulf: 'حفظ' },
  cancel: { en: 'Cancel', msa: 'إلغاء', ae: 'إلغاء', gulf: 'إلغاء' },
  close: { en: 'Close', msa: 'إغلاق', ae: 'تسكير', gulf: 'إغلاق' },
  back: { en: 'Back', msa: 'رجوع', ae: 'رجوع', gulf: 'رجوع' },
  next: { en: 'Next', msa: 'التالي', ae: 'اللي عقبه', gulf: 'اللي بعده' },
  edit: { en: 'Edit', msa: 'تعديل', ae: 'تعديل', gulf: 'تعديل' },
  delete: { en: 'Delete', msa: 'حذف', formal: true },
  deleteNamed: { en: 'Delete {name}', msa: 'حذف «{name}»', formal: true },
  name: { en: 'Name', msa: 'الاسم', ae: 'الاسم', gulf: 'الاسم' },
  retry: { en: 'Try again', msa: 'إعادة المحاولة', ae: 'نجرّب مرة ثانية', gulf: 'نجرّب مرة ثانية' },
  loading: { en: 'Loading', msa: 'جارٍ التحميل', ae: 'لحظة شوي', gulf: 'لحظة شوي' },
  search: {
    en: 'Search',
    msa: 'بحث',
    ae: { neutral: 'ندوّر بالاسم', woman: 'دوّري بالاسم', man: 'دوّر بالاسم' },
    gulf: { neutral: 'ندوّر بالاسم', woman: 'دوّري بالاسم', man: 'دوّر بالاسم' },
  },
  noMatches: {
    en: 'Nothing has this name',
    msa: 'لا نتائج بهذا الاسم',
    ae: 'ما حصّلنا شي بهالاسم',
    gulf: 'ما لقينا شي بهالاسم',
  },
  toBrew: { en: 'Go to Brew', msa: 'العودة إلى التحضير', ae: 'نردّ للتحضير', gulf: 'نرجع للتحضير' },
  saveFailed: {
    en: 'Saving failed and nothing changed. Storage may be full.',
    msa: 'تعذّر الحفظ ولم يتغيّر شيء. قد تكون مساحة التخزين ممتلئة.',
    ae: 'ما رمنا نحفظ، وما تغيّر شي. يمكن مساحة الجهاز متروسة.',
    gulf: 'ما قدرنا نحفظ، وما تغيّر شي. يمكن مساحة الجهاز مليانة.',
  },
  readFailed: {
    en: 'The brew log could not be read',
    msa: 'تعذّرت قراءة سجل التحضير.',
    ae: 'ما رمنا نقرا سجل التحضير.',
    gulf: 'ما قدرنا نقرا سجل التحضير.',
  },
  leaveTitle: {
    en: 'Leave without saving?',
    msa: 'الخروج دون حفظ؟',
    ae: { neutral: 'نظهر بدون حفظ؟', woman: 'تبين تظهرين بدون حفظ؟', man: 'تبا تظهر بدون حفظ؟' },
    gulf: { neutral: 'نطلع بدون حفظ؟', woman: 'تبين تطلعين بدون حفظ؟', man: 'تبي تطلع بدون حفظ؟' },
  },
  leave: {
    en: 'Leave without saving',
    msa: 'خروج دون حفظ',
    ae: 'هيه، بدون حفظ',
    gulf: 'إي، بدون حفظ',
  },
  stay: { en: 'Keep editing', msa: 'متابعة التعديل', ae: 'لا، بكمّل', gulf: 'لا، بكمّل' },
});
