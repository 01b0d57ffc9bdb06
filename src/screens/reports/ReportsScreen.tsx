import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/ScreenHeader';

export function ReportsScreen(): ReactElement {
  return <ScreenHeader title="Reports" />;
}
