"""Country outlines for the lowest zoom levels, where the loaded OSM file shows nothing."""

import json
from functools import cache
from pathlib import Path

import shapely
from shapely.geometry import mapping

PACKAGE_DIRECTORY = Path(__file__).parents[4] / "node_modules" / "world-countries"
TOLERANCE_DEG = 0.02


@cache
def build_country_geojson() -> str:
    """Return a feature collection with each country's outline and a point for its name."""
    features = []
    for country in json.loads((PACKAGE_DIRECTORY / "countries.json").read_bytes()):
        names = {
            "name": country["name"]["common"],
            "name_ru": country["translations"]["rus"]["common"],
        }
        outline_path = PACKAGE_DIRECTORY / "data" / f"{country['cca3'].lower()}.geo.json"
        outline = shapely.from_geojson(outline_path.read_text(), on_invalid="ignore")
        if outline is None:
            continue
        lat, lon = country["latlng"]
        parts = shapely.get_parts(shapely.simplify(outline, TOLERANCE_DEG))
        features += [
            {"type": "Feature", "properties": names, "geometry": mapping(geometry)}
            for geometry in (*parts, shapely.Point(lon, lat))
        ]
    return json.dumps({"type": "FeatureCollection", "features": features})
