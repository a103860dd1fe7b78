import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { ErrorState, LoadingState, ScreenFrame } from '@/components/core';
import { useOfficePlan } from '@/hooks/api/useOfficePlan';
import { errorWords } from '@/lib/api/errors';
import type { OfficeView } from '@/lib/office/officeView';
import { DraftBar } from './DraftBar';
import { OfflineEditsNotice } from './OfflineEditsNotice';

interface Props extends Omit<ComponentProps<typeof ScreenFrame>, 'children' | 'banner'> {
  weekendId: string;
  children: (office: OfficeView) => ReactNode;
}

/** The frame of an Office screen about one weekend: its name, the states of loading it, and the draft bar. */
export function PlanFrame({ weekendId, children, footer, ...frame }: Props): ReactElement {
  const { office, error, refetch } = useOfficePlan(weekendId);
  return (
    <ScreenFrame
      label={office?.plan.weekend.name ?? 'Office'}
      {...frame}
      banner={<OfflineEditsNotice />}
      footer={
        office &&
        (office.drafting || footer) && (
          <>
            <DraftBar office={office} />
            {footer}
          </>
        )
      }
    >
      {office ? (
        children(office)
      ) : error ? (
        <ErrorState message={errorWords(error)} onRetry={refetch} />
      ) : (
        <LoadingState />
      )}
    </ScreenFrame>
  );
}
