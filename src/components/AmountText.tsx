import type {ReactElement} from 'react';
import {useFormatter} from '../hooks/useFormatter';
import {TYPE_SCALE} from '../theme/typography';
import {AppText, type AppTextProps} from './AppText';

const FULL_SIZE_CHARACTER_COUNT = 10;

interface AmountTextProps extends Omit<AppTextProps, 'children'> {
  amount: number;
}

/** A large rupiah amount on one line. Long amounts shrink, since digits are never cut off. */
export function AmountText({
  amount,
  variant = 'amount',
  style,
  ...textProps
}: AmountTextProps): ReactElement {
  const text = useFormatter().formatRupiah(amount);
  const scale = Math.min(1, FULL_SIZE_CHARACTER_COUNT / text.length);
  const fontSize = Math.round(TYPE_SCALE[variant].fontSize * scale);
  return (
    <AppText
      variant={variant}
      numberOfLines={1}
      adjustsFontSizeToFit
      // With a fixed line height, iOS can find that no size fits and draw the text at 4 points.
      style={[{fontSize, lineHeight: undefined}, style]}
      {...textProps}>
      {text}
    </AppText>
  );
}
