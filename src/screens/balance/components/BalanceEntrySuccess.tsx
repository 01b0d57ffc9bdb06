import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AmountBanner} from '../../../components/AmountBanner';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {DelayedButton} from '../../../components/DelayedButton';
import {DetailRow} from '../../../components/DetailRow';
import {RowGroup} from '../../../components/RowGroup';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {ScrollBody} from '../../../components/ScrollBody';
import {SuccessMark} from '../../../components/SuccessMark';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useFormatter} from '../../../hooks/useFormatter';
import {useLayout} from '../../../hooks/useLayout';
import {describeStudent} from '../../../i18n/describeStudent';
import type {BalanceEntry, Student} from '../../../models/entities';
import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {SPACING} from '../../../theme/metrics';
import type {BalanceEntryKind} from './BalanceFormLayout';
import {LandscapeColumns} from './LandscapeColumns';

interface BalanceEntrySuccessProps {
  kind: BalanceEntryKind;
  student: Student;
  entry: BalanceEntry;
}

export function BalanceEntrySuccess({
  kind,
  student,
  entry,
}: BalanceEntrySuccessProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {isPhoneLandscape} = useLayout();
  const {formatRupiah, formatSignedRupiah} = useFormatter();
  const heading = t(`balance.${kind}.recorded`);
  useAnnouncement(`${heading}. ${t('balance.newBalance')} ${formatRupiah(entry.balanceAfter)}`);

  return (
    <Screen
      contentWidth={isPhoneLandscape ? 'wide' : 'form'}
      header={<ScreenHeader title={t(`balance.${kind}.title`)} />}
      footer={<DelayedButton label={t('common.done')} onPress={navigation.goBack} />}>
      <ScrollBody>
        <LandscapeColumns
          first={
            <Card style={styles.summary}>
              <SuccessMark size={isPhoneLandscape ? 48 : 72} />
              <AppText role="heading" variant="title" align="center">
                {heading}
              </AppText>
              <AppText variant="row" align="center">
                {student.name}
              </AppText>
              <AppText color="neutral" align="center">
                {describeStudent(t, student)}
              </AppText>
            </Card>
          }
          second={
            <>
              <RowGroup>
                <DetailRow
                  label={t('balance.balanceBefore')}
                  value={formatRupiah(entry.balanceAfter - entry.amount)}
                />
                <DetailRow
                  label={t(`students.detail.entryTypes.${entry.type}`)}
                  value={formatSignedRupiah(entry.amount)}
                  valueColor={entry.amount > 0 ? 'success' : 'text'}
                />
              </RowGroup>
              <AmountBanner label={t('balance.newBalance')} amount={entry.balanceAfter} />
            </>
          }
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {alignItems: 'center', gap: SPACING.xs},
});
