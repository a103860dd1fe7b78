import type { Move } from '@crew-travel/contract/plan/links';
import type { ComponentProps, ReactElement } from 'react';
import { Notice } from '@/components/core';
import { clockText, instantText } from '@/lib/time/formats';

function moveInWords({ was, now }: Move): string {
  const timeText = was.start.wall.slice(0, 10) === now.start.wall.slice(0, 10) ? clockText : instantText;
  return `${now.title}: ${timeText(now.start.at, now.start.zone)}, was ${timeText(was.start.at, was.start.zone)}`;
}

type Props = { moves: Move[] } & Omit<ComponentProps<typeof Notice>, 'message'>;

/** The followers that a change takes along. */
export function MovesNotice({ moves, ...notice }: Props): ReactElement | null {
  if (moves.length === 0) return null;
  return (
    <Notice
      icon="link"
      title="Linked times move too"
      message={moves.map(moveInWords).join('\n')}
      {...notice}
    />
  );
}
