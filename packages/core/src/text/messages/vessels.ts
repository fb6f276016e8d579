import { defineMessages } from '../defineMessages';

export const vesselText = defineMessages('vessels', {
  title: { en: 'My vessels', msa: 'أوانيّ', ae: 'مواعيني', gulf: 'مواعيني' },
  istikana: { en: 'Istikana (tea glass)', msa: 'استكانة', ae: 'استكانة', gulf: 'استكانة' },
  cup: { en: 'Cup', msa: 'كوب', ae: 'كوب', gulf: 'كوب' },
  pot: { en: 'Teapot', msa: 'إبريق', ae: 'غوري', gulf: 'إبريق' },
  flask: { en: 'Flask', msa: 'حافظة', ae: 'دلّة', gulf: 'ترمس' },
  unnamed: { en: 'Vessel', msa: 'إناء', ae: 'ماعون', gulf: 'ماعون' },
});
