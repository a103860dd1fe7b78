export const teamPaths = {
  people: '/people',
  person: (userId: string) => `/people/${userId}`,
  invites: '/invites',
  mailInvites: '/invites/mail',
  inviteSheet: '/invites/sheet',
  deletions: '/deletions',
  findings: (weekendId: string) => `/weekends/${weekendId}/findings`,
  holders: (weekendId: string) => `/weekends/${weekendId}/receipts`,
  copy: (weekendId: string) => `/weekends/${weekendId}/copy`,
};
