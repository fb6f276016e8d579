import { defineMessages } from '../defineMessages';

export const moreSettingsText = defineMessages('moreSettings', {
  appIcon: { en: 'App icon', msa: 'أيقونة التطبيق', ae: 'أيقونة التطبيق' },
  backup: { en: 'Export and import', msa: 'التصدير والاستيراد', ae: 'التصدير والاستيراد' },
  about: { en: 'About the app', msa: 'حول التطبيق', ae: 'عن التطبيق' },
});
