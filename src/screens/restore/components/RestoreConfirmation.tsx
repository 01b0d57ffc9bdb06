import {zodResolver} from '@hookform/resolvers/zod';
import {usePreventRemove} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {AppButton} from '../../../components/AppButton';
import {Banner} from '../../../components/Banner';
import {FormField} from '../../../components/FormField';
import {LockoutBanner} from '../../../components/LockoutBanner';
import {PasswordField} from '../../../components/PasswordField';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {useDataStore} from '../../../context/DataContext';
import {usePasswordGuard} from '../../../context/PasswordGuardContext';
import {usePlatform} from '../../../context/PlatformContext';
import {useShowToast} from '../../../context/ToastContext';
import {useAction} from '../../../hooks/useAction';
import {usePasswordFeedback} from '../../../hooks/usePasswordFeedback';
import {passwordChangeSchema} from '../../../models/schemas/password';
import {
  applyRestore,
  listRequiredPasswords,
  type RestorePasswords,
} from '../../../services/backup/applyRestore';
import {WrongSourcePasswordError} from '../../../services/backup/errors';
import type {RestorePlan} from '../../../services/backup/planRestore';
import {describeStorageFailure} from '../../backup/backupMessages';
import {ConfirmationBody} from './ConfirmationBody';
import {RestoreSummary} from './RestoreSummary';

function createPasswordsSchema(
  requiredNames: (keyof RestorePasswords)[],
): z.ZodType<RestorePasswords, RestorePasswords> {
  const getRule = (name: keyof RestorePasswords): z.ZodString =>
    requiredNames.includes(name) ? passwordChangeSchema.shape.currentPassword : z.string();
  return z.object({
    currentPassword: getRule('currentPassword'),
    sourcePassword: getRule('sourcePassword'),
  });
}

interface RestoreConfirmationProps {
  title: string;
  plan: RestorePlan;
}

/** A successful restore remounts the navigator, which opens the Dashboard. */
export function RestoreConfirmation({title, plan}: RestoreConfirmationProps): ReactElement {
  const {t} = useTranslation();
  const platform = usePlatform();
  const {store} = useDataStore();
  const passwordGuard = usePasswordGuard();
  const showToast = useShowToast();
  const {kind} = plan.source;
  const requiredNames = listRequiredPasswords(plan);
  const {control, handleSubmit, setFocus, formState} = useForm({
    resolver: zodResolver(createPasswordsSchema(requiredNames)),
    defaultValues: {currentPassword: '', sourcePassword: ''},
  });

  const restore = useAction(async (passwords: RestorePasswords) => {
    await applyRestore({platform, store, passwordGuard}, plan, passwords);
    if (store.getState().status === 'ready') {
      showToast(t(`restore.done.${kind}`));
    }
  });
  usePreventRemove(restore.isPending, () => undefined);

  const isSourcePasswordWrong = restore.error instanceof WrongSourcePasswordError;
  const feedback = usePasswordFeedback(isSourcePasswordWrong ? null : restore.error);
  const {fieldError, otherError, isLockedOut} = feedback;
  const isPasswordWrong = isSourcePasswordWrong || fieldError !== undefined;
  const isPasswordMissing = Object.keys(formState.errors).length > 0;

  useEffect(() => {
    if (isPasswordWrong) {
      setFocus(isSourcePasswordWrong ? 'sourcePassword' : 'currentPassword', {shouldSelect: true});
    }
  }, [isPasswordWrong, isSourcePasswordWrong, setFocus]);

  const submit = (): void => void handleSubmit(passwords => restore.run(passwords))();
  const fieldProps = {control, component: PasswordField, readOnly: isLockedOut};
  const needsSourcePassword = requiredNames.includes('sourcePassword');
  const confirmKey = plan.comparison === null && kind === 'backup' ? 'withoutData' : kind;

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <>
          <LockoutBanner seconds={feedback.lockoutSeconds} />
          {otherError ? (
            <Banner tone="danger" {...describeStorageFailure(t, otherError, t('restore.failed'))} />
          ) : null}
          <AppButton
            label={t(`restore.confirm.${confirmKey}`)}
            variant={plan.comparison ? 'destructive' : 'primary'}
            isLoading={restore.isPending}
            isDisabled={isLockedOut}
            onPress={submit}
          />
        </>
      }>
      <ConfirmationBody hasFieldError={isPasswordWrong || isPasswordMissing}>
        <RestoreSummary plan={plan} />
        {requiredNames.includes('currentPassword') && (
          <FormField
            {...fieldProps}
            name="currentPassword"
            label={t('auth.adminPassword')}
            error={fieldError}
            onNext={needsSourcePassword ? () => setFocus('sourcePassword') : undefined}
          />
        )}
        {needsSourcePassword && (
          <FormField
            {...fieldProps}
            name="sourcePassword"
            label={t(`restore.sourcePassword.${kind}`)}
            hint={t('restore.sourcePasswordHint')}
            error={isSourcePasswordWrong ? t('restore.wrongSourcePassword') : undefined}
          />
        )}
      </ConfirmationBody>
    </Screen>
  );
}
