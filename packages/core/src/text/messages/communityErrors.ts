import { defineMessages } from '../defineMessages';

export const communityErrorText = defineMessages('communityErrors', {
  notBrewed: {
    en: 'Rating comes after saving this type to the dose book and brewing it',
    msa: 'التقييم متاح بعد حفظ هذا النوع في الدفتر وتحضيره',
    ae: 'نحفظ هالنوع في الدفتر ونسوّيه أول، وعقب نقيّمه',
  },
  ownTarget: {
    en: 'One’s own account and entries cannot be reported or blocked',
    msa: 'لا يمكنني الإبلاغ عن حسابي ومشاركاتي أو حظرها',
    ae: 'ما أروم أبلّغ عن حسابي ومشاركاتي ولا أحظرها',
  },
  alreadyDecided: {
    en: 'This was already decided, changed or withdrawn',
    msa: 'سبق البتّ في هذا الطلب، أو عُدّل أو سُحب',
    ae: 'هالطلب خلص من قبل، أو تغيّر أو انسحب',
  },
});
