import type { PlanHolder } from '@crew-travel/contract/readiness';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, Cluster, EmptyState, FigureStrip, Notice } from '@/components/core';
import { useOutsideServices } from '@/hooks/api/useOfficeWeekends';
import { useRemind } from '@/hooks/api/usePlanHolders';
import { useIsWide } from '@/hooks/useIsWide';
import { countedPeople } from '@/lib/office/counted';
import { space } from '@/theme';
import { HolderRow } from './HolderRow';

export function HolderList({
  weekendId,
  holders,
}: {
  weekendId: string;
  holders: PlanHolder[];
}): ReactElement {
  const wide = useIsWide();
  const remind = useRemind(weekendId);
  const pushIsOff = useOutsideServices().data?.push === false;
  const canRemind = ({ state }: PlanHolder): boolean =>
    !pushIsOff && (state === 'notOnPhone' || state === 'onPhone');
  const behind = holders.filter(canRemind);
  const count = (wanted: PlanHolder['state']): number =>
    holders.filter(({ state }) => state === wanted).length;

  if (holders.length === 0) {
    return (
      <EmptyState
        icon="people"
        title="Nobody is travelling yet"
        message="People appear here once a plan is published for them."
      />
    );
  }
  return (
    <FlashList
      data={holders}
      extraData={[wide, pushIsOff]}
      keyExtractor={({ userId }) => userId}
      renderItem={({ item }) => (
        <HolderRow holder={item} wide={wide} onRemind={canRemind(item) ? () => remind([item]) : undefined} />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.head}>
          <FigureStrip
            figures={[
              { label: 'Not in', value: count('notSignedIn'), attention: count('notSignedIn') > 0 },
              { label: 'Old plan', value: count('notOnPhone'), attention: count('notOnPhone') > 0 },
              { label: 'On phone', value: count('onPhone') },
              { label: 'Got it', value: count('acknowledged') },
            ]}
          />
          {pushIsOff && (
            <Notice message="Push is off on this server, so reminders cannot reach a phone. Call instead." />
          )}
          {behind.length > 0 && (
            <Cluster>
              <ActionButton
                compact
                icon="notifications"
                label={`Remind ${countedPeople(behind.length)}`}
                onPress={() => remind(behind)}
              />
            </Cluster>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.xl },
  head: { gap: space.md, paddingBottom: space.md },
});
