import type { StartListening } from '../store';

export const listenForDevice: (listen: StartListening) => void = () => undefined;
