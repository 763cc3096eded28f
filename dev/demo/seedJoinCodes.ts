export function seedJoinCodes(): Promise<void> {
  return Promise.resolve();
}
