export const createDeviceServices = () => ({});
