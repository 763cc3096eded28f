export function buildJoinPath(code: string): string {
  return `/join/${encodeURIComponent(code)}`;
}

/** Returns the code in a scanned join link, or `text` itself when it is not such a link. */
export function parseScannedCode(text: string): string {
  return /\/join\/(\w+)/.exec(text)?.[1] ?? text;
}
