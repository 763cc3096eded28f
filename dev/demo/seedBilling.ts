export function seedBilling(): Promise<void> {
  return Promise.resolve();
}
