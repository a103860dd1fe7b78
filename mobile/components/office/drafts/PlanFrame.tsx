import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Notice, ScreenFrame } from '@/components/core';
import { ReadState } from '@/components/loading/ReadState';
import { useOfficePlan } from '@/hooks/api/usePlan';
import { ApiError } from '@/lib/api/errors';
import type { OfficeView } from '@/lib/office/officeView';
import { DraftBar } from './DraftBar';
import { OfflineEditsNotice } from './OfflineEditsNotice';

interface Props extends Omit<ComponentProps<typeof ScreenFrame>, 'children' | 'banner'> {
  weekendId: string;
  children?: ReactNode | ((office: OfficeView) => ReactNode);
}

const isServerFault = (error: Error | null): boolean => error instanceof ApiError && error.status >= 500;

/** The frame of an Office screen about one weekend: its name, the states of loading it, and the draft bar. */
export function PlanFrame({ weekendId, children, footer, ...frame }: Props): ReactElement {
  const { office, error, refetch } = useOfficePlan(weekendId);
  const content = typeof children === 'function' ? office && children(office) : children;
  return (
    <ScreenFrame
      label={office?.plan.weekend.name ?? 'Office'}
      {...frame}
      banner={
        office && isServerFault(error) ? (
          <Notice
            tone="red"
            message="This may be out of date: the server could not refresh it."
            action={{ label: 'Try again', onPress: refetch }}
          />
        ) : (
          <OfflineEditsNotice />
        )
      }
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
      {office ? content : <ReadState reads={[{ data: office, error, refetch }]} />}
    </ScreenFrame>
  );
}
