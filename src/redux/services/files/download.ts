// A browser may still be asking where to save when the click returns.
const KEEP_ADDRESS_MS = 60_000;

/** For browsers only. */
export function download(name: string, blob: Blob) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
}
