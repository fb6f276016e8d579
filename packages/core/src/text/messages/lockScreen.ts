import { defineMessages } from '../defineMessages';

const usesLeftInDialect = {
  zero: 'خلّصنا الـ{limit} مرات اللي ببلاش',
  one: 'باقي مرة وحدة ببلاش من {limit}',
  two: 'باقي مرتين ببلاش من {limit}',
  few: 'باقي {count} مرات ببلاش من {limit}',
  many: 'باقي {count} مرة ببلاش من {limit}',
  other: 'باقي {count} مرة ببلاش من {limit}',
} as const;

export const lockScreenText = defineMessages('lockScreen', {
  option: {
    en: 'Timer on the lock screen',
    msa: 'المؤقّت على شاشة القفل',
    ae: 'المؤقّت على شاشة القفل',
    gulf: 'المؤقّت على شاشة القفل',
  },
  phoneOnly: {
    en: 'Only in the phone app',
    msa: 'متاح في تطبيق الهاتف فقط',
    ae: 'بس في تطبيق التلفون',
    gulf: 'موجود في تطبيق التلفون بس',
  },
  usesLeft: {
    en: '{count} free uses left of {limit}',
    msa: {
      zero: 'انتهت المرات المجانية الـ{limit}',
      one: 'بقيت مرة مجانية واحدة من {limit}',
      two: 'بقيت مرتان مجانيتان من {limit}',
      few: 'بقيت {count} مرات مجانية من {limit}',
      many: 'بقيت {count} مرة مجانية من {limit}',
      other: 'بقيت {count} مرة مجانية من {limit}',
    },
    ae: usesLeftInDialect,
    gulf: usesLeftInDialect,
  },
  refused: {
    en: 'The phone’s settings keep it from showing',
    msa: 'إعدادات الهاتف تمنع ظهوره',
    ae: 'إعدادات التلفون ما تخلّيه يظهر',
    gulf: 'إعدادات التلفون ما تخلّيه يطلع',
  },
  unlock: { en: 'Unlimited with premium', msa: 'بلا حدود مع الاشتراك المميّز', formal: true },
});
