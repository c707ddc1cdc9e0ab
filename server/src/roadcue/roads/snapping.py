"""Placement of a target on the roads whose traffic it concerns."""

from typing import NamedTuple

import shapely
from shapely import Point

from roadcue.geo import get_angle_difference_deg
from roadcue.roads.graph import Edge
from roadcue.roads.segments import SegmentIndex

MAX_SNAP_DISTANCE_M = 40
MAX_HEADING_DIFFERENCE_DEG = 45
# A target that is d meters from its nearest road can as well belong to one at 2d + 1 meters.
AMBIGUITY_FACTOR = 2
AMBIGUITY_MARGIN_M = 1
MIN_OPPOSITE_HEADING_DEG = 150


class Snap(NamedTuple):
    edge: Edge
    offset_m: float


class Candidate(NamedTuple):
    distance_m: float
    heading_deg: float
    edge: Edge


def keep_nearest(candidates: list[Candidate]) -> list[Candidate]:
    """Return the first of the sorted `candidates`, and those too close to it to rule out."""
    return [
        candidate
        for candidate in candidates
        if candidate.distance_m <= AMBIGUITY_FACTOR * candidates[0].distance_m + AMBIGUITY_MARGIN_M
    ]


def select_candidates(candidates: list[Candidate], heading_deg: float | None) -> list[Candidate]:
    def get_turn_deg(candidate: Candidate, from_heading_deg: float) -> float:
        return get_angle_difference_deg(candidate.heading_deg, from_heading_deg)

    if heading_deg is not None:
        return keep_nearest(
            [
                candidate
                for candidate in candidates
                if get_turn_deg(candidate, heading_deg) <= MAX_HEADING_DIFFERENCE_DEG
            ]
        )
    # Without a heading, the opposite carriageway of a divided road is concerned too.
    opposite_candidates = [
        candidate
        for candidate in candidates
        if get_turn_deg(candidate, candidates[0].heading_deg) >= MIN_OPPOSITE_HEADING_DEG
    ]
    return keep_nearest(candidates) + opposite_candidates[:1]


def snap_target(segments: SegmentIndex, point: Point, heading_deg: float | None) -> list[Snap]:
    """Return where the target lies on each of its roads; none when no road matches."""
    indexes = segments.tree.query(point, "dwithin", MAX_SNAP_DISTANCE_M)
    indexes.sort()
    distances_m = shapely.distance(segments.lines[indexes], point)
    candidates = [
        Candidate(distance_m, segments.headings_deg[index], segments.get_edge(index))
        for index, distance_m in zip(indexes.tolist(), distances_m.tolist(), strict=True)
    ]
    candidates.sort(key=lambda candidate: candidate.distance_m)

    snaps: dict[Edge, Snap] = {}
    for _, _, edge in select_candidates(candidates, heading_deg):
        is_same_road = edge.continuation in snaps or any(
            other.continuation is edge for other in snaps
        )
        offset_m = edge.line.project(point)
        # The next and previous edges of a road only offer their end point as the nearest one.
        if not is_same_road or 0 < offset_m < edge.length_m:
            snaps.setdefault(edge, Snap(edge, offset_m))
    return list(snaps.values())
