import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {Chip} from '../../../components/Chip';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {SectionHeader} from '../../../components/SectionHeader';
import {Sheet} from '../../../components/Sheet';
import {usePlatform} from '../../../context/PlatformContext';
import {useFormatter} from '../../../hooks/useFormatter';
import {useLayout} from '../../../hooks/useLayout';
import {SPACING} from '../../../theme/metrics';
import type {DayRange} from '../../../utils/calendar';
import {getPeriodRange, PERIOD_PRESETS, replaceRangeBound, type Period} from '../period';

const BOUNDS = ['firstDay', 'lastDay'] as const;

export interface PeriodProps {
  period: Period;
  today: string;
  onChange: (period: Period) => void;
}

export function PeriodSheet({
  period,
  today,
  onChange,
  onClose,
}: PeriodProps & {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const {formatDay} = useFormatter();
  const {DatePicker} = usePlatform();
  const {isPhoneLandscape} = useLayout();
  const [editedBound, setEditedBound] = useState<keyof DayRange | null>(null);
  const range = getPeriodRange(period, today);
  const pickerRange = range ?? {firstDay: today, lastDay: today};

  function selectPreset(preset: Period): void {
    onChange(preset);
    onClose();
  }

  function selectDay(bound: keyof DayRange, day: string): void {
    onChange(replaceRangeBound(pickerRange, bound, day));
    setEditedBound(null);
  }

  return (
    <Sheet
      title={t('history.period')}
      onClose={onClose}
      footer={<AppButton label={t('common.done')} onPress={onClose} />}>
      <View role="radiogroup" style={styles.presets}>
        {PERIOD_PRESETS.map(preset => (
          <Chip
            key={preset}
            label={t(`history.presets.${preset}`)}
            isSelected={preset === period}
            onPress={() => selectPreset(preset)}
            style={[styles.preset, isPhoneLandscape && styles.landscapePreset]}
          />
        ))}
      </View>
      <SectionHeader title={t('history.customRange')} />
      <RowGroup>
        {BOUNDS.map(bound => (
          <ListRow
            key={bound}
            title={t(`history.${bound}`)}
            value={range ? formatDay(range[bound]) : t('history.anyDay')}
            valueColor="primary"
            hasChevron
            onPress={() => setEditedBound(bound)}
          />
        ))}
      </RowGroup>
      {/* Inside the sheet: iOS presents a second modal only from within the first. */}
      {editedBound && (
        <DatePicker
          day={pickerRange[editedBound]}
          maximumDay={today}
          onSelect={day => selectDay(editedBound, day)}
          onDismiss={() => setEditedBound(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
  },
  preset: {minWidth: '48.5%', paddingHorizontal: SPACING.sm},
  landscapePreset: {minWidth: '32%'},
});
