export class FakeClock {
  constructor(public now: Date) {}

  advance(durationMs: number): void {
    this.now = new Date(this.now.getTime() + durationMs);
  }
}
