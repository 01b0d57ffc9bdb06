import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../../context/PlatformContext';
import {DARK_PALETTE} from '../../theme/colors';
import {EmptyState} from '../EmptyState';
import {ScrollBody} from '../ScrollBody';
import {createScanFilter} from './scanFilter';
import {useCameraPermission} from './useCameraPermission';
import {useIsInBackground} from './useIsInBackground';
import {Viewfinder, type ViewfinderProps} from './Viewfinder';

interface CodeScannerProps extends Omit<ViewfinderProps, 'onReadCode'> {
  /** Called once each time a code comes into view. The caller gives the haptic feedback. */
  onScan: (code: string) => void;
}

/** The camera with its permission states. Fills its parent. */
export function CodeScanner({onScan, ...viewfinderProps}: CodeScannerProps): ReactElement {
  const {t} = useTranslation();
  const {camera, clock} = usePlatform();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const isInBackground = useIsInBackground();
  const [isNewScan] = useState(createScanFilter);

  function handleReadCode(code: string): void {
    if (isNewScan(code, clock.getMonotonicTime())) {
      onScan(code);
    }
  }

  if (permission === 'denied') {
    return (
      <ScrollBody>
        <EmptyState
          icon="camera-outline"
          tone="warning"
          title={t('scanner.deniedTitle')}
          message={t('scanner.deniedMessage')}
          action={{
            label: t('scanner.openSettings'),
            icon: 'settings-outline',
            onPress: () => void camera.openSettings(),
          }}
        />
      </ScrollBody>
    );
  }
  return (
    <View style={styles.container}>
      {/* Android stops scanning for good once the camera view has been detached. */}
      {permission === 'granted' && isFocused && !isInBackground && (
        <Viewfinder {...viewfinderProps} onReadCode={handleReadCode} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, overflow: 'hidden', backgroundColor: DARK_PALETTE.background},
});
