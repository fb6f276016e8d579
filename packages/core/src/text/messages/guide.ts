import { defineMessages } from '../defineMessages';

export const guideText = defineMessages('guide', {
  progress: {
    en: 'Step {step} of {total}',
    msa: 'الخطوة {step} من {total}',
    ae: 'الخطوة {step} من {total}',
    gulf: 'الخطوة {step} من {total}',
  },
  previous: { en: 'Previous', msa: 'السابق', ae: 'اللي قبله', gulf: 'اللي قبله' },
  startTimer: {
    en: 'Start the timer',
    msa: { neutral: 'تشغيل المؤقّت', woman: 'شغّلي المؤقّت', man: 'شغّل المؤقّت' },
    ae: { neutral: 'نشغّل المؤقّت', woman: 'شغّلي المؤقّت', man: 'شغّل المؤقّت' },
    gulf: { neutral: 'نشغّل المؤقّت', woman: 'شغّلي المؤقّت', man: 'شغّل المؤقّت' },
  },
  boil: {
    en: 'Boil the water',
    msa: { neutral: 'نغلي الماء', woman: 'اغلي الماء', man: 'اغلِ الماء' },
    ae: { neutral: 'نفوّر الماي', woman: 'فوّري الماي', man: 'فوّر الماي' },
    gulf: { neutral: 'نفوّر الماي', woman: 'فوّري الماي', man: 'فوّر الماي' },
  },
  boilHint: {
    en: 'Fresh water, just boiled. For green tea it cools a little first.',
    msa: 'ماء جديد حتى يغلي. وللشاي الأخضر يُترك ليبرد قليلًا.',
    ae: 'ماي يديد لين يفور. وحق الچاي الخضر نتريّاه يبرد شوي.',
    gulf: 'ماي جديد لين يفور. وللشاهي الأخضر نخلّيه يبرد شوي.',
  },
  tea: {
    en: 'Add the tea',
    msa: { neutral: 'نضيف الشاي', woman: 'أضيفي الشاي', man: 'أضف الشاي' },
    ae: { neutral: 'نحطّ الچاي', woman: 'حطّي الچاي', man: 'حطّ الچاي' },
    gulf: { neutral: 'نحطّ الشاهي', woman: 'حطّي الشاهي', man: 'حطّ الشاهي' },
  },
  sugar: {
    en: 'Add the sugar and stir',
    msa: { neutral: 'نضيف السكر ونحرّك', woman: 'أضيفي السكر وحرّكي', man: 'أضف السكر وحرّك' },
    ae: { neutral: 'نحطّ الشكر ونحرّك', woman: 'حطّي الشكر وحرّكي', man: 'حطّ الشكر وحرّك' },
    gulf: { neutral: 'نحطّ السكر ونحرّك', woman: 'حطّي السكر وحرّكي', man: 'حطّ السكر وحرّك' },
  },
  steep: {
    en: 'Let it steep',
    msa: { neutral: 'نتركه يُنقع', woman: 'اتركيه يُنقع', man: 'اتركه يُنقع' },
    ae: { neutral: 'نخلّيه يخدر', woman: 'خلّيه يخدر', man: 'خلّه يخدر' },
    gulf: { neutral: 'نخدّر الشاهي', woman: 'خدّري الشاهي', man: 'خدّر الشاهي' },
  },
  steepHint: {
    en: 'The lid stays on, and the timer counts.',
    msa: 'يبقى الإبريق مغطّى، والمؤقّت يحسب الوقت.',
    ae: 'الغوري يتمّ مغطّاي، والمؤقّت يحسب عنّا.',
    gulf: 'الإبريق يظلّ مغطّى، والمؤقّت يحسب عنّا.',
  },
  milkHint: {
    en: '{amount} ml of milk stands ready; the timer says when it goes in.',
    msa: 'نجهّز {amount} مل من الحليب، وينبّهنا المؤقّت إلى وقته.',
    ae: 'نزهّب {amount} مل حليب، والمؤقّت بيخبّرنا متى نحطّه.',
    gulf: 'نجهّز {amount} مل حليب، والمؤقّت بيقول لنا متى نحطّه.',
  },
  pour: {
    en: 'When it rings, pour',
    msa: { neutral: 'عند الرنين نسكب', woman: 'عند الرنين اسكبي', man: 'عند الرنين اسكب' },
    ae: { neutral: 'يوم يرنّ نصبّ', woman: 'يوم يرنّ صبّي', man: 'يوم يرنّ صبّ' },
    gulf: { neutral: 'إذا رنّ نصبّ', woman: 'إذا رنّ صبّي', man: 'إذا رنّ صبّ' },
  },
  pourHint: {
    en: 'It is strained at once, so that it does not turn bitter. Enjoy!',
    msa: 'يُصفّى فورًا كي لا يصير مرًّا. بالهناء والعافية!',
    ae: 'نشخله على طول عشان ما يستوي مرّ. هني وعافية!',
    gulf: 'نصفّيه على طول عشان ما يصير مرّ. بالعافية!',
  },
});
