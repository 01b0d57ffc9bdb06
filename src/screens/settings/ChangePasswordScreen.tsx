import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {Card} from '../../components/Card';
import {ErrorBanner} from '../../components/ErrorBanner';
import {FormField} from '../../components/FormField';
import {LockoutBanner} from '../../components/LockoutBanner';
import {PasswordField} from '../../components/PasswordField';
import {PasswordRecoveryWarning} from '../../components/PasswordRecoveryWarning';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollBody} from '../../components/ScrollBody';
import {UnsavedChangesGuard} from '../../components/UnsavedChangesGuard';
import {usePasswordGuard} from '../../context/PasswordGuardContext';
import {useShowToast} from '../../context/ToastContext';
import {usePasswordFeedback} from '../../hooks/usePasswordFeedback';
import {useFormAction} from '../../hooks/useFormAction';
import {LIMITS} from '../../models/limits';
import {passwordChangeFormSchema} from '../../models/schemas/password';
import type {RootScreenProps} from '../../navigation/routes';
import {changePassword} from '../../services/passwordService';

export function ChangePasswordScreen({
  navigation,
}: RootScreenProps<'ChangePassword'>): ReactElement {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const guard = usePasswordGuard();
  const form = useForm({
    resolver: zodResolver(passwordChangeFormSchema),
    defaultValues: {currentPassword: '', password: '', confirmation: ''},
  });
  const save = useFormAction(form, async (context, input) => {
    await changePassword(context, guard, input);
    showToast(t('settings.passwordChanged'));
    navigation.goBack();
  });
  const feedback = usePasswordFeedback(save.error);

  return (
    <Screen
      header={<ScreenHeader title={t('settings.changePassword')} />}
      footer={
        <AppButton
          label={t('common.save')}
          isDisabled={feedback.isLockedOut}
          isLoading={save.isPending}
          onPress={save.run}
        />
      }>
      <ScrollBody>
        <Card>
          <FormField
            control={form.control}
            name="currentPassword"
            component={PasswordField}
            label={t('settings.currentPassword')}
            error={feedback.fieldError}
            onNext={() => form.setFocus('password')}
          />
          <LockoutBanner seconds={feedback.lockoutSeconds} />
          <FormField
            control={form.control}
            name="password"
            component={PasswordField}
            label={t('settings.newPassword')}
            hint={t('setup.passwordHint', LIMITS)}
            onNext={() => form.setFocus('confirmation')}
          />
          <FormField
            control={form.control}
            name="confirmation"
            component={PasswordField}
            label={t('setup.confirmation')}
            onSubmitEditing={() => save.run()}
          />
        </Card>
        <ErrorBanner error={feedback.otherError} />
        <PasswordRecoveryWarning />
      </ScrollBody>
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} isSaving={save.isPending} />
    </Screen>
  );
}
