import type {ReactElement} from 'react';
import {Card} from '../atoms/Card';
import {type Props, Row} from './Row';

export function RowCard(props: Props): ReactElement {
  return (
    <Card flush>
      <Row {...props} />
    </Card>
  );
}
