import { counted } from '@crew-travel/contract/text/counts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText } from '@/components/core';
import type { Destination, Import } from '@/hooks/api/useSheets';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { measure, space } from '@/theme';

interface Props {
  flow: Pick<Import<unknown>, 'openCount' | 'reading' | 'applying' | 'current'>;
  effect: string;
  canDraft: boolean;
  /** False where it can only go into the draft. */
  liveLabel: string | false;
  onFinish: (into: Destination) => void;
  /** Takes the buttons' place. */
  children?: ReactNode;
}

/** What finishing would do, beside the buttons that do it. */
export function ImportFooter({ flow, effect, canDraft, liveLabel, onFinish, children }: Props): ReactElement {
  const wide = useIsWide();
  const { openCount, reading, applying, current } = flow;
  const button = { grow: true, busy: applying, disabled: openCount > 0 || !current || reading };
  const buttons = (
    <>
      {canDraft && (
        <ActionButton
          {...button}
          kind={liveLabel ? 'secondary' : 'primary'}
          label="Put in my draft"
          onPress={() => onFinish('draft')}
        />
      )}
      {liveLabel && <ActionButton {...button} label={liveLabel} onPress={() => onFinish('live')} />}
    </>
  );
  return (
    <View style={wide ? styles.desk : styles.phone}>
      <AppText variant="note" tone="quiet" aria-live="polite" style={wide && styles.note}>
        {reading ? 'Reading…' : openCount > 0 ? `${counted(openCount, 'question')} to answer first.` : effect}
      </AppText>
      <View style={[styles.buttons, wide && styles.deskButtons]}>{children || buttons}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  phone: { gap: space.sm },
  desk: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  note: { flex: 1, textAlign: 'right' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  deskButtons: { width: measure.sidePanel },
});
