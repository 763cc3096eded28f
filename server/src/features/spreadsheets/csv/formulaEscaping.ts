// A program that splits on another delimiter ignores the cell's quotes, so a formula can also start
// after a comma, tab or line break. Apostrophes are skipped so that unescaping restores the exact text.
const FORMULA_START_PATTERN = /(?<=^|[,\t\r\n])(?=['"]*[=+\-@＝＋－＠])/g;
const ESCAPE_PATTERN = new RegExp(`${FORMULA_START_PATTERN.source}'`, 'g');

export function escapeFormulas(text: string): string {
  return text.replace(FORMULA_START_PATTERN, "'");
}

export function unescapeFormulas(text: string): string {
  return text.replace(ESCAPE_PATTERN, '');
}
