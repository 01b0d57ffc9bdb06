import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconSquare} from '../../../components/IconSquare';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {SectionHeader} from '../../../components/SectionHeader';
import {useRootNavigation} from '../../../navigation/useRootNavigation';

export function DataSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  return (
    <>
      <SectionHeader title={t('settings.data')} />
      <RowGroup>
        <ListRow
          title={t('settings.backup')}
          subtitle={t('settings.backupSubtitle')}
          leading={<IconSquare icon="archive-outline" />}
          hasChevron
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          title={t('settings.restore')}
          subtitle={t('settings.restoreSubtitle')}
          leading={<IconSquare icon="time-outline" tone="success" />}
          hasChevron
          onPress={() => navigation.navigate('Restore', {source: 'file'})}
        />
      </RowGroup>
    </>
  );
}
