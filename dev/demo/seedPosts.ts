export function seedPosts(): Promise<void> {
  return Promise.resolve();
}
