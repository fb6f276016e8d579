import { stepArt } from '@tea/core/art/steps';
import type { GuideStep } from '@tea/core/dosing/guideSteps';
import { useScheme } from '../ui/theme';
import { Drawing } from './Drawing';

export function StepDrawing({ step, size }: { step: GuideStep; size: number }) {
  return <Drawing art={stepArt(step, useScheme())} width={size} />;
}
