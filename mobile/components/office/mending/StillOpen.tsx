import type { Finding } from '@crew-travel/contract/checks/finding';
import type { ReactElement } from 'react';
import { Notice } from '@/components/core';

/** What a proposal leaves for the office to decide. */
export function StillOpen({ findings }: { findings: Finding[] }): ReactElement | null {
  const messages = [...new Set(findings.map(({ message }) => message))];
  return messages.length > 0 ? (
    <Notice tone="amber" title="Still to see to afterwards" message={messages.join('\n')} />
  ) : null;
}
