import { defineMessages } from '../defineMessages';

/** Shown by the phone itself: in its permission prompts, its settings and its widget gallery. */
export const systemText = defineMessages('system', {
  alarmReason: {
    en: 'So that the alarm rings when the tea is ready, even on silent.',
    msa: 'ليرنّ المنبّه عندما يجهز الشاي، حتى في الوضع الصامت.',
    formal: true,
  },
  locationReason: {
    en: 'To sort shops by distance. Your location is not stored and never leaves the device.',
    msa: 'لترتيب المتاجر حسب الأقرب. لا يُحفظ موقعك ولا يغادر الجهاز.',
    formal: true,
  },
  photosReason: {
    en: 'To save the sticker to your photos when you ask for that.',
    msa: 'لحفظ الملصق في صورك عند طلب ذلك.',
    formal: true,
  },
  openApp: { en: 'Open', msa: 'فتح', formal: true },
  endChannel: { en: 'Tea-is-ready alarm', msa: 'منبّه جاهزية الشاي', formal: true },
  reminderChannel: { en: 'Reminders during the steep', msa: 'التذكير أثناء النقع', formal: true },
  countdownChannel: { en: 'Lock-screen timer', msa: 'مؤقّت شاشة القفل', formal: true },
  suggestionWidget: { en: 'What shall we brew?', msa: 'ماذا نحضّر؟', formal: true },
  suggestionWidgetHint: {
    en: 'Suggests a tea from the dose book.',
    msa: 'اقتراح شاي من دفتر المقادير.',
    formal: true,
  },
  lastDoseWidget: { en: 'Last dose', msa: 'آخر مقدار', formal: true },
  lastDoseWidgetHint: {
    en: 'The tea and sugar of the dose brewed last. Needs premium.',
    msa: 'الشاي والسكر لآخر مقدار حُضّر. يتطلب الاشتراك المميّز.',
    formal: true,
  },
  quickTimerWidget: { en: 'Quick timer', msa: 'مؤقّت سريع', formal: true },
  quickTimerWidgetHint: {
    en: 'Starts the steep with one tap. Needs premium.',
    msa: 'بدء النقع بلمسة واحدة. يتطلب الاشتراك المميّز.',
    formal: true,
  },
});
