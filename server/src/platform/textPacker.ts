/** A start and an end, in bytes. */
export type Span = readonly [number, number];

/** Gathers pieces of text in one buffer, from which any selection of them can be copied out cheaply. */
export class TextPacker {
  private readonly pieces: string[] = [];
  private length = 0;

  /** The starts and ends in turn, with neighbouring spans made one. */
  static joined(spans: Span[]): Uint32Array {
    const bounds: number[] = [];
    for (const [start, end] of spans) {
      if (start === end) continue;
      if (bounds[bounds.length - 1] === start) bounds[bounds.length - 1] = end;
      else bounds.push(start, end);
    }
    return new Uint32Array(bounds);
  }

  add(text: string): Span {
    this.pieces.push(text);
    return [this.length, (this.length += Buffer.byteLength(text))];
  }

  bytes(): Buffer {
    return Buffer.from(this.pieces.splice(0).join(''));
  }
}

export function bytesOf(packed: Buffer, bounds: Uint32Array): Buffer {
  let length = 0;
  for (let at = 0; at < bounds.length; at += 2) length += bounds[at + 1]! - bounds[at]!;
  const bytes = Buffer.allocUnsafe(length);
  for (let at = 0, filled = 0; at < bounds.length; at += 2)
    filled += packed.copy(bytes, filled, bounds[at], bounds[at + 1]);
  return bytes;
}
