import type { TestServer } from './testServer';

/** Runs the queued jobs and returns the token of the newest link to `path` that was mailed to `email`. */
export async function readMailToken(
  server: Pick<TestServer, 'readMail'>,
  email: string,
  path: 'invitation' | 'reset-password',
) {
  const linkPattern = new RegExp(`/${path}/([\\w-]+)`);
  const tokens = (await server.readMail(email)).flatMap(({ text }) => linkPattern.exec(text)?.[1] ?? []);
  if (tokens.length === 0) {
    throw new Error(`No mail to ${email} contains a link to /${path}`);
  }
  return tokens.at(-1)!;
}
