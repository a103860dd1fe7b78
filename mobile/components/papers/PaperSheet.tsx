import type { PaperFields } from '@crew-travel/contract/papers';
import type { ReactElement, ReactNode } from 'react';
import { AppText, Sheet } from '@/components/core';
import { FileView } from '@/components/files/FileView';
import type { FileSource } from '@/hooks/api/useFile';
import { PAPER_TYPES, paperDetail } from '@/lib/papers/words';

interface Props {
  paper: PaperFields;
  source: FileSource;
  label: string;
  footer?: ReactNode;
  onClose: () => void;
}

export function PaperSheet({ paper, source, ...sheet }: Props): ReactElement {
  const { label: title } = PAPER_TYPES[paper.type];
  return (
    <Sheet {...sheet} open title={title}>
      <AppText>{paperDetail(paper)}</AppText>
      <FileView source={source} label={title} />
    </Sheet>
  );
}
