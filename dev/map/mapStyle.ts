import type {
  ExpressionSpecification,
  GeoJSONSourceSpecification,
  LayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';

import type { MapRoute } from '../../src/platform/mapView';
import { COLORS } from '../../src/theme';
import type { ColorScheme } from '../../src/types/common';
import type { Language } from '../../src/types/settings';
import { MAP_PALETTES, type MapPalette } from './mapPalettes';

export const ROUTE_TOUCH_LAYER_ID = 'route-casing';

const BASEMAP_LAYER = { source: 'basemap', 'source-layer': 'features' };
const ROUND_LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' } as const;
const LABEL_FONTS = ['Quicksand_700Bold', 'Nunito_700Bold', 'sans-serif'];

/** Width in points at zoom 15, in drawing order. */
const ROAD_WIDTHS = {
  service_road: 2,
  minor_road: 6,
  medium_road: 9,
  major_road: 13,
  highway: 16,
};

function matchKind(...kinds: string[]): ExpressionSpecification {
  return ['in', ['get', 'kind'], ['literal', kinds]];
}

/** Roads shrink more slowly than the map, so that they stay visible in an overview. */
function scaleWidth(width: number, outlineWidth = 0): ExpressionSpecification {
  return [
    'interpolate',
    ['exponential', 1.6],
    ['zoom'],
    ...[9, width * 0.06, 12, width * 0.24],
    ...[15, width + outlineWidth, 19, width * 7 + outlineWidth],
  ];
}

function createAreaLayer(kind: string, color: string): LayerSpecification {
  const paint = { 'fill-color': color };
  return { ...BASEMAP_LAYER, id: kind, type: 'fill', filter: matchKind(kind), paint };
}

function createLineLayer(
  id: string,
  kind: string,
  color: string,
  width: ExpressionSpecification,
): LayerSpecification {
  return {
    ...BASEMAP_LAYER,
    id,
    type: 'line',
    filter: matchKind(kind),
    layout: ROUND_LINE_LAYOUT,
    paint: { 'line-color': color, 'line-width': width },
  };
}

function createRoadLayers({ roads, roadCasing }: MapPalette): LayerSpecification[] {
  const kinds = Object.keys(ROAD_WIDTHS) as (keyof typeof ROAD_WIDTHS)[];
  return [
    ...kinds.map((kind) =>
      createLineLayer(`${kind}-casing`, kind, roadCasing, scaleWidth(ROAD_WIDTHS[kind], 2)),
    ),
    ...kinds.map((kind) => createLineLayer(kind, kind, roads[kind], scaleWidth(ROAD_WIDTHS[kind]))),
  ];
}

function createRouteLayers(colorScheme: ColorScheme): LayerSpecification[] {
  const colors = COLORS[colorScheme];
  const createLayer = (
    id: string,
    selectedColor: string,
    alternativeColor: string,
    outlineWidth: number,
  ): LayerSpecification => ({
    id,
    type: 'line',
    source: 'routes',
    layout: { ...ROUND_LINE_LAYOUT, 'line-sort-key': ['to-number', ['get', 'isSelected']] },
    paint: {
      'line-color': ['case', ['get', 'isSelected'], selectedColor, alternativeColor],
      'line-width': [
        'interpolate',
        ['linear'],
        ['zoom'],
        12,
        5 + outlineWidth,
        16,
        11 + outlineWidth,
      ],
    },
  });
  return [
    createLayer(ROUTE_TOUCH_LAYER_ID, colors.brandFillStrong, colors.controlTrack, 3),
    createLayer('route', colors.brand, colors.routeAlternative, 0),
  ];
}

function getLabelText(language: Language): ExpressionSpecification {
  return ['coalesce', ['get', `name_${language}`], ['get', 'name']];
}

function createCountryLayers(palette: MapPalette, language: Language): LayerSpecification[] {
  const source = 'countries';
  return [
    { id: 'sea', type: 'background', paint: { 'background-color': palette.water } },
    { id: 'countries', type: 'fill', source, paint: { 'fill-color': palette.building } },
    { id: 'borders', type: 'line', source, paint: { 'line-color': palette.border } },
    {
      id: 'country-labels',
      type: 'symbol',
      source,
      filter: ['==', ['geometry-type'], 'Point'],
      layout: {
        'text-field': getLabelText(language),
        'text-font': LABEL_FONTS,
        'text-size': 12,
        'text-padding': 16,
      },
      paint: { 'text-color': palette.label },
    },
  ];
}

function createLabelLayers(palette: MapPalette, language: Language): LayerSpecification[] {
  const createLayer = (
    id: string,
    kinds: string[],
    color: string,
    layout: Extract<LayerSpecification, { type: 'symbol' }>['layout'],
  ): LayerSpecification => ({
    ...BASEMAP_LAYER,
    id,
    type: 'symbol',
    filter: matchKind(...kinds),
    layout: {
      'text-field': getLabelText(language),
      'text-font': LABEL_FONTS,
      'text-size': 12,
      ...layout,
    },
    paint: { 'text-color': color, 'text-halo-color': palette.land, 'text-halo-width': 1.5 },
  });
  const lineLayout = {
    'symbol-placement': 'line',
    'symbol-spacing': 420,
    'text-pitch-alignment': 'viewport',
    'text-padding': 14,
  } as const;
  const mainRoadKinds = ['highway', 'major_road', 'medium_road'];
  return [
    { ...createLayer('minor-labels', ['minor_road'], palette.label, lineLayout), minzoom: 15.5 },
    { ...createLayer('park-labels', ['park_name'], palette.parkLabel, {}), minzoom: 13.5 },
    { ...createLayer('road-labels', mainRoadKinds, palette.label, lineLayout), minzoom: 13 },
    {
      ...createLayer('place-labels', ['district', 'town'], palette.label, {
        'text-size': ['match', ['get', 'kind'], 'town', 16, 12],
        'text-transform': ['match', ['get', 'kind'], 'town', 'none', 'uppercase'],
        'text-letter-spacing': 0.08,
      }),
      maxzoom: 13.5,
    },
  ];
}

function createRouteSource(routes: readonly MapRoute[]): GeoJSONSourceSpecification {
  return {
    type: 'geojson',
    data: {
      type: 'FeatureCollection',
      features: routes.map(({ id, polyline, isSelected }) => ({
        type: 'Feature',
        properties: { id, isSelected },
        geometry: { type: 'LineString', coordinates: polyline.map(([lat, lon]) => [lon, lat]) },
      })),
    },
  };
}

interface MapStyleOptions {
  apiUrl: string;
  colorScheme: ColorScheme;
  /** Whether to draw the world's countries, which takes a large download. */
  hasCountries: boolean;
  language: Language;
  routes: readonly MapRoute[];
}

export function createMapStyle(options: MapStyleOptions): StyleSpecification {
  const { apiUrl, colorScheme, hasCountries, language, routes } = options;
  const palette = MAP_PALETTES[colorScheme];
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      basemap: { type: 'vector', tiles: [`${apiUrl}/dev/tiles/{z}/{x}/{y}`], maxzoom: 14 },
      routes: createRouteSource(routes),
      ...(hasCountries && { countries: { type: 'geojson', data: `${apiUrl}/dev/countries` } }),
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
      ...(hasCountries ? createCountryLayers(palette, language) : []),
      createAreaLayer('greenery', palette.greenery),
      createLineLayer('waterway', 'waterway', palette.water, scaleWidth(6)),
      createAreaLayer('water', palette.water),
      createAreaLayer('building', palette.building),
      createLineLayer('railway', 'railway', palette.railway, scaleWidth(1.5)),
      ...createRoadLayers(palette),
      ...createLabelLayers(palette, language),
      ...createRouteLayers(colorScheme),
    ],
  };
}
