import type { Paper } from '@crew-travel/contract/paperwork/papers';
import { daysBetween } from '@crew-travel/contract/time/time';
import { dateWithYearText } from '@/lib/time/formats';

const SIX_MONTHS_DAYS = 183;

type Held = Pick<Paper, 'type'> & Partial<Pick<Paper, 'status' | 'expiresOn'>>;

/** About the passport that lasts longest, so that handing in a new one ends the warning. */
export function passportWarning(
  papers: Held[],
  today: string,
  homeOn: string,
): { title: string; detail: string; isUrgent: boolean } | null {
  const expiresOn = papers
    .flatMap(
      ({ type, status, expiresOn }) => (type === 'passport' && status !== 'rejected' && expiresOn) || [],
    )
    .sort()
    .at(-1);
  if (!expiresOn || daysBetween(homeOn, expiresOn) >= SIX_MONTHS_DAYS) return null;
  const date = dateWithYearText(expiresOn);
  if (expiresOn < today)
    return { title: `Your passport ran out on ${date}`, detail: 'Add your new one.', isUrgent: true };
  const isUrgent = expiresOn < homeOn;
  return {
    title: `Your passport runs out on ${date}`,
    detail: isUrgent ? 'That is before you are home.' : 'Many countries ask for six months beyond your stay.',
    isUrgent,
  };
}
