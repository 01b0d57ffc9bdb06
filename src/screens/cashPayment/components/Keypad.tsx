import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppPressable} from '../../../components/AppPressable';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {createStylesHook} from '../../../context/ThemeContext';
import {RADII, SPACING, TOUCH_TARGET_SIZE} from '../../../theme/metrics';
import type {KeypadKey} from '../tenderedEntry';

const FOUR_ROWS: KeypadKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['000', '0', 'backspace'],
];
const THREE_ROWS: KeypadKey[][] = [
  ['1', '2', '3', 'backspace'],
  ['4', '5', '6', '0'],
  ['7', '8', '9', '000'],
];

interface KeypadProps {
  hasThreeRows: boolean;
  onPressKey: (key: KeypadKey) => void;
}

export function Keypad({hasThreeRows, onPressKey}: KeypadProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.keypad}>
      {(hasThreeRows ? THREE_ROWS : FOUR_ROWS).map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map(key => (
            <AppPressable
              key={key}
              aria-label={key === 'backspace' ? t('payment.backspace') : key}
              onPress={() => onPressKey(key)}
              style={styles.key}>
              {key === 'backspace' ? (
                <Icon name="backspace-outline" size={24} />
              ) : (
                <AppText variant="title">{key}</AppText>
              )}
            </AppPressable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  keypad: {flexGrow: 1, maxHeight: 400, gap: SPACING.xs + 2},
  row: {flexGrow: 1, flexDirection: 'row', gap: SPACING.xs + 2},
  key: {
    flex: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: RADII.input,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
  },
}));
