import { defineMessages } from '../defineMessages';

export const paywallReasonText = defineMessages('paywallReason', {
  types: {
    en: 'The book has as many types as the free plan holds.',
    msa: 'بلغ الدفتر حدّ الأنواع في الخطة المجانية.',
    formal: true,
  },
  doses: {
    en: 'A type has as many doses as the free plan holds.',
    msa: 'بلغ أحد الأنواع حدّ المقادير في الخطة المجانية.',
    formal: true,
  },
  lockTimer: {
    en: 'The free uses of the lock-screen timer are spent. The alarm stays free.',
    msa: 'انتهت المرات المجانية لمؤقّت شاشة القفل. يبقى المنبّه مجانيًا.',
    formal: true,
  },
  log: {
    en: 'The brew log is part of Premium.',
    msa: 'عرض سجل التحضير من مزايا الاشتراك المميّز.',
    formal: true,
  },
  widgets: {
    en: 'This widget is part of Premium.',
    msa: 'هذه الأداة من مزايا الاشتراك المميّز.',
    formal: true,
  },
  stickers: {
    en: 'This sticker is part of Premium.',
    msa: 'هذا الملصق من مزايا الاشتراك المميّز.',
    formal: true,
  },
  icons: {
    en: 'Other app icons are part of Premium.',
    msa: 'الأيقونات البديلة من مزايا الاشتراك المميّز.',
    formal: true,
  },
});

export const paywallText = defineMessages('paywall', {
  book: { en: 'Unlimited types and doses', msa: 'أنواع ومقادير بلا حدود', formal: true },
  log: { en: 'The brew log', msa: 'سجل التحضير كاملًا', formal: true },
  lockTimer: {
    en: 'The timer on the lock screen and in the Dynamic Island',
    msa: 'المؤقّت على شاشة القفل والجزيرة التفاعلية',
    formal: true,
  },
  widgets: {
    en: 'Last-dose and quick-timer widgets',
    msa: 'أداتا آخر مقدار والمؤقّت السريع',
    formal: true,
  },
  stickers: { en: 'Exclusive story stickers', msa: 'ملصقات حصرية للقصص', formal: true },
  icons: { en: 'Other app icons', msa: 'أيقونات بديلة للتطبيق', formal: true },
  onPhones: {
    en: '{benefit} (in the phone app)',
    msa: '{benefit} (في تطبيق الهاتف)',
    formal: true,
  },

  plans: { en: 'Plans', msa: 'الخطط', formal: true },
  trial: { en: 'Free trial, once', msa: 'تجربة مجانية لمرة واحدة', formal: true },
  monthly: { en: 'Monthly', msa: 'اشتراك شهري', formal: true },
  yearly: { en: 'Yearly', msa: 'اشتراك سنوي', formal: true },
  days: {
    en: '{count} days',
    msa: {
      zero: '{count} يوم',
      one: 'يوم واحد',
      two: 'يومان',
      few: '{count} أيام',
      many: '{count} يومًا',
      other: '{count} يوم',
    },
    formal: true,
  },
  startTrial: { en: 'Start the free trial', msa: 'بدء التجربة المجانية', formal: true },
  subscribe: { en: 'Activate Premium', msa: 'تفعيل الاشتراك', formal: true },
  extend: { en: 'Extend Premium', msa: 'تمديد الاشتراك', formal: true },
  restore: { en: 'Restore purchases', msa: 'استعادة المشتريات', formal: true },
  noMoney: {
    en: 'This version takes no money.',
    msa: 'لا يُخصم أي مبلغ في هذا الإصدار.',
    formal: true,
  },
  terms: {
    en: 'A plan is granted on this device and does not renew. Nothing is deleted when it ends.',
    msa: 'تُفعَّل الخطة على هذا الجهاز ولا تتجدّد تلقائيًا. لا يُحذف شيء عند انتهائها.',
    formal: true,
  },
  activated: { en: 'Premium is active', msa: 'الاشتراك المميّز مفعَّل.', formal: true },
  nothingToRestore: {
    en: 'There is no active plan to restore',
    msa: 'لا يوجد اشتراك سارٍ لاستعادته.',
    formal: true,
  },
  failed: {
    en: 'That could not be completed, and the plan is unchanged.',
    msa: 'تعذّر إتمام العملية، ولم يتغيّر الاشتراك.',
    formal: true,
  },
  plansFailed: { en: 'The plans could not be loaded', msa: 'تعذّر تحميل الخطط.', formal: true },
});
