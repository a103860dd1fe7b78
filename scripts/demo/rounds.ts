/** Days count from the Monday of the round's week, and times are on each airport's own clocks. */
export type Leg = [
  number: string,
  from: string,
  day: number,
  leaves: string,
  to: string,
  day: number,
  lands: string,
];

export interface Round {
  name: string;
  venue: string;
  timezone: string;
  /** From this week. */
  week: number;
  paddock: string;
  hotel: { name: string; address: string; localAddress?: string; phone: string };
  /** The drivers fly with the crew unless they have legs of their own. Between a double-header, all go by coach. */
  out?: { crew: Leg; drivers?: Leg[] };
  home?: { crew: Leg; drivers?: Leg[] };
  minutesToAirport: number;
}

export const CITIES: Record<string, string> = {
  LHR: 'London',
  BCN: 'Barcelona',
  HEL: 'Helsinki',
  HND: 'Tokyo',
  VIE: 'Vienna',
  BUD: 'Budapest',
};

export const PAST_ROUND: Round = {
  name: 'Spanish round',
  venue: 'Circuit de Barcelona-Catalunya',
  timezone: 'Europe/Madrid',
  week: -3,
  paddock: '41.5700, 2.2611',
  hotel: {
    name: 'Hotel Mirador del Vallès',
    address: 'Carrer del Circuit 12, Granollers',
    phone: '+34 930 000 000',
  },
  out: { crew: ['BA478', 'LHR', 1, '09:10', 'BCN', 1, '12:20'] },
  home: { crew: ['BA479', 'BCN', 7, '13:15', 'LHR', 7, '14:35'] },
  minutesToAirport: 45,
};

/** From this Monday to the next, so that it is under way whatever today is. */
export const FLYAWAY: Round = {
  name: 'Japanese round',
  venue: 'Fuji Speedway',
  timezone: 'Asia/Tokyo',
  week: 0,
  paddock: '35.3717, 138.9271',
  hotel: {
    name: 'Gotemba Kogen Lodge',
    address: '719 Koyama, Gotemba, Shizuoka',
    localAddress: '静岡県御殿場市神山719',
    phone: '+81 550 00 0000',
  },
  out: {
    crew: ['BA5', 'LHR', 0, '12:30', 'HND', 1, '10:55'],
    drivers: [
      ['AY1332', 'LHR', 1, '10:20', 'HEL', 1, '15:15'],
      ['AY61', 'HEL', 1, '17:30', 'HND', 2, '13:05'],
    ],
  },
  home: {
    crew: ['BA6', 'HND', 7, '13:15', 'LHR', 7, '19:20'],
    drivers: [
      ['AY62', 'HND', 6, '22:50', 'HEL', 7, '05:40'],
      ['AY1331', 'HEL', 7, '07:45', 'LHR', 7, '09:00'],
    ],
  },
  minutesToAirport: 105,
};

export const DOUBLE_HEADER: Round[] = [
  {
    name: 'Austrian round',
    venue: 'Spielberg',
    timezone: 'Europe/Vienna',
    week: 3,
    paddock: '47.2197, 14.7647',
    hotel: { name: 'Gasthof Murblick', address: 'Hauptstraße 18, Zeltweg', phone: '+43 3577 00000' },
    out: { crew: ['BA696', 'LHR', 1, '08:25', 'VIE', 1, '11:45'] },
    minutesToAirport: 135,
  },
  {
    name: 'Hungarian round',
    venue: 'Hungaroring',
    timezone: 'Europe/Budapest',
    week: 4,
    paddock: '47.5789, 19.2486',
    hotel: { name: 'Duna Part Hotel', address: 'Árpád fejedelem útja 40, Budapest', phone: '+36 1 000 0000' },
    home: { crew: ['BA867', 'BUD', 7, '13:05', 'LHR', 7, '14:50'] },
    minutesToAirport: 45,
  },
];
