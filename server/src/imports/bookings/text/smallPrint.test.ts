import { describe, expect, it } from 'vitest';
import { questionsOf, read, summaryOf } from '../../../../testing/bookings/confirmations';

const [OUT, HOME] = ['BA866 LHR 07-01 08:45 BUD 07-01 12:15', 'BA867 BUD 07-05 13:10 LHR 07-05 14:50'];
const AS_BOOKED = ['Pavel Horak | HT4R8M', OUT, HOME];

async function outcome({
  opening = '',
  reference = 'Booking reference: HT4R8M',
  passenger = '',
  detail = '',
  footer = '',
}) {
  const reading = await read(`Subject: Booking confirmation\n\n${opening}\n\n${reference}\n
    Passenger: Mr Pavel Horak\n${passenger}\n
    Thu 1 Jul 2027  BA866\n08:45 London Heathrow (LHR)\n12:15 Budapest (BUD)\n${detail}\n
    Mon 5 Jul 2027  BA867\n13:10 Budapest (BUD)\n14:50 London Heathrow (LHR)\n${detail}\n
    Total paid EUR 312.40\nTicket 125-2190044871\n\n${footer}`);
  return [...summaryOf(reading), ...questionsOf(reading)];
}

describe('a true confirmation', () => {
  it.each([
    'Tickets are issued and the invoice will follow on Friday.',
    'Your e-ticket will be sent within 24 hours.',
    'Your trip was approved by Nadia Brandt and has been ticketed.',
    'Your booking has been added to your account.',
    'You can change your flight until 3 hours before departure.',
    "It's not too late to choose your seats.",
    'Ihr Flug ist fest gebucht, Sie müssen nichts weiter tun.',
    'Nous avons bien reçu votre règlement. Aucun billet papier ne vous sera envoyé.',
    'We hebben je boeking verwerkt.',
  ])('may open with "%s"', async (opening) => {
    expect(await outcome({ opening })).toEqual(AS_BOOKED);
  });

  it.each([
    'Our ref: QW7ZLP   BA ref: HT4R8M',
    'Réf. agence : QW7ZLP\nCode de réservation : HT4R8M',
    'Localizador: QW7ZLP\nLocalizador cía.: HT4R8M',
    'Customer reference: PO4471\nPNR: HT4R8M',
    'Booking no: 4471902 (airline: HT4R8M)',
    'Our locator is QW7ZLP, but use HT4R8M to check in.',
  ])('has the airline’s reference in "%s"', async (reference) => {
    expect(await outcome({ reference })).toEqual(AS_BOOKED);
  });

  it.each([
    'Estado: Emitido',
    'Seat: to be assigned at check-in',
    'Check-in desk opens 3h before, closes 45 min before',
    'Please note that this flight arrives the same day.',
  ])('keeps the next flight’s date and times after "%s"', async (detail) => {
    expect(await outcome({ detail })).toEqual(AS_BOOKED);
  });

  it.each([
    'Ihr Ticket wurde elektronisch gespeichert.',
    'Gift card -25.00 EUR',
    'Cancellation cover 12.99 EUR',
    'Tax breakdown: UB 22 / GB 13 / FR 14',
    'Sample Air, Postboks 115, NO-1330 Fornebu',
    'Sample Air, Stansted Airport, CM24 1RW',
    'Kind regards,\nMrs Janet Cole',
    'Pavel shares a room with Tomas Ekberg.',
    'Billing address\nSample Racing\nMaren Holt',
    'Customer name: Ms Maren Holt',
    'Hotel Duna\nConfirmation number: 88QW12\nStatus: On request',
  ])('may close with "%s"', async (footer) => {
    expect(await outcome({ footer })).toEqual(AS_BOOKED);
  });

  it.each([
    'Seat return: 15C\nSeat outbound: 14A',
    'Row 14, Seat A\nRow 15, Seat C',
    'Seats 14 A / 15 C',
    'Seats: 14a, 15c',
    'Seats: 14A (BA866), 15C (BA867)',
  ])('gives each flight its seat from "%s"', async (passenger) => {
    expect(await outcome({ passenger })).toEqual([AS_BOOKED[0], `${OUT} 14A`, `${HOME} 15C`]);
  });
});
