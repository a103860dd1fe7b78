import type { ImportKind } from '@crew-travel/contract/imports/sheets';

const MINE = '?mine=true';
const weekend = (id: string): string => `/weekends/${encodeURIComponent(id)}`;
const message = (weekendId: string, seq: number): string => `${weekend(weekendId)}/messages/${seq}`;

/** Every path that the app calls, without `/api`. A phone stores answers under theirs, so those must not change. */
export const travelPaths = {
  health: '/health',
  services: '/services',
  office: { attention: '/office/attention', readiness: '/office/readiness' },
  airports: '/airports',
  zones: '/zones',
  uploads: '/uploads',
  account: {
    me: '/me',
    login: '/auth/login',
    logout: '/auth/logout',
    link: '/auth/link',
    offer: '/auth/offer',
    forgotPassword: '/auth/forgot-password',
    /** Where each kind of link is used up. */
    redeem: { invite: '/auth/accept-invite', reset: '/auth/reset-password', setup: '/auth/setup' },
    password: '/me/password',
    sharedPhone: '/me/shared-phone',
    deletion: '/me/deletion',
  },
  alerts: { devices: '/me/devices', notifications: '/me/notifications', calendar: '/me/calendar' },
  weekends: {
    all: '/weekends',
    one: weekend,
    copy: (id: string): string => `${weekend(id)}/copy`,
    trip: (id: string): string => `${weekend(id)}/trip`,
    party: (id: string): string => `${weekend(id)}/party`,
    receipts: (id: string): string => `${weekend(id)}/receipts`,
    remind: (id: string): string => `${weekend(id)}/receipts/remind`,
  },
  plan: {
    whole: (weekendId: string): string => `${weekend(weekendId)}/plan`,
    draft: (weekendId: string): string => `${weekend(weekendId)}/draft`,
    publish: (weekendId: string): string => `${weekend(weekendId)}/draft/publish`,
    changes: (weekendId: string): string => `${weekend(weekendId)}/changes`,
    change: (weekendId: string, id: string): string => `${weekend(weekendId)}/changes/${id}`,
    undo: (weekendId: string, id: string): string => `${weekend(weekendId)}/changes/${id}/undo`,
    findings: (weekendId: string): string => `${weekend(weekendId)}/findings`,
    finding: (weekendId: string, id: string): string => `${weekend(weekendId)}/findings/${id}`,
    flightStatus: (weekendId: string, itemId: string): string =>
      `${weekend(weekendId)}/itinerary/${encodeURIComponent(itemId)}/flight-status`,
  },
  people: {
    all: '/people',
    one: (id: string): string => `/people/${id}`,
    holdings: (id: string): string => `/people/${id}/holdings`,
    link: (id: string, kind: 'invite' | 'reset-link'): string => `/people/${id}/${kind}`,
    setActive: (id: string, active: boolean): string =>
      `/people/${id}/${active ? 'reactivate' : 'deactivate'}`,
    review: '/people/review',
    invites: '/invites',
    mailInvites: '/invites/mail',
    deletions: '/deletions',
    erase: (id: string): string => `/deletions/${id}`,
  },
  rooms: {
    hotels: '/hotels',
    pairings: '/people/pairings',
    sharing: '/people/sharing',
    number: (weekendId: string, roomId: string): string =>
      `${weekend(weekendId)}/rooms/${encodeURIComponent(roomId)}/number`,
    lists: (weekendId: string): string => `${weekend(weekendId)}/rooming-lists`,
    listSent: (weekendId: string, hotelId: string): string =>
      `${weekend(weekendId)}/rooming-lists/${hotelId}/sent`,
  },
  bookings: {
    import: (weekendId: string): string => `${weekend(weekendId)}/import/bookings`,
    read: (weekendId: string): string => `${weekend(weekendId)}/import/bookings/read`,
  },
  sheets: {
    inviteLinks: '/invites/sheet',
    import: (kind: ImportKind, weekendId = ''): string =>
      kind === 'people'
        ? '/people/import'
        : kind === 'season'
          ? '/weekends/import'
          : `${weekend(weekendId)}/import/${kind}`,
    plan: (weekendId: string): string => `${weekend(weekendId)}/export/itinerary`,
    rooms: (weekendId: string): string => `${weekend(weekendId)}/export/rooms`,
    roomChanges: (weekendId: string): string => `${weekend(weekendId)}/export/room-changes`,
  },
  handouts: {
    ofPerson: (weekendId: string, userId: string): string => `${weekend(weekendId)}/people/${userId}/handout`,
    link: (weekendId: string, userId: string): string => `${weekend(weekendId)}/people/${userId}/link`,
    person: (weekendId: string, userId: string): string => `${weekend(weekendId)}/print/person/${userId}`,
    forParty: (weekendId: string, page: 'schedule' | 'day' | 'people'): string =>
      `${weekend(weekendId)}/print/${page}`,
    manifest: (weekendId: string, id: string): string => `${weekend(weekendId)}/print/manifest/${id}`,
  },
  chat: {
    send: '/messages',
    backlog: '/messages/backlog',
    unread: '/chat/unread',
    catchUp: (weekendId: string): string => `${weekend(weekendId)}/chat`,
    read: (weekendId: string): string => `${weekend(weekendId)}/chat/read`,
    mute: (weekendId: string): string => `${weekend(weekendId)}/chat/mute`,
    roster: (weekendId: string): string => `${weekend(weekendId)}/thread-people`,
    messages: (weekendId: string): string => `${weekend(weekendId)}/messages`,
    search: (weekendId: string): string => `${weekend(weekendId)}/messages/search`,
    message,
    done: (weekendId: string, seq: number): string => `${message(weekendId, seq)}/done`,
    gotIt: (weekendId: string, seq: number): string => `${message(weekendId, seq)}/got-it`,
    receipts: (weekendId: string, seq: number): string => `${message(weekendId, seq)}/receipts`,
    remind: (weekendId: string, seq: number): string => `${message(weekendId, seq)}/remind`,
  },
  documents: {
    all: (weekendId: string): string => `${weekend(weekendId)}/documents`,
    own: (weekendId: string): string => `${weekend(weekendId)}/documents${MINE}`,
    one: (weekendId: string, id: string): string => `${weekend(weekendId)}/documents/${id}`,
  },
  papers: {
    all: '/papers',
    own: `/papers${MINE}`,
    one: (id: string): string => `/papers/${id}`,
    review: (id: string): string => `/papers/${id}/review`,
    requests: '/paper-requests',
    ownRequests: `/paper-requests${MINE}`,
    fulfil: (id: string): string => `/paper-requests/${id}/fulfil`,
    cancel: (id: string): string => `/paper-requests/${id}/cancel`,
  },
  expenses: {
    all: '/expenses',
    own: `/expenses${MINE}`,
    weekends: '/expenses/weekends',
    payments: '/expenses/payments',
    sheet: '/expenses/export',
    one: (id: string): string => `/expenses/${id}`,
    review: (id: string): string => `/expenses/${id}/review`,
  },
};
