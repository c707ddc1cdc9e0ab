"""The approach paths of snapped targets, found by searching the graph backward."""

import heapq
from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from itertools import count
from typing import NamedTuple

from roadcue.roads.graph import Edge, get_turn_angle_deg
from roadcue.roads.snapping import Snap

# The alert distance at 200 km/h.
APPROACH_LENGTH_M = 2000
# A target nearer to a junction than this is reached too soon after the turn for an alert there.
MAX_DISTANCE_AFTER_TURN_M = 120
TURN_APPROACH_LENGTH_M = 300


class Turn(NamedTuple):
    angle_deg: float
    target_distance_m: float


class Mark(NamedTuple):
    target_index: int
    offset_m: float
    # None for a target on the edge itself.
    turn: Turn | None


def get_surface_length_m(edge: Edge, length_m: float) -> float:
    """Return the part of `length_m` on which the app has fixes, and so can notice a turn."""
    return 0 if edge.way.is_tunnel else length_m


def find_turn_marks(target_index: int, snap: Snap) -> Iterator[tuple[Edge, Mark]]:
    """Yield the edges that lead to a nearby target only for a car that turns at their end."""
    pending = [(snap.edge, snap.offset_m, get_surface_length_m(snap.edge, snap.offset_m))]
    visited = {snap.edge}
    for edge, distance_m, surface_m in pending:
        if surface_m > MAX_DISTANCE_AFTER_TURN_M or distance_m > APPROACH_LENGTH_M:
            continue
        for predecessor in edge.predecessors:
            if predecessor in visited:
                continue
            visited.add(predecessor)
            if predecessor.continuation is edge:
                length_m = predecessor.length_m
                added_surface_m = get_surface_length_m(predecessor, length_m)
                pending.append((predecessor, distance_m + length_m, surface_m + added_surface_m))
            else:
                turn = Turn(get_turn_angle_deg(predecessor, edge), distance_m)
                yield predecessor, Mark(target_index, predecessor.length_m, turn)


def place_marks(snaps_by_target: Sequence[Sequence[Snap]]) -> dict[Edge, list[Mark]]:
    marks_by_edge: dict[Edge, list[Mark]] = defaultdict(list)
    for target_index, snaps in enumerate(snaps_by_target):
        for snap in snaps:
            marks_by_edge[snap.edge].append(Mark(target_index, snap.offset_m, None))
            for edge, mark in find_turn_marks(target_index, snap):
                marks_by_edge[edge].append(mark)
    return dict(marks_by_edge)


def find_approach_edges(marks_by_edge: Mapping[Edge, Sequence[Mark]]) -> set[Edge]:
    """Return the edges from which a car that keeps going reaches a mark within its range."""
    tie_breakers = count()
    # Entries are ordered by how far the start of their edge lies beyond the mark's range.
    queue = [
        (mark.offset_m - get_range_m(mark), next(tie_breakers), edge)
        for edge, marks in marks_by_edge.items()
        for mark in marks
    ]
    heapq.heapify(queue)
    approach_edges: set[Edge] = set()
    while queue:
        excess_m, _, edge = heapq.heappop(queue)
        if edge in approach_edges:
            continue
        approach_edges.add(edge)
        # A path never starts in a tunnel, where the car could not be located on it.
        if excess_m < 0 or edge.way.is_tunnel:
            for predecessor in edge.predecessors:
                if predecessor.continuation is edge:
                    entry = (excess_m + predecessor.length_m, next(tie_breakers), predecessor)
                    heapq.heappush(queue, entry)
    return approach_edges


def get_range_m(mark: Mark) -> float:
    return APPROACH_LENGTH_M if mark.turn is None else TURN_APPROACH_LENGTH_M
