const MINE = '?mine=true';

export const documentPaths = {
  all: (weekendId: string): string => `/weekends/${weekendId}/documents`,
  own: (weekendId: string): string => `/weekends/${weekendId}/documents${MINE}`,
  one: (weekendId: string, id: string): string => `/weekends/${weekendId}/documents/${id}`,
};

export const paperPaths = {
  all: '/papers',
  own: `/papers${MINE}`,
  review: (id: string): string => `/papers/${id}/review`,
  requests: '/paper-requests',
  ownRequests: `/paper-requests${MINE}`,
  cancel: (id: string): string => `/paper-requests/${id}/cancel`,
};

export const expensePaths = {
  all: '/expenses',
  own: `/expenses${MINE}`,
  one: (id: string): string => `/expenses/${id}`,
  review: (id: string): string => `/expenses/${id}/review`,
};

export const settingsPaths = { password: '/me/password', deletion: '/me/deletion' };

export const UPLOADS_PATH = '/uploads';
