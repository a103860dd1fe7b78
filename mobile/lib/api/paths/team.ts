export const teamPaths = {
  people: '/people',
  person: (userId: string): string => `/people/${userId}`,
  invites: '/invites',
  mailInvites: '/invites/mail',

  deletions: '/deletions',
  findings: (weekendId: string): string => `/weekends/${weekendId}/findings`,
  holders: (weekendId: string): string => `/weekends/${weekendId}/receipts`,
  copy: (weekendId: string): string => `/weekends/${weekendId}/copy`,
};
