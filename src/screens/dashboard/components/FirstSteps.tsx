import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconSquare} from '../../../components/IconSquare';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import type {DashboardSummary} from '../../../models/reports';
import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {SectionTitle} from './SectionTitle';

const STEPS = [
  {key: 'hasProduct', route: 'ProductForm', icon: 'cube-outline'},
  {key: 'hasStock', route: 'StockProductPicker', icon: 'download-outline'},
  {key: 'hasStudent', route: 'StudentForm', icon: 'person-add-outline'},
  {key: 'hasBackup', route: 'Backup', icon: 'archive-outline'},
] as const;

interface FirstStepsProps {
  progress: DashboardSummary['firstSteps'];
}

export function FirstSteps({progress}: FirstStepsProps): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  // Either of the last two steps ends the list: a cash-only canteen never adds a student, and the
  // backup status keeps asking for a backup.
  if (progress.hasStock && (progress.hasStudent || progress.hasBackup)) {
    return null;
  }
  const doneCount = STEPS.filter(({key}) => progress[key]).length;
  return (
    <>
      <SectionTitle
        title={t('dashboard.firstSteps.title')}
        badge={{label: t('dashboard.firstSteps.progress', {doneCount, stepCount: STEPS.length})}}
      />
      <RowGroup>
        {STEPS.map(({key, route, icon}) =>
          progress[key] ? (
            <ListRow
              key={key}
              title={t(`dashboard.firstSteps.${key}.title`)}
              titleColor="neutral"
              subtitle={t('common.done')}
              leading={<IconSquare icon="checkmark" tone="success" />}
            />
          ) : (
            <ListRow
              key={key}
              title={t(`dashboard.firstSteps.${key}.title`)}
              subtitle={t(`dashboard.firstSteps.${key}.description`)}
              leading={<IconSquare icon={icon} />}
              hasChevron
              onPress={() => navigation.navigate(route)}
            />
          ),
        )}
      </RowGroup>
    </>
  );
}
