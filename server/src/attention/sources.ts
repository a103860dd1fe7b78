import { missingPasses } from './passLines';
import { lapsingPapers, planProblems, unconfirmedChanges } from './planLines';
import { waitingQuestions } from './questionLines';
import type { LineSource } from './season';
import {
  leaversOnFile,
  missingSuccessor,
  overduePapers,
  shutOutByRestore,
  waitingClaims,
  waitingDeletions,
  waitingPapers,
} from './teamLines';

/** Everything that Needs you lists. The app reads it again on the hints listed for `attention` in its query keys. */
export const LINE_SOURCES: LineSource[] = [
  waitingQuestions,
  planProblems,
  lapsingPapers,
  unconfirmedChanges,
  missingPasses,
  overduePapers,
  waitingPapers,
  waitingClaims,
  waitingDeletions,
  leaversOnFile,
  missingSuccessor,
  shutOutByRestore,
];
