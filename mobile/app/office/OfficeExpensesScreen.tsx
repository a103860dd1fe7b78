import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/core';
import { DESK_FRAME } from '@/components/office/tables/deskFrame';
import { OfflineEditsNotice } from '@/components/office/drafts/OfflineEditsNotice';
import { ClaimTable } from '@/components/office/paperwork/ClaimTable';

export default function OfficeExpensesScreen(): ReactElement {
  return (
    <ScreenFrame {...DESK_FRAME} label="Office" title="Expenses" banner={<OfflineEditsNotice />}>
      <ClaimTable />
    </ScreenFrame>
  );
}
