import type { Itinerary, Pass, Problem, ReadingContext } from '../reading/reading';

export interface DroppedFile {
  name: string;
  bytes: Uint8Array;
}

export interface PageText {
  seen: string;
  stored: string;
}

/** A long PDF is read in turns, so that no task nears its time limit or holds a worker for long. */
export interface Turn {
  firstPage: number;
  pageCount: number;
  /** Of the earlier pages that held no pass. They are read together, in the last turn. */
  texts: PageText[];
  wasOnlyText: boolean;
}

/** One file or attachment that is being read. */
export interface Source {
  bytes: Uint8Array;
  origin: string;
  context: ReadingContext;
  /** Shared by a file and all its attachments. */
  allowance: { pages: number; attachments: number };
  turn?: Turn;
}

/** What the reader of one format found. */
export interface Contents {
  itineraries?: Itinerary[];
  /** The cleaned text that they came from. */
  text?: string;
  /** The file itself, if it is fit to be filed as a confirmation. */
  pdf?: Uint8Array;
  passes?: Pass[];
  problems?: Problem[];
  attachments?: DroppedFile[];
  nextTurn?: Turn;
}
