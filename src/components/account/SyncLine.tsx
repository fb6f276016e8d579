export const SyncLine: () => null = () => null;
