import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

// Skia reads the CanvasKit global at import time, so the app is imported after it has loaded.
await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
const { mountPreview } = await import('./preview/mountPreview');
await mountPreview();
