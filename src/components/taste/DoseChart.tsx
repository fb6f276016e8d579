import type { Dose } from '@tea/core/model/records';

export const DoseChart: (props: { dose: Dose }) => null = () => null;
