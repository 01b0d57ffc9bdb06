import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Screen} from '../../../components/Screen';
import {createStylesHook} from '../../../context/ThemeContext';
import {CONTENT_WIDTHS, SPACING} from '../../../theme/metrics';
import {HERO_OVERLAP, WizardHero} from './WizardHero';

const STEP_NUMBERS = [1, 2, 3];

interface WizardStepProps {
  stepNumber: number;
  title: string;
  onSubmit: () => void;
  isSubmitting?: boolean;
  /** The step's fields. */
  children: ReactNode;
  belowCard?: ReactNode;
}

export function WizardStep({
  stepNumber,
  title,
  onSubmit,
  isSubmitting,
  children,
  belowCard,
}: WizardStepProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const stepCount = STEP_NUMBERS.length;

  return (
    <Screen
      contentWidth="full"
      header={<View style={[styles.statusBarGround, {height: insets.top}]} />}
      footer={
        <AppButton
          label={t(stepNumber === stepCount ? 'setup.finish' : 'setup.continue')}
          isLoading={isSubmitting}
          onPress={onSubmit}
        />
      }>
      <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
        <WizardHero onBack={stepNumber > 1 ? navigation.goBack : undefined} />
        <View style={styles.content}>
          <Card style={styles.card}>
            <View style={styles.progress}>
              {STEP_NUMBERS.map(number => (
                <View
                  key={number}
                  style={[styles.segment, number <= stepNumber && styles.reached]}
                />
              ))}
            </View>
            <View>
              <AppText variant="label" color="neutral">
                {t('setup.step', {stepNumber, stepCount})}
              </AppText>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
            </View>
            {children}
          </Card>
          {belowCard}
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook(colors => ({
  statusBarGround: {backgroundColor: colors.header},
  content: {
    width: '100%',
    maxWidth: CONTENT_WIDTHS.form,
    alignSelf: 'center',
    marginTop: -HERO_OVERLAP,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
    gap: SPACING.md,
  },
  card: {padding: 20, gap: SPACING.lg},
  progress: {flexDirection: 'row', gap: SPACING.xs + 2},
  segment: {flex: 1, height: 5, borderRadius: 3, backgroundColor: colors.border},
  reached: {backgroundColor: colors.tones.primary.text},
}));
