import { View } from 'react-native';

/** The state behind the Jest mock of expo-camera. `setup.ts` resets it after each test. */
export const cameraPermission = { granted: true };

const getPermission = async () => cameraPermission;

export function useCameraPermissions() {
  return [cameraPermission, getPermission, getPermission];
}

export function CameraView(props) {
  return <View testID="camera" {...props} />;
}
