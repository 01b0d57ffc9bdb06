import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {useAdminSession} from '../../../context/AdminSessionContext';
import {useShowToast} from '../../../context/ToastContext';
import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {FIXED_COLORS} from '../../../theme/colors';
import {SPACING} from '../../../theme/metrics';

/** Ends an open admin session. Without one it opens the Admin tab, which explains the lock. */
export function LockButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const {isUnlocked, lockSession} = useAdminSession();

  function lockAndNotify(): void {
    lockSession();
    showToast(t('dashboard.adminLocked'));
  }

  return isUnlocked ? (
    <IconButton
      icon="lock-open"
      label={t('admin.lockNow')}
      color="onFill"
      onPress={lockAndNotify}
      style={[styles.button, styles.unlocked]}
    />
  ) : (
    <IconButton
      icon="lock-closed-outline"
      label={t('dashboard.adminLocked')}
      color="onFill"
      onPress={() => navigation.navigate('Tabs', {screen: 'Admin'})}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {marginHorizontal: -SPACING.xs},
  unlocked: {backgroundColor: FIXED_COLORS.cashFill},
});
