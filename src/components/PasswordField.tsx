import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {TextField, type TextFieldProps} from './TextField';

export function PasswordField(fieldProps: TextFieldProps): ReactElement {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      // Cashiers share the device, so the system must not store or fill in the password.
      autoComplete="off"
      importantForAutofill="no"
      leading={<Icon name="lock-closed-outline" color="neutral" />}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          color="neutral"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
