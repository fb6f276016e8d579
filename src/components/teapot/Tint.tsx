import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { tea } from '@tea/core/art/liquid';
import { BELLY } from '@tea/core/art/potShape';
import { ramp } from '@tea/core/art/ramp';
import { box } from '@tea/core/art/svg';
import { teaColor } from '@tea/core/art/tint';
import { radius } from '../ui/theme';
import { Glide } from './Glide';
import { Liquid } from './Liquid';
import { placeOf } from './placeOf';

/** Strengths from gold to deep red. Each is drawn once, and fades in over the one before it. */
const SHADES = [0.2, 0.38, 0.56, 0.76, 1].map((to, index, all) => ({
  from: all[index - 1] ?? 0,
  to,
  // Any paler, and it would look like milk on a dark ground.
  drink: tea(Math.max(0.27, to)),
}));

const BELLY_BOX = box(-BELLY.rx, BELLY.y - BELLY.rx, 2 * BELLY.rx, 2 * BELLY.rx);
const STRONG_TEA = teaColor(0.66);

/** Strong tea is heavier than water, and lies round the leaves before it spreads. */
function Settled({ level }: { level: number }) {
  const surface = ramp(level, BELLY.y - BELLY.ry, BELLY.y + BELLY.ry);
  return (
    <LinearGradient
      colors={[`${STRONG_TEA}00`, `${STRONG_TEA}30`, STRONG_TEA]}
      locations={[surface, (surface + 1) / 2, 1]}
      style={styles.belly}
    />
  );
}

export function Tint({ strength, level }: { strength: number; level: number }) {
  const fadingIn = SHADES.findIndex(({ to }) => strength <= to);
  const inSight = SHADES.slice(Math.max(0, fadingIn - 2), fadingIn + 2);
  const unmixed = ramp(strength, 0, 0.15) * ramp(strength, 0.75, 0.4);
  return (
    <>
      <Liquid drink="water" level={level} opacity={ramp(strength, 0.14, 0)} />
      {inSight.map(({ from, to, drink }) => (
        <Liquid key={to} drink={drink} level={level} opacity={ramp(strength, from, to)} />
      ))}
      <Glide style={{ ...placeOf(BELLY_BOX), opacity: 0.85 * unmixed }}>
        <Settled level={level} />
      </Glide>
    </>
  );
}

const styles = StyleSheet.create({
  belly: { flex: 1, borderRadius: radius.round, transform: [{ scaleY: BELLY.ry / BELLY.rx }] },
});
