import { overAt } from '@crew-travel/contract/journey/steps';
import { troubleInWords } from '@crew-travel/contract/journey/troubleWords';
import { offsetLabel, toInstant } from '@crew-travel/contract/time/time';
import type { ReactElement } from 'react';
import { edgesOf } from '@/lib/itinerary/edges';
import { EDGE_NAMES } from '@/lib/itinerary/itemWords';
import { isCalledOff, type PlanLine } from '@/lib/itinerary/planLines';
import { clockText, dayClockText } from '@/lib/time/formats';
import { countdownText, stateText } from './countdownText';
import { FootLine } from './FootLine';

interface Props {
  line: PlanLine;
  /** Another line above it is next already. */
  isFurther: boolean;
  /** It belongs to another weekend than the card above it. */
  namesWeekend?: boolean;
  nowMs: number;
  onOpen(line: PlanLine): void;
}

const clockWithOffset = (instant: string, zone: string) =>
  `${dayClockText(instant, zone)} (${offsetLabel(instant, zone)})`;

/** When it starts or, once it has, when it ends. */
function whenText(line: PlanLine, nowMs: number): string[] {
  if (isCalledOff(line)) return ['Cancelled'];
  const start = clockWithOffset(edgesOf(line).start.instant, line.startZone);
  const trouble = troubleInWords(line.step, clockText);
  if (trouble) return [trouble, start];
  if (line.step.startMs > nowMs || line.step.awaitsNews) return [`${start}, ${countdownText(line, nowMs)}`];
  if (!line.endAt || line.type === 'hotel') return [];
  const end = clockWithOffset(toInstant(overAt(line.step)), line.endZone ?? line.startZone);
  return [`${EDGE_NAMES[line.type].end} ${end}`];
}

/** The foot of the Next up card: something else that is under way or due. */
export function OtherLine({ line, isFurther, namesWeekend, nowMs, onOpen }: Props): ReactElement {
  const state = stateText(line, nowMs);
  return (
    <FootLine
      label={isFurther && state === 'Next up' ? 'Also' : state}
      title={namesWeekend ? [line.title, line.weekendName] : [line.title]}
      detail={whenText(line, nowMs)}
      isTrouble={line.step.trouble !== null}
      onPress={() => onOpen(line)}
    />
  );
}
