export type AlertKind = 'reminder' | 'milk' | 'end';

/** `stop` labels the button that ends the ring. */
export type AlertWords = { title: string; body: string; stop: string };

export type Alert = { at: number; kind: AlertKind; words: AlertWords };

/** The same alert has the same id in every launch, so no ids need to be stored. */
export const alertId = (at: number, kind: AlertKind) => `${kind}-${at}`;

export const isAlertId = (id: string) => /^(reminder|milk|end)-\d+$/.test(id);

/** The name of its file in assets/sounds, less the `.wav`. */
export const soundOf = (kind: AlertKind) => (kind === 'end' ? 'tea_ready' : 'tea_reminder');
