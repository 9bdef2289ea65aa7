import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

// CanvasKit must load before any module that imports Skia is evaluated.
await LoadSkiaWeb({ locateFile: () => wasmUrl });
await import('./preview');
