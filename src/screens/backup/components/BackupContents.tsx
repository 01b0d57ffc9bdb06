import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {IconSquare} from '../../../components/IconSquare';
import type {Backup} from '../../../services/backup/createBackup';
import {SPACING} from '../../../theme/metrics';
import {formatByteCount} from '../backupMessages';
import {StepList} from './StepList';

function describeRows(t: TFunction, {summary}: Backup): string {
  return [
    t('backup.saleCount', {count: summary.saleCount}),
    t('backup.studentCount', {count: summary.studentCount}),
    t('backup.productCount', {count: summary.productCount}),
  ].join(' · ');
}

function describeImages(t: TFunction, {summary, imageCount}: Backup): string {
  const hasLogo = summary.logoPath !== null;
  const photoCount = imageCount - Number(hasLogo);
  if (photoCount === 0) {
    return t(hasLogo ? 'backup.steps.onlyLogo' : 'backup.steps.noImages');
  }
  const photos = t('backup.photoCount', {count: photoCount});
  return hasLogo ? t('backup.both', {first: photos, second: t('backup.logo')}) : photos;
}

export function BackupContents({backup}: {backup: Backup}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {backup.omittedImageCount > 0 && (
        <Banner
          tone="warning"
          title={t('backup.omitted', {count: backup.omittedImageCount})}
          message={t('backup.omittedMessage')}
        />
      )}
      <Card accessible style={styles.file}>
        <IconSquare icon="archive-outline" />
        <View style={styles.fileText}>
          <AppText variant="captionStrong">{backup.fileName}</AppText>
          <AppText variant="caption" color="neutral">
            {formatByteCount(t, backup.byteCount)} · {t('backup.privacy')}
          </AppText>
        </View>
      </Card>
      <StepList
        steps={[
          {completedTitle: t('backup.steps.dataDone'), detail: describeRows(t, backup)},
          {completedTitle: t('backup.steps.imagesDone'), detail: describeImages(t, backup)},
          {completedTitle: t('backup.steps.checkDone'), detail: t('backup.steps.restorable')},
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  file: {flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md},
  fileText: {flex: 1},
});
