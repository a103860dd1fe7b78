import type { ComponentProps, ReactElement } from 'react';
import { dotted } from '@crew-travel/contract/text/dotted';
import { Drawer } from '@/components/core';
import { DOCUMENT_CATEGORIES } from '@/lib/paperwork/words';
import { DocumentView } from './DocumentView';

interface Props extends ComponentProps<typeof DocumentView> {
  /** Named where it is not the reader's own. */
  owner?: string;
  onClose: () => void;
}

export function DocumentDrawer({ document, list, owner, onClose }: Props): ReactElement {
  const label = dotted(owner, DOCUMENT_CATEGORIES[document.category].label);
  return (
    <Drawer open title={document.title} label={label} onClose={onClose}>
      <DocumentView document={document} list={list} />
    </Drawer>
  );
}
