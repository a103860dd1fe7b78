export const accountPaths = {
  health: '/health',
  me: '/me',
  login: '/auth/login',
  logout: '/auth/logout',
  link: '/auth/link',
  /** Where each kind of link is used up. */
  redeem: { invite: '/auth/accept-invite', reset: '/auth/reset-password', setup: '/auth/setup' },
};
