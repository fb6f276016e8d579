export const widgets = null;
