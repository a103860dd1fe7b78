import { useState, type ReactElement } from 'react';
import { ActionButton, Notice } from '@/components/core';
import { errorWords } from '@/lib/api/errors';
import { RejectSheet } from './RejectSheet';

interface Props {
  agreeLabel: string;
  onAgree: () => Promise<unknown>;
  onReject?: (rejectReason: string) => Promise<unknown>;
}

export function ReviewButtons({ agreeLabel, onAgree, onReject }: Props): ReactElement {
  const [rejecting, setRejecting] = useState(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  function agree(): void {
    setBusy(true);
    onAgree()
      .catch((error: unknown) => setProblem(errorWords(error)))
      .finally(() => setBusy(false));
  }

  return (
    <>
      {problem && <Notice tone="red" message={problem} />}
      <ActionButton label={agreeLabel} busy={busy} onPress={agree} />
      {onReject && <ActionButton kind="danger" label="Reject" onPress={() => setRejecting(true)} />}
      {onReject && rejecting && <RejectSheet onReject={onReject} onClose={() => setRejecting(false)} />}
    </>
  );
}
