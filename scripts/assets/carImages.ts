import type { CarIcon } from '../../src/platform/carDisplay';
import { CAR_IMAGE_SIZE_PX } from '../../src/theme/imageMetrics';
import {
  MANEUVER_BOX_SIZE,
  MANEUVER_SHAPES,
  MANEUVER_STROKE_WIDTH,
  type ManeuverShape,
} from '../../src/theme/maneuverShapes';
import { drawGlyph, type GlyphName, type ImageFile } from './imageFile';

/** The car tints every image, so only its opacity matters. */
const COLOR = '#ffffff';

const ICON_GLYPHS: Record<CarIcon, GlyphName> = {
  home: 'home',
  work: 'briefcase',
  recent: 'history',
  report: 'plus-circle',
  sound: 'volume-high',
  muted: 'volume-off',
  recenter: 'crosshairs-gps',
  zoomIn: 'plus',
  zoomOut: 'minus',
  pan: 'pan',
  info: 'information',
};

function createImage(name: string, content: string): ImageFile {
  return {
    name: `car/${name}`,
    widthPx: CAR_IMAGE_SIZE_PX,
    svg: `<svg xmlns="http://www.w3.org/2000/svg"
      viewBox="0 0 ${MANEUVER_BOX_SIZE} ${MANEUVER_BOX_SIZE}">${content}</svg>`,
  };
}

function drawManeuver({ stroke, fill, mutedStroke = '', isMirrored }: ManeuverShape): string {
  const transform = isMirrored ? `translate(${MANEUVER_BOX_SIZE}) scale(-1 1)` : 'scale(1)';
  return `<g transform="${transform}" fill="none" stroke="${COLOR}" stroke-linecap="round"
      stroke-linejoin="round" stroke-width="${MANEUVER_STROKE_WIDTH}">
    <path d="${mutedStroke}" opacity="0.35"/>
    <path d="${stroke}"/>
    <path d="${fill}" fill="${COLOR}" stroke="none"/>
  </g>`;
}

export function createCarImages(): ImageFile[] {
  return [
    ...Object.entries(ICON_GLYPHS).map(([icon, glyph]) =>
      createImage(icon, drawGlyph(glyph, MANEUVER_BOX_SIZE / 2, MANEUVER_BOX_SIZE, COLOR)),
    ),
    ...Object.entries(MANEUVER_SHAPES).map(([maneuver, shape]) =>
      createImage(maneuver, drawManeuver(shape)),
    ),
  ];
}
