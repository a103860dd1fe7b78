import { showToast } from '../feedback/toast';

/** Prints from a tab of its own, since phones' browsers print the app in place of a frame. Call it within the press. */
export async function printPage(load: () => Promise<string>, _server: string): Promise<void> {
  const tab = window.open();
  if (!tab)
    return showToast({
      tone: 'error',
      message: 'The browser blocked the page. Allow pop-ups for this site.',
    });
  tab.document.body.textContent = 'Making the pages…';
  const html = await load().catch((error: unknown) => {
    tab.close();
    throw error;
  });
  if (tab.closed) return;
  tab.document.open();
  tab.document.write(html);
  tab.document.close();
  // Laying the page out starts its fonts loading.
  tab.document.body.getBoundingClientRect();
  // The dialog blocks its caller for as long as it is open.
  void tab.document.fonts.ready.then(() => tab.setTimeout(() => tab.print()));
}
