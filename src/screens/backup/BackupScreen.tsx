import {useState, type ReactElement} from 'react';
import {useServiceContext} from '../../context/DataContext';
import {usePlatform} from '../../context/PlatformContext';
import {createBackup, type Backup, type BackupProgress} from '../../services/backup/createBackup';
import {BackupOverview} from './components/BackupOverview';
import {BackupProgressView} from './components/BackupProgressView';
import {BackupResult} from './components/BackupResult';
import {useCancellableAction} from './useCancellableAction';

export function BackupScreen(): ReactElement {
  const platform = usePlatform();
  const context = useServiceContext();
  const [progress, setProgress] = useState<BackupProgress>({step: 'database'});
  const [backup, setBackup] = useState<Backup | null>(null);
  const creation = useCancellableAction(async signal => {
    setBackup(await createBackup(platform, context, {signal, onProgress: setProgress}));
  });

  if (backup) {
    return <BackupResult backup={backup} />;
  }
  if (creation.isPending) {
    return <BackupProgressView progress={progress} action={creation} />;
  }
  return <BackupOverview error={creation.error} onStart={creation.run} />;
}
