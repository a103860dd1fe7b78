import type { ComponentProps, ReactElement } from 'react';
import { ScreenFrame } from '@/components/core';
import { ConnectionNotice } from './ConnectionNotice';
import { ViewAsBar } from './ViewAsBar';
import type { Read } from '@/hooks/api/useRead';
import { useActing } from '@/hooks/session/useActing';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { PersonBar } from '@/components/acting/PersonBar';

interface Props extends Pick<ComponentProps<typeof ScreenFrame>, 'title' | 'footer' | 'children'> {
  read: Read<unknown>;
}

/** The frame of a person's screen that belongs to no weekend. "View as" gets no button to write with. */
export function PersonFrame({ read, footer, ...frame }: Props): ReactElement {
  const { person, readOnly } = useActing();
  return (
    <ScreenFrame
      {...frame}
      {...usePullToRefresh()}
      label={person.displayName}
      footer={readOnly ? undefined : footer}
      banner={
        <>
          <PersonBar />
          <ViewAsBar />
          <ConnectionNotice updatedAt={read.updatedAt} failed={read.error !== null} />
        </>
      }
    />
  );
}
