import { defineMessages } from '../defineMessages';

export const journeyText = defineMessages('journey', {
  title: {
    en: 'How the dose has moved',
    msa: 'كيف تغيّر المقدار',
    ae: 'كيف تغيّرت الوزنة',
    gulf: 'شلون تغيّرت الوزنة',
  },
  empty: {
    en: 'After its first rated brew, the dose’s path shows here',
    msa: 'يظهر مسار المقدار هنا بعد تقييم أول تحضيرة.',
    ae: 'عقب ما نقيّم أول تحضيرة، بنشوف هني كيف تمشي الوزنة.',
    gulf: 'بعد ما نقيّم أول تحضيرة، بنشوف هنا شلون تمشي الوزنة.',
  },
  settled: { en: 'Settled', msa: 'استقرّ', ae: 'ضبطت', gulf: 'ضبطت' },
  learning: { en: 'Still learning', msa: 'قيد الضبط', ae: 'بعدنا نضبّطها', gulf: 'للحين نضبّطها' },
  legend: {
    en: 'Each dot is a rated brew, oldest on the right. A hollow one drew a complaint.',
    msa: 'كل نقطة تحضيرة مقيَّمة، وأقدمها على اليمين. المفرّغة لم تكن مضبوطة.',
    ae: 'كل نقطة تحضيرة قيّمناها، وأقدمها صوب اليمين. الفاضية ما كانت مضبوطة.',
    gulf: 'كل نقطة تحضيرة قيّمناها، وأقدمها على اليمين. الفاضية ما كانت مضبوطة.',
  },
  startOffer: {
    en: 'Going by the ratings of my other teas, a closer start is: {values}',
    msa: 'بداية أقرب إلى ذوقي، بحسب تقييماتي السابقة: {values}',
    ae: 'من تقييماتي اللي طافت، هالبداية أقرب لمزاجي: {values}',
    gulf: 'من تقييماتي اللي قبل، هالبداية أقرب لذوقي: {values}',
  },
  takeStart: {
    en: 'Start from my taste',
    msa: 'البدء وفق ذوقي',
    ae: 'نبدا على مزاجي',
    gulf: 'نبدا على ذوقي',
  },
});
