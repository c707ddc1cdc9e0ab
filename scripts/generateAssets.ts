/** Renders `assets/images/` from `assets/sources/` and the theme, and synthesizes `assets/sounds/`. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { createAppImages } from './assets/appImages';
import { createCarImages } from './assets/carImages';
import { createMapImages } from './assets/mapImages';
import { createSounds } from './assets/sounds';

const FONT_FILES = [
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf',
  '@expo-google-fonts/quicksand/700Bold/Quicksand_700Bold.ttf',
].map((path) => require.resolve(path));

function writeAsset(path: string, content: Uint8Array): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

const images = [...createAppImages(), ...createCarImages(), ...createMapImages()];
for (const { name, widthPx, svg } of images) {
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: widthPx },
    font: { fontFiles: FONT_FILES, loadSystemFonts: false },
  });
  writeAsset(`assets/images/${name}.png`, renderer.render().asPng());
}

for (const { name, wav } of createSounds()) {
  writeAsset(`assets/sounds/${name}.wav`, wav);
}
