export const lockScreen = null;
