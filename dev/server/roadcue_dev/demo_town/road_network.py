"""Conversion of street lines into connected OSM ways."""

from dataclasses import replace
from itertools import pairwise

from shapely import LineString, Point, get_parts
from shapely.ops import substring

from roadcue_dev.demo_town.osm_document import OsmDocument, create_name_tags
from roadcue_dev.demo_town.street_plan import Street

# A longer dead end is a country road, which stays.
MAX_TRIMMED_LENGTH_M = 400
POINT_TOLERANCE_M = 0.001


def find_junctions(street: Street, streets: list[Street]) -> list[Point]:
    return [
        point
        for other in streets
        if other is not street and street.line.intersects(other.line)
        for point in get_parts(street.line.intersection(other.line))
    ]


def trim_dead_ends(streets: list[Street]) -> list[Street]:
    """Cut each street just past its outer junctions, and drop those that link no two streets."""
    trimmed_streets = []
    for street in streets:
        line = street.line
        offsets_m = [line.project(point) for point in find_junctions(street, streets)]
        if line.is_closed:
            trimmed_streets.append(street)
        elif len(offsets_m) >= 2:
            start_m, end_m = min(offsets_m), max(offsets_m)
            start_m = 0 if start_m > MAX_TRIMMED_LENGTH_M else max(0, start_m - POINT_TOLERANCE_M)
            end_m = line.length if line.length - end_m > MAX_TRIMMED_LENGTH_M else end_m
            trimmed_line = substring(line, start_m, end_m + POINT_TOLERANCE_M)
            trimmed_streets.append(replace(street, line=LineString(trimmed_line.coords)))
    return trimmed_streets


def add_roads(
    document: OsmDocument, streets: list[Street], extra_nodes: list[Point]
) -> dict[int, LineString]:
    """Add one way for each stretch between junctions, and return the ways by id.

    Ways are also split at each of `extra_nodes`.
    """
    ways = {}
    for street in streets:
        line = street.line
        points = [
            *find_junctions(street, streets),
            *(point for point in extra_nodes if line.distance(point) < POINT_TOLERANCE_M),
        ]
        # Rounding merges an end of the line with the junction that it was trimmed to.
        offsets_m = {round(offset_m, 1): offset_m for offset_m in (0, line.length)}
        offsets_m |= {round(line.project(point), 1): line.project(point) for point in points}
        for start_m, end_m in pairwise(sorted(offsets_m.values())):
            way = LineString(substring(line, start_m, end_m).coords)
            ways[document.add_way(way, street.tags | create_name_tags(street.name))] = way
    return ways
