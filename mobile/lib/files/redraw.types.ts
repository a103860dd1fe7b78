import type { Size } from './cropFrame';

export interface DraftPhoto extends Size {
  uri: string;
}

export interface Redrawing {
  /** A quarter turn clockwise. */
  turn?: boolean;
  cut?: { part: Size & { originX: number; originY: number }; to: Size };
  /** From 0 to 1. */
  quality: number;
}
