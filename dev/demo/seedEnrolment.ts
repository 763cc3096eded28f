export function seedEnrolment(): Promise<void> {
  return Promise.resolve();
}
