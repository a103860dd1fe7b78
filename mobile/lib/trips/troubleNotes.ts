import { isLost, type Step } from '@crew-travel/contract/journey/steps';
import { flightName, troubleInWords } from '@crew-travel/contract/journey/troubleWords';
import { durationInWords } from '@crew-travel/contract/time/durations';
import { clockText } from '../time/formats';

export interface TroubleNote {
  label: string;
  tone: 'red' | 'amber';
}

function brokenNote(step: Step): TroubleNote {
  const words = step.trouble?.kind === 'cancelled' ? 'Cancelled' : troubleInWords(step, clockText);
  return { label: `${flightName(step)} · ${words}`, tone: isLost(step) ? 'red' : 'amber' };
}

function delayNote(step: Step): TroubleNote {
  const lateMs = step.startMs - step.plannedStartMs;
  return {
    label: `${flightName(step)} · ${lateMs > 0 ? `${durationInWords(lateMs)} late` : 'Delayed'}`,
    tone: 'amber',
  };
}

/** What is wrong with these steps, each by name: lost flights, then delays, then what they cause. */
export function troubleNotes(steps: readonly Step[]): TroubleNote[] {
  const standing = steps.filter(({ replacedBy }) => !replacedBy);
  const kept = standing.filter((step) => !isLost(step));
  return [
    ...standing.filter(isLost).map(brokenNote),
    ...kept.filter(({ item }) => item.flightStatus?.status === 'delayed').map(delayNote),
    ...kept.filter(({ trouble }) => trouble).map(brokenNote),
  ];
}
