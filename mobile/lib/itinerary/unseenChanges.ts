import { changesBetweenEntries, netChanges } from '@crew-travel/contract/trip/entryChanges';
import type { EntryChange, Revision } from '@crew-travel/contract/trip/trip';

/**
 * What has changed since a person last tapped "Got it". They may well have read an item without ever
 * acknowledging it, so one that was added and then altered shows old beside new too.
 */
export function unseenChanges(changeLog: Revision[], acknowledged: number): EntryChange[] {
  const steps = changeLog.filter(({ revision }) => revision > acknowledged).flatMap(({ changes }) => changes);
  const asAdded = new Map(steps.filter(({ before }) => !before).map(({ itemId, after }) => [itemId, after]));
  return netChanges(changeLog, acknowledged).map((change) => {
    const first = asAdded.get(change.itemId);
    if (change.before || !change.after || !first || first === change.after) return change;
    return changesBetweenEntries([first], [change.after])[0] ?? change;
  });
}
