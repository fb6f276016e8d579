export const AlertsSection: () => null = () => null;
