import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {AmountText} from '../../../components/AmountText';
import {AppText} from '../../../components/AppText';
import {RowGroup} from '../../../components/RowGroup';
import {createStylesHook} from '../../../context/ThemeContext';
import {useFormatter} from '../../../hooks/useFormatter';
import {SPACING, TOUCH_TARGET_SIZE} from '../../../theme/metrics';
import {FONTS} from '../../../theme/typography';
import type {TenderedEntry} from '../tenderedEntry';

const MAX_FONT_SIZE = 28;
const MIN_FONT_SIZE = 14;
const FULL_SIZE_CHARACTER_COUNT = 9;

interface AmountsCardProps {
  total: number;
  unitCount: number;
  entry: TenderedEntry;
  isCompact: boolean;
  onChangeText: (text: string) => void;
}

export function AmountsCard({
  total,
  unitCount,
  entry,
  isCompact,
  onChangeText,
}: AmountsCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatRupiah} = useFormatter();
  // Typed text is not regrouped: that would turn `12,5` into 125.
  const text = entry.source === 'text' ? entry.text : formatRupiah(entry.amount);
  const scale = Math.min(1, FULL_SIZE_CHARACTER_COUNT / text.length);
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(MAX_FONT_SIZE * scale));

  return (
    <RowGroup>
      <View accessible style={[styles.row, !isCompact && styles.tallRow]}>
        <AppText variant="label" color="neutral" style={styles.totalLabel}>
          {t('common.total')} · {t('common.itemCount', {count: unitCount})}
        </AppText>
        <AmountText amount={total} variant="title" />
      </View>
      <View style={styles.row}>
        <AppText variant="label" color="neutral" aria-hidden>
          {t('payment.received')}
        </AppText>
        <TextInput
          aria-label={t('payment.received')}
          value={text}
          onChangeText={onChangeText}
          // The keypad replaces the soft keyboard. Pasting and a hardware keyboard still work.
          showSoftInputOnFocus={false}
          selectTextOnFocus
          autoCapitalize="none"
          autoCorrect={false}
          allowFontScaling={false}
          style={[styles.input, {fontSize}]}
        />
      </View>
    </RowGroup>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {minHeight: 34, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  tallRow: {minHeight: TOUCH_TARGET_SIZE},
  totalLabel: {flex: 1},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    fontFamily: FONTS.extraBold,
    textAlign: 'right',
    color: colors.tones.primary.text,
  },
}));
