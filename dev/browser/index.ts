import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { InteractionManager } from 'react-native';
import { cancelDraggedClicks } from './cancelDraggedClicks';
import { applyLayoutDirection } from './layoutDirection';
import './preview.css';
import { fitViewportToBody } from './viewport';

const FRAME_DURATION = 16;

applyLayoutDirection();
fitViewportToBody();
cancelDraggedClicks();
// With no deadline, react-native-web renders a list's next rows in an idle
// callback, which a busy page never gets. The rows then stay blank.
InteractionManager.setDeadline(FRAME_DURATION);

await Promise.all([
  LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
  ...Array.from(document.fonts, fontFace => fontFace.load()),
]);

// Libraries read CanvasKit and the layout direction as they are imported.
const { startPreview } = await import('./startPreview');
await startPreview();
