import { LINK_PATH } from '@tea/core/link/linkFormat';

const SCHEME_OF_DOSE_LINK = new RegExp(`^[\\w+.-]+:/+(?=${LINK_PATH}/?#)`);

/** expo-router drops the fragment of a link on the app's own scheme, but keeps that of a path. */
export const redirectSystemPath = ({ path }: { path: string }) =>
  path.replace(SCHEME_OF_DOSE_LINK, '');
