const weekend = (id: string): string => `/weekends/${encodeURIComponent(id)}`;

export const boardPaths = {
  weekends: '/weekends',
  people: '/people',
  airports: '/airports',
  services: '/services',
  weekend,
  plan: (id: string): string => `${weekend(id)}/plan`,
  draft: (id: string): string => `${weekend(id)}/draft`,
  publish: (id: string): string => `${weekend(id)}/draft/publish`,
  changes: (id: string): string => `${weekend(id)}/changes`,
  change: (id: string, changeId: string): string => `${weekend(id)}/changes/${changeId}`,
  undo: (id: string, changeId: string): string => `${weekend(id)}/changes/${changeId}/undo`,
};
