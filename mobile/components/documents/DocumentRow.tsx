import type { TravelDocument } from '@crew-travel/contract/paperwork/documents';
import type { ReactElement, ReactNode } from 'react';
import { ListRow, Note } from '@/components/core';
import { DOCUMENT_CATEGORIES } from '@/lib/paperwork/words';

interface Props {
  document: TravelDocument;
  detail?: string;
  actions?: ReactNode;
  onPress: () => void;
}

export function DocumentRow({ document: { category, title, bookingRef }, ...row }: Props): ReactElement {
  return (
    <ListRow {...row} icon={DOCUMENT_CATEGORIES[category].icon} title={title}>
      {bookingRef && <Note mono>Ref {bookingRef}</Note>}
    </ListRow>
  );
}
