import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenFrame } from '@/components/core';
import { MainAction } from '@/components/office/tables/MainAction';
import { OfflineEditsNotice } from '@/components/office/drafts/OfflineEditsNotice';
import { FirstSteps } from '@/components/office/home/FirstSteps';
import { NeedsYou } from '@/components/office/home/NeedsYou';
import { OfficeWeekends } from '@/components/office/home/OfficeWeekends';
import { SeasonFigures } from '@/components/office/home/SeasonFigures';
import { ServiceNotices } from '@/components/office/home/ServiceNotices';
import { TeamLinks } from '@/components/office/home/TeamLinks';
import { useAccount } from '@/hooks/session/useAccount';
import { useAttention } from '@/hooks/api/useAttention';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { space } from '@/theme';

export default function OfficeHomeScreen(): ReactElement {
  const navigation = useNavigation();
  const wide = useIsWide();
  const hasLines = Boolean(useAttention().data?.length);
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
      <SeasonFigures />
      <View style={wide ? styles.desk : styles.column}>
        <View style={[styles.column, wide && styles.half]}>
          {!hasLines && <FirstSteps />}
          <NeedsYou />
          {hasLines && <FirstSteps />}
          {wide ? <ServiceNotices /> : <TeamLinks />}
        </View>
        <View style={[styles.column, wide && styles.half]}>
          <OfficeWeekends />
          {!wide && <ServiceNotices />}
        </View>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  desk: { flexDirection: 'row', gap: space.xl },
  column: { gap: space.md },
  half: { flex: 1 },
});
