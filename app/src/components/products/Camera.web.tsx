import { lazy, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { WEB_BASE_PATH } from '../../config';
import { Notice } from '../ui';
import type { CameraProps } from './DeviceCamera';
import { Viewfinder } from './Viewfinder';

const LazyCamera = lazy(async () => {
  const [{ DeviceCamera }, { prepareZXingModule, ZXING_WASM_SHA256 }] = await Promise.all([
    import('./DeviceCamera'),
    import('barcode-detector'),
  ]);
  // Left alone, the decoder would come from a CDN. The build puts it beside the app.
  prepareZXingModule({
    overrides: { locateFile: () => `/${WEB_BASE_PATH}/zxing_reader.${ZXING_WASM_SHA256}.wasm` },
  });
  return { default: DeviceCamera };
});

/** The camera and its decoder are fetched when they are first shown. */
export function Camera(props: CameraProps) {
  return (
    <ErrorBoundary
      fallback={<Notice tone="rust" text="The camera could not be loaded. Reload the page to try again." />}
    >
      <Suspense fallback={<Viewfinder />}>
        <LazyCamera {...props} />
      </Suspense>
    </ErrorBoundary>
  );
}
