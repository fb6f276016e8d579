export const LockScreenOption: () => null = () => null;
