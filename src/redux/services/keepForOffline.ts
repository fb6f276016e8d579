/** A phone app has all its files already. */
export const keepForOffline = async (): Promise<void> => undefined;
