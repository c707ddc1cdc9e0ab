import { readFileSync } from 'node:fs';

import { COLORS } from '../../src/theme/colors';
import { embedSource, type ImageFile } from './imageFile';

const SIZE_PX = 1024;
const { brand, brandFillStrong, onFill } = COLORS.light;

const BACKGROUND = `<linearGradient id="background" x2="0.4" y2="1">
    <stop stop-color="${brand}"/><stop offset="1" stop-color="${brandFillStrong}"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#background)"/>`;

function createImage(name: string, content: string): ImageFile {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${content}</svg>`;
  return { name, widthPx: SIZE_PX, svg };
}

function drawLogo(color: string, sizePercent: number): string {
  const source = readFileSync('assets/sources/logo.svg', 'utf8');
  return `<g color="${color}">${embedSource(source, (100 - sizePercent) / 2, sizePercent)}</g>`;
}

export function createAppImages(): ImageFile[] {
  return [
    createImage('icon', BACKGROUND + drawLogo(onFill, 84)),
    createImage('adaptive-icon-background', BACKGROUND),
    // Android masks an adaptive icon to as little as its central 61%.
    createImage('adaptive-icon-foreground', drawLogo(onFill, 58)),
    createImage('splash', drawLogo(brand, 100)),
    {
      name: 'notification-icon',
      widthPx: 96,
      svg: readFileSync('assets/sources/notification.svg', 'utf8'),
    },
  ];
}
