import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountBanner} from '../../../components/AmountBanner';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {RowGroup} from '../../../components/RowGroup';
import {ScrollBody} from '../../../components/ScrollBody';
import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';
import {StudentAvatar} from '../../../components/StudentAvatar';
import type {Checkout} from '../../../hooks/useCheckout';
import {useFormatter} from '../../../hooks/useFormatter';
import {useLayout} from '../../../hooks/useLayout';
import {describeStudent} from '../../../i18n/describeStudent';
import type {Student} from '../../../models/entities';
import {RADII, SPACING} from '../../../theme/metrics';
import type {Refusal} from '../describeRefusal';

/** Below this height, the avatar moves beside the name, so that the outcome stays in view. */
const MIN_STACKED_CARD_HEIGHT = 740;

function StudentCard({student}: {student: Student}): ReactElement {
  const {t} = useTranslation();
  const isStacked = useLayout().height >= MIN_STACKED_CARD_HEIGHT;
  const align = isStacked ? 'center' : 'left';
  return (
    <Card accessible style={isStacked ? styles.stackedCard : styles.inlineCard}>
      <StudentAvatar name={student.name} size={isStacked ? 84 : 52} />
      <View style={isStacked ? styles.stackedNames : styles.inlineNames}>
        <AppText variant={isStacked ? 'headline' : 'title'} align={align} numberOfLines={3}>
          {student.name}
        </AppText>
        <AppText color="neutral" align={align}>
          {describeStudent(t, student)}
        </AppText>
      </View>
    </Card>
  );
}

interface ChargeSummaryProps {
  student: Student;
  refusal: Refusal | null;
  checkout: Checkout;
}

export function ChargeSummary({student, refusal, checkout}: ChargeSummaryProps): ReactElement {
  const {t} = useTranslation();
  const {formatRupiah} = useFormatter();
  const {isPhoneLandscape} = useLayout();
  const {total, unitCount} = checkout;
  const refusalBanner = refusal && <Banner tone="danger" {...refusal} />;

  const figures =
    unitCount === 0 ? (
      <AmountBanner tone="primary" label={t('common.balance')} amount={student.balance} />
    ) : (
      <RowGroup>
        <DetailRow label={t('common.balance')} value={formatRupiah(student.balance)} />
        <DetailRow
          label={`${t('payment.thisSale')} · ${t('common.itemCount', {count: unitCount})}`}
          value={formatRupiah(-total)}
        />
      </RowGroup>
    );
  const outcome =
    refusalBanner ??
    (unitCount > 0 && (
      <AmountBanner label={t('payment.balanceAfter')} amount={student.balance - total} />
    ));

  return (
    <ScrollBody>
      <View style={isPhoneLandscape ? styles.columns : styles.stack}>
        <View style={isPhoneLandscape && styles.studentColumn}>
          <StudentCard student={student} />
        </View>
        <View style={isPhoneLandscape ? styles.figuresColumn : styles.stack}>
          {figures}
          {outcome}
        </View>
      </View>
    </ScrollBody>
  );
}

export function ChargeSummarySkeleton(): ReactElement {
  return (
    <Skeleton>
      {[200, 100, 66].map(height => (
        <SkeletonBlock key={height} style={[styles.skeletonBlock, {height}]} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  stack: {gap: SPACING.md},
  columns: {marginVertical: -SPACING.sm, flexDirection: 'row', gap: SPACING.md},
  studentColumn: {flex: 2},
  figuresColumn: {flex: 3, gap: SPACING.xs},
  stackedCard: {paddingVertical: SPACING.xl, alignItems: 'center'},
  stackedNames: {alignSelf: 'stretch'},
  inlineCard: {flexGrow: 1, flexDirection: 'row', alignItems: 'center'},
  inlineNames: {flex: 1},
  skeletonBlock: {borderRadius: RADII.card},
});
