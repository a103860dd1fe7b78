import type { ListedFinding } from '@crew-travel/contract/checks/listedFindings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Note, StatusChip } from '@/components/core';
import type { OfficeView } from '@/lib/office/officeView';
import { space } from '@/theme';
import { FindingButtons } from './FindingButtons';
import { findingChip, namesInFull } from './findingWords';

export function FindingRow({
  office,
  finding,
}: {
  office: OfficeView;
  finding: ListedFinding;
}): ReactElement {
  const names = namesInFull(finding, office.nameOf);
  return (
    <View testID="finding" style={styles.row}>
      <StatusChip {...findingChip(finding)} />
      <AppText tone={finding.dismissed ? 'quiet' : 'ink'}>{finding.message}</AppText>
      <Note>{names}</Note>
      <FindingButtons weekendId={office.live.weekend.id} finding={finding} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, padding: space.lg, paddingBottom: space.sm },
});
