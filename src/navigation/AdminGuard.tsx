import {useFocusEffect, useIsFocused} from '@react-navigation/native';
import {useCallback, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAdminSession} from '../context/AdminSessionContext';
import {CoverContext} from '../context/CoverContext';
import {AdminUnlockScreen} from '../screens/unlock/AdminUnlockScreen';

/**
 * Shows the password prompt in place of an admin screen while the session is locked. A screen that
 * was already open stays mounted but hidden, so typed text survives an expiry.
 */
export function AdminGuard({children}: {children: ReactNode}): ReactElement {
  const {isUnlocked, extendSession} = useAdminSession();
  const isFocused = useIsFocused();
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(isUnlocked);
  if (isUnlocked && !hasBeenUnlocked) {
    setHasBeenUnlocked(true);
  }

  useFocusEffect(useCallback(() => void extendSession(), [extendSession]));

  return (
    <>
      {hasBeenUnlocked && (
        <View
          aria-hidden={!isUnlocked}
          collapsable={false}
          style={isUnlocked ? styles.visible : styles.hidden}
          // Every touch extends the session. One that finds it expired is captured and dropped.
          onStartShouldSetResponderCapture={() => isUnlocked && !extendSession()}>
          <CoverContext value={!isUnlocked}>{children}</CoverContext>
        </View>
      )}
      {!isUnlocked && isFocused && <AdminUnlockScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  visible: {flex: 1},
  // With `display: 'none'` every row measures 0, so a virtualized list would render them all.
  hidden: {position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none'},
});
