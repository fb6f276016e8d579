/** Each has assets/icons/<id>.png, <id>-foreground.png and <id>-preview.png. */
export const APP_ICONS = [
  { id: 'default', background: '#8A1C0B' },
  { id: 'brass', background: '#E3BE68' },
  { id: 'night', background: '#1A110B' },
  { id: 'mint', background: '#1F5C45' },
] as const;

export type AppIconId = (typeof APP_ICONS)[number]['id'];
