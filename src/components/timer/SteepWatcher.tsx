export const SteepWatcher: () => null = () => null;
