import { matchesSearch } from '@crew-travel/contract/text/matching';
import { useState } from 'react';
import { useSettled } from './useSettled';

export interface Search<Row> {
  text: string;
  setText: (text: string) => void;
  found: readonly Row[];
}

/** Narrows rows to those with every typed word, whatever the accents. The field never waits for the rows. */
export function useSearch<Row>(
  rows: readonly Row[],
  wordsOf: (row: Row) => (string | null | undefined)[],
): Search<Row> {
  const [text, setText] = useState('');
  const wanted = useSettled(text).trim();
  return {
    text,
    setText,
    found: wanted ? rows.filter((row) => matchesSearch(wordsOf(row).join(' '), wanted)) : rows,
  };
}
