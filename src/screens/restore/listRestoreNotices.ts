import type {TFunction} from 'i18next';
import {describeRecords} from '../../i18n/describeBackupStatus';
import type {DataComparison} from '../../services/backup/compareData';
import type {InactiveData} from '../../services/backup/inactiveData';
import type {RestorePlan, RestoreSource} from '../../services/backup/planRestore';
import type {Tone} from '../../theme/colors';
import type {Notice} from '../backup/backupMessages';

interface RestoreNotice extends Notice {
  tone: Tone;
}

function describeRemoval(
  t: TFunction,
  {removedSaleCount, removedTopUpCount}: DataComparison,
  {kind}: RestoreSource,
): RestoreNotice {
  if (removedSaleCount + removedTopUpCount === 0) {
    const message = t('restore.nothingRemovedMessage');
    return {tone: 'primary', title: t('restore.nothingRemoved'), message};
  }
  const records = describeRecords(t, removedSaleCount, removedTopUpCount);
  const message = t(`restore.removedMessage.${kind}`);
  return {tone: 'warning', title: t('restore.removed', {records}), message};
}

function describeCards(t: TFunction, comparison: DataComparison): RestoreNotice[] {
  if (comparison.isCardKeyReplaced) {
    return [{tone: 'warning', title: t('restore.cardKey'), message: t('restore.cardKeyMessage')}];
  }
  const effects = [
    {key: 'invalidatedCards', count: comparison.invalidatedCardCount},
    {key: 'revivedCards', count: comparison.revivedCardCount},
  ] as const;
  return effects
    .filter(({count}) => count > 0)
    .map(({key, count}) => ({
      tone: 'warning',
      title: t(`restore.${key}`, {count}),
      message: t(`restore.${key}Message`),
    }));
}

function describeComparison(t: TFunction, {comparison, source}: RestorePlan): RestoreNotice[] {
  if (comparison === null) {
    return [];
  }
  if (!comparison.isSameSchool) {
    const message = t('restore.otherSchoolMessage', {schoolName: comparison.current.schoolName});
    return [{tone: 'danger', title: t('restore.otherSchool'), message}];
  }
  return [describeRemoval(t, comparison, source), ...describeCards(t, comparison)];
}

function describeObsoleteData(t: TFunction, data: InactiveData): RestoreNotice {
  const {schoolName} = data.summary;
  const {saleCount, topUpCount} = data.unsavedChanges;
  const records = describeRecords(t, saleCount, topUpCount);
  const contents =
    saleCount + topUpCount > 0
      ? t('restore.obsoleteRecords', {schoolName, records})
      : t('restore.obsoleteChanges', {schoolName});
  const message = `${contents} ${t('restore.obsoleteAdvice')}`;
  return {tone: 'danger', title: t('restore.obsolete'), message};
}

/** States every consequence that the admin confirms, the irreversible ones first. */
export function listRestoreNotices(t: TFunction, plan: RestorePlan): RestoreNotice[] {
  const unsavedData = plan.obsoleteData.filter(data => data.unsavedChanges.hasChanges);
  return [
    ...unsavedData.map(data => describeObsoleteData(t, data)),
    ...describeComparison(t, plan),
  ];
}
