import { mapsAppOfBrowser, type MapsApp } from './mapsLink';

export const mapsApp = (): MapsApp => mapsAppOfBrowser(navigator.userAgent);
