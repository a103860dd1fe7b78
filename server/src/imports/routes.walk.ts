import { fileForm } from '../../testing/apiClient';
import { ANY_OFFICE, OFFICE, type RouteExpectations } from '../../testing/routeWalk';

const BOOKING = 'Flight BA866, 1 July 2027, from LHR 08:45 to BUD 12:15';
const sending = (text: string) => () => ({ body: fileForm(text, 'sheet.csv') });

export const expectations: RouteExpectations = {
  'POST /invites/sheet': { allowed: ANY_OFFICE },
  'POST /people/import': { allowed: ANY_OFFICE, request: sending('Name,Email\nNia Holt,nia@team.example') },
  'POST /weekends/import': { allowed: ANY_OFFICE, request: sending('Circuit,Date\nMonza,2027-09-03') },
  'POST /weekends/:id/import/itinerary': {
    allowed: OFFICE,
    request: sending('Date,Start,Title\n2027-07-02,06:20,Call'),
  },
  'POST /weekends/:id/import/bookings': { allowed: OFFICE, request: sending(BOOKING) },
  'POST /weekends/:id/import/bookings/read': { allowed: OFFICE, request: sending(BOOKING) },
  'POST /weekends/:id/import/rooms': { allowed: OFFICE, request: sending('Guest,Room\nIlka Varga,12') },
  'GET /weekends/:id/export/itinerary': { allowed: OFFICE },
  'GET /weekends/:id/export/rooms': { allowed: OFFICE },
  'GET /weekends/:id/export/room-changes': { allowed: OFFICE },
  'GET /weekends/:id/rooming-lists': { allowed: OFFICE },
  'POST /weekends/:id/rooming-lists/:hotelId/sent': {
    allowed: OFFICE,
    async request({ office, weekend }) {
      const stay = {
        hotelName: 'Copse Lodge',
        hotelAddress: '2 Sample Lane',
        checkIn: '2027-07-01',
        checkOut: '2027-07-04',
      };
      await office.post(`/weekends/${weekend.id}/rooms`, { ...stay, occupantIds: [] });
      const [{ hotelId }] = await office.get(`/weekends/${weekend.id}/rooming-lists`);
      return { path: `/weekends/${weekend.id}/rooming-lists/${hotelId}/sent` };
    },
  },
};
