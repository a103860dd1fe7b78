import type { ReactElement } from 'react';
import { ActionButton, Cluster, IconButton } from '@/components/core';
import { useIsWide } from '@/hooks/useIsWide';

interface Props {
  onViewAs: () => void;
  /** Left out while a draft is under way. */
  onStartDraft?: () => void;
  onAddItem: () => void;
}

export function BoardButtons({ onViewAs, onStartDraft, onAddItem }: Props): ReactElement {
  if (useIsWide()) {
    return (
      <Cluster>
        <ActionButton compact kind="secondary" icon="eye" label="View as" onPress={onViewAs} />
        {onStartDraft && (
          <ActionButton compact kind="secondary" icon="layers" label="Start a draft" onPress={onStartDraft} />
        )}
        <ActionButton compact icon="add" label="Add item" onPress={onAddItem} />
      </Cluster>
    );
  }
  return (
    <>
      <IconButton icon="eye" label="View as" onPress={onViewAs} />
      {onStartDraft && <IconButton icon="layers" label="Start a draft" onPress={onStartDraft} />}
      <IconButton kind="ink" icon="add" label="Add item" onPress={onAddItem} />
    </>
  );
}
