"""Selection of the OSM objects that the basemap draws."""

from collections.abc import Iterator
from pathlib import Path
from typing import NamedTuple

import osmium
from osmium.geom import WKBFactory
from osmium.osm import Area, Node, TagList, Way

# Each table maps an OSM tag to the feature's kind and to the lowest tile zoom that includes it.
type KindTable = dict[tuple[str, str], tuple[str, int]]

LINE_KINDS: KindTable = {
    **{("highway", value): ("highway", 6) for value in ("motorway", "trunk")},
    ("highway", "primary"): ("major_road", 8),
    ("highway", "secondary"): ("major_road", 10),
    ("highway", "tertiary"): ("medium_road", 11),
    **{
        ("highway", f"{value}_link"): ("medium_road", 12)
        for value in ("motorway", "trunk", "primary", "secondary", "tertiary")
    },
    **{
        ("highway", value): ("minor_road", 12)
        for value in ("residential", "unclassified", "living_street")
    },
    ("highway", "service"): ("service_road", 14),
    ("railway", "rail"): ("railway", 12),
    **{("waterway", value): ("waterway", 11) for value in ("river", "canal")},
}
AREA_KINDS: KindTable = {
    **dict.fromkeys([("natural", "water"), ("waterway", "riverbank")], ("water", 8)),
    **dict.fromkeys([("natural", "wood"), ("landuse", "forest")], ("greenery", 9)),
    **dict.fromkeys([("leisure", "park"), ("landuse", "cemetery")], ("greenery", 10)),
    **dict.fromkeys([("landuse", "grass"), ("leisure", "garden")], ("greenery", 11)),
}
POINT_KINDS: KindTable = {
    ("place", "city"): ("town", 4),
    ("place", "town"): ("town", 8),
    ("place", "village"): ("district", 11),
    ("place", "suburb"): ("district", 11),
}
BUILDING_KIND = ("building", 14)
AREA_KEYS = ("building", *{key for key, _ in AREA_KINDS})
DRAWN_KEYS = (*AREA_KEYS, *{key for key, _ in (*LINE_KINDS, *POINT_KINDS)})


class Feature(NamedTuple):
    kind: str
    min_zoom: int
    name: str | None
    name_ru: str | None
    wkb_hex: str


def read_features(osm_path: Path) -> Iterator[Feature]:
    factory = WKBFactory()
    processor = (
        osmium.FileProcessor(osm_path)
        .with_areas(osmium.filter.KeyFilter(*AREA_KEYS))
        .with_filter(osmium.filter.KeyFilter(*DRAWN_KEYS))
    )
    for item in processor:
        try:
            if isinstance(item, Node) and (kind := find_kind(item.tags, POINT_KINDS)):
                wkb_hex = factory.create_point(item)
            elif isinstance(item, Way) and (kind := find_kind(item.tags, LINE_KINDS)):
                wkb_hex = factory.create_linestring(item)
            elif isinstance(item, Area) and (kind := find_area_kind(item.tags)):
                wkb_hex = factory.create_multipolygon(item)
            else:
                continue
        except (osmium.InvalidLocationError, RuntimeError):
            # An extract cuts the objects on its border, which leaves them without a geometry.
            continue
        yield Feature(*kind, item.tags.get("name"), item.tags.get("name:ru"), wkb_hex)


def find_kind(tags: TagList, kinds: KindTable) -> tuple[str, int] | None:
    for key in {key for key, _ in kinds}:
        if kind := kinds.get((key, tags.get(key) or "")):
            return kind
    return None


def find_area_kind(tags: TagList) -> tuple[str, int] | None:
    return BUILDING_KIND if "building" in tags else find_kind(tags, AREA_KINDS)
