import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {BackupProgress} from '../../../services/backup/createBackup';
import type {CancellableAction} from '../useCancellableAction';
import {ProgressView} from './ProgressView';

const COMPLETED_COUNTS: Record<BackupProgress['step'], number> = {
  database: 0,
  images: 1,
  compress: 1,
  verify: 2,
};

function describePacking(t: TFunction, progress: BackupProgress): string | undefined {
  if (progress.step === 'images') {
    return t('backup.steps.imageProgress', progress);
  }
  return progress.step === 'compress' ? t('backup.steps.compressing') : undefined;
}

interface BackupProgressViewProps {
  progress: BackupProgress;
  action: CancellableAction;
}

export function BackupProgressView({progress, action}: BackupProgressViewProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ProgressView
      screenTitle={t('backup.title')}
      icon="archive-outline"
      title={t('backup.running')}
      message={t('backup.keepOpen')}
      steps={[
        {title: t('backup.steps.data'), completedTitle: t('backup.steps.dataDone')},
        {
          title: t('backup.steps.images'),
          completedTitle: t('backup.steps.imagesDone'),
          detail: describePacking(t, progress),
        },
        {title: t('backup.steps.check'), completedTitle: t('backup.steps.checkDone')},
      ]}
      completedCount={COMPLETED_COUNTS[progress.step]}
      action={action}
    />
  );
}
