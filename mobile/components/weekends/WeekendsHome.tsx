import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DriverList } from '@/components/acting/DriverList';
import { PersonBar } from '@/components/acting/PersonBar';
import { ActionButton, EmptyState, IconButton, ScreenFrame } from '@/components/core';
import { ReadState } from '@/components/loading/ReadState';
import { PaperworkRows } from '@/components/papers/PaperworkRows';
import { ConnectionNotice } from '@/components/shell/ConnectionNotice';
import { ViewAsBar } from '@/components/shell/ViewAsBar';
import { useWeekends, useWeekendsAhead } from '@/hooks/api/useWeekends';
import { useAccount, useIsCoordinator } from '@/hooks/session/useAccount';
import { useActing } from '@/hooks/session/useActing';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { BeforeYouGo } from './BeforeYouGo';
import { WeekendList } from './WeekendList';

export function WeekendsHome(): ReactElement {
  const navigation = useNavigation();
  const { team, represented } = useAccount();
  const { actingAs } = useActing();
  const isOffice = useIsCoordinator() && !actingAs;
  const { data, error, updatedAt, refetch } = useWeekends();
  const [soonest] = useWeekendsAhead();
  const pullToRefresh = usePullToRefresh();

  return (
    <ScreenFrame
      {...pullToRefresh}
      back={false}
      label={team.name}
      title="Weekends"
      actions={
        <>
          {isOffice && <ActionButton compact label="Office" onPress={() => navigation.navigate('Office')} />}
          <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />
        </>
      }
      banner={
        <>
          <PersonBar />
          <ViewAsBar />
          <ConnectionNotice updatedAt={updatedAt} zone={soonest?.timezone} failed={error !== null} />
        </>
      }
    >
      <DriverList />
      <ReadState reads={[{ data, error, refetch }]} />
      {data?.length === 0 && (actingAs || represented.length === 0) && (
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
      {data && (data.length > 0 ? <WeekendList weekends={data} /> : <BeforeYouGo />)}
      {data && <PaperworkRows />}
    </ScreenFrame>
  );
}
