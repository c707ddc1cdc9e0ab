"""The direction of the traffic that an OpenStreetMap device enforces.

A node's `direction` tag is never used: it is where the lens faces, or a mapper's guess.
"""

from collections import defaultdict
from collections.abc import Iterable
from functools import partial
from itertools import pairwise, product

from roadcue.cameras.readers.osm_elements import OsmElements, OsmRelation, OsmWay
from roadcue.cameras.readers.records import Point
from roadcue.cameras.readers.values import normalize_heading
from roadcue.geo import get_angle_difference_deg, get_bearing_deg, get_distance_m
from roadcue.roads.importer import get_driving_direction

MAX_HEADING_SPREAD_DEG = 45
MAX_BEND_DEG = 80
# By driving direction, the headings of traffic relative to the order of a way's nodes.
TRAVEL_OFFSETS_DEG = {1: (0,), -1: (180,), 0: (0, 180)}
NON_ROAD_HIGHWAYS = {"footway", "path", "cycleway", "steps", "pedestrian", "platform"}


def index_road_headings(ways: Iterable[OsmWay]) -> dict[Point, list[float]]:
    """Return, for each road node, the headings at which traffic may arrive at it or leave it."""
    headings_by_point = defaultdict(list)
    for way in ways:
        if "highway" not in way.tags or way.tags["highway"] in NON_ROAD_HIGHWAYS:
            continue
        for start, end in way.iterate_segments():
            for offset_deg in TRAVEL_OFFSETS_DEG[get_driving_direction(way.tags)]:
                heading_deg = get_bearing_deg(*start, *end) + offset_deg
                headings_by_point[start].append(heading_deg)
                headings_by_point[end].append(heading_deg)
    return headings_by_point


def get_relation_headings(
    relation: OsmRelation, device: Point, elements: OsmElements
) -> list[float]:
    """Return the bearings from `from` to `to`. The device stands in for a missing one."""
    starts = elements.get_member_points(relation, "from") or [device]
    ends = elements.get_member_points(relation, "to") or [device]
    return [get_bearing_deg(*start, *end) for start, end in product(starts, ends) if start != end]


def get_polyline_heading(polyline: list[Point], device: Point) -> float:
    """Return the bearing of the segment that `device` lengthens least, which is the nearest."""
    start, end = min(
        pairwise(polyline),
        key=lambda segment: (
            sum(get_distance_m(*device, *point) for point in segment)
            - get_distance_m(*segment[0], *segment[1])
        ),
    )
    return get_bearing_deg(*start, *end)


def select_heading(enforced_headings: list[float], road_headings: list[float]) -> float | None:
    """Return the one direction that the device enforces, or None for several or unknown.

    The line between a relation's nodes cuts bends, so the road's own direction replaces it where
    the device is a node of the road. A relation that contradicts a one-way road gives None.
    """
    headings = enforced_headings or road_headings
    if enforced_headings and road_headings:
        headings = [
            min(road_headings, key=partial(get_angle_difference_deg, enforced_deg))
            for enforced_deg in enforced_headings
        ]
        if max(map(get_angle_difference_deg, headings, enforced_headings)) > MAX_BEND_DEG:
            return None
    if headings and all(
        get_angle_difference_deg(heading_deg, headings[0]) <= MAX_HEADING_SPREAD_DEG
        for heading_deg in headings
    ):
        return normalize_heading(headings[0])
    return None
