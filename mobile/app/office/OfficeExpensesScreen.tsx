import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/core';
import { DESK_FRAME } from '@/components/desk/deskFrame';
import { OfflineEditsNotice } from '@/components/office/OfflineEditsNotice';
import { ClaimTable } from '@/components/review/ClaimTable';

export default function OfficeExpensesScreen(): ReactElement {
  return (
    <ScreenFrame {...DESK_FRAME} label="Office" title="Expenses" banner={<OfflineEditsNotice />}>
      <ClaimTable />
    </ScreenFrame>
  );
}
