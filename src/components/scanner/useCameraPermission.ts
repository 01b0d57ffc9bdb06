import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {usePlatform} from '../../context/PlatformContext';

type PermissionStatus = 'pending' | 'granted' | 'denied';

/** Requests the permission on mount, and rechecks it when the user returns from the settings. */
export function useCameraPermission(): PermissionStatus {
  const {camera} = usePlatform();
  const [status, setStatus] = useState<PermissionStatus>('pending');

  useEffect(() => {
    function updateStatus(permission: Promise<boolean>): void {
      permission.then(
        isGranted => setStatus(isGranted ? 'granted' : 'denied'),
        () => setStatus('denied'),
      );
    }
    // Android pauses the app for every request, even when the permission is already granted.
    updateStatus(
      camera.checkPermission().then(isGranted => isGranted || camera.requestPermission()),
    );
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        updateStatus(camera.checkPermission());
      }
    });
    return () => subscription.remove();
  }, [camera]);

  return status;
}
