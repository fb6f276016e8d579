import type { GuideStep } from '@tea/core/dosing/guideSteps';

export const StepDrawing: (props: { step: GuideStep; size: number }) => null = () => null;
