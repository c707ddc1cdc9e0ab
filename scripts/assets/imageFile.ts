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
