import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {Banner} from '../../../components/Banner';
import type {Action} from '../../../hooks/useAction';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {SPACING} from '../../../theme/metrics';

interface ShareStatusProps {
  /** Pending or failed. */
  share: Pick<Action<[]>, 'isPending' | 'clearError'>;
  onRetry: () => void;
}

export function ShareStatus({share, onRetry}: ShareStatusProps): ReactElement {
  const {t} = useTranslation();
  useAnnouncement(share.isPending ? t('reports.preparingPdf') : undefined);
  if (share.isPending) {
    return (
      <AppButton label={t('reports.preparingPdf')} variant="tinted" isLoading onPress={onRetry} />
    );
  }
  return (
    <>
      <Banner
        tone="danger"
        title={t('reports.shareFailedTitle')}
        message={t('reports.shareFailedMessage')}
      />
      <View style={styles.buttons}>
        <AppButton label={t('common.close')} variant="tinted" onPress={share.clearError} />
        <AppButton
          label={t('common.retry')}
          icon="refresh"
          onPress={onRetry}
          style={styles.retry}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: SPACING.sm},
  retry: {flex: 1},
});
