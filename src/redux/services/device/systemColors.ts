/** The part of the app's palette that widgets, notifications and the lock screen use. */
export const systemColors = {
  light: { ground: '#FAF3E6', ink: '#33200F', teaInk: '#8A1C0B', brassInk: '#775410' },
  dark: { ground: '#1A110B', ink: '#F6EAD6', teaInk: '#F5A188', brassInk: '#E3C077' },
} as const;

export type SystemColors = typeof systemColors;
