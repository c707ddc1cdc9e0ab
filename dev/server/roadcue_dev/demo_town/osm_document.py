"""An OSM file under construction, addressed in town-plane meters."""

import math
from pathlib import Path

import osmium
from osmium.osm.mutable import Node, Relation, Way
from shapely import LineString, MultiPolygon, Point, Polygon, get_parts

from roadcue.geo import METERS_PER_DEGREE

# Open sea, so that the town is never mistaken for a real one; also the middle of a camera tile.
CENTER_LAT = 54.25
CENTER_LON = 3.25
MAX_SEGMENT_LENGTH_M = 30

type Outline = Polygon | MultiPolygon
type Tags = dict[str, str]
type Name = tuple[str, str]
"""A name in English and in Russian."""
type Member = tuple[str, int, str]
"""The type ("n" or "w"), the id and the role of a relation member."""


def create_name_tags(name: Name) -> Tags:
    return {"name": name[0], "name:ru": name[1]}


def get_lon_lat(x: float, y: float) -> tuple[float, float]:
    """Map a plane point to the globe through a smooth warp, which curves the straight layout."""
    east_m = x + 150 * math.sin(y / 620) + 38 * math.sin((y + 0.6 * x) / 215)
    north_m = y + 120 * math.sin(x / 540 + 1) + 30 * math.sin((x - 0.5 * y) / 250)
    lon_scale = math.cos(math.radians(CENTER_LAT))
    return (
        CENTER_LON + east_m / (METERS_PER_DEGREE * lon_scale),
        CENTER_LAT + north_m / METERS_PER_DEGREE,
    )


class OsmDocument:
    def __init__(self) -> None:
        self._node_ids: dict[tuple[float, float], int] = {}
        self._node_tags: dict[int, Tags] = {}
        self._ways: list[Way] = []
        self._relations: list[Relation] = []

    def add_node(self, point: Point, tags: Tags | None = None) -> int:
        """Return the id of the node at `point`. Ways that pass through one point share its node."""
        key = (round(point.x, 2), round(point.y, 2))
        node_id = self._node_ids.setdefault(key, len(self._node_ids) + 1)
        self._node_tags.setdefault(node_id, {}).update(tags or {})
        return node_id

    def add_way(self, line: LineString, tags: Tags) -> int:
        coordinates = line.segmentize(MAX_SEGMENT_LENGTH_M).coords
        node_ids = [self.add_node(Point(coordinate)) for coordinate in coordinates]
        self._ways.append(Way(id=len(self._ways) + 1, nodes=node_ids, tags=tags))
        return len(self._ways)

    def add_area(self, outline: Outline, tags: Tags) -> None:
        for polygon in get_parts(outline):
            self.add_way(polygon.exterior, tags)

    def add_relation(self, members: list[Member], tags: Tags) -> None:
        self._relations.append(Relation(id=len(self._relations) + 1, members=members, tags=tags))

    def write_file(self, output_path: Path) -> None:
        with osmium.SimpleWriter(output_path, overwrite=True) as writer:
            for (x, y), node_id in self._node_ids.items():
                location = get_lon_lat(x, y)
                writer.add_node(Node(id=node_id, location=location, tags=self._node_tags[node_id]))
            for way in self._ways:
                writer.add_way(way)
            for relation in self._relations:
                writer.add_relation(relation)
