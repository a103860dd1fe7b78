import { absencesOf, type Absence } from '@crew-travel/contract/journey/absences';
import { counted } from '@crew-travel/contract/text/counts';
import { daysBetween } from '@crew-travel/contract/time/time';
import { dotted } from '@crew-travel/contract/text/dotted';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton, ListRow, RowGroup, SectionHeading } from '@/components/core';
import { usePapers } from '@/hooks/api/usePapers';
import { useJourney } from '@/hooks/itinerary/useItinerary';
import { useActing } from '@/hooks/session/useActing';
import { useNow } from '@/hooks/ui/useNow';
import { passportWarning } from '@/lib/paperwork/passportWarning';
import { PAPER_TYPES } from '@/lib/paperwork/words';
import { dateText, localToday } from '@/lib/time/formats';
import { awayText, daysAheadText } from '@/lib/trips/absenceWords';
import { usePrompts } from './usePrompts';

function absenceDetail({ firstDate, lastDate, weekends }: Absence, today: string): string {
  const nights = daysBetween(firstDate, lastDate);
  return dotted(
    `You leave ${daysAheadText(today, firstDate)}`,
    nights > 0 && counted(nights, 'night'),
    weekends.length > 1 && `${weekends.length} weekends back to back`,
  );
}

function dueText(dueDate: string | null, today: string): string {
  return dueDate ? `${dueDate < today ? 'was due' : 'due'} ${dateText(dueDate)}` : 'needed';
}

/** When the person next leaves home, what they owe by then, and every prompt. */
export function BeforeYouGo(): ReactElement | null {
  const navigation = useNavigation();
  const nowMs = useNow();
  const today = localToday(nowMs);
  const { held, unsent, outstanding } = usePapers();
  const devicePrompts = usePrompts();
  const prompts = useActing().readOnly ? [] : devicePrompts;

  const absences = absencesOf(useJourney().journey).filter(({ returnsMs }) => returnsMs > nowMs);
  const next = absences.find(({ leavesMs }) => leavesMs > nowMs);
  const homeOn = (next ?? absences[0])?.lastDate;
  const papers = [
    ...(held.data ?? []),
    ...unsent.flatMap(({ payload, refusal }) => (refusal ? [] : payload)),
  ];
  const passport = homeOn ? passportWarning(papers, today, homeOn) : null;
  const openPapers = () => navigation.navigate('Papers');
  if (!next && !passport && outstanding.length + prompts.length === 0) return null;

  return (
    <>
      <SectionHeading title="Before you go" />
      <RowGroup>
        {next && (
          <ListRow
            icon="calendar"
            title={awayText(next)}
            detail={absenceDetail(next, today)}
            onPress={() => navigation.navigate('Weekend', { weekendId: next.weekends[0]!.id })}
          />
        )}
        {passport && (
          <ListRow
            icon={PAPER_TYPES.passport.icon}
            title={passport.title}
            detail={passport.detail}
            destructive={passport.isUrgent}
            onPress={openPapers}
          />
        )}
        {outstanding.map(({ id, type, description, dueDate }) => (
          <ListRow
            key={id}
            icon={PAPER_TYPES[type].icon}
            title={`${type === 'other' ? 'A paper' : PAPER_TYPES[type].label} ${dueText(dueDate, today)}`}
            detail={description}
            destructive={dueDate !== null && dueDate < today}
            onPress={openPapers}
          />
        ))}
        {prompts.map(({ onDismiss, ...prompt }) => (
          <ListRow
            key={prompt.title}
            {...prompt}
            actions={
              onDismiss && <IconButton icon="close" label={`Not now: ${prompt.title}`} onPress={onDismiss} />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
