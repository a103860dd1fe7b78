import { printAsync } from 'expo-print';

/** Opens the phone's print dialog, which also saves a PDF. The page fetches its typefaces from `server`. */
export async function printPage(load: () => Promise<string>, server: string): Promise<void> {
  const html = (await load()).replace('<head>', `<head><base href="${encodeURI(server)}/">`);
  // iOS takes its margins from here, not from the page, and reports a closed dialog as a failure.
  await printAsync({ html, margins: { top: 34, right: 37, bottom: 42, left: 37 } }).catch((error: Error) => {
    if (!/did not complete/i.test(error.message)) throw error;
  });
}
