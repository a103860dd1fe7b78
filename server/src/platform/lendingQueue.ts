/** Lends a fixed set of things, first come first served. The last one given back is lent next, since it is warm. */
export class LendingQueue<Thing extends object> {
  private readonly waiting: ((thing: Thing) => void)[] = [];

  constructor(private readonly idle: Thing[]) {}

  takeIfIdle(): Thing | undefined {
    return this.idle.pop();
  }

  async take(): Promise<Thing> {
    return this.takeIfIdle() ?? new Promise((resolve) => this.waiting.push(resolve));
  }

  giveBack(thing: Thing): void {
    const next = this.waiting.shift();
    if (next) next(thing);
    else this.idle.push(thing);
  }
}
