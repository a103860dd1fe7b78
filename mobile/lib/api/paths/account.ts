export const accountPaths = {
  health: '/health',
  me: '/me',
  login: '/auth/login',
  logout: '/auth/logout',
  acceptInvite: '/auth/accept-invite',
};
