import type { ColorScheme } from '../../src/types/common';

const dark = {
  land: '#0d0f1b',
  greenery: '#10281f',
  water: '#12284a',
  building: '#171a2b',
  railway: '#2a2e48',
  border: '#3c4370',
  roadCasing: '#0d0f1b',
  roads: {
    service_road: '#1e2237',
    minor_road: '#2a304d',
    medium_road: '#333a60',
    major_road: '#3c4370',
    highway: '#4a5288',
  },
  label: '#8f9bb8',
  parkLabel: '#5f9c80',
};

export type MapPalette = typeof dark;

const light: MapPalette = {
  land: '#eceef6',
  greenery: '#cfe8d3',
  water: '#b4d8f5',
  building: '#dcdfec',
  railway: '#c3c7d8',
  border: '#a3a9ba',
  roadCasing: '#d8dbe8',
  roads: {
    service_road: '#f9fafd',
    minor_road: '#ffffff',
    medium_road: '#ffffff',
    major_road: '#ffebb4',
    highway: '#ffd98c',
  },
  label: '#596179',
  parkLabel: '#3d7554',
};

export const MAP_PALETTES: Record<ColorScheme, MapPalette> = { dark, light };
