import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/ScreenHeader';

export function BackupScreen(): ReactElement {
  return <ScreenHeader title="Backup" />;
}
