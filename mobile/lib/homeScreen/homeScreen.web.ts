import type { HomeScreen } from './homeScreen.types';

type InstallOffer = Event & { prompt(): Promise<unknown> };

let offer: InstallOffer | undefined;

export const homeScreen: HomeScreen = {
  tabOn() {
    if (matchMedia('(display-mode: standalone)').matches) return undefined;
    const { userAgent, maxTouchPoints } = navigator;
    // An iPad says that it is a Mac.
    if (/iPhone|iPad/.test(userAgent) || (/Macintosh/.test(userAgent) && maxTouchPoints > 1)) return 'ios';
    return /Android/.test(userAgent) ? 'android' : undefined;
  },
  watchForOffer: () => addEventListener('beforeinstallprompt', (event) => (offer = event as InstallOffer)),
  async install() {
    const taken = offer;
    offer = undefined;
    await taken?.prompt();
    return taken !== undefined;
  },
  askForLastingStorage: () => void navigator.storage?.persist?.().catch(() => undefined),
};
