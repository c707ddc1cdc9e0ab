/** Writes assets/countryViews.json: the center and size of each country, from world-countries (ODbL). */
import { writeFileSync } from 'node:fs';
import countries from 'world-countries';

const views = countries.map(({ cca2, latlng: [lat, lon], area: areaKm2 }) => [
  cca2,
  {
    lat: Number(lat.toFixed(2)),
    lon: Number(lon.toFixed(2)),
    sideKm: Math.ceil(Math.sqrt(Math.abs(areaKm2))),
  },
]);

writeFileSync('assets/countryViews.json', `${JSON.stringify(Object.fromEntries(views))}\n`);
