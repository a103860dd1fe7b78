import type { ImportKind, ImportOutcome } from '@crew-travel/contract/imports/sheets';

interface KindWords {
  question: string;
  lead: string;
  /** A small table that would import, headings first. */
  example: string[][];
  more: string;
}

export const IMPORT_WORDS: Record<ImportKind, KindWords> = {
  itinerary: {
    question: 'Where is the plan?',
    lead: 'One row for each flight, transfer or call. Nobody sees anything until you have checked it and published.',
    example: [
      ['Date', 'Start', 'Title', 'People'],
      ['2 Jul', '06:20', 'Lobby call', 'Mechanics'],
      ['2 Jul', '09:30', 'Briefing', 'Ana Silva'],
    ],
    more: 'Also read: End, Type, Flight, From, To, Location, Note, Seat and Booking reference. Times are local to each airport, or else to the weekend.',
  },
  rooms: {
    question: 'Where are the rooms?',
    lead: 'One row for each guest: your own rooming list, or the hotel’s reply with numbers and confirmations.',
    example: [
      ['Guest', 'Room', 'Confirmation'],
      ['Ana Silva', '0712', 'HX4410'],
      ['BERG/TOM MR', '3-12', 'HX4411'],
    ],
    more: 'A guest with no stay yet also needs Hotel, Check-in and Check-out. Also read: Address, Room type and Beds.',
  },
  people: {
    question: 'Where is the team?',
    lead: 'One row for each person. They can be put on the plan at once, and invited when you are ready.',
    example: [
      ['Name', 'Email', 'Groups'],
      ['Ana Silva', 'ana@…', 'Engineers'],
      ['Tom Berg', 'tom@…', 'Car 7'],
    ],
    more: 'Also read: Phone, Role, First name and Last name. People already in the team are found by email and updated.',
  },
};

export const OUTCOME_WORDS: Record<ImportOutcome, string> = {
  new: 'New',
  changed: 'Changed',
  unchanged: 'Same',
  gone: 'Gone',
  skipped: 'Left out',
};
