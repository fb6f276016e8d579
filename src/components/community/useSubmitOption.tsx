import type { ReactNode } from 'react';

import type { Tea } from '@tea/core/dosing/pot';

export const useSubmitOption: (isNewType: boolean) => {
  option: ReactNode;
  onSaved: (tea: Tea) => void;
} = () => ({ option: null, onSaved: () => undefined });
