import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryScreen} from '../../components/QueryScreen';
import {useStudents} from '../../hooks/useStudents';
import type {RootScreenProps} from '../../navigation/routes';
import {CardPicker} from './components/CardPicker';

const NO_PRESELECTION: readonly number[] = [];

export function CardPrintingScreen({route}: RootScreenProps<'CardPrinting'>): ReactElement {
  const {t} = useTranslation();
  const query = useStudents();
  const preselection = route.params?.preselection ?? NO_PRESELECTION;
  return (
    <QueryScreen title={t('cards.title')} query={query}>
      {students => <CardPicker students={students} preselection={preselection} />}
    </QueryScreen>
  );
}
