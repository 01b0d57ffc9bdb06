import type {ComponentType, ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getValidationMessage} from '../i18n/getValidationMessage';
import {TextField, type TextFieldProps} from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** `TextField`, `MoneyField` or `PasswordField`. */
  component?: ComponentType<TextFieldProps>;
  /** Called by the keyboard's "next" key; usually focuses the following field. */
  onNext?: () => void;
}

/** Connects a field to react-hook-form. `error` is for refusals that only a service can detect. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  component: Field = TextField,
  onNext,
  error,
  ...fieldProps
}: FormFieldProps<Values, Output>): ReactElement {
  const {t} = useTranslation();
  const {
    field: {ref, value, onChange, onBlur},
    fieldState,
  } = useController({control, name});
  const message = fieldState.error?.message;
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={message === undefined ? error : getValidationMessage(t, message)}
      enterKeyHint={onNext ? 'next' : 'done'}
      submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={onNext}
      {...fieldProps}
    />
  );
}
