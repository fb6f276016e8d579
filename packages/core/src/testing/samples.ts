export const SAMPLE_RECIPE = {
  brandName: 'Sample Tea',
  typeName: 'Red',
  doseLabel: '',
  teaGPerL: 10,
  sugarGPerL: 40,
  steepSec: 300,
  milkMlPerL: 0,
  milkLeadSec: 0,
};

export const SAMPLE_POT = {
  ...SAMPLE_RECIPE,
  doseId: null,
  typeId: null,
  waterMl: 750,
  forGuests: false,
};
