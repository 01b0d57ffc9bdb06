import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import type {IconName} from '../../../components/Icon';
import {ProgressBar} from '../../../components/ProgressBar';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {ScrollBody} from '../../../components/ScrollBody';
import {StatusCard} from '../../../components/StatusCard';
import type {Notice} from '../backupMessages';
import type {CancellableAction} from '../useCancellableAction';
import {StepList, type Step} from './StepList';

interface ProgressViewProps extends Notice {
  screenTitle: string;
  icon: IconName;
  steps: Step[];
  completedCount: number;
  action: CancellableAction;
}

export function ProgressView({
  screenTitle,
  steps,
  completedCount,
  action,
  ...status
}: ProgressViewProps): ReactElement {
  const {t} = useTranslation();
  // The native libraries report nothing within a step, so the running one counts as half done.
  const fraction = (completedCount + 0.5) / steps.length;
  return (
    <Screen
      header={<ScreenHeader title={screenTitle} />}
      footer={
        <AppButton
          label={t(action.isCancelling ? 'backup.cancelling' : 'common.cancel')}
          variant="tinted"
          isLoading={action.isCancelling}
          onPress={action.cancel}
        />
      }>
      <ScrollBody>
        <StatusCard tone="primary" {...status}>
          <ProgressBar label={status.title} fraction={fraction} />
        </StatusCard>
        <StepList steps={steps} completedCount={completedCount} />
      </ScrollBody>
    </Screen>
  );
}
