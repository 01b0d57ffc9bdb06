import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDataStore} from '../../../context/DataContext';
import {usePlatform} from '../../../context/PlatformContext';
import {
  discardRestorePlan,
  pickAndPlanRestore,
  type RestorePlan,
} from '../../../services/backup/planRestore';
import {VALIDATION_STEPS, type ValidationStep} from '../../../services/backup/stageBackup';
import {ProgressView} from '../../backup/components/ProgressView';
import {useCancellableAction} from '../../backup/useCancellableAction';
import {FileChoice} from './FileChoice';
import {RestoreConfirmation} from './RestoreConfirmation';

export function FileRestore(): ReactElement {
  const {t} = useTranslation();
  const platform = usePlatform();
  const {store} = useDataStore();
  const [step, setStep] = useState<ValidationStep | null>(null);
  const [plan, setPlan] = useState<RestorePlan | null>(null);
  const validation = useCancellableAction(async signal => {
    setStep(null);
    setPlan(await pickAndPlanRestore(platform, store, {signal, onStep: setStep}));
  });

  useEffect(
    () => (plan ? () => void discardRestorePlan(platform.files, plan) : undefined),
    [plan, platform],
  );

  if (plan) {
    return <RestoreConfirmation title={t('restore.title')} plan={plan} />;
  }
  if (validation.isPending && step !== null) {
    return (
      <ProgressView
        screenTitle={t('restore.title')}
        icon="search-outline"
        title={t('restore.checking')}
        message={t('restore.checkingMessage')}
        steps={VALIDATION_STEPS.map(name => ({
          title: t(`restore.steps.${name}`),
          completedTitle: t(`restore.steps.${name}Done`),
        }))}
        completedCount={VALIDATION_STEPS.indexOf(step)}
        action={validation}
      />
    );
  }
  return <FileChoice action={validation} />;
}
