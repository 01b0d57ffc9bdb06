import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {HistoryPanels} from '../../components/HistoryPanels';
import {QueryScreen} from '../../components/QueryScreen';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useStudent} from '../../hooks/useStudent';
import type {RootScreenProps} from '../../navigation/routes';
import {listLedgerEntries} from '../../services/balanceService';
import {BalanceCard} from './components/BalanceCard';
import {InactiveStudentBanner} from './components/InactiveStudentBanner';
import {LedgerRow} from './components/LedgerRow';
import {StudentActions} from './components/StudentActions';

export function StudentDetailScreen({
  navigation,
  route,
}: RootScreenProps<'StudentDetail'>): ReactElement {
  const {t} = useTranslation();
  const {studentId} = route.params;
  const query = useStudent(studentId);
  const ledger = usePagedQuery(['ledger', studentId], ({db}, cursor: number | null) =>
    listLedgerEntries(db, studentId, cursor),
  );
  const title = t('students.detail.title');

  return (
    <QueryScreen title={title} query={query}>
      {student => (
        <Screen
          contentWidth="wide"
          header={
            <ScreenHeader
              title={title}
              action={{
                icon: 'create-outline',
                label: t('students.detail.edit'),
                onPress: () => navigation.navigate('StudentForm', {studentId}),
              }}
            />
          }>
          <HistoryPanels
            query={ledger}
            renderRow={entry => <LedgerRow entry={entry} />}
            emptyState={
              <EmptyState
                icon="wallet-outline"
                title={t('students.detail.emptyTitle')}
                message={t('students.detail.emptyMessage')}
              />
            }>
            <BalanceCard student={student} />
            <InactiveStudentBanner student={student} />
            <StudentActions student={student} />
          </HistoryPanels>
        </Screen>
      )}
    </QueryScreen>
  );
}
