"""The town's cameras, of which there is at least one of each kind."""

import csv
from dataclasses import dataclass
from pathlib import Path

from shapely import LineString, Point
from shapely.ops import substring

from roadcue_dev.demo_town.osm_document import Name, OsmDocument, get_lon_lat
from roadcue_dev.demo_town.street_plan import (
    FOUNDRY_AVENUE,
    GRAND_AVENUE,
    HARBOR_ROAD,
    RING_ROAD,
    STATION_AVENUE,
    Street,
)


@dataclass(frozen=True)
class Enforcement:
    """Enforcement of the traffic that drives along `street_name` from `start` to `end`."""

    kind: str
    street_name: Name
    start: tuple[float, float]
    end: tuple[float, float]
    limit_kmh: int | None


ENFORCEMENTS = [
    Enforcement("maxspeed", GRAND_AVENUE, (0, -420), (0, -350), 60),
    Enforcement("maxspeed", GRAND_AVENUE, (0, 1560), (0, 1490), 60),
    Enforcement("maxspeed", FOUNDRY_AVENUE, (-600, -900), (-600, -980), 50),
    Enforcement("maxspeed", HARBOR_ROAD, (1640, -460), (1720, -460), 60),
    Enforcement("maxspeed", RING_ROAD, (-1500, 1390), (-1560, 1330), 90),
    Enforcement("maxspeed", STATION_AVENUE, (800, 1620), (800, 1700), None),
    Enforcement("traffic_signals", GRAND_AVENUE, (0, 700), (0, 780), None),
    Enforcement("traffic_signals", HARBOR_ROAD, (-1290, -460), (-1380, -460), None),
    Enforcement("average_speed", RING_ROAD, (450, -2000), (1950, -640), 90),
]
# OSM has no tag for these, so they form a CSV source. Both lie on Harbor Road.
MOBILE_CAMERA_SPOTS = [(-900, -460), (2900, -460)]
MOBILE_CAMERA_LIMIT_KMH = 60


def get_enforced_stretch(enforcement: Enforcement, streets: list[Street]) -> LineString:
    start, end = Point(enforcement.start), Point(enforcement.end)
    lines = (street.line for street in streets if street.name == enforcement.street_name)
    line = min(lines, key=start.distance)
    return LineString(substring(line, line.project(start), line.project(end)).coords)


def get_camera_nodes(streets: list[Street]) -> list[Point]:
    stretches = (get_enforced_stretch(enforcement, streets) for enforcement in ENFORCEMENTS)
    return [point for stretch in stretches for point in stretch.boundary.geoms]


def add_cameras(document: OsmDocument, streets: list[Street], ways: dict[int, LineString]) -> None:
    for enforcement in ENFORCEMENTS:
        stretch = get_enforced_stretch(enforcement, streets)
        start_id, end_id = (document.add_node(Point(stretch.coords[index])) for index in (0, -1))
        members = [("n", start_id, "from"), ("n", end_id, "to"), ("n", end_id, "device")]
        if enforcement.kind == "average_speed":
            corridor = stretch.buffer(1)
            members.append(("n", start_id, "device"))
            members += [
                ("w", way_id, "section") for way_id in ways if corridor.covers(ways[way_id])
            ]
        tags = {"type": "enforcement", "enforcement": enforcement.kind}
        if enforcement.limit_kmh is not None:
            tags["maxspeed"] = str(enforcement.limit_kmh)
        document.add_relation(members, tags)


def write_mobile_camera_spots(output_path: Path) -> None:
    with output_path.open("w", newline="") as output_file:
        writer = csv.writer(output_file)
        writer.writerow(["id", "lon", "lat", "kind", "speed_limit_kmh"])
        for camera_id, (x, y) in enumerate(MOBILE_CAMERA_SPOTS, start=1):
            lon, lat = get_lon_lat(x, y)
            writer.writerow([camera_id, lon, lat, "mobile_fixed_spot", MOBILE_CAMERA_LIMIT_KMH])
