import type { ClaimWeekend } from '@crew-travel/contract/paperwork/expenses';
import { currencyOfCountry } from '@crew-travel/contract/venues/countries';
import type { Viewer } from '../access/viewer';
import { membershipsOf, weekendAccess } from '../access/weekendAccess';
import type { Db } from '../platform/database';
import { likelyCountry } from '../weekends/weekendCountry';

/** Those that someone was taken off too, but none that is deleted. */
export async function listClaimWeekends(db: Db, viewer: Viewer): Promise<ClaimWeekend[]> {
  return (await membershipsOf(db, viewer))
    .filter((membership) => !membership.deleted && weekendAccess(viewer, membership) !== 'none')
    .map(({ weekend }) => {
      const { id, name, startDate, endDate, country } = weekend;
      return { id, name, startDate, endDate, currency: currencyOfCountry(country || likelyCountry(weekend)) };
    });
}
