import type { ImportLoss } from '@crew-travel/contract/imports/sheets';

type Words = Pick<ImportLoss, 'message' | 'detail'>;

/**
 * What an import would take from people. Nobody comes off a flight, and no room is shared differently,
 * but through `offer`.
 */
export class Losses {
  readonly list: ImportLoss[] = [];
  private readonly ticked: Set<string>;

  constructor(ticked: Iterable<string> = []) {
    this.ticked = new Set(ticked);
  }

  /** Whether the office has ticked it. The id names that very thing, and is the same at every reading. */
  offer(id: string, words: Words): boolean {
    this.list.push({ id, ...words });
    return this.ticked.has(id);
  }

  /** For a lesser loss, which comes with the import. */
  tell(words: Words): void {
    this.list.push({ id: null, ...words });
  }
}
