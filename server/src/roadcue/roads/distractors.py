"""Roads that lead to no target, but that the app has to know in order to stay silent on them."""

from collections.abc import Collection, Sequence

import numpy as np
import shapely

from roadcue.roads.graph import Edge
from roadcue.roads.plane import Floats, get_angle_differences_deg, get_headings_deg
from roadcue.roads.segments import SegmentIndex

# The app's limits for matching a road and for its off-network rule, plus a margin for GPS error.
MAX_PARALLEL_DISTANCE_M = 50
MAX_PARALLEL_ANGLE_DEG = 65
MAX_AIM_ANGLE_DEG = 20
MAX_HEADING_DIFFERENCE_DEG = 55
# The alert distance at a high speed for the road's rank.
AIM_RANGES_M = np.array([1800, 1600, 1300, 1200, 1100, 1000, 600])


def find_parallel_edges(segments: SegmentIndex, approach_edges: Collection[Edge]) -> set[Edge]:
    """Return the edges on which a car could be matched to one of `approach_edges`."""
    is_approach = np.array([edge in approach_edges for edge in segments.edges])
    approach_indexes = np.flatnonzero(is_approach[segments.edge_indexes])
    query_indexes, near_indexes = segments.tree.query(
        segments.lines[approach_indexes], "dwithin", MAX_PARALLEL_DISTANCE_M
    )
    angles_deg = get_angle_differences_deg(
        segments.headings_deg[approach_indexes[query_indexes]], segments.headings_deg[near_indexes]
    )
    parallel_indexes = np.unique(near_indexes[angles_deg <= MAX_PARALLEL_ANGLE_DEG])
    return {segments.get_edge(index) for index in parallel_indexes.tolist()}


def find_aimed_edges(
    segments: SegmentIndex, points: Floats, headings_deg: Sequence[float | None]
) -> set[Edge]:
    """Return the edges on which a car heads straight for one of the targets at `points`."""
    ranges_m = AIM_RANGES_M[[edge.way.rank for edge in segments.edges]][segments.edge_indexes]
    is_aimed = np.zeros(len(segments.lines), dtype=bool)
    for point, heading_deg in zip(points, headings_deg, strict=True):
        bounds = np.concatenate([point - AIM_RANGES_M.max(), point + AIM_RANGES_M.max()])
        indexes = segments.tree.query(shapely.box(*bounds.tolist()))
        courses_deg = segments.headings_deg[indexes]
        bearings_deg = get_headings_deg(segments.starts[indexes], point)
        is_match = get_angle_differences_deg(courses_deg, bearings_deg) <= MAX_AIM_ANGLE_DEG
        if heading_deg is not None:
            differences_deg = get_angle_differences_deg(courses_deg, heading_deg)
            is_match &= differences_deg <= MAX_HEADING_DIFFERENCE_DEG
        indexes = indexes[is_match]
        distances_m = shapely.distance(segments.lines[indexes], shapely.Point(point))
        is_aimed[indexes[distances_m <= ranges_m[indexes]]] = True
    return {segments.get_edge(index) for index in np.flatnonzero(is_aimed).tolist()}
