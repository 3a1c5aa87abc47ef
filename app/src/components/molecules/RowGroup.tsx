import {Children, Fragment, isValidElement, type ReactElement} from 'react';
import type {ViewProps} from 'react-native';
import {Card} from '../atoms/Card';
import {Divider} from '../atoms/Divider';

export function RowGroup({children, ...rest}: ViewProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card flush {...rest}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
