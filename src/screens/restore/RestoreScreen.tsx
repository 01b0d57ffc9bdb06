import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/ScreenHeader';

export function RestoreScreen(): ReactElement {
  return <ScreenHeader title="Restore" />;
}
