import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryContent} from '../../../components/QueryContent';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {useDataStore} from '../../../context/DataContext';
import {usePlatform} from '../../../context/PlatformContext';
import {planUndo} from '../../../services/backup/planRestore';
import {RestoreConfirmation} from './RestoreConfirmation';

export function UndoRestore(): ReactElement {
  const {t} = useTranslation();
  const platform = usePlatform();
  const {store} = useDataStore();
  const planQuery = useQuery({
    queryKey: ['undoPlan'],
    queryFn: () => planUndo(platform, store),
    // No data changes while this screen is open.
    staleTime: Infinity,
  });
  const title = t('restore.undoTitle');

  if (planQuery.data) {
    return <RestoreConfirmation title={title} plan={planQuery.data} />;
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryContent query={planQuery}>{() => null}</QueryContent>
    </Screen>
  );
}
