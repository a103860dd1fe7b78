import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { PersonSwitcher } from '@/components/acting/PersonSwitcher';
import {
  ActionButton,
  EmptyState,
  ErrorState,
  IconButton,
  ListRow,
  LoadingState,
  RowGroup,
  ScreenFrame,
} from '@/components/core';
import { ConnectionNotice } from '@/components/shell/ConnectionNotice';
import { ViewAsBar } from '@/components/shell/ViewAsBar';
import { WeekendList } from '@/components/weekends/WeekendList';
import { useWeekends, useWeekendsAhead } from '@/hooks/api/useWeekends';
import { useAccount, useIsCoordinator } from '@/hooks/useAccount';
import { useActing } from '@/hooks/useActing';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { errorWords } from '@/lib/api/errors';

export default function WeekendsScreen(): ReactElement | null {
  const navigation = useNavigation();
  const { team } = useAccount();
  const { actingAs } = useActing();
  const isOffice = useIsCoordinator() && !actingAs;
  const { data, error, updatedAt, refetch } = useWeekends();
  const [soonest] = useWeekendsAhead();
  const pullToRefresh = usePullToRefresh();
  // When the app reopens on a weekend this screen lies beneath it, and drawing it would hold Next up back.
  const isFocused = useIsFocused();
  const [wasSeen, setWasSeen] = useState(isFocused);
  if (isFocused && !wasSeen) setWasSeen(true);
  if (!wasSeen) return null;

  return (
    <ScreenFrame
      {...pullToRefresh}
      back={false}
      label={team.name}
      title="Weekends"
      actions={
        <>
          <PersonSwitcher />
          {isOffice && <ActionButton compact label="Office" onPress={() => navigation.navigate('Office')} />}
          <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />
        </>
      }
      banner={
        <>
          <ViewAsBar />
          <ConnectionNotice updatedAt={updatedAt} zone={soonest?.timezone} failed={error !== null} />
        </>
      }
    >
      {!data && !error && <LoadingState />}
      {!data && error && <ErrorState message={errorWords(error)} onRetry={() => void refetch()} />}
      {data?.length === 0 && (
        <EmptyState
          icon="flag"
          title="No trips assigned yet."
          message={
            isOffice
              ? 'Create the first weekend in the Office, and invite your people.'
              : 'A weekend appears here as soon as the travel office plans it.'
          }
        />
      )}
      {data && data.length > 0 && <WeekendList weekends={data} />}
      {data && (
        <RowGroup>
          <ListRow icon="id-card" title="Papers" onPress={() => navigation.navigate('Papers')} />
          <ListRow icon="receipt" title="Expenses" onPress={() => navigation.navigate('Expenses')} />
        </RowGroup>
      )}
    </ScreenFrame>
  );
}
