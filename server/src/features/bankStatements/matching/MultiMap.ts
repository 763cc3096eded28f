export class MultiMap<Value> {
  private readonly valuesByKey = new Map<string, Value[]>();

  add(key: string, value: Value): void {
    const values = this.valuesByKey.get(key) ?? [];
    values.push(value);
    this.valuesByKey.set(key, values);
  }

  get(key: string): readonly Value[] {
    return this.valuesByKey.get(key) ?? [];
  }
}
