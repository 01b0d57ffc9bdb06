import type {ReactElement} from 'react';
import {useFormatter} from '../hooks/useFormatter';
import {parseRupiah} from '../utils/money';
import {AppText} from './AppText';
import {TextField, type TextFieldProps} from './TextField';

/**
 * Holds text for `parseRupiah`. Digits are grouped only on blur: regrouping during typing would
 * turn `12,5` into 125.
 */
export function MoneyField({onBlur, ...fieldProps}: TextFieldProps): ReactElement {
  const {formatNumber} = useFormatter();

  function groupDigits(): void {
    const amount = parseRupiah(fieldProps.value ?? '');
    if (amount !== null) {
      fieldProps.onChangeText?.(formatNumber(amount));
    }
  }

  return (
    <TextField
      inputMode="numeric"
      leading={
        <AppText variant="row" color="neutral" aria-hidden>
          Rp
        </AppText>
      }
      onBlur={event => {
        groupDigits();
        onBlur?.(event);
      }}
      {...fieldProps}
    />
  );
}
