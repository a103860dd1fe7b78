import AsyncStorage from '@react-native-async-storage/async-storage';

export const lastingStorage = (): Pick<typeof AsyncStorage, 'getItem' | 'setItem'> => AsyncStorage;
