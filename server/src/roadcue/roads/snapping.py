"""Placement of a target on the roads whose traffic it concerns."""

from typing import NamedTuple

import shapely
from shapely import LineString, Point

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
    """A segment near a target."""

    distance_m: float
    heading_deg: float
    segment: LineString
    edge: Edge

    def get_angle_deg(self, heading_deg: float) -> float:
        return get_angle_difference_deg(self.heading_deg, heading_deg)


def keep_plausible(candidates: list[Candidate], point: Point) -> list[Candidate]:
    """Return the first of the sorted `candidates`, and those too close to it to rule out."""

    def is_near(candidate: Candidate) -> bool:
        # The next segment of the same road is near too, but the target is not beside it.
        is_beside = 0 < candidate.segment.project(point, normalized=True) < 1
        factor = AMBIGUITY_FACTOR if is_beside else 1
        return candidate.distance_m <= factor * candidates[0].distance_m + AMBIGUITY_MARGIN_M

    near_candidates = list(filter(is_near, candidates))
    # Edges that cross have no junction there, so one is on a bridge. The major road is chosen.
    return [
        candidate
        for candidate in near_candidates
        if not any(
            other.edge.way.rank < candidate.edge.way.rank
            and other.edge.line.crosses(candidate.edge.line)
            and other.segment.intersects(candidate.segment)
            for other in near_candidates
        )
    ]


def select_candidates(
    candidates: list[Candidate], point: Point, heading_deg: float | None
) -> list[Candidate]:
    if heading_deg is not None:
        aligned_candidates = [
            candidate
            for candidate in candidates
            if candidate.get_angle_deg(heading_deg) <= MAX_HEADING_DIFFERENCE_DEG
        ]
        return keep_plausible(aligned_candidates, point)

    plausible_candidates = keep_plausible(candidates, point)
    # Without a heading, the opposite carriageway of a divided road is concerned too.
    opposite_candidates = [
        candidate
        for candidate in candidates
        if candidate.get_angle_deg(plausible_candidates[0].heading_deg) >= MIN_OPPOSITE_HEADING_DEG
    ]
    return plausible_candidates + opposite_candidates[:1]


def snap_target(segments: SegmentIndex, point: Point, heading_deg: float | None) -> list[Snap]:
    """Return where the target lies on each of its roads; none when no road matches."""
    indexes = sorted(segments.tree.query(point, "dwithin", MAX_SNAP_DISTANCE_M).tolist())
    lines = segments.lines[indexes]
    candidates = [
        Candidate(distance_m, segments.headings_deg[index], line, segments.get_edge(index))
        for index, line, distance_m in zip(
            indexes, lines, shapely.distance(lines, point).tolist(), strict=True
        )
    ]
    candidates.sort(key=lambda candidate: candidate.distance_m)

    snaps: dict[Edge, Snap] = {}
    for _, _, segment, edge in select_candidates(candidates, point, heading_deg):
        road_point = segment.interpolate(segment.project(point))
        snaps.setdefault(edge, Snap(edge, edge.line.project(road_point)))
    return list(snaps.values())
