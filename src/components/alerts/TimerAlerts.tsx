export const TimerAlerts: () => null = () => null;
