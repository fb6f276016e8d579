import type { StartListening } from '../store';

export const listenForAccount: (listen: StartListening) => void = () => undefined;
