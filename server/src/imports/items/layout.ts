import { columnsOf } from '@crew-travel/contract/plan/fields';
import { ITEM_FIELDS } from '@crew-travel/contract/plan/itemFields';
import { readClock } from '@crew-travel/contract/time/typedClock';
import { splitDateAndTime } from '@crew-travel/contract/time/typedDate';
import { isDate } from '../cells/dateColumn';
import type { Layout } from '../importer/columns';

const isTime = (text: string): boolean => readClock(splitDateAndTime(text)[1] || text) !== null;
const isCode = (text: string): boolean => /^[a-z]{3}$|\([A-Z]{3}\)/i.test(text);

const { type, title, flightIata, from, to, location, note, ...details } = columnsOf(ITEM_FIELDS);

const columns = {
  date: {
    label: 'Date',
    headings: 'date startdate departuredate depdate traveldate flightdate datum day? when?',
    fits: isDate,
  },
  start: {
    label: 'Start',
    headings:
      'start starttime time startat starts startsat calltime departuretime deptime pickuptime datetime begin std etd departure? departs? depart? dep? from? when? pickup?',
    fits: isTime,
  },
  endDate: { label: 'End date', headings: 'enddate arrivaldate arrdate finishdate date' },
  end: {
    label: 'End',
    headings:
      'end endtime endat ends endsat finish finishtime until arrivaltime arrtime sta eta time arrival? arrives? arrive? arr? to?',
    fits: isTime,
  },
  type,
  title,
  flightIata,
  from: { ...from, fits: isCode },
  to: { ...to, fits: isCode },
  location,
  people: {
    label: 'People',
    headings:
      'people who person names name passengers passenger passengername travellers traveller travelers traveler crew staff personnel attendees participants assignees assignedto group groups email emails',
    repeats: true,
  },
  note,
  ...details,
  seat: { label: 'Seats', headings: 'seats seat seatno seatnumber' },
  bookingRef: {
    label: 'Booking references',
    headings: 'bookingreferences bookingreference bookingref pnr recordlocator confirmation',
  },
  startZone: { label: 'Start zone', headings: 'startzone starttimezone timezone tz' },
  endZone: { label: 'End zone', headings: 'endzone endtimezone' },
  id: { label: 'Id', headings: 'id itemid' },
  version: { label: 'Plan version', headings: 'planversion' },
};

export type ItemColumn = keyof typeof columns;

export const ITEM_LAYOUT: Layout<ItemColumn> = {
  columns,
  needs: [
    ['start', 'date'],
    ['title', 'flightIata'],
  ],
};
