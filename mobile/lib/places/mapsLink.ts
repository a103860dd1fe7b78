export type MapsApp = 'apple' | 'android' | 'website';

const LINKS: Record<MapsApp, string> = {
  apple: 'https://maps.apple.com/?daddr=',
  // Android offers this to whichever maps apps are installed.
  android: 'geo:0,0?q=',
  website: 'https://www.google.com/maps/dir/?api=1&destination=',
};

/** An iPad's browser calls itself a Macintosh, which has the same app. */
export function mapsAppOfBrowser(userAgent: string): MapsApp {
  if (userAgent.includes('Android')) return 'android';
  return /iPhone|iPad|Macintosh/.test(userAgent) ? 'apple' : 'website';
}

/** For an address or coordinates. Android would read words in brackets as a pin's label. */
export function mapsLink(app: MapsApp, destination: string): string {
  return LINKS[app] + encodeURIComponent(destination.replace(/,?\s*\n\s*/g, ', ').replace(/[()]/g, ''));
}
