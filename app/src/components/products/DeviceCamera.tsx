import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import type { PickedFile } from '../../device/pickFiles';
import { Button, Notice } from '../ui';
import { Viewfinder } from './Viewfinder';

export interface CameraProps {
  /** Called for every frame that shows a code. A browser keeps the first function that it is given. */
  onCode?(code: string): void;
  /** Adds a shutter button. */
  onPhoto?(photo: PickedFile): void;
  onOpenSettings(): void;
}

const CODE_TYPES: BarcodeSettings = { barcodeTypes: ['ean13', 'upc_a', 'code128', 'qr'] };

type CameraState = 'asking' | 'denied' | 'starting' | 'ready' | 'failed';

function useCameraState() {
  const [state, setState] = useState<CameraState>('asking');
  useEffect(() => {
    void Camera.requestCameraPermissionsAsync().then(({ granted }) =>
      setState(granted ? 'starting' : 'denied'),
    );
  }, []);

  useEffect(() => {
    if (state !== 'denied') return;
    const returns = AppState.addEventListener('change', () => {
      void Camera.getCameraPermissionsAsync().then(({ granted }) => granted && setState('starting'));
    });
    return () => returns.remove();
  }, [state]);
  return [state, setState] as const;
}

/** A browser calls its camera ready a moment before the first frame arrives. */
async function capture(camera: CameraView, triesLeft = 30): Promise<PickedFile> {
  try {
    const { uri } = await camera.takePictureAsync({ quality: 0.9, imageType: 'jpg' });
    return { uri, name: 'photo.jpg', mimeType: 'image/jpeg' };
  } catch (error) {
    if (triesLeft === 0 || (error as { code?: string }).code !== 'ERR_CAMERA_NOT_READY') throw error;
    await new Promise((resolve) => setTimeout(resolve, 100));
    return capture(camera, triesLeft - 1);
  }
}

export function DeviceCamera({ onCode, onPhoto, onOpenSettings }: CameraProps) {
  const [state, setState] = useCameraState();
  const camera = useRef<CameraView>(null);

  function takePhoto(): void {
    if (!camera.current) return;
    setState('starting');
    capture(camera.current).then(onPhoto, () => setState('failed'));
  }

  if (state === 'denied') {
    return (
      <>
        <Notice icon="videocam-off-outline" text="The camera is not allowed, or this device has none." />
        <Button variant="outline" label="Open settings" onPress={onOpenSettings} />
      </>
    );
  }
  if (state === 'failed') {
    return (
      <Notice
        tone="rust"
        text="The camera did not work"
        action={{ label: 'Retry', onPress: () => setState('starting') }}
      />
    );
  }
  return (
    <>
      <Viewfinder>
        {state !== 'asking' && (
          <CameraView
            ref={camera}
            barcodeScannerSettings={onCode && CODE_TYPES}
            onBarcodeScanned={onCode && (({ data }) => onCode(data))}
            onCameraReady={() => setState((current) => (current === 'starting' ? 'ready' : current))}
            onMountError={() => setState('failed')}
            style={styles.camera}
          />
        )}
      </Viewfinder>
      {onPhoto && (
        <Button icon="camera-outline" label="Take photo" isDisabled={state !== 'ready'} onPress={takePhoto} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ camera: { flex: 1 } });
