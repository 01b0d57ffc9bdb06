import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppPressable} from '../../../components/AppPressable';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {usePlatform} from '../../../context/PlatformContext';
import {SPACING, TOUCH_TARGET_SIZE} from '../../../theme/metrics';

interface PeriodStepperProps {
  kind: 'daily' | 'monthly';
  label: string;
  /** The day on which the date picker opens. */
  day: string;
  today: string;
  hasNext: boolean;
  onStep: (stepCount: 1 | -1) => void;
  onPickDay: (day: string) => void;
}

export function PeriodStepper({
  kind,
  label,
  day,
  today,
  hasNext,
  onStep,
  onPickDay,
}: PeriodStepperProps): ReactElement {
  const {t} = useTranslation();
  const {DatePicker} = usePlatform();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function pickDay(pickedDay: string): void {
    setIsPickerOpen(false);
    onPickDay(pickedDay);
  }

  return (
    <>
      <Card style={styles.stepper}>
        <IconButton
          icon="chevron-back"
          label={t(`reports.${kind}.previous`)}
          onPress={() => onStep(-1)}
        />
        <AppPressable
          aria-label={`${t(`reports.${kind}.pick`)}: ${label}`}
          onPress={() => setIsPickerOpen(true)}
          style={styles.pickerButton}>
          <Icon name="calendar-outline" size={18} color="primary" />
          <AppText variant="row" align="center" aria-live="polite" style={styles.label}>
            {label}
          </AppText>
        </AppPressable>
        <IconButton
          icon="chevron-forward"
          label={t(`reports.${kind}.next`)}
          isDisabled={!hasNext}
          onPress={() => onStep(1)}
        />
      </Card>
      {isPickerOpen && (
        <DatePicker
          day={day}
          maximumDay={today}
          onSelect={pickDay}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center', padding: 0, gap: 0},
  pickerButton: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: {flexShrink: 1},
});
