// Stands in for expo-linking, which keeps the last link that the system handed over until it is cleared.
let kept: string | null = null;
type Listener = (event: { url: string }) => void;
const listeners = new Set<Listener>();

export const getLinkingURL = () => kept;
export const clearInitialURL = () => void (kept = null);
export const addEventListener = (_type: 'url', listener: Listener) => void listeners.add(listener);

export const systemLinks = {
  start: (link: string) => void (kept = link),
  open(link: string) {
    kept = link;
    listeners.forEach((listener) => listener({ url: link }));
  },
};
