const AVERAGE_CHARACTER_WIDTH_EM = 0.57;

/** Estimates the width of the longest word of `text`. Yoga has no `min-content` to keep a word whole. */
export function estimateMinTextWidth(text: string, fontSize: number): number {
  const wordLengths = text.split(/[ \n-]/).map((word) => word.length);
  return Math.max(...wordLengths) * fontSize * AVERAGE_CHARACTER_WIDTH_EM;
}
