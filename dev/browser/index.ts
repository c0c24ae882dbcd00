import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { cancelDraggedClicks } from './cancelDraggedClicks';
import { applyLayoutDirection } from './layoutDirection';
import './preview.css';
import { fitViewportToBody } from './viewport';

applyLayoutDirection();
fitViewportToBody();
cancelDraggedClicks();

await Promise.all([
  LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
  ...Array.from(document.fonts, fontFace => fontFace.load()),
]);

// Libraries read CanvasKit and the layout direction as they are imported.
const { startPreview } = await import('./startPreview');
await startPreview();
