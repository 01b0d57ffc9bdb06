import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {MoneyField} from '../../../components/MoneyField';
import type {TextFieldProps} from '../../../components/TextField';
import {TYPE_SCALE} from '../../../theme/typography';

/** A `MoneyField` with large digits, which make a surplus zero easy to notice. */
export function AmountField(fieldProps: TextFieldProps): ReactElement {
  return <MoneyField {...fieldProps} style={styles.input} />;
}

const {fontFamily, fontSize} = TYPE_SCALE.headline;

const styles = StyleSheet.create({
  input: {fontFamily, fontSize, minHeight: 56},
});
