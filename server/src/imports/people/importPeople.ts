import { sameValue } from '@crew-travel/contract/common/sameValue';
import type { ImportPreview } from '@crew-travel/contract/imports/sheets';
import type { Viewer } from '../../access/viewer';
import { insertAccounts } from '../../accounts/newAccounts';
import { changingPeople, editPeople } from '../../people/peopleEdits';
import { listPeople } from '../../people/peopleList';
import { inBatches, type Db } from '../../platform/database';
import type { Services } from '../../platform/services';
import { workerTask } from '../../platform/workers/pool';
import { mapYielding } from '../../platform/yieldToRequests';
import { habitKey, habitsOf, keepHabits, staffRowOf } from '../importer/habits';
import { untilWritten, type SheetUpload } from '../importer/planImport';
import { requireReady } from '../importer/preview';
import type readPeopleTask from './readPeople.task';

const readPeople = workerTask<typeof readPeopleTask>('imports/people/readPeople');

async function emailsOfOtherTeams(db: Db, teamId: string, emails: string[]): Promise<Set<string>> {
  const taken = new Set<string>();
  for (const batch of inBatches(emails.filter(Boolean))) {
    const users = db
      .selectFrom('users')
      .select('email')
      .where('email', 'in', batch)
      .where('teamId', '!=', teamId);
    for (const { email } of await users.execute()) taken.add(email);
  }
  return taken;
}

/** Adds and updates people, matched by email or, where there is none, by name. It invites nobody and removes nobody. */
export function importPeople(
  services: Services,
  { teamId }: Viewer,
  upload: SheetUpload,
): Promise<ImportPreview> {
  const { db } = services;
  return untilWritten(async () => {
    const team = await listPeople(services, db, teamId);
    const { preview, entries, newHabits } = await readPeople(
      upload,
      team,
      await habitsOf(db, teamId),
      (emails) => emailsOfOtherTeams(db, teamId, emails),
    );
    if (!upload.apply) return preview;
    requireReady(preview, upload.choices);
    const newcomers = entries.flatMap(({ knownId, person }) => (knownId ? [] : person));
    const changed = entries.filter(({ shown }) => shown.outcome === 'changed');
    const edits = new Map(changed.map(({ knownId, person }) => [knownId, person]));

    return changingPeople(services, teamId, async (trx) => {
      const taken = await emailsOfOtherTeams(
        trx,
        teamId,
        newcomers.map(({ email }) => email),
      );
      const now = await listPeople(services, trx, teamId);
      const unchanged = await mapYielding(now.entries(), ([index, person]) => sameValue(person, team[index]));
      if (taken.size > 0 || now.length !== team.length || unchanged.includes(false)) return null;
      // In the order in which a manager's small write locks two of them.
      const users = await trx
        .selectFrom('users')
        .selectAll()
        .where('teamId', '=', teamId)
        .orderBy('id')
        .execute();
      const edited = users.flatMap((user) => {
        const edit = edits.get(user.id);
        return edit ? [{ user, edit }] : [];
      });
      await editPeople(services, trx, edited);
      const added = await insertAccounts(services, trx, teamId, newcomers);
      const newIds = new Map(added.map(({ id }, index) => [newcomers[index], id]));
      await mapYielding(entries, ({ knownId, person, prints, shown }) => {
        const id = knownId ?? newIds.get(person);
        if (id && shown.outcome !== 'skipped')
          newHabits.set(habitKey(staffRowOf(id)), JSON.stringify(prints));
      });
      await keepHabits(trx, teamId, newHabits);
      return { ...preview, applied: true };
    });
  });
}
