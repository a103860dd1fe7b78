import type { ImportKind, ImportOutcome } from '@crew-travel/contract/imports/sheets';

interface KindWords {
  question: string;
  lead: string;
  /** Small tables that would import, headings first, by their titles. */
  examples: Record<string, string[][]>;
  more: string;
}

export const IMPORT_WORDS: Record<ImportKind, KindWords> = {
  itinerary: {
    question: 'Where is the plan?',
    lead: 'Your travel sheet, a schedule, or a few rows of either. Nobody sees anything until you have checked it and published.',
    examples: {
      'A row for each person': [
        ['Name', 'Out date', 'Out flight', 'Dep', 'Hotel'],
        ['Ana Silva', '1 Jul', 'BA389', 'BRU 09:00', 'Abbey Inn'],
      ],
      'Or marks under departments or people': [
        ['Date', 'Time', 'Activity', 'Drivers', 'Ana'],
        ['2 Jul', '09:30', 'Briefing', 'x', '✓'],
      ],
      'Or a row for each item': [
        ['Date', 'Start', 'Title', 'People'],
        ['2 Jul', '06:20', 'Lobby call', 'Mechanics'],
        ['2 Jul', '09:30', 'Briefing', 'Ana Silva'],
      ],
    },
    more: 'Also read: return and connecting flights, Route, Arr, Seat, Reference, Room type, Sharing with, End, Type, Location and Note. Times are local to each airport, or else to the weekend.',
  },
  rooms: {
    question: 'Where are the rooms?',
    lead: 'One row for each guest: your own rooming list, or the hotel’s reply with numbers and confirmations.',
    examples: {
      'A sheet can be as plain as this': [
        ['Guest', 'Room', 'Confirmation'],
        ['Ana Silva', '0712', 'HX4410'],
        ['BERG/TOM MR', '3-12', 'HX4411'],
      ],
    },
    more: 'A guest with no stay yet also needs Hotel, Check-in and Check-out. Also read: Address, Room type and Beds.',
  },
  season: {
    question: 'Where is the calendar?',
    lead: 'One row for each weekend. A circuit gives its time zone and country. Crew see a weekend only once they are on its plan.',
    examples: {
      'A sheet can be as plain as this': [
        ['Event', 'Circuit', 'From', 'To'],
        ['Italian round', 'Monza', '16 Apr', '18 Apr'],
        ['Dutch round', 'Assen', '25 Jun', '27 Jun'],
      ],
    },
    more: 'Also read: Dates such as 16–18 Apr, Country and Time zone. Weekends that you already have are updated, and none is removed.',
  },
  people: {
    question: 'Where is the team?',
    lead: 'One row for each person. They can be put on the plan at once, and invited when you are ready.',
    examples: {
      'A sheet can be as plain as this': [
        ['Name', 'Email', 'Groups'],
        ['Ana Silva', 'ana@…', 'Engineers'],
        ['Tom Berg', 'tom@…', 'Car 7'],
      ],
    },
    more: 'Also read: Phone, Role, First name and Last name. A name alone is enough. People already in the team are found by email or name, and updated.',
  },
};

export const OUTCOME_WORDS: Record<ImportOutcome, string> = {
  new: 'New',
  changed: 'Changed',
  unchanged: 'Same',
  gone: 'Gone',
  skipped: 'Left out',
};
