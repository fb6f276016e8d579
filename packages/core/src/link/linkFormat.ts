export const LINK_PATH = '/d';
export const LINK_VERSION = 1;
