export const lastingStorage = (): Storage => localStorage;
