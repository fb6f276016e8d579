import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { ramp, type Infusion } from '@tea/core/art/infusionAt';
import { KARAK, liquid, tea, type Drink } from '@tea/core/art/liquid';
import { BELLY, GLASS_BOX } from '@tea/core/art/potShape';
import { box } from '@tea/core/art/svg';
import { teaColor } from '@tea/core/art/tint';
import { Drawing } from '../art/Drawing';
import { radius } from '../ui/theme';
import { Glide } from './Glide';
import { placeOf } from './placeOf';

/** From gold to deep red. Each is drawn once, and fades in over the one before it. */
const SHADES = [0.26, 0.4, 0.56, 0.76, 1].map((to, index, all) => ({
  from: all[index - 1] ?? 0,
  to,
  drink: tea(to),
}));

const BELLY_BOX = box(-BELLY.rx, BELLY.y - BELLY.rx, 2 * BELLY.rx, 2 * BELLY.rx);
const STRONG_TEA = teaColor(0.8);

const Liquid = memo(function Liquid({ drink, level }: { drink: Drink; level: number }) {
  return <Drawing art={{ box: GLASS_BOX, markup: liquid(drink, level) }} />;
});

/** Strong tea is heavier than water, and lies round the leaves before it spreads. */
const Settled = memo(function Settled({ level }: { level: number }) {
  const surface = ramp(level, BELLY.y - BELLY.ry, BELLY.y + BELLY.ry);
  return (
    <LinearGradient
      colors={[`${STRONG_TEA}00`, `${STRONG_TEA}30`, STRONG_TEA]}
      locations={[surface, (surface + 1) / 2, 1]}
      style={styles.belly}
    />
  );
});

export function Tint({ strength, milk, level }: Infusion & { level: number }) {
  const showing = SHADES.findIndex(({ to }) => strength <= to);
  const unmixed = ramp(strength, 0, 0.2) * ramp(strength, 1, 0.4);
  return (
    <>
      {SHADES.slice(Math.max(0, showing - 2), showing + 2).map(({ from, to, drink }) => (
        <Glide key={to} style={{ ...placeOf(GLASS_BOX), opacity: ramp(strength, from, to) }}>
          <Liquid drink={drink} level={level} />
        </Glide>
      ))}
      <Glide style={{ ...placeOf(BELLY_BOX), opacity: 0.8 * unmixed }}>
        <Settled level={level} />
      </Glide>
      <Glide style={{ ...placeOf(GLASS_BOX), opacity: milk }}>
        <Liquid drink={KARAK} level={level} />
      </Glide>
    </>
  );
}

const styles = StyleSheet.create({
  belly: { flex: 1, borderRadius: radius.round, transform: [{ scaleY: BELLY.ry / BELLY.rx }] },
});
