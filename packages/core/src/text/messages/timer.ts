import { defineMessages } from '../defineMessages';

export const timerText = defineMessages('timer', {
  running: { en: 'The tea is steeping', msa: 'الشاي يُنقع', ae: 'الچاي يخدر', gulf: 'الشاهي يخدر' },
  paused: {
    en: 'The timer is paused',
    msa: 'المؤقّت متوقّف',
    ae: 'المؤقّت واقف',
    gulf: 'المؤقّت واقف',
  },
  done: { en: 'The tea is ready', msa: 'الشاي جاهز', ae: 'الچاي زاهب', gulf: 'الشاهي جاهز' },
  readyAt: {
    en: 'Ready at {time}',
    msa: 'يجهز الساعة {time}',
    ae: 'بيزهب الساعة {time}',
    gulf: 'بيجهز الساعة {time}',
  },
  onHold: {
    en: 'It will not ring until it is resumed',
    msa: 'لن يرنّ قبل المتابعة',
    ae: 'ما بيرنّ لين نكمّل',
    gulf: 'ما راح يرنّ لين نكمّل',
  },
  left: {
    en: '{duration} left',
    msa: 'المتبقّي {duration}',
    ae: 'باقي {duration}',
    gulf: 'باقي {duration}',
  },
  justReady: {
    en: 'Enjoy! (it has only just finished)',
    msa: 'بالهناء والعافية!',
    ae: 'هني وعافية!',
    gulf: 'بالعافية!',
  },
  waiting: {
    en: '(Ready) for {duration} now',
    msa: 'منذ {duration}',
    ae: 'صار له {duration}',
    gulf: 'صار له {duration}',
  },
  milkIn: {
    en: 'Milk in {time}',
    msa: 'الحليب بعد {time}',
    ae: 'الحليب عقب {time}',
    gulf: 'الحليب بعد {time}',
  },
  addMilk: {
    en: 'Add the milk now: {amount} ml',
    msa: {
      neutral: 'نضيف الحليب الآن: {amount} مل',
      woman: 'أضيفي الحليب الآن: {amount} مل',
      man: 'أضف الحليب الآن: {amount} مل',
    },
    ae: {
      neutral: 'نحطّ الحليب الحين: {amount} مل',
      woman: 'حطّي الحليب الحين: {amount} مل',
      man: 'حطّ الحليب الحين: {amount} مل',
    },
    gulf: {
      neutral: 'نحطّ الحليب الحين: {amount} مل',
      woman: 'حطّي الحليب الحين: {amount} مل',
      man: 'حطّ الحليب الحين: {amount} مل',
    },
  },
  withMilk: {
    en: 'With {amount} ml of milk',
    msa: 'مع {amount} مل من الحليب',
    ae: 'ويّا {amount} مل حليب',
    gulf: 'مع {amount} مل حليب',
  },
  pause: { en: 'Pause', msa: 'إيقاف مؤقت', ae: 'نوقّف شوي', gulf: 'نوقّف شوي' },
  resume: { en: 'Resume', msa: 'متابعة', ae: 'نكمّل', gulf: 'نكمّل' },
  extend: { en: 'One more minute', msa: 'دقيقة أخرى', ae: 'دقيقة زود', gulf: 'دقيقة زيادة' },
  finish: { en: 'It is done now', msa: 'جهز الآن', ae: 'خلاص زهب', gulf: 'خلاص جهز' },
  silence: { en: 'Stop the ring', msa: 'إيقاف الرنين', ae: 'نبنّد الرنّة', gulf: 'نوقّف الرنّة' },
  cancelTitle: {
    en: 'Cancel this steep?',
    msa: 'إلغاء النقع؟',
    ae: { neutral: 'نلغي الخدرة؟', woman: 'تبين تلغين الخدرة؟', man: 'تبا تلغي الخدرة؟' },
    gulf: { neutral: 'نلغي الخدرة؟', woman: 'تبين تلغين الخدرة؟', man: 'تبي تلغي الخدرة؟' },
  },
  cancelBody: {
    en: 'The timer will not ring, and this brew will not be recorded.',
    msa: 'لن يرنّ المؤقّت، ولن تُسجَّل هذه التحضيرة.',
    ae: 'المؤقّت ما بيرنّ، وهالتحضيرة ما بتتسجّل.',
    gulf: 'المؤقّت ما راح يرنّ، وهالتحضيرة ما راح تتسجّل.',
  },
  cancelConfirm: {
    en: 'Cancel the steep',
    msa: 'إلغاء النقع',
    ae: 'هيه، نلغيها',
    gulf: 'إي، نلغيها',
  },
  cancelDismiss: { en: 'Keep steeping', msa: 'متابعة النقع', ae: 'لا، نكمّل', gulf: 'لا، نكمّل' },
  title: { en: 'Timer', msa: 'المؤقّت', ae: 'المؤقّت', gulf: 'المؤقّت' },
  idle: {
    en: 'No tea is steeping now',
    msa: 'لا يوجد شاي يُنقع الآن',
    ae: 'ما شي چاي يخدر الحين',
    gulf: 'ما في شاهي يخدر الحين',
  },
  teapot: {
    en: 'A glass teapot whose tea darkens as it steeps',
    msa: 'إبريق زجاجي يغمق لون شايه مع النقع',
    ae: 'غوري زجاج، والچاي فيه يغمق كل ما خدر',
    gulf: 'إبريق قزاز، والشاهي فيه يغمق كل ما خدر',
  },
});
