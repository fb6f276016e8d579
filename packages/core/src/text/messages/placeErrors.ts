import { defineMessages } from '../defineMessages';

/** Why a place cannot be published. A message's name is its error code. */
export const placeErrorText = defineMessages('placeErrors', {
  needsPin: {
    en: 'A place needs a pin on the map before it is published',
    msa: 'يلزم تحديد موقع المكان على الخريطة قبل نشره',
    ae: 'لازم نحدّد المكان على الخريطة قبل لا ننشره',
  },
  needsConsent: {
    en: "A home business is published only with its owner's consent",
    msa: 'لا يُنشر المشروع المنزلي إلا بموافقة أصحابه',
    formal: true,
  },
});
