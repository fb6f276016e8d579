import { defineMessages } from '../defineMessages';

export const appIconText = defineMessages('appIcons', {
  default: { en: 'Tea red', msa: 'أحمر الشاي', ae: 'السليماني' },
  brass: { en: 'Brass', msa: 'النحاسي', ae: 'الكرك' },
  night: { en: 'Night', msa: 'الليلي', ae: 'السمرة' },
  mint: { en: 'Mint', msa: 'النعناع', ae: 'النعناع' },
  unsupported: {
    en: 'The icon can be changed only in the phone app.',
    msa: 'تغيير الأيقونة متاح في تطبيق الهاتف فقط.',
    ae: 'الأيقونة تتغيّر في تطبيق التلفون بس.',
  },
  failed: {
    en: 'The icon could not be changed',
    msa: 'تعذّر تغيير الأيقونة.',
    ae: 'ما رمنا نغيّر الأيقونة.',
  },
});
