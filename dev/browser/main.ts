/// <reference types="vite/client" />
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import './page.css';

async function launch() {
  // A phone has Skia and the fonts before any app code runs.
  await Promise.all([
    LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
    ...[...document.fonts].map(font => font.load()),
  ]);
  await import('./mount');
}

void launch();
