"""Serialization of chains and marks as an `ApproachMap`."""

import math
from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from itertools import pairwise, product
from typing import NamedTuple

import numpy as np
import shapely
from shapely import LineString

from roadcue.geo import METERS_PER_DEGREE
from roadcue.roads.graph import Edge
from roadcue.roads.paths import Mark, Turn
from roadcue.roads.plane import Floats, Plane
from roadcue.roads.schemas import ApproachMap

SIMPLIFY_TOLERANCE_M = 2.5
POLYLINE_SCALE = 100_000
CELLS_PER_DEGREE = 200
# A cell lists the shapes that a car inside it can be matched to.
CELL_MARGIN_M = 50
CELL_SAMPLE_INTERVAL_M = 30
ONEWAY_FLAG = 1
TUNNEL_FLAG = 2
TURN_ANGLE_STEP_DEG = 10


class Shape(NamedTuple):
    edges: Sequence[Edge]
    line: LineString


class Placement(NamedTuple):
    """Where an edge lies on a road of the approach map."""

    road_id: int
    start_m: float
    # Simplification shortens a shape slightly, and offsets shrink with it.
    scale: float

    def get_offset_m(self, edge_offset_m: float) -> int:
        return round((self.start_m + edge_offset_m) * self.scale)


def encode_polyline(lat_lon_pairs: Floats) -> str:
    """Apply Google's encoded polyline algorithm."""
    scaled_points = np.rint(lat_lon_pairs * POLYLINE_SCALE).astype(int)
    characters = []
    for difference in np.diff(scaled_points, axis=0, prepend=0).ravel().tolist():
        value = ~(difference << 1) if difference < 0 else difference << 1
        while value >= 0x20:
            characters.append(chr((0x20 | value & 0x1F) + 63))
            value >>= 5
        characters.append(chr(value + 63))
    return "".join(characters)


def encode_turn(turn: Turn | None) -> tuple[int, int]:
    if turn is None:
        return 0, 0
    step_count = max(1, round(turn.angle_deg / TURN_ANGLE_STEP_DEG))
    return step_count * TURN_ANGLE_STEP_DEG, round(turn.target_distance_m)


def create_shape(edges: Sequence[Edge]) -> Shape:
    line = LineString(shapely.get_coordinates([edge.line for edge in edges]))
    return Shape(edges, shapely.simplify(line, SIMPLIFY_TOLERANCE_M))


def get_sort_key(shape: Shape) -> tuple[int, float]:
    """Order shapes in strips, so that neighbors get close indexes and similar first points."""
    east_m, north_m = shape.line.coords[0]
    return math.floor(north_m / 1000), east_m


def list_road_edges(shapes: Sequence[Shape]) -> list[Sequence[Edge]]:
    """Return the edges of each road by road id. The reverse of a one-way shape has none."""
    return [
        edges
        for shape in shapes
        for edges in (shape.edges, [edge.reverse for edge in shape.edges[::-1] if edge.reverse])
    ]


def place_edges(shapes: Sequence[Shape], roads: Sequence[Sequence[Edge]]) -> dict[Edge, Placement]:
    placements: dict[Edge, Placement] = {}
    for road_id, edges in enumerate(roads):
        length_m = sum(edge.length_m for edge in edges)
        shape_length_m = shapes[road_id // 2].line.length
        start_m = 0.0
        for edge in edges:
            placements[edge] = Placement(road_id, start_m, shape_length_m / length_m)
            start_m += edge.length_m
    return placements


def index_cells(shapes: Sequence[Shape], plane: Plane) -> dict[str, list[int]]:
    lines = shapely.segmentize([shape.line for shape in shapes], CELL_SAMPLE_INTERVAL_M)
    points, shape_indexes = shapely.get_coordinates(lines, return_index=True)
    samples = plane.unproject_points(points)
    margin_deg = CELL_MARGIN_M / METERS_PER_DEGREE
    margins_deg = np.array([margin_deg / math.cos(math.radians(plane.lat)), margin_deg])
    indexes_by_cell: dict[str, set[int]] = defaultdict(set)
    for signs in product((-1, 1), repeat=2):
        cells = np.floor((samples + margins_deg * signs) * CELLS_PER_DEGREE).astype(int)
        entries = np.unique(np.column_stack([cells, shape_indexes]), axis=0)
        for column, row, shape_index in entries.tolist():
            indexes_by_cell[f"{row},{column}"].add(shape_index)
    return {
        cell: [second - first for first, second in pairwise([0, *sorted(indexes)])]
        for cell, indexes in sorted(indexes_by_cell.items())
    }


def encode_approach_map(
    chains: Sequence[Sequence[Edge]],
    approach_edges: Collection[Edge],
    marks_by_edge: Mapping[Edge, Sequence[Mark]],
    target_ids: Sequence[str],
    plane: Plane,
) -> ApproachMap:
    shapes = sorted(map(create_shape, chains), key=get_sort_key)
    roads = list_road_edges(shapes)
    placements = place_edges(shapes, roads)
    # Numbering the targets in order of first use makes their indexes compress well.
    wire_indexes: dict[str, int] = {}

    def encode_shape(shape: Shape) -> str:
        lon_lat_pairs = plane.unproject_points(shapely.get_coordinates(shape.line))
        return encode_polyline(lon_lat_pairs[:, ::-1] - (plane.lat, plane.lon))

    def encode_continuation(road_id: int, edges: Sequence[Edge]) -> list[int]:
        continuation = edges[-1].continuation if edges else None
        if continuation is None or continuation not in approach_edges:
            return []
        placement = placements[continuation]
        return [placement.road_id - road_id, placement.get_offset_m(0)]

    def encode_marks(edges: Sequence[Edge]) -> list[int]:
        return [
            field
            for edge in edges
            for target_index, offset_m, turn in marks_by_edge.get(edge, ())
            for field in (
                wire_indexes.setdefault(target_ids[target_index], len(wire_indexes)),
                placements[edge].get_offset_m(offset_m),
                *encode_turn(turn),
            )
        ]

    marks = [encode_marks(edges) for edges in roads]
    return ApproachMap(
        origin=[plane.lat, plane.lon],
        shapes=[encode_shape(shape) for shape in shapes],
        flags=[
            ONEWAY_FLAG * way.is_oneway + TUNNEL_FLAG * way.is_tunnel
            for way in (shape.edges[0].way for shape in shapes)
        ],
        continuations=[encode_continuation(road_id, edges) for road_id, edges in enumerate(roads)],
        marks=marks,
        cells=index_cells(shapes, plane),
        target_ids=list(wire_indexes),
    )
