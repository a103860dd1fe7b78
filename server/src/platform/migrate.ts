import { Migrator, type Migration } from 'kysely';
import type { Db } from './database';
import * as core from './migrations/001-core';
import * as signals from './migrations/002-notifications';
import * as sheets from './migrations/003-sheets';
import * as rooms from './migrations/004-rooms';
import * as chat from './migrations/005-chat';
import * as files from './migrations/006-files';
import * as planStamps from './migrations/007-plan-stamps';
import * as receiptStamps from './migrations/008-receipt-stamps';
import * as searchPunctuation from './migrations/009-search-punctuation';
import * as reach from './migrations/010-reach';
import * as airportLead from './migrations/011-airport-lead';
import * as flightNews from './migrations/012-flight-news';
import * as importHabits from './migrations/013-import-habits';
import * as sharedPhones from './migrations/014-shared-phones';
import * as peopleWithoutApp from './migrations/015-people-without-app';
import * as season from './migrations/016-season';
import * as passes from './migrations/017-passes';
import * as undoLinks from './migrations/018-undo-links';
import * as officeQuestions from './migrations/019-office-questions';
import * as uploadOwners from './migrations/020-upload-owners';
import * as rateLimitCounts from './migrations/021-rate-limit-counts';
import * as restoreReviews from './migrations/022-restore-reviews';
import * as eraseAgain from './migrations/023-erase-again';
import * as correctedClaims from './migrations/024-corrected-claims';
import * as untiedPasses from './migrations/025-untied-passes';
import * as sharedEntries from './migrations/026-shared-entries';
import * as recordStamps from './migrations/027-record-stamps';

/** A released migration is never edited: add the next number. */
const MIGRATIONS: Record<string, Migration> = {
  '001-core': core,
  '002-notifications': signals,
  '003-sheets': sheets,
  '004-rooms': rooms,
  '005-chat': chat,
  '006-files': files,
  '007-plan-stamps': planStamps,
  '008-receipt-stamps': receiptStamps,
  '009-search-punctuation': searchPunctuation,
  '010-reach': reach,
  '011-airport-lead': airportLead,
  '012-flight-news': flightNews,
  '013-import-habits': importHabits,
  '014-shared-phones': sharedPhones,
  '015-people-without-app': peopleWithoutApp,
  '016-season': season,
  '017-passes': passes,
  '018-undo-links': undoLinks,
  '019-office-questions': officeQuestions,
  '020-upload-owners': uploadOwners,
  '021-rate-limit-counts': rateLimitCounts,
  '022-restore-reviews': restoreReviews,
  '023-erase-again': eraseAgain,
  '024-corrected-claims': correctedClaims,
  '025-untied-passes': untiedPasses,
  '026-shared-entries': sharedEntries,
  '027-record-stamps': recordStamps,
};

export async function migrate(db: Db): Promise<void> {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (error) throw error;
}
