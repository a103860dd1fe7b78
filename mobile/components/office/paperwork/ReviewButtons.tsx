import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, Notice } from '@/components/core';
import { errorWords } from '@/lib/api/errors';
import { space } from '@/theme';
import { RejectDrawer } from './RejectDrawer';

interface Props {
  agreeLabel: string;
  onAgree: () => Promise<unknown>;
  onReject?: (rejectReason: string) => Promise<unknown>;
}

export function ReviewButtons({ agreeLabel, onAgree, onReject }: Props): ReactElement {
  const [rejecting, setRejecting] = useState(false);
  const { mutate: agree, isPending: busy, error } = useMutation({ mutationFn: onAgree });

  return (
    <>
      {error && <Notice tone="red" message={errorWords(error)} />}
      <View style={styles.buttons}>
        {onReject && (
          <ActionButton kind="danger" label="Reject" disabled={busy} onPress={() => setRejecting(true)} />
        )}
        <ActionButton label={agreeLabel} busy={busy} style={styles.main} onPress={agree} />
      </View>
      {onReject && rejecting && <RejectDrawer onReject={onReject} onClose={() => setRejecting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  main: { flex: 1 },
});
