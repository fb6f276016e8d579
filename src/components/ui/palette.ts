const light = {
  ground: '#FAF3E6',
  surface: '#FFFCF5',
  sunken: '#F1E6D1',
  line: '#E4D5BA',
  outline: '#94805F',
  ink: '#33200F',
  inkMuted: '#6B5641',
  tea: '#8A1C0B',
  onTea: '#FFF8EC',
  teaInk: '#8A1C0B',
  teaWash: '#F7E1D3',
  brass: '#B98A2F',
  brassInk: '#775410',
  brassWash: '#F6E9C6',
  danger: '#AB2318',
  dangerWash: '#FBE2DC',
  success: '#2D6638',
  scrim: 'rgba(36, 20, 8, 0.55)',
};

export type Palette = typeof light;

const dark: Palette = {
  ground: '#1A110B',
  surface: '#271B12',
  sunken: '#35261A',
  line: '#443323',
  outline: '#8E785C',
  ink: '#F6EAD6',
  inkMuted: '#C3AF95',
  tea: '#B5371F',
  onTea: '#FFF8EC',
  teaInk: '#F5A188',
  teaWash: '#45201A',
  brass: '#C99D45',
  brassInk: '#E3C077',
  brassWash: '#3A2C12',
  danger: '#FF9E90',
  dangerWash: '#481B16',
  success: '#94D19E',
  scrim: 'rgba(0, 0, 0, 0.68)',
};

export const palettes = { light, dark };
