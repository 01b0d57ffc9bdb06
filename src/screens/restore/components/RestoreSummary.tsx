import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {SchoolLogo} from '../../../components/SchoolLogo';
import {usePlatform} from '../../../context/PlatformContext';
import {useFormatter} from '../../../hooks/useFormatter';
import type {RestorePlan} from '../../../services/backup/planRestore';
import {listRestoreNotices} from '../listRestoreNotices';
import {ComparisonTable} from './ComparisonTable';

export function RestoreSummary({plan}: {plan: RestorePlan}): ReactElement {
  const {t} = useTranslation();
  const {files} = usePlatform();
  const {formatDateTime} = useFormatter();
  const {source, directory, summary} = plan;
  const logoUri = summary.logoPath && files.getImageUri(`${directory}/${summary.logoPath}`);
  return (
    <>
      <RowGroup>
        <ListRow
          title={summary.schoolName}
          subtitle={
            source.kind === 'backup'
              ? t('restore.backedUpAt', {time: formatDateTime(source.createdAt)})
              : t('restore.previousData')
          }
          leading={<SchoolLogo uri={logoUri} />}
          trailing={<Icon name="checkmark-circle" size={22} color="success" />}
        />
      </RowGroup>
      <ComparisonTable plan={plan} />
      {listRestoreNotices(t, plan).map((notice, index) => (
        <Banner key={index} {...notice} />
      ))}
    </>
  );
}
