export type Scheme = 'light' | 'dark';

export const WHITE = '#FFFFFF';

/** The colours of whatever is see-through, which depend on the ground behind it. */
export const INKS = {
  light: {
    glass: '#FFFFFF',
    glassOpacity: 0.36,
    wall: '#FFFDF6',
    edge: '#9C8766',
    water: '#6FB4C8',
    waterOpacity: 0.17,
    steam: '#BE9F6E',
    shadow: '#5A3410',
  },
  dark: {
    glass: '#F6EAD6',
    glassOpacity: 0.07,
    wall: '#6E5B48',
    edge: '#E9D8BC',
    water: '#A9DCF2',
    waterOpacity: 0.17,
    steam: '#F6EAD6',
    shadow: '#000000',
  },
} as const;
