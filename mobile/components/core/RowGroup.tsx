import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a rule between each. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
