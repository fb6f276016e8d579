import { APP_ICONS } from '@tea/core/model/appIcons';

export const iconFile = (name: string) => `./assets/icons/${name}.png`;

const adaptiveIconOf = ({ id, background }: (typeof APP_ICONS)[number]) => ({
  foregroundImage: iconFile(`${id}-foreground`),
  monochromeImage: iconFile('monochrome'),
  backgroundColor: background,
});

const [defaultIcon, ...alternatives] = APP_ICONS;

export const DEFAULT_ADAPTIVE_ICON = adaptiveIconOf(defaultIcon);

export const ALTERNATIVE_ICONS = alternatives.map((icon) => ({
  name: icon.id.replace(/^./, (first) => first.toUpperCase()),
  ios: iconFile(icon.id),
  android: adaptiveIconOf(icon),
}));
