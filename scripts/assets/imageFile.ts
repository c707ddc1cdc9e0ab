import glyphCodePoints from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

export type GlyphName = keyof typeof glyphCodePoints;

export interface ImageFile {
  /** Path under `assets/images/`, without the extension. */
  name: string;
  widthPx: number;
  svg: string;
}

/** Positions the SVG document `source` as a square of side `size` at (`offset`, `offset`). */
export function embedSource(source: string, offset: number, size: number): string {
  return source.replace(
    '<svg ',
    `<svg x="${offset}" y="${offset}" width="${size}" height="${size}" `,
  );
}

export function drawGlyph(glyph: GlyphName, center: number, size: number, color: string): string {
  // The icon font's em square extends 7/8 above the baseline and 1/8 below it.
  return `<text x="${center}" y="${center + (size * 3) / 8}" font-family="Material Design Icons"
    font-size="${size}" text-anchor="middle" fill="${color}">&#${glyphCodePoints[glyph]};</text>`;
}
