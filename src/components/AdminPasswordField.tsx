import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PasswordFeedback} from '../hooks/usePasswordFeedback';
import {LockoutBanner} from './LockoutBanner';
import {PasswordField} from './PasswordField';
import type {TextFieldProps} from './TextField';

interface AdminPasswordFieldProps extends Partial<TextFieldProps> {
  feedback: PasswordFeedback;
}

/** Asks for an existing password, and shows a wrong attempt or the lockout. */
export function AdminPasswordField({
  feedback,
  ...fieldProps
}: AdminPasswordFieldProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <PasswordField
        label={t('auth.adminPassword')}
        error={feedback.fieldError}
        readOnly={feedback.isLockedOut}
        enterKeyHint="done"
        {...fieldProps}
      />
      <LockoutBanner seconds={feedback.lockoutSeconds} />
    </>
  );
}
