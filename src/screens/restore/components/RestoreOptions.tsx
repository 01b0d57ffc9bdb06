import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconSquare} from '../../../components/IconSquare';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {SectionHeader} from '../../../components/SectionHeader';
import {usePlatform} from '../../../context/PlatformContext';
import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {findPreviousData} from '../../../services/backup/inactiveData';

export function RestoreOptions(): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const platform = usePlatform();
  const {data: previousData} = useQuery({
    queryKey: ['previousData'],
    queryFn: () => findPreviousData(platform),
  });
  return (
    <>
      <SectionHeader title={t('restore.title')} />
      <RowGroup>
        <ListRow
          title={t('restore.options.file')}
          subtitle={t('restore.options.fileSubtitle')}
          leading={<IconSquare icon="time-outline" tone="success" />}
          hasChevron
          onPress={() => navigation.navigate('Restore', {source: 'file'})}
        />
        {previousData && (
          <ListRow
            title={t('restore.undoTitle')}
            subtitle={t('restore.options.undoSubtitle', {
              sales: t('backup.saleCount', {count: previousData.summary.saleCount}),
            })}
            leading={<IconSquare icon="arrow-undo-outline" tone="warning" />}
            hasChevron
            onPress={() => navigation.navigate('Restore', {source: 'previous'})}
          />
        )}
      </RowGroup>
    </>
  );
}
