import type { Status } from '../reading/reading';
import type { Clues } from './clues';
import type { ChosenLeg } from './layouts';
import type { Reference } from './references';
import type { Found } from './scanner';
import type { Travellers } from './travellers';

/** A text, and the best reading of it. */
export interface Evidence {
  clues: Clues;
  legs: ChosenLeg[];
  statuses: Status[];
  travellers: Travellers;
  references: Found<Reference>[];
}
