import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconSquare} from '../../../components/IconSquare';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {SchoolLogo} from '../../../components/SchoolLogo';
import {SectionHeader} from '../../../components/SectionHeader';
import {useFormatter} from '../../../hooks/useFormatter';
import {useImageUri} from '../../../hooks/useImageUri';
import type {School} from '../../../models/entities';
import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {ThresholdSheet} from './ThresholdSheet';

export function SchoolSection({school}: {school: School}): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const navigation = useRootNavigation();
  const logoUri = useImageUri(school.logoPath);
  const [isThresholdOpen, setIsThresholdOpen] = useState(false);
  return (
    <>
      <SectionHeader title={t('settings.school')} />
      <RowGroup>
        <ListRow
          title={school.name}
          subtitle={t('settings.profile')}
          leading={<SchoolLogo uri={logoUri} size={40} />}
          hasChevron
          onPress={() => navigation.navigate('SchoolProfile')}
        />
        <ListRow
          title={t('setup.threshold')}
          value={formatNumber(school.lowStockDefault)}
          leading={<IconSquare icon="cube-outline" tone="warning" />}
          hasChevron
          onPress={() => setIsThresholdOpen(true)}
        />
      </RowGroup>
      {isThresholdOpen && (
        <ThresholdSheet
          threshold={school.lowStockDefault}
          onClose={() => setIsThresholdOpen(false)}
        />
      )}
    </>
  );
}
