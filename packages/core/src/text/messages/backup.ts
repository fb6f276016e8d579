import { defineMessages } from '../defineMessages';

export const backupText = defineMessages('backup', {
  exportAll: { en: 'Export a backup', msa: 'تصدير نسخة احتياطية', ae: 'نحفظ نسخة من كل شي' },
  exportAllHint: {
    en: 'The book, log, vessels and measures, in one JSON file',
    msa: 'الدفتر والسجل والأواني والمقاييس في ملف JSON واحد',
    ae: 'الدفتر والسجل والمواعين والمقاييس في ملف JSON واحد',
  },
  exportLog: {
    en: 'Export the log as a table',
    msa: 'تصدير السجل جدولًا',
    ae: 'نطلّع السجل في جدول',
  },
  exportLogHint: {
    en: 'A CSV file for spreadsheets',
    msa: 'ملف CSV لبرامج الجداول',
    ae: 'ملف CSV حق برامج الجداول',
  },
  import: { en: 'Import a backup', msa: 'استيراد نسخة احتياطية', ae: 'نردّ نسخة محفوظة' },
  importHint: {
    en: 'It is merged with what is here, and erases nothing newer',
    msa: 'تُدمج مع الموجود، ولا تمحو ما هو أحدث منها',
    ae: 'نضمّها ويا الموجود، واليديد يتمّ مثل ما هو',
  },
  madeOn: { en: 'A backup from {date}', msa: 'نسخة بتاريخ {date}', ae: 'نسخة من يوم {date}' },
  bringBack: {
    en: 'Bring back what was deleted since',
    msa: 'استعادة ما حُذف بعدها',
    ae: 'نردّ اللي انمسح عقبها',
  },
  merge: { en: 'Import', msa: 'استيراد', ae: 'نضمّها لدفتري' },

  exporting: { en: 'Preparing the file', msa: 'جارٍ تجهيز الملف', ae: 'يالسين نزهّب الملف' },
  checking: { en: 'Checking the file', msa: 'جارٍ فحص الملف', ae: 'يالسين نفحص الملف' },
  importing: { en: 'Importing', msa: 'جارٍ الاستيراد', ae: 'يالسين نضمّ النسخة' },
  exported: { en: 'The file is ready', msa: 'الملف جاهز.', ae: 'الملف زاهب.' },
  exportFailed: {
    en: 'The file could not be made. Storage may be full.',
    msa: 'تعذّر إنشاء الملف. قد تكون مساحة التخزين ممتلئة.',
    ae: 'ما رمنا نسوّي الملف. يمكن مساحة الجهاز متروسة.',
  },
  imported: { en: 'The backup is imported', msa: 'اكتمل الاستيراد.', ae: 'خلّصنا، ضمّينا النسخة.' },
  nothingNew: {
    en: 'It had no entry to add',
    msa: 'لم يكن فيها ما يُضاف إلى الدفتر أو السجل.',
    ae: 'ما حصّلنا فيها شي يديد حق الدفتر أو السجل.',
  },
  added: { en: 'Added', msa: 'المُضاف', ae: 'اللي انضاف' },
  updated: { en: 'Updated', msa: 'المُحدَّث', ae: 'اللي تحدّث' },
  broughtBack: { en: 'Brought back', msa: 'المُستعاد', ae: 'اللي ردّيناه' },
  figure: { en: '{label}: {number}', msa: '{label}: {number}', ae: '{label}: {number}' },
});

export const recordKindText = defineMessages('recordKinds', {
  brands: { en: 'Brands', msa: 'العلامات', ae: 'الماركات', gulf: 'الماركات' },
  types: { en: 'Types', msa: 'الأنواع', ae: 'الأنواع' },
  doses: { en: 'Doses', msa: 'المقادير', ae: 'الوزنات', gulf: 'الوزنات' },
  brews: { en: 'Brews', msa: 'التحضيرات', ae: 'التحضيرات' },
  vessels: { en: 'Vessels', msa: 'الأواني', ae: 'المواعين' },
});

export const backupFaultText = defineMessages('backupFaults', {
  tooLarge: {
    en: 'The file is over the limit of {max} MB.',
    msa: 'حجم الملف يتجاوز الحد الأقصى، وهو {max} م.ب.',
    ae: 'الملف وايد عود. حدّه {max} م.ب.',
  },
  notText: {
    en: 'The file could not be read as {encoding} text. The backup is needed as it was exported.',
    msa: 'تعذّرت قراءة الملف نصًا بترميز {encoding}. المطلوب ملف النسخة كما صُدّر.',
    ae: 'ما رمنا نقرا الملف بترميز {encoding}. نبا ملف النسخة مثل ما طلع من التطبيق.',
  },
  empty: { en: 'The file is empty.', msa: 'الملف فارغ.', ae: 'الملف فاضي، ما فيه شي.' },
  cutOff: {
    en: 'The file is cut off before its end. It needs copying or exporting again.',
    msa: 'الملف مقطوع قبل نهايته. يلزم نسخه أو تصديره من جديد.',
    ae: 'الملف مقطوع قبل آخره. لازم ننسخه أو نطلّعه من يديد.',
  },
  malformed: {
    en: 'The backup’s JSON is broken, perhaps by an edit.',
    msa: 'صيغة JSON في النسخة تالفة، وربما كان السبب تعديلًا فيها.',
    ae: 'صيغة JSON في النسخة خربانة. يمكن حد عدّل فيها.',
  },
  foreign: {
    en: 'This file is not a backup from this app.',
    msa: 'هذا الملف ليس نسخة احتياطية من رفيق الشاي.',
    ae: 'هالملف مب نسخة من رفيق الشاي.',
  },
  newer: {
    en: 'This backup is from a newer version. The app needs updating first.',
    msa: 'هذه النسخة من إصدار أحدث. يلزم تحديث التطبيق أولًا.',
    ae: 'هالنسخة من إصدار يديد. لازم نحدّث التطبيق أول.',
  },
  place: {
    en: 'There is a fault in {kind}, entry {position}.',
    msa: 'في الملف خلل: {kind}، رقم {position}.',
    ae: 'الملف فيه غلط: {kind}، رقم {position}.',
  },
  repeated: { en: 'Its id occurs twice.', msa: 'المعرّف مكرّر.', ae: 'المعرّف مكتوب مرتين.' },
  orphan: {
    en: 'The brand or type that it belongs to is not in the file.',
    msa: 'يتبع علامة أو نوعًا غير موجود في الملف.',
    ae: 'يتبع ماركة أو نوع مب موجود في الملف.',
  },
  badField: {
    en: 'Field {field}: {problem}.',
    msa: 'الحقل {field}: {problem}.',
    ae: 'خانة {field}: {problem}.',
  },
  unchanged: { en: 'Nothing was changed.', msa: 'لم يتغيّر شيء.', ae: 'ما تغيّر شي.' },
});
