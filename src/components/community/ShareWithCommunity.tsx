import type { Tea } from '@tea/core/dosing/pot';

export const ShareWithCommunity: (props: { tea: Tea }) => null = () => null;
