import { defineMessages } from '../defineMessages';

export const linkText = defineMessages('link', {
  title: { en: 'A shared dose', msa: 'مقدار من صديق', ae: 'وزنة من الربع', gulf: 'وزنة من الربع' },
  save: { en: 'Save to my book', msa: 'حفظ في دفتري', ae: 'نحطّها في دفتري' },
  saved: {
    en: 'This dose is in my book',
    msa: 'هذا المقدار محفوظ في دفتري.',
    ae: 'هالوزنة محفوظة في دفتري.',
    gulf: 'هالوزنة محفوظة في دفتري.',
  },
  openBook: { en: 'Open my book', msa: 'فتح دفتري', ae: 'نبطّل دفتري', gulf: 'نفتح دفتري' },
  brewOnce: {
    en: 'Brew once',
    msa: 'تحضير مرة واحدة',
    ae: 'نجرّبها مرة وحدة',
    gulf: 'نجرّبها مرة وحدة',
  },
  unusable: { en: 'This link cannot be opened', msa: 'تعذّر فتح الرابط', ae: 'ما رمنا نبطّل الرابط' },
});

export const linkFaultText = defineMessages('linkFaults', {
  cutOff: {
    en: 'Part of it was cut off or changed on the way. It needs sending again in full.',
    msa: 'انقطع جزء منه أو تغيّر في الطريق. يلزم إرساله كاملًا من جديد.',
    ae: 'شي منه انقطع أو تغيّر في الدرب. لازم يطرّشونه كامل مرة ثانية.',
  },
  damaged: {
    en: 'It is damaged, or it is not a dose’s link.',
    msa: 'الرابط تالف، أو ليس رابط مقدار.',
    ae: 'الرابط خربان، أو مب رابط وزنة.',
  },
  tooLong: {
    en: 'It is longer than any dose’s link.',
    msa: 'الرابط أطول من أي رابط مقدار.',
    ae: 'الرابط وايد طويل، ومب رابط وزنة.',
  },
  newer: {
    en: 'It is from a newer version. The app needs updating first.',
    msa: 'الرابط من إصدار أحدث. يلزم تحديث التطبيق أولًا.',
    ae: 'الرابط من إصدار يديد. لازم نحدّث التطبيق أول.',
  },
  badValue: {
    en: 'It holds a value that is not allowed. {field}: {problem}.',
    msa: 'في الرابط قيمة غير مقبولة. {field}: {problem}.',
    ae: 'الرابط فيه شي مب صح. {field}: {problem}.',
  },
});

export const linkFieldText = defineMessages('linkFields', {
  brandName: { en: 'The brand’s name', msa: 'اسم العلامة', ae: 'اسم الماركة' },
  typeName: { en: 'The type’s name', msa: 'اسم النوع', ae: 'اسم النوع' },
  doseLabel: { en: 'The dose’s name', msa: 'اسم المقدار', ae: 'اسم الوزنة' },
  teaGPerL: { en: 'Grams of tea a litre', msa: 'غرامات الشاي للتر', ae: 'وزن الچاي حق اللتر' },
  sugarGPerL: { en: 'Grams of sugar a litre', msa: 'غرامات السكر للتر', ae: 'وزن الشكر حق اللتر' },
  steepSec: { en: 'Seconds of steep', msa: 'ثواني النقع', ae: 'وقت الخدرة بالثواني' },
  milkMlPerL: { en: 'Millilitres of milk a litre', msa: 'الحليب للتر', ae: 'الحليب حق اللتر' },
  milkLeadSec: { en: 'Seconds with milk', msa: 'ثواني الحليب', ae: 'وقت الحليب بالثواني' },
});
