import { Platform } from 'react-native';
import type { MapsApp } from './mapsLink';

export const mapsApp = (): MapsApp => (Platform.OS === 'ios' ? 'apple' : 'android');
