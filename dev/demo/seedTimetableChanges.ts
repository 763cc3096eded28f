export function seedTimetableChanges(): Promise<void> {
  return Promise.resolve();
}
