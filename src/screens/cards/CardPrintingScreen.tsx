import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorState} from '../../components/ErrorState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ListSkeleton} from '../../components/Skeleton';
import {useStudents} from '../../hooks/useStudents';
import type {RootScreenProps} from '../../navigation/routes';
import {CardPicker} from './components/CardPicker';

const NO_PRESELECTION: readonly number[] = [];

export function CardPrintingScreen({route}: RootScreenProps<'CardPrinting'>): ReactElement {
  const {t} = useTranslation();
  const {data: students, error, refetch} = useStudents();

  if (students) {
    return (
      <CardPicker
        students={students}
        preselection={route.params?.preselection ?? NO_PRESELECTION}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title={t('cards.title')} />}>
      {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <ListSkeleton />}
    </Screen>
  );
}
