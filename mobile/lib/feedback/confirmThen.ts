import { errorWords } from '../api/errors';
import { askToConfirm } from './confirm';
import { showToast } from './toast';

/** Asks before something that cannot be undone, and says so if it then fails. */
export async function confirmThen(
  question: Parameters<typeof askToConfirm>[0],
  work: () => Promise<unknown>,
): Promise<void> {
  if (await askToConfirm({ destructive: true, ...question }))
    await work().catch((error: unknown) => showToast(errorWords(error)));
}
