import { defineMessages } from '../defineMessages';

const repeatedInDialect = {
  zero: '{complaint} {count} مرة ورا بعض.',
  one: '{complaint} مرة وحدة.',
  two: '{complaint} مرتين ورا بعض.',
  few: '{complaint} {count} مرات ورا بعض.',
  many: '{complaint} {count} مرة ورا بعض.',
  other: '{complaint} {count} مرة ورا بعض.',
} as const;

export const rateText = defineMessages('rate', {
  skip: { en: 'Skip for now', msa: 'لاحقًا', ae: 'مب الحين', gulf: 'بعدين' },
  saved: {
    en: 'The rating is saved',
    msa: 'حُفظ التقييم.',
    ae: 'حفظنا التقييم.',
    gulf: 'حفظنا التقييم.',
  },

  perLitre: { en: 'Per litre', msa: 'لكل لتر', ae: 'حق اللتر', gulf: 'لكل لتر' },
  perPot: {
    en: 'For {amount} ml',
    msa: 'لكل {amount} مل',
    ae: 'حق {amount} مل',
    gulf: 'لكل {amount} مل',
  },
  cancelled: {
    en: '“{first}” and “{second}” cancel each other',
    msa: '«{first}» و«{second}» يلغي أحدهما الآخر.',
    ae: '«{first}» و«{second}» عكس بعض، فما ينحسبون.',
    gulf: '«{first}» و«{second}» عكس بعض، فما ينحسبون.',
  },
  min: {
    en: '{value} is the least allowed',
    msa: '{value}، وهذا هو الحد الأدنى.',
    ae: '{value}، وما نروم ننزل عن جي.',
    gulf: '{value}، وما نقدر ننزل أكثر.',
  },
  max: {
    en: '{value} is the most allowed',
    msa: '{value}، وهذا هو الحد الأقصى.',
    ae: '{value}، وما نروم نزيد عن جي.',
    gulf: '{value}، وما نقدر نزيد أكثر.',
  },
  otherTime: {
    en: 'This pot steeped for {time}, not for the dose’s time',
    msa: 'نُقع هذا الإبريق {time}، خلافًا لمدة المقدار.',
    ae: 'هالغوري خدر {time}، مب على وقت الوزنة.',
    gulf: 'هالإبريق خدر {time}، مو على وقت الوزنة.',
  },
  guestsTeachNothing: {
    en: 'A brew for guests is logged, and my dose stays as it is',
    msa: 'تُسجَّل تحضيرة الضيوف، ويبقى مقداري كما هو.',
    ae: 'تحضيرة الخطّار تتسجّل، ووزنتي تتمّ مثل ما هي.',
    gulf: 'تحضيرة الضيوف تتسجّل، ووزنتي تبقى مثل ما هي.',
  },
  noDose: {
    en: 'This dose is not in my book, so only the rating is saved',
    msa: 'هذا المقدار ليس في دفتري، فيُحفظ التقييم وحده.',
    ae: 'هالوزنة مب في دفتري، فبنحفظ التقييم بس.',
    gulf: 'هالوزنة مو في دفتري، فبنحفظ التقييم بس.',
  },

  tryValue: { en: 'Try {value}', msa: 'لنجرّب: {value}', ae: 'نجرّب {value}', gulf: 'نجرّب {value}' },
  keepValue: {
    en: 'Keep {value}',
    msa: 'بلا تغيير: {value}',
    ae: 'نخلّي {value}',
    gulf: 'نخلّي {value}',
  },
  keepIt: {
    en: 'Keep the dose as it is',
    msa: 'إبقاء المقدار كما هو',
    ae: 'نخلّي الوزنة مثل ما هي',
    gulf: 'نخلّي الوزنة مثل ما هي',
  },
  stray: {
    en: '{complaint} this time, but the same value was right before',
    msa: '{complaint} هذه المرة، وكان مضبوطًا قبلها.',
    ae: '{complaint} هالمرة، بس قبلها كان يطلع زين.',
    gulf: '{complaint} هالمرة، بس قبلها كان يطلع زين.',
  },
  between: {
    en: '{complaint} now and the opposite at {other}, so the answer is between',
    msa: '{complaint} الآن وعكسه عند {other}، فالأنسب بينهما.',
    ae: '{complaint} الحين وعكسه على {other}، فالزين بينهم.',
    gulf: '{complaint} الحين وعكسه على {other}، فالزين بينهم.',
  },
  close: {
    en: '{complaint}, but we are close: a smaller step will do',
    msa: '{complaint}، لكننا اقتربنا وتكفي خطوة أصغر.',
    ae: '{complaint}، بس قرّبنا ويسدّنا تغيير بسيط.',
    gulf: '{complaint}، بس قرّبنا ويكفي تغيير بسيط.',
  },
  repeated: {
    en: '{complaint} {count} times running',
    msa: {
      zero: '{complaint} {count} مرة على التوالي.',
      one: '{complaint} مرة واحدة.',
      two: '{complaint} مرتين على التوالي.',
      few: '{complaint} {count} مرات على التوالي.',
      many: '{complaint} {count} مرة على التوالي.',
      other: '{complaint} {count} مرة على التوالي.',
    },
    ae: repeatedInDialect,
    gulf: repeatedInDialect,
  },
  very: {
    en: '{complaint}, so it takes a bigger step',
    msa: '{complaint}، فيحتاج إلى خطوة أكبر.',
    ae: '{complaint}، فيباله تغيير أكبر.',
    gulf: '{complaint}، فيبي له تغيير أكبر.',
  },
  noticeable: {
    en: '{complaint}, and a small step may not be tasted',
    msa: '{complaint}، وقد لا يظهر أثر خطوة صغيرة.',
    ae: '{complaint}، والفرق البسيط يمكن ما يبيّن.',
    gulf: '{complaint}، والفرق البسيط يمكن ما يبيّن.',
  },

  editedTitle: {
    en: 'The dose was edited after this brew',
    msa: 'عُدّل المقدار بعد هذه التحضيرة',
    ae: 'الوزنة تعدّلت عقب هالتحضيرة',
    gulf: 'الوزنة تعدّلت بعد هالتحضيرة',
  },
  editedBody: {
    en: 'It is now {current}. The rating would make it {next}.',
    msa: 'الآن: {current}. وبحسب التقييم: {next}.',
    ae: 'الحين: {current}. وعلى التقييم بتصير: {next}.',
    gulf: 'الحين: {current}. وعلى التقييم بتصير: {next}.',
  },
  replaceEdit: {
    en: 'Replace the edit',
    msa: 'استبدال التعديل',
    ae: 'نمشي على التقييم',
    gulf: 'نمشي على التقييم',
  },
  keepEdit: {
    en: 'Keep my edit and save the rating',
    msa: 'إبقاء تعديلي وحفظ التقييم',
    ae: 'نخلّي تعديلي ونحفظ التقييم',
    gulf: 'نخلّي تعديلي ونحفظ التقييم',
  },

  nothingTitle: {
    en: 'No brew is waiting for a rating',
    msa: 'لا تحضيرة هنا تنتظر التقييم',
    ae: 'ما شي تحضيرة هني تتريّا تقييم',
    gulf: 'ما في تحضيرة هنا تنتظر تقييم',
  },
  nothingBody: {
    en: 'After each pot we rate the taste, and the dose gets closer to it',
    msa: 'بعد كل إبريق نقيّم الطعم، فيقترب المقدار من الذوق.',
    ae: 'عقب كل غوري نقيّم الطعم، والوزنة تضبط أكثر.',
    gulf: 'بعد كل إبريق نقيّم الطعم، والوزنة تضبط أكثر.',
  },
});
