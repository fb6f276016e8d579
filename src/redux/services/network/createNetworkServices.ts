export const createNetworkServices = () => ({});
