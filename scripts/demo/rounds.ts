export interface Round {
  name: string;
  venue: string;
  timezone: string;
  /** When the team flies out from London, in days from today. */
  leavesInDays: number;
  airport: string;
  city: string;
  /** Flight number, departure, days until it lands, and arrival, in each airport's own time. */
  out: [string, string, number, string];
  home: [string, string, number, string];
  hotel: { name: string; address: string; localAddress?: string; phone: string };
}

export const PAST_ROUND: Round = {
  name: 'Spanish round',
  venue: 'Circuit de Barcelona-Catalunya',
  timezone: 'Europe/Madrid',
  leavesInDays: -16,
  airport: 'BCN',
  city: 'Barcelona',
  out: ['BA478', '09:10', 0, '12:20'],
  home: ['BA479', '13:15', 0, '14:35'],
  hotel: {
    name: 'Hotel Mirador del Vallès',
    address: 'Carrer del Circuit 12, Granollers',
    phone: '+34 930 000 000',
  },
};

export const FLYAWAY: Round = {
  name: 'Japanese round',
  venue: 'Fuji Speedway',
  timezone: 'Asia/Tokyo',
  leavesInDays: 1,
  airport: 'HND',
  city: 'Tokyo',
  out: ['BA5', '12:30', 1, '10:25'],
  home: ['BA6', '13:15', 0, '18:50'],
  hotel: {
    name: 'Gotemba Kogen Lodge',
    address: '719 Koyama, Gotemba, Shizuoka',
    localAddress: '静岡県御殿場市神山719',
    phone: '+81 550 00 0000',
  },
};

export const LATER_ROUND: Round = {
  name: 'Hungarian round',
  venue: 'Hungaroring',
  timezone: 'Europe/Budapest',
  leavesInDays: 22,
  airport: 'BUD',
  city: 'Budapest',
  out: ['BA866', '08:45', 0, '12:15'],
  home: ['BA867', '13:05', 0, '14:50'],
  hotel: { name: 'Duna Part Hotel', address: 'Árpád fejedelem útja 40, Budapest', phone: '+36 1 000 0000' },
};
