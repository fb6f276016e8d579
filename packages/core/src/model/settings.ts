import { USUAL_MEASURES, type Measures, type SugarUnit } from '../dosing/measures';
import { DEFAULT_VOICE, type Voice } from '../text/voice';

export type Settings = Voice &
  Measures & {
    onboarded: boolean;
    sugarUnit: SugarUnit;
    iconId: string;
    guided: boolean;
    lockScreenTimer: boolean;
    lastDoseId: string | null;
    waterMl: number;
  };

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_VOICE,
  ...USUAL_MEASURES,
  onboarded: false,
  sugarUnit: 'teaspoons',
  iconId: 'default',
  guided: false,
  lockScreenTimer: false,
  lastDoseId: null,
  waterMl: 1000,
};
