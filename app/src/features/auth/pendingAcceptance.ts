// The path of the offer that a visitor accepted before signing in. It is kept in memory rather than
// in the URL, so that a link cannot join a school by itself.
let offerPath: string | null = null;

export function setPendingAcceptance(path: string): void {
  offerPath = path;
}

/** Returns the pending path and clears it. */
export function takePendingAcceptance(): string | null {
  const path = offerPath;
  offerPath = null;
  return path;
}
