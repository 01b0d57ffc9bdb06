import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/ScreenHeader';

export function TopUpScreen(): ReactElement {
  return <ScreenHeader title="TopUp" />;
}
