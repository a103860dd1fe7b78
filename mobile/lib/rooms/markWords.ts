import type { SharingMarks } from '@crew-travel/contract/rooms/sharing';
import type { NameOf } from '../office/officeView';

/** "Garage · usually with Imre Varga", or '' for someone with no marks. */
export function marksText(marks: SharingMarks, nameOf: NameOf): string {
  const { single, sharingGroup, usualRoommateId, neverWithIds } = marks;
  return [
    single ? 'Single room' : sharingGroup,
    usualRoommateId && `Usually with ${nameOf(usualRoommateId)}`,
    neverWithIds.length > 0 && `Never with ${neverWithIds.map(nameOf).join(', ')}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
