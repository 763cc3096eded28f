export function seedMakeups(): Promise<void> {
  return Promise.resolve();
}
