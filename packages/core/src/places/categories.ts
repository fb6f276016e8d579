export const PLACE_CATEGORIES = [
  'shop',
  'karak',
  'pop-up',
  'kiosk',
  'home-business',
  'event',
] as const;

export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

export const isTemporary = (category: PlaceCategory) =>
  category === 'event' || category === 'pop-up';

/** A home business's pin is someone's home, so it is never published without their consent. */
export const awaitsConsent = (place: { category: PlaceCategory; consented: boolean }) =>
  place.category === 'home-business' && !place.consented;
