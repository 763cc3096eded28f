interface WriteBufferOptions {
  delayMs: number;
  writeBatch: (values: string[]) => Promise<unknown>;
  onError: (error: unknown) => void;
}

/** Collects distinct values and writes them in one batch. A failed batch is reported and dropped. */
export class WriteBuffer {
  private readonly pendingValues = new Set<string>();
  private flushTimer: NodeJS.Timeout | undefined;
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(private readonly options: WriteBufferOptions) {}

  add(values: readonly string[]): void {
    for (const value of values) {
      this.pendingValues.add(value);
      this.flushTimer ??= setTimeout(() => this.flush(), this.options.delayMs);
    }
  }

  /** Never rejects. */
  async flush(): Promise<void> {
    const { writeBatch, onError } = this.options;
    const values = [...this.pendingValues];
    this.pendingValues.clear();
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    if (values.length > 0) {
      this.lastWrite = this.lastWrite.then(() => writeBatch(values)).catch(onError);
    }
    await this.lastWrite;
  }
}
