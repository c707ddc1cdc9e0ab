import { readFileSync } from 'node:fs';

import { ALERT_SYMBOLS } from '../../src/theme/alertSymbols';
import { COLORS } from '../../src/theme/colors';
import {
  CLUSTER_THRESHOLDS,
  CURSOR_SIZE,
  IMAGE_DENSITY,
  MAP_CURSOR_SIZE,
  MARKER_SIZE,
} from '../../src/theme/imageMetrics';
import { ALERT_TYPES, EVENT_TYPES } from '../../src/types/alerts';
import { CURSOR_IDS } from '../../src/types/settings';
import { drawGlyph, embedSource, type ImageFile } from './imageFile';

const { brand, brandFill, brandFillStrong, onFill } = COLORS.light;
const CENTER = MARKER_SIZE / 2;

function createImage(name: string, size: number, content: string): ImageFile {
  return {
    name,
    widthPx: size * IMAGE_DENSITY,
    svg: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">
      <filter id="shadow" x="-30%" y="-30%" width="160%" height="160%">
        <feDropShadow dx="0" dy="0.6" stdDeviation="1.3" flood-color="#0a0b14" flood-opacity="0.5"/>
      </filter>${content}</svg>`,
  };
}

function createMarker(name: string, fill: string, content: string): ImageFile {
  return createImage(
    `markers/${name}`,
    MARKER_SIZE,
    `<circle cx="${CENTER}" cy="${CENTER}" r="18" fill="${onFill}" filter="url(#shadow)"/>
    <circle cx="${CENTER}" cy="${CENTER}" r="15.8" fill="${fill}"/>${content}`,
  );
}

function createClusterMarker(threshold: number): ImageFile {
  const label = threshold < 10 ? String(threshold) : `${threshold}+`;
  const fontSize = [18, 16, 14, 11.5][label.length - 1] ?? 0;
  return createMarker(
    `cluster-${threshold}`,
    brandFillStrong,
    `<text x="${CENTER}" y="${CENTER + fontSize * 0.35}" font-family="Quicksand" font-weight="700"
      font-size="${fontSize}" text-anchor="middle" fill="${onFill}">${label}</text>`,
  );
}

function createCursors(cursorId: string): ImageFile[] {
  const source = readFileSync(`assets/sources/cursors/${cursorId}.svg`, 'utf8');
  const drawCursor = (offset: number, size: number): string =>
    `<g filter="url(#shadow)">${embedSource(source, offset, size)}</g>`;
  const radius = MAP_CURSOR_SIZE / 2;
  const halo = `<circle cx="${radius}" cy="${radius}" r="${radius}" fill="${brand}" opacity="0.2"/>`;
  return [
    createImage(`cursors/${cursorId}`, CURSOR_SIZE, drawCursor(0, CURSOR_SIZE)),
    createImage(`cursors/${cursorId}-halo`, MAP_CURSOR_SIZE, halo + drawCursor(radius - 28, 56)),
  ];
}

export function createMapImages(): ImageFile[] {
  return [
    ...CURSOR_IDS.flatMap(createCursors),
    ...ALERT_TYPES.map((type) => {
      const { glyph, color } = ALERT_SYMBOLS[type];
      return createMarker(type, color, drawGlyph(glyph, CENTER, 20, onFill));
    }),
    ...EVENT_TYPES.map((type) => {
      const { glyph, color } = ALERT_SYMBOLS[type];
      const dashedRing = `<circle cx="${CENTER}" cy="${CENTER}" r="15" fill="none" stroke="${color}"
        stroke-width="2" stroke-linecap="round" stroke-dasharray="3.5 4.354"/>`;
      return createMarker(
        `${type}-pending`,
        onFill,
        dashedRing + drawGlyph(glyph, CENTER, 18, color),
      );
    }),
    ...CLUSTER_THRESHOLDS.map(createClusterMarker),
    createMarker('destination', onFill, drawGlyph('flag-variant', CENTER, 24, brandFill)),
  ];
}
