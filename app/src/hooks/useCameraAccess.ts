import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getAppDependencies } from '../config/appDependencies';
import { showErrorNotice } from '../stores/noticeStore';

export interface CameraAccess {
  status: 'requesting' | 'granted' | 'denied' | 'failed';
  reportFailure: () => void;
  retryCamera: () => void;
  openSettings: () => void;
}

/** Requests the camera permission on mount, and rechecks it on returning from the settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const [hasFailed, setHasFailed] = useState(false);
  const isDenied = permission?.granted === false;

  useEffect(() => {
    if (!isDenied) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [isDenied, refreshPermission]);

  function getStatus(): CameraAccess['status'] {
    if (!permission) return 'requesting';
    if (isDenied) return 'denied';
    return hasFailed ? 'failed' : 'granted';
  }

  return {
    status: getStatus(),
    reportFailure: () => setHasFailed(true),
    retryCamera: () => setHasFailed(false),
    openSettings: () => void getAppDependencies().openSettings().catch(showErrorNotice),
  };
}
