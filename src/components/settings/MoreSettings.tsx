export const MoreSettings: () => null = () => null;
