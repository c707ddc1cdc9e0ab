"""Extraction of searchable features from an OpenStreetMap file."""

import sys
from collections.abc import Iterable, Iterator, Mapping
from dataclasses import dataclass, field
from pathlib import Path
from typing import NamedTuple

import osmium
from osmium.osm import Area, Node, NodeRef, Way

from roadcue.places.poi_kinds import PoiKind, find_poi_kind

NAME_KEYS = (
    *("name", "brand", "alt_name", "short_name", "official_name", "loc_name", "int_name"),
    *(f"name:{language}" for language in ("en", "ru", "de", "fr", "es", "ca", "it", "pt")),
)
DEFAULT_POPULATION_BY_PLACE_TYPE = {
    "city": 200_000,
    "town": 15_000,
    "village": 1_000,
    "hamlet": 100,
    "suburb": 10_000,
    "quarter": 2_000,
}
DISTRICT_PLACE_TYPES = {"suburb", "quarter"}
NON_STREET_HIGHWAY_TYPES = {
    *("bus_stop", "platform", "services", "rest_area"),
    *("proposed", "steps", "corridor", "elevator", "cycleway"),
}
WIKIDATA_IMPORTANCE = 0.15


class Address(NamedTuple):
    street: str | None
    house_number: str | None
    city: str | None


class Feature(NamedTuple):
    # The first name is the one displayed.
    names: tuple[str, ...]
    lat: float
    lon: float
    address: Address


class Settlement(NamedTuple):
    feature: Feature
    population: int
    is_district: bool


@dataclass
class MapFeatures:
    street_segments: list[Feature] = field(default_factory=list)
    houses: list[Feature] = field(default_factory=list)
    settlements: list[Settlement] = field(default_factory=list)
    pois: list[tuple[Feature, PoiKind]] = field(default_factory=list)


def read_features(osm_path: Path, location_cache_path: Path) -> MapFeatures:
    streets_by_member = read_associated_streets(osm_path)
    features = MapFeatures()
    for osm_object, (lat, lon) in read_located_objects(osm_path, location_cache_path):
        tags = dict(osm_object.tags)
        street = (
            tags.get("addr:street")
            or tags.get("addr:place")
            or streets_by_member.get((osm_object.type_str(), osm_object.id))
        )
        address_parts = (street, tags.get("addr:housenumber"), tags.get("addr:city"))
        address = Address(*(part and sys.intern(part) for part in address_parts))
        if address.street and address.house_number:
            features.houses.append(Feature((address.street,), lat, lon, address))
        if names := get_names(tags):
            add_named_feature(features, Feature(names, lat, lon, address), osm_object, tags)
    return features


def add_named_feature(
    features: MapFeatures, feature: Feature, osm_object: Node | Way | Area, tags: Mapping[str, str]
) -> None:
    place_type = tags.get("place", "")
    if place_type in DEFAULT_POPULATION_BY_PLACE_TYPE:
        digits = "".join(filter(str.isdecimal, tags.get("population", "").partition(";")[0]))
        population = int(digits[:8] or 0) or DEFAULT_POPULATION_BY_PLACE_TYPE[place_type]
        settlement = Settlement(feature, population, place_type in DISTRICT_PLACE_TYPES)
        features.settlements.append(settlement)
    elif not osm_object.is_node() and is_street(tags):
        features.street_segments.append(feature)
    elif kind := find_poi_kind(tags):
        if "wikidata" in tags:
            kind = kind._replace(importance=kind.importance + WIKIDATA_IMPORTANCE)
        features.pois.append((feature, kind))


def is_street(tags: Mapping[str, str]) -> bool:
    return "highway" in tags and tags["highway"] not in NON_STREET_HIGHWAY_TYPES


def get_names(tags: Mapping[str, str]) -> tuple[str, ...]:
    names = (name.strip() for key in NAME_KEYS if key in tags for name in tags[key].split(";"))
    return tuple(dict.fromkeys(map(sys.intern, filter(None, names))))


def read_associated_streets(osm_path: Path) -> dict[tuple[str, int], str]:
    """Return the street of each house that gets it from a relation, as is usual in France."""
    relations = osmium.FileProcessor(osm_path, osmium.osm.RELATION).with_filter(
        osmium.filter.TagFilter(("type", "associatedStreet"))
    )
    return {
        (member.type, member.ref): relation.tags["name"]
        for relation in relations
        if isinstance(relation, osmium.osm.Relation) and "name" in relation.tags
        for member in relation.members
    }


def read_located_objects(
    osm_path: Path, location_cache_path: Path
) -> Iterator[tuple[Node | Way | Area, tuple[float, float]]]:
    """Yield each named or addressed object with its position. It is valid until the next one."""
    key_filter = osmium.filter.KeyFilter("name", "brand", "addr:housenumber")
    processor = (
        osmium.FileProcessor(osm_path)
        .with_locations(f"sparse_file_array,{location_cache_path}")
        .with_areas(osmium.filter.TagFilter(("type", "multipolygon")), key_filter)
        .with_filter(key_filter)
    )
    for osm_object in processor:
        position = None
        if isinstance(osm_object, Node) and osm_object.location.valid():
            position = (osm_object.lat, osm_object.lon)
        elif isinstance(osm_object, Way):
            position = find_center(osm_object.nodes, is_line=not osm_object.is_closed())
        elif isinstance(osm_object, Area) and not osm_object.from_way():
            nodes = (node for ring in osm_object.outer_rings() for node in ring)
            position = find_center(nodes, is_line=False)
        if position and isinstance(osm_object, Node | Way | Area):
            yield osm_object, position


def find_center(nodes: Iterable[NodeRef], *, is_line: bool) -> tuple[float, float] | None:
    """Return a line's midpoint or an outline's center, ignoring nodes missing from the file."""
    locations = (node.location for node in nodes)
    positions = [(location.lat, location.lon) for location in locations if location.valid()]
    if not positions:
        return None
    if is_line:
        positions = positions[(len(positions) - 1) // 2 : len(positions) // 2 + 1]
    lats, lons = zip(*positions, strict=True)
    return round((min(lats) + max(lats)) / 2, 7), round((min(lons) + max(lons)) / 2, 7)
