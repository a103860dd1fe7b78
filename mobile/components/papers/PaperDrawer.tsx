import type { PaperFields } from '@crew-travel/contract/paperwork/papers';
import type { ReactElement, ReactNode } from 'react';
import { AppText, Drawer } from '@/components/core';
import { FileView } from '@/components/files/FileView';
import type { FileSource } from '@/hooks/api/useFiles';
import { PAPER_TYPES, paperDetail } from '@/lib/paperwork/words';

interface Props {
  paper: PaperFields;
  source: FileSource;
  label: string;
  footer?: ReactNode;
  onClose: () => void;
}

export function PaperDrawer({ paper, source, ...drawer }: Props): ReactElement {
  const { label: title } = PAPER_TYPES[paper.type];
  return (
    <Drawer {...drawer} open title={title}>
      <AppText>{paperDetail(paper)}</AppText>
      <FileView source={source} label={title} />
    </Drawer>
  );
}
