// What a dropped file holds, as plain data. Nothing here knows the plan.

export interface ReadingContext {
  /** The weekend's first day, which gives a date its year. */
  near: string;
  /** The team, so that a name is found even where nothing marks it as one. */
  names: string[];
  /** Those of them who book for others. A mail that only greets one of these is not taken to be theirs. */
  bookers?: string[];
}

export interface Reading {
  bookings: Booking[];
  passes: Pass[];
  problems: Problem[];
}

/** A file, attachment or page that could not be read. */
export interface Problem {
  /** "trip.eml › tickets.pdf, page 3" */
  origin: string;
  kind: 'damaged' | 'locked' | 'tooLarge' | 'unsupported' | 'nothingFound' | 'unreadPass';
  message: string;
  /** What was thrown, for the server's log and not for the screen. */
  cause?: string;
}

export interface FlightFields {
  /** "BA389" */
  flightNumber: string | null;
  from: string | null;
  to: string | null;
  /** "2027-07-01" and "09:00", each as the airport's own clock shows it. */
  departureDate: string | null;
  departureTime: string | null;
  arrivalDate: string | null;
  arrivalTime: string | null;
}

/** Nothing that has a doubt may be applied without a question. */
export interface Doubt {
  field: keyof FlightFields | 'status' | 'travellers' | 'reference' | 'seat' | 'flights' | 'stay';
  /** What is `missing` is null, and the plan may know it. What is `unclear` may hold a value that is wrong. */
  kind: 'missing' | 'unclear';
  message: string;
  choices: string[];
}

/** `unknown` always comes with a doubt. */
export type Status = 'confirmed' | 'cancelled' | 'waitlisted' | 'requested' | 'unknown';

export interface Passenger {
  /** As written, without a title: "FERRAN/ZOE MARIA". Null when the source names nobody. */
  name: string | null;
  seat: string | null;
  /** The airline's own where the source has one, else the agent's. */
  reference: string | null;
}

export interface Segment extends FlightFields {
  /** The same flight under another airline's number. */
  codeshare: string | null;
  departureTerminal: string | null;
  arrivalTerminal: string | null;
  status: Status;
  /** At least one. */
  passengers: Passenger[];
  doubts: Doubt[];
  /** The words that it was read from. */
  source: string;
}

export interface Stay {
  hotel: string | null;
  address: string | null;
  phone: string | null;
  checkIn: string | null;
  checkOut: string | null;
  guests: string[];
  reference: string | null;
  status: Status;
  doubts: Doubt[];
  source: string;
}

export interface Itinerary {
  travellers: string[];
  segments: Segment[];
  stays: Stay[];
  /** To be shown, with nothing to answer. */
  notices?: string[];
  /** Words that were not taken for a name, and could be one. */
  passedOver?: string[];
  /** About the whole: whose it is, or a part that was not understood. */
  doubts: Doubt[];
}

export interface Booking extends Itinerary {
  origin: string;
  /** What may be filed for its one traveller. Null when it names anybody else. It holds no passport number. */
  document: { text: string; pdf: Uint8Array | null } | null;
}

export type Symbology = 'pdf417' | 'aztec' | 'qr' | 'dataMatrix';

export interface Barcode {
  text: string;
  symbology: Symbology;
}

export interface Pass {
  origin: string;
  /** From the barcode, which has room for only 20 letters. */
  name: string;
  /** Each has the owner as its one passenger. A barcode holds no times, so those are often `missing`. */
  legs: Segment[];
  /** Where the barcode says. It tells a newer pass from an older one. */
  issuedOn: string | null;
  /** `png` is drawn afresh, and has been read back as `text`. */
  barcode: Barcode & { png: Uint8Array };
  /** This pass and no other. Null for a wallet pass, a photo or a scan, and where the page cannot safely be parted. */
  picture: Picture | null;
  /** A photo or scan with no other barcode in it. Only someone who sees `preview` can tell that it shows no other pass. */
  photo?: Picture & { preview: string };
}

export interface Picture {
  bytes: Uint8Array;
  mime: string;
}

export function missing(field: Doubt['field'], message: string): Doubt {
  return { field, kind: 'missing', message, choices: [] };
}

export function unclear(field: Doubt['field'], message: string, choices: string[] = []): Doubt {
  return { field, kind: 'unclear', message, choices };
}

/** Ends the reading of one file or attachment, and of nothing else. */
export class Unreadable extends Error {
  constructor(
    readonly kind: Problem['kind'],
    message: string,
  ) {
    super(message);
  }
}

export function distinct<Value>(values: (Value | null | undefined)[]): Value[] {
  return [...new Set(values)].filter((value) => value !== null && value !== undefined);
}
