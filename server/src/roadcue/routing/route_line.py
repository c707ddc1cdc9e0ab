"""Matching of cameras and events to the carriageway and direction that a route drives."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
import shapely
from numpy.typing import NDArray
from valhalla.midgard.utils import decode_polyline

from roadcue.geo import METERS_PER_DEGREE
from roadcue.routing.graph import (
    MAX_HEADING_DIFFERENCE_DEG,
    MAX_SNAP_DISTANCE_M,
    DirectedPoint,
    RoadSelector,
    RoutingGraph,
)
from roadcue.routing.snapping import ON_ROAD_TOLERANCE_M


class Target(NamedTuple):
    """A camera or an event."""

    id: str
    point: DirectedPoint


class Pass(NamedTuple):
    """A segment of the route that runs near a target, in the target's direction."""

    route_distance_m: float
    lateral_distance_m: float
    target: Target


class RouteLine:
    def __init__(self, encoded_polyline: str) -> None:
        positions = np.round(decode_polyline(encoded_polyline, order="latlng"), decimals=6)
        self.polyline = positions.tolist()
        self.geometry = shapely.LineString(positions[:, ::-1])
        self._vertices, scales = project_positions(positions)
        self._vectors = np.diff(self._vertices, axis=0)
        self._lengths_m = np.hypot(*self._vectors.T) * scales[:-1]
        self._headings_deg = np.degrees(np.arctan2(*self._vectors.T))
        self._start_distances_m = np.cumsum(self._lengths_m) - self._lengths_m
        segments = shapely.linestrings(np.stack([self._vertices[:-1], self._vertices[1:]], axis=1))
        self._segment_tree = shapely.STRtree(np.asarray(segments))

    def locate_targets(
        self, graph: RoutingGraph, targets: Sequence[Target], select_roads: RoadSelector
    ) -> dict[str, int]:
        """Map the id of each target on the route to its distance along it, in driving order."""
        passes = self._find_passes(targets, MAX_SNAP_DISTANCE_M)
        on_road_passes = [item for item in passes if item.lateral_distance_m <= ON_ROAD_TOLERANCE_M]
        # A target beside the route may belong to another road, so it needs a graph lookup.
        roadside_targets = {item.target for item in passes} - {
            item.target for item in on_road_passes
        }
        snapped_targets = [
            Target(target_id, DirectedPoint(road_point.lat, road_point.lon, point.heading_deg))
            for target_id, point in roadside_targets
            for road_point in graph.snap_point(point, select_roads)
        ]
        on_road_passes += self._find_passes(snapped_targets, ON_ROAD_TOLERANCE_M)

        distances_by_id: dict[str, int] = {}
        for item in sorted(
            on_road_passes, key=lambda item: (item.route_distance_m, item.target.id)
        ):
            distances_by_id.setdefault(item.target.id, round(item.route_distance_m))
        return distances_by_id

    def _find_passes(self, targets: Sequence[Target], max_distance_m: float) -> list[Pass]:
        if not targets:
            return []
        # A heading of None becomes NaN, which fails the comparison that rules segments out.
        rows = np.array([target.point for target in targets], dtype=np.float64)
        points, scales = project_positions(rows)
        radii = (max_distance_m / scales)[:, np.newaxis]
        boxes = shapely.box(*(points - radii).T, *(points + radii).T)
        target_indexes, segment_indexes = self._segment_tree.query(boxes)
        turns_deg = (
            self._headings_deg[segment_indexes] - rows[target_indexes, 2] + 180
        ) % 360 - 180
        is_excluded = (np.abs(turns_deg) > MAX_HEADING_DIFFERENCE_DEG) | (
            self._lengths_m[segment_indexes] == 0
        )
        target_indexes, segment_indexes = (
            target_indexes[~is_excluded],
            segment_indexes[~is_excluded],
        )

        vectors = self._vectors[segment_indexes]
        offsets = points[target_indexes] - self._vertices[segment_indexes]
        fractions = np.clip(np.vecdot(offsets, vectors) / np.vecdot(vectors, vectors), 0, 1)
        lateral_offsets = offsets - fractions[:, np.newaxis] * vectors
        lateral_distances_m = np.hypot(*lateral_offsets.T) * scales[target_indexes]
        route_distances_m = (
            self._start_distances_m[segment_indexes] + fractions * self._lengths_m[segment_indexes]
        )
        is_near = lateral_distances_m <= max_distance_m
        return list(
            map(
                Pass,
                route_distances_m[is_near].tolist(),
                lateral_distances_m[is_near].tolist(),
                [targets[index] for index in target_indexes[is_near].tolist()],
            )
        )


def project_positions(
    positions: NDArray[np.float64],
) -> tuple[NDArray[np.float64], NDArray[np.float64]]:
    """Return [lat, lon] rows as Mercator [x, y] rows, and the meters in one unit at each."""
    lats_rad = np.radians(positions[:, 0])
    points = np.column_stack([positions[:, 1], np.degrees(np.arcsinh(np.tan(lats_rad)))])
    return points, METERS_PER_DEGREE * np.cos(lats_rad)
