export const SteepBar: () => null = () => null;
