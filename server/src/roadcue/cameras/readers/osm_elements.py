"""The OpenStreetMap elements that describe enforcement, whichever format they come from."""

from collections.abc import Iterator, Mapping
from dataclasses import dataclass, field
from itertools import pairwise

from roadcue.cameras.readers.records import Point
from roadcue.cameras.schemas import CameraKind

type Tags = Mapping[str, str]

# Where a device enforces several rules, the first match here gives its kind.
KIND_BY_ENFORCEMENT = {
    "average_speed": CameraKind.AVERAGE_SPEED,
    "traffic_signals": CameraKind.RED_LIGHT,
    "red_light_camera": CameraKind.RED_LIGHT,
    "maxspeed": CameraKind.FIXED,
    "speed_camera": CameraKind.FIXED,
}


@dataclass(frozen=True)
class OsmNode:
    point: Point
    tags: Tags


@dataclass(frozen=True)
class OsmWay:
    points: list[Point | None]
    """None stands for a node that the file lacks."""
    tags: Tags

    def iterate_segments(self) -> Iterator[tuple[Point, Point]]:
        for start, end in pairwise(self.points):
            if start and end and start != end:
                yield start, end


@dataclass(frozen=True)
class OsmRelation:
    id: int
    tags: Tags
    members: list[tuple[str, int, str]]
    """Type (`n`, `w` or `r`), id and role of each member."""

    def get_member_ids(self, member_type: str, role: str) -> list[int]:
        return [
            member_id
            for type_letter, member_id, member_role in self.members
            if (type_letter, member_role) == (member_type, role)
        ]


@dataclass
class OsmElements:
    nodes: dict[int, OsmNode] = field(default_factory=dict)
    ways: dict[int, OsmWay] = field(default_factory=dict)
    relations: list[OsmRelation] = field(default_factory=list)

    def get_points(self, node_ids: list[int]) -> list[Point | None]:
        return [
            self.nodes[node_id].point if node_id in self.nodes else None for node_id in node_ids
        ]

    def get_member_points(self, relation: OsmRelation, role: str) -> list[Point]:
        return [point for point in self.get_points(relation.get_member_ids("n", role)) if point]


def get_enforcements(tags: Tags) -> set[str]:
    return {value.strip() for value in tags.get("enforcement", "").split(";")} - {""}


def find_enforced_kind(enforcements: set[str]) -> CameraKind | None:
    return next((kind for name, kind in KIND_BY_ENFORCEMENT.items() if name in enforcements), None)


def is_enforcement_node(tags: Tags) -> bool:
    return tags.get("highway") == "speed_camera" or "enforcement" in tags
