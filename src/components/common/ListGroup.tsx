import { Children, Fragment, isValidElement } from 'react';
import type { ViewProps } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows, with a divider between its direct children. */
export function ListGroup({ children, ...props }: ViewProps) {
  return (
    <Card isPadded={false} {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
