import type {ReactElement} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormField} from '../../../components/FormField';
import {PasswordField} from '../../../components/PasswordField';
import {PasswordRecoveryWarning} from '../../../components/PasswordRecoveryWarning';
import {LIMITS} from '../../../models/limits';
import type {NewPasswordFormValues} from '../../../models/schemas/password';
import {WizardStep} from './WizardStep';

interface PasswordStepProps {
  form: UseFormReturn<NewPasswordFormValues>;
  onValid: () => void;
}

export function PasswordStep({form, onValid}: PasswordStepProps): ReactElement {
  const {t} = useTranslation();
  const submit = (): void => void form.handleSubmit(onValid)();
  return (
    <WizardStep
      stepNumber={2}
      title={t('setup.passwordTitle')}
      onSubmit={submit}
      belowCard={<PasswordRecoveryWarning />}>
      <FormField
        control={form.control}
        name="password"
        component={PasswordField}
        label={t('setup.password')}
        hint={t('setup.passwordHint', LIMITS)}
        onNext={() => form.setFocus('confirmation')}
      />
      <FormField
        control={form.control}
        name="confirmation"
        component={PasswordField}
        label={t('setup.confirmation')}
        onSubmitEditing={submit}
      />
    </WizardStep>
  );
}
