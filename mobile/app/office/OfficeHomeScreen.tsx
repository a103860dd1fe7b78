import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenFrame } from '@/components/core';
import { MainAction } from '@/components/office/tables/MainAction';
import { OfflineEditsNotice } from '@/components/office/drafts/OfflineEditsNotice';
import { OfficeWeekends } from '@/components/office/home/OfficeWeekends';
import { ServiceNotices } from '@/components/office/home/ServiceNotices';
import { TeamLinks } from '@/components/office/home/TeamLinks';
import { useAccount } from '@/hooks/session/useAccount';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { space } from '@/theme';

export default function OfficeHomeScreen(): ReactElement {
  const navigation = useNavigation();
  const wide = useIsWide();
  const { team } = useAccount();

  return (
    <ScreenFrame
      width="desk"
      label={team.name}
      title="Travel office"
      banner={<OfflineEditsNotice />}
      actions={
        <MainAction icon="add" label="New weekend" onPress={() => navigation.navigate('OfficeNewWeekend')} />
      }
    >
      {wide ? (
        <View style={styles.desk}>
          <View style={[styles.column, styles.weekends]}>
            <OfficeWeekends />
          </View>
          <View style={styles.column}>
            <TeamLinks />
            <ServiceNotices />
          </View>
        </View>
      ) : (
        <>
          <TeamLinks />
          <OfficeWeekends />
          <ServiceNotices />
        </>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  desk: { flexDirection: 'row', gap: space.xl },
  column: { flex: 1, gap: space.md },
  weekends: { flex: 2 },
});
