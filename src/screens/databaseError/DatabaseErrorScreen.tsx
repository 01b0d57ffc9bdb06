import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/ScreenHeader';

export function DatabaseErrorScreen(): ReactElement {
  return <ScreenHeader title="DatabaseError" />;
}
