import { useState } from 'react';

import { readAmount } from '@tea/core/input/readAmount';
import { clamp, RANGES } from '@tea/core/model/ranges';
import { useSetting } from './useSetting';
import { useText } from './useText';

export const WATER_STEP_ML = 50;

const readWater = (text: string) => readAmount(text, 'ml', RANGES.waterMl);

/** The water as it is typed, kept for next time. `ml` is undefined while the text is not usable. */
export function useWaterField() {
  const t = useText();
  const [initialMl, remember] = useSetting('waterMl');
  const [{ lastMl, typed }, setEntry] = useState<{ lastMl: number; typed?: string }>({
    lastMl: initialMl,
  });
  const text = typed ?? t.number(lastMl);
  const reading = readWater(text);

  function choose(ml: number) {
    setEntry({ lastMl: ml });
    void remember(ml);
  }

  return {
    text,
    ml: reading.ok ? reading.value : undefined,
    problem: reading.ok ? undefined : reading.problem,
    choose,
    step: (direction: 1 | -1) => choose(clamp(lastMl + direction * WATER_STEP_ML, RANGES.waterMl)),
    type(next: string) {
      const nextReading = readWater(next);
      setEntry({ lastMl: nextReading.ok ? nextReading.value : lastMl, typed: next });
      if (nextReading.ok) void remember(nextReading.value);
    },
  };
}

export type WaterField = ReturnType<typeof useWaterField>;
