import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {AdminPasswordField} from '../../components/AdminPasswordField';
import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ErrorBanner} from '../../components/ErrorBanner';
import {IconSquare} from '../../components/IconSquare';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollBody} from '../../components/ScrollBody';
import {useAdminSession} from '../../context/AdminSessionContext';
import {useAction} from '../../hooks/useAction';
import {useLayout} from '../../hooks/useLayout';
import {usePasswordFeedback} from '../../hooks/usePasswordFeedback';
import {useVerifyAdminPassword} from '../../hooks/useVerifyAdminPassword';
import {SPACING} from '../../theme/metrics';

export function AdminUnlockScreen(): ReactElement {
  const {t} = useTranslation();
  const {isPhoneLandscape} = useLayout();
  const {unlockSession} = useAdminSession();
  const verifyAdminPassword = useVerifyAdminPassword();
  const [password, setPassword] = useState('');
  const unlock = useAction(async () => {
    Keyboard.dismiss();
    await verifyAdminPassword(password);
    unlockSession();
  });
  const feedback = usePasswordFeedback(unlock.error);
  const canSubmit = password !== '' && !feedback.isLockedOut;

  return (
    <Screen
      header={<ScreenHeader title={t('auth.title')} />}
      footer={
        <AppButton
          label={t('auth.unlock')}
          icon="lock-open-outline"
          isDisabled={!canSubmit}
          isLoading={unlock.isPending}
          onPress={unlock.run}
        />
      }>
      <ScrollBody>
        <Card style={!isPhoneLandscape && styles.card}>
          {!isPhoneLandscape && (
            <View style={styles.introduction}>
              <IconSquare icon="shield-checkmark-outline" size={64} />
              <AppText variant="title" align="center">
                {t('auth.heading')}
              </AppText>
              <AppText color="neutral" align="center">
                {t('auth.explanation')}
              </AppText>
            </View>
          )}
          <AdminPasswordField
            autoFocus
            feedback={feedback}
            value={password}
            onChangeText={setPassword}
            onSubmitEditing={() => canSubmit && unlock.run()}
          />
        </Card>
        <ErrorBanner error={feedback.otherError} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {padding: SPACING.xl, gap: SPACING.lg},
  introduction: {alignItems: 'center', gap: SPACING.sm},
});
