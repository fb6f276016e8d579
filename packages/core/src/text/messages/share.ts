import { defineMessages } from '../defineMessages';

export const shareText = defineMessages('share', {
  title: { en: 'Share the dose', msa: 'مشاركة المقدار', ae: 'نطرّش الوزنة', gulf: 'نرسل الوزنة' },
  myDose: {
    en: 'My dose for {names}:',
    msa: 'مقداري لشاي {names}:',
    ae: 'وزنتي حق {names}:',
    gulf: 'وزنتي حق {names}:',
  },
  openIt: {
    en: 'For any amount of water, with a timer:',
    msa: 'لحسابه لأي كمية من الماء، مع المؤقّت:',
    ae: 'ومن هني نحسبها حق أي كمية ماي:',
    gulf: 'ومن هنا نحسبها لأي كمية ماي:',
  },
  whatsApp: { en: 'Send on WhatsApp', msa: 'إرسال عبر واتساب', ae: 'نطرّشها بالواتساب' },
  sheet: { en: 'Send through an app', msa: 'إرسال عبر تطبيق…', ae: 'نطرّشها بأي تطبيق…' },
  copy: { en: 'Copy with the link', msa: 'نسخ مع الرابط', ae: 'ننسخها ويا الرابط' },
  copied: { en: 'Copied', msa: 'نُسخ المقدار مع رابطه.', ae: 'نسخنا الوزنة ويا رابطها.' },
  failed: { en: 'Sharing failed', msa: 'تعذّرت المشاركة.', ae: 'ما رمنا نطرّشها.' },

  stickers: { en: 'A sticker for stories', msa: 'ملصق للقصص', ae: 'ستيكر حق الستوري' },
  savePng: { en: 'Save the picture', msa: 'حفظ الصورة', ae: 'ننزّل الصورة' },
  instagram: { en: 'Instagram story', msa: 'قصة إنستغرام', ae: 'ستوري الإنستا' },
  snapchat: { en: 'Snapchat and other apps', msa: 'سناب شات وغيره', ae: 'السناب وغيره' },
  noInstagram: {
    en: 'Instagram is not installed on this phone',
    msa: 'تطبيق إنستغرام غير مثبّت على هذا الهاتف.',
    ae: 'ما حصّلنا الإنستا في هالتلفون.',
  },
  unlock: { en: 'Unlock this sticker', msa: 'فتح الملصق بالاشتراك', formal: true },
});

export const stickerText = defineMessages('stickers', {
  tray: { en: 'The tray', msa: 'الصينية', ae: 'الصينية' },
  stamp: { en: 'The stamp', msa: 'الطابع', ae: 'الطابع' },
  night: { en: 'Evening', msa: 'السهرة', ae: 'السمرة' },
  karak: { en: 'Karak', msa: 'الكرك', ae: 'الكرك' },
  mint: { en: 'Mint', msa: 'النعناع', ae: 'النعناع' },
  milk: { en: 'Milk', msa: 'الحليب', ae: 'الحليب' },
  steep: { en: 'Steep', msa: 'النقع', ae: 'الخدرة', gulf: 'الخدرة' },
  perLitre: {
    en: 'For a litre of water',
    msa: 'لكل لتر ماء',
    ae: 'حق لتر ماي',
    gulf: 'لكل لتر ماي',
  },
});
