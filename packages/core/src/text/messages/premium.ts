import { defineMessages } from '../defineMessages';

export const premiumText = defineMessages('premium', {
  title: { en: 'Premium', msa: 'الاشتراك المميّز', formal: true },
  badge: { en: 'Premium (on a locked choice)', msa: 'مميّز', formal: true },
  onFreePlan: { en: 'The free plan', msa: 'الخطة المجانية', formal: true },
  trialUntil: { en: 'The trial runs until {date}', msa: 'التجربة سارية حتى {date}', formal: true },
  activeUntil: { en: 'Active until {date}', msa: 'الاشتراك سارٍ حتى {date}', formal: true },
  endedOn: { en: 'It ended on {date}', msa: 'انتهى الاشتراك في {date}', formal: true },
});
