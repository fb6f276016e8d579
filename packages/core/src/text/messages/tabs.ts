import { defineMessages } from '../defineMessages';

export const tabText = defineMessages('tabs', {
  brew: { en: 'Brew', msa: 'التحضير', ae: 'التحضير', gulf: 'التحضير' },
  book: { en: 'Dose Book', msa: 'مقاديري', ae: 'وزناتي', gulf: 'وزناتي' },
  community: { en: 'Community', msa: 'المجتمع', ae: 'الميلس', gulf: 'المجلس' },
  shops: { en: 'Shops', msa: 'المتاجر', ae: 'المحلات', gulf: 'المحلات' },
  settings: { en: 'Settings', msa: 'الإعدادات', ae: 'الإعدادات', gulf: 'الإعدادات' },
});
