import { css } from 'react-native-reanimated';

import { INKS } from '@tea/core/art/inks';
import { steam } from '@tea/core/art/wisps';
import { useScheme } from '../ui/theme';
import { Moving } from './Moving';
import { placeOf, type Point } from './placeOf';

const rise = (side: number) =>
  css.keyframes({
    from: {
      opacity: 0,
      transform: [
        { translateX: '0%' },
        { translateY: '32%' },
        { scaleX: 0.4 * side },
        { scaleY: 0.35 },
      ],
    },
    '25%, 55%': { opacity: 1 },
    to: {
      opacity: 0,
      transform: [
        { translateX: `${14 * side}%` },
        { translateY: '-36%' },
        { scaleX: 1.4 * side },
        { scaleY: 1.15 },
      ],
    },
  });

const WISPS = [rise(1), rise(-0.8)];

export function Steam({ from }: { from: Point }) {
  const art = steam(INKS[useScheme()].steam);
  return WISPS.map((keyframes, index) => (
    <Moving
      key={index}
      art={art}
      keyframes={keyframes}
      periodMs={4500}
      phase={index / WISPS.length}
      style={placeOf(art.box, from)}
    />
  ));
}
