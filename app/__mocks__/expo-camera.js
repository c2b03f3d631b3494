import { View } from 'react-native';

/** For tests, which report a code by firing `barcodeScanned` at the view with the test id `camera`. */
export const lens = (globalThis.cameraLens ??= { isAllowed: true });

const permission = async () => ({ granted: lens.isAllowed });
export const Camera = { requestCameraPermissionsAsync: permission, getCameraPermissionsAsync: permission };

export function CameraView(props) {
  return <View testID="camera" {...props} />;
}
