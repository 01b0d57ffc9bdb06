import {useContext, type ReactElement, type ReactNode} from 'react';
import {Modal} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {CoverContext} from '../context/CoverContext';

interface AppModalProps {
  /** Called by Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * An edge-to-edge modal that is open while mounted. It hides while the admin password prompt
 * covers its screen. iOS presents one modal at a time: replace a modal's content, not the modal.
 */
export function AppModal({onClose, children}: AppModalProps): ReactElement {
  const isCovered = useContext(CoverContext);
  return (
    <Modal
      visible={!isCovered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}>
      {/* Measures the window's insets: a tab's own leave out the edge that the tab bar covers. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </Modal>
  );
}
