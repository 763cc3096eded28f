/** Builds one style per token for a style sheet, which a browser renders faster than inline styles. */
export function mapStyles<Name extends string, Token, Style>(
  tokens: Record<Name, Token>,
  buildStyle: (token: Token) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Token>(tokens).map(([name, token]) => [name, buildStyle(token)]);
  return Object.fromEntries(entries);
}
