import type { IconName } from '@/components/core';

/** A screen that the sidebar, or a phone's menu, leads to. */
export interface Place {
  label: string;
  icon: IconName;
  screen: keyof ReactNavigation.RootParamList;
  params?: Record<string, string>;
}

export const OFFICE_HOME: Place = { label: 'Season', icon: 'flag', screen: 'Office' };

export const TEAM_PLACES: Place[] = [
  { label: 'People', icon: 'people', screen: 'OfficePeople' },
  { label: 'Papers', icon: 'id-card', screen: 'OfficePapers' },
  { label: 'Expenses', icon: 'receipt', screen: 'OfficeExpenses' },
  { label: 'Deletions', icon: 'trash-bin', screen: 'OfficeDeletions' },
];

const WEEKEND_PLACES: Record<string, Place[]> = {
  Plan: [
    { label: 'Board', icon: 'list', screen: 'OfficeBoard' },
    { label: 'Rooms', icon: 'bed', screen: 'OfficeRooms' },
    { label: 'Cars', icon: 'car', screen: 'OfficeCars' },
    { label: 'Documents', icon: 'ticket', screen: 'OfficeDocuments' },
  ],
  'Follow up': [
    { label: 'Check', icon: 'shield-checkmark', screen: 'OfficeCheck' },
    { label: 'Who has the plan', icon: 'checkmark-done', screen: 'OfficeReceipts' },
    { label: 'Chat', icon: 'chatbubble', screen: 'Weekend', params: { screen: 'Chat' } },
    { label: 'History', icon: 'time', screen: 'OfficeHistory' },
  ],
  'In and out': [
    { label: 'Add bookings', icon: 'document-attach', screen: 'OfficeBookings' },
    { label: 'Import plan', icon: 'download', screen: 'OfficeImport', params: { kind: 'itinerary' } },
    { label: 'Export sheets', icon: 'share', screen: 'OfficeExport' },
    { label: 'Print', icon: 'print', screen: 'OfficePrint' },
  ],
  Rearrange: [
    { label: 'Swap a person', icon: 'swap-horizontal', screen: 'OfficeSwap' },
    { label: 'Continue to next', icon: 'arrow-forward', screen: 'OfficeContinue' },
    { label: 'Copy weekend', icon: 'copy', screen: 'OfficeCopy' },
    { label: 'Edit weekend', icon: 'create', screen: 'OfficeWeekend' },
  ],
};

export function weekendPlaces(weekendId: string): { title: string; places: Place[] }[] {
  return Object.entries(WEEKEND_PLACES).map(([title, places]) => ({
    title,
    places: places.map((place) => ({ ...place, params: { ...place.params, weekendId } })),
  }));
}
