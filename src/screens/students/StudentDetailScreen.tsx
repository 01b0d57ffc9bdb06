import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/ScreenHeader';

export function StudentDetailScreen(): ReactElement {
  return <ScreenHeader title="StudentDetail" />;
}
