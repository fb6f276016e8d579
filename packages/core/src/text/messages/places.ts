import { defineMessages } from '../defineMessages';

/** The words that describe a place, on every screen that shows one. */
export const placeText = defineMessages('places', {
  shop: { en: 'Tea shop', msa: 'متجر شاي', ae: 'محل چاي', gulf: 'محل شاي' },
  karak: { en: 'Karak', msa: 'كرك', ae: 'كرك' },
  'pop-up': { en: 'Pop-up', msa: 'متجر مؤقت', ae: 'بوب أب' },
  kiosk: { en: 'Kiosk', msa: 'كشك', ae: 'كشك' },
  'home-business': { en: 'Home business', msa: 'مشروع منزلي', ae: 'مشروع بيت' },
  event: { en: 'Event', msa: 'فعالية', ae: 'فعالية' },
  category: { en: 'Kind of place', msa: 'نوع المكان', ae: 'نوع المكان' },
  address: { en: 'Address', msa: 'العنوان', ae: 'العنوان' },
  hours: { en: 'Opening hours', msa: 'ساعات العمل', ae: 'الدوام', gulf: 'الدوام' },
  from: { en: 'From {start}', msa: 'من {start}', ae: 'من {start}' },
  until: { en: 'Until {end}', msa: 'حتى {end}', ae: 'لين {end}' },
  fromUntil: {
    en: 'From {start} until {end}',
    msa: 'من {start} إلى {end}',
    ae: 'من {start} لين {end}',
  },
  kilometres: { en: '{amount} km', msa: '{amount} كم', ae: '{amount} كم' },
  metres: { en: '{amount} m', msa: '{amount} م', ae: '{amount} م' },
  suggest: { en: 'Suggest a place', msa: 'اقتراح مكان', ae: 'اقتراح مكان' },
});
