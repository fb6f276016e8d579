/** Keeps text of unknown direction, such as a name, from reordering the words around it. */
export const isolate = (text: string) => `\u2068${text}\u2069`;

/** For what reads left to right even without a letter: phone numbers, handles, links. */
export const leftToRight = (text: string) => `\u2066${text}\u2069`;

/** Names in a row, first on the right. Empty ones are left out. */
export const joinNames = (...names: string[]) => names.filter(Boolean).map(isolate).join(' · ');
