"""The directed road graph, in which each edge knows where a car that keeps going ends up."""

from __future__ import annotations

from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from itertools import pairwise
from typing import NamedTuple

import numpy as np
import shapely
from shapely import LineString

from roadcue.geo import get_angle_difference_deg
from roadcue.roads.plane import Plane, get_headings_deg

# The heading at a junction is measured over this length, which evens out short kinks.
HEADING_BASELINE_M = 25
# Turn costs are in degrees of turn angle. A junction whose cheapest exit costs more has no
# continuation.
MAX_CONTINUATION_COST = 60
RANK_DROP_COST = 15
LINK_ENTRY_COST = 25
SAME_NAME_BONUS = 20

type Vertex = tuple[float, float]


class Way(NamedTuple):
    rank: int
    name: str
    is_link: bool
    is_oneway: bool
    is_tunnel: bool
    line_wkb: bytes


@dataclass(eq=False, slots=True)
class Edge:
    """One driving direction of a way between two junctions."""

    way: Way
    line: LineString
    length_m: float
    start_heading_deg: float
    end_heading_deg: float
    reverse: Edge | None = None
    continuation: Edge | None = None
    # The edges from which a car can enter this one, other than by a U-turn.
    predecessors: list[Edge] = field(default_factory=list)


def split_at_junctions(ways: Sequence[Way], plane: Plane) -> Iterator[tuple[Way, list[Vertex]]]:
    lines = shapely.from_wkb([way.line_wkb for way in ways])
    vertices: list[Vertex] = [
        (x, y) for x, y in plane.project_points(shapely.get_coordinates(lines)).tolist()
    ]
    use_counts = Counter(vertices)
    boundaries = [0, *np.cumsum(shapely.get_num_coordinates(lines)).tolist()]
    for way, (start_index, end_index) in zip(ways, pairwise(boundaries), strict=True):
        inner_indexes = range(start_index + 1, end_index - 1)
        junction_indexes = [index for index in inner_indexes if use_counts[vertices[index]] > 1]
        for first, last in pairwise([start_index, *junction_indexes, end_index - 1]):
            yield way, vertices[first : last + 1]


def create_edges(parts: Sequence[tuple[Way, list[Vertex]]]) -> list[Edge]:
    lines = np.asarray(
        shapely.linestrings(
            [vertex for _, vertices in parts for vertex in vertices],
            indices=np.repeat(np.arange(len(parts)), [len(vertices) for _, vertices in parts]),
        )
    )
    lengths_m = shapely.length(lines)
    baselines_m = np.minimum(lengths_m, HEADING_BASELINE_M)
    starts, after_starts, before_ends, ends = (
        shapely.get_coordinates(shapely.line_interpolate_point(lines, offsets_m))
        for offsets_m in (0 * lengths_m, baselines_m, lengths_m - baselines_m, lengths_m)
    )
    return [
        Edge(way, *fields)
        for (way, _), *fields in zip(
            parts,
            lines,
            lengths_m.tolist(),
            get_headings_deg(starts, after_starts).tolist(),
            get_headings_deg(before_ends, ends).tolist(),
            strict=True,
        )
    ]


def get_turn_angle_deg(edge: Edge, successor: Edge) -> float:
    return get_angle_difference_deg(edge.end_heading_deg, successor.start_heading_deg)


def get_turn_cost(edge: Edge, successor: Edge) -> float:
    """Return how unlikely the turn is. Drivers tend to stay on their road and on its class."""
    way, next_way = edge.way, successor.way
    return (
        get_turn_angle_deg(edge, successor)
        + RANK_DROP_COST * max(0, next_way.rank - way.rank)
        + LINK_ENTRY_COST * (next_way.is_link and not way.is_link)
        - SAME_NAME_BONUS * (way.name != "" and way.name == next_way.name)
    )


def choose_continuation(edge: Edge, successors: Sequence[Edge]) -> Edge | None:
    if len(successors) <= 1:
        return successors[0] if successors else None
    cheapest = min(successors, key=lambda successor: get_turn_cost(edge, successor))
    # Where another exit is a more important road, most cars take that one despite the turn.
    if any(other.way.rank < cheapest.way.rank and not other.way.is_link for other in successors):
        return None
    return cheapest if get_turn_cost(edge, cheapest) <= MAX_CONTINUATION_COST else None


def build_road_graph(ways: Sequence[Way], plane: Plane) -> list[Edge]:
    forward_parts = list(split_at_junctions(ways, plane))
    two_way_indexes = [index for index, (way, _) in enumerate(forward_parts) if not way.is_oneway]
    backward_parts = [
        (forward_parts[index][0], forward_parts[index][1][::-1]) for index in two_way_indexes
    ]
    parts = forward_parts + backward_parts
    edges = create_edges(parts)
    for index, backward_edge in zip(two_way_indexes, edges[len(forward_parts) :], strict=True):
        edges[index].reverse, backward_edge.reverse = backward_edge, edges[index]

    edges_by_start: dict[Vertex, list[Edge]] = defaultdict(list)
    for edge, (_, vertices) in zip(edges, parts, strict=True):
        edges_by_start[vertices[0]].append(edge)
    for edge, (_, vertices) in zip(edges, parts, strict=True):
        successors = [other for other in edges_by_start[vertices[-1]] if other is not edge.reverse]
        edge.continuation = choose_continuation(edge, successors)
        for successor in successors:
            successor.predecessors.append(edge)
    return edges
