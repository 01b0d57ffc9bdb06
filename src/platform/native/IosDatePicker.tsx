import DateTimePicker from '@react-native-community/datetimepicker';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {Sheet} from '../../components/Sheet';
import {useThemeTokens} from '../../context/ThemeContext';
import {useFormatter} from '../../hooks/useFormatter';
import {convertDateToDay} from '../../utils/calendar';
import type {DatePickerProps} from '../types';
import {getDateProps} from './getDateProps';

/** The calendar also reports a change while its month wheel turns, so a button confirms the day. */
export function IosDatePicker({
  day,
  minimumDay,
  maximumDay,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const {t, i18n} = useTranslation();
  const {colors, isDark} = useThemeTokens();
  const {formatDay} = useFormatter();
  const [selectedDay, setSelectedDay] = useState(day);

  return (
    <Sheet
      title={formatDay(selectedDay, 'medium')}
      onClose={onDismiss}
      footer={<AppButton label={t('common.done')} onPress={() => onSelect(selectedDay)} />}>
      <DateTimePicker
        {...getDateProps({day: selectedDay, minimumDay, maximumDay})}
        mode="date"
        display="inline"
        locale={i18n.language}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.tones.primary.text}
        style={styles.calendar}
        onValueChange={(_event, date) => setSelectedDay(convertDateToDay(date))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: {alignSelf: 'center'},
});
