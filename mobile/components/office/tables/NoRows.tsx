import type { ComponentProps, ReactElement } from 'react';
import { EmptyState } from '@/components/core';
import type { Search } from '@/hooks/ui/useSearch';

interface Props extends ComponentProps<typeof EmptyState> {
  search: Search<unknown>;
}

/** Says why a table is empty: there is nothing in it, or the search hides it. */
export function NoRows({ search, ...nothing }: Props): ReactElement {
  if (search.text.trim() === '') return <EmptyState {...nothing} />;
  return (
    <EmptyState
      icon="search"
      title="Nothing matches"
      action={{ label: 'Clear the search', onPress: () => search.setText('') }}
    />
  );
}
