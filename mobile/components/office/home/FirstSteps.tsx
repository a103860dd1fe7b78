import { toInstant } from '@crew-travel/contract/time/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow, RowGroup, SectionHeading, StatusChip } from '@/components/core';
import { useReadiness } from '@/hooks/api/useAttention';
import { usePeople } from '@/hooks/api/usePeople';
import { useOfficeWeekends } from '@/hooks/api/useWeekends';
import { useNow } from '@/hooks/ui/useNow';

/** Leads a new team to its first plan. It goes when all is done, or once their first weekend is over. */
export function FirstSteps(): ReactElement | null {
  const navigation = useNavigation();
  const today = toInstant(useNow()).slice(0, 10);
  const crew = usePeople().data?.filter(({ role }) => role !== 'coordinator');
  const weekends = useOfficeWeekends().data?.filter(({ withdrawn }) => !withdrawn);
  const readiness = useReadiness().data;
  if (!crew || !weekends || !readiness || weekends.some(({ endDate }) => endDate < today)) return null;

  const [first] = weekends;
  const toPeople = (): void => navigation.navigate('OfficePeople');
  const toNewWeekend = (): void => navigation.navigate('OfficeNewWeekend');
  const steps = [
    {
      icon: 'people',
      title: 'Add your people',
      detail: 'Type their names, or import your staff list. Nobody is told yet.',
      isDone: crew.length > 0,
      onPress: toPeople,
    },
    {
      icon: 'flag',
      title: 'Add a weekend',
      detail: 'Its circuit and its days.',
      isDone: first !== undefined,
      onPress: toNewWeekend,
    },
    {
      icon: 'list',
      title: 'Build its plan',
      detail: 'Flights, transfers and call times, by hand or from your sheet.',
      isDone: readiness.some(({ items }) => items > 0),
      onPress: first ? () => navigation.navigate('OfficeBoard', { weekendId: first.id }) : toNewWeekend,
    },
    {
      icon: 'paper-plane',
      title: 'Invite the crew',
      detail: 'Each gets a link, and sees only their own part.',
      isDone: crew.some(({ state }) => state !== 'notInvited'),
      onPress: toPeople,
    },
  ] as const;
  const next = steps.findIndex(({ isDone }) => !isDone);
  if (next < 0) return null;

  return (
    <>
      <SectionHeading title="First steps" />
      <RowGroup>
        {steps.map(({ isDone, ...step }, index) => (
          <ListRow
            key={step.title}
            {...step}
            trailing={
              isDone ? (
                <StatusChip tone="green" icon="checkmark" label="Done" />
              ) : (
                index === next && <StatusChip tone="ink" label="Next" />
              )
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
