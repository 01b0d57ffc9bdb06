import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/ScreenHeader';

export function DashboardScreen(): ReactElement {
  return <ScreenHeader title="Dashboard" />;
}
