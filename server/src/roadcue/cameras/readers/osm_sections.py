"""Average-speed sections from enforcement relations."""

from collections import defaultdict, deque

from roadcue.cameras.readers.osm_elements import OsmElements, OsmRelation
from roadcue.cameras.readers.records import Point, RowError
from roadcue.geo import get_distance_m

MAX_END_OFFSET_M = 500


def build_section_polyline(relation: OsmRelation, elements: OsmElements) -> list[Point]:
    """Return the path along the relation's `section` ways, from its `from` to its `to` node."""
    way_ids = relation.get_member_ids("w", "section")
    if not way_ids:
        raise RowError("section has no ways with the role `section`")
    neighbors: dict[Point, list[Point]] = defaultdict(list)
    for way_id in filter(elements.ways.__contains__, way_ids):
        for start, end in elements.ways[way_id].iterate_segments():
            neighbors[start].append(end)
            neighbors[end].append(start)
    if not neighbors:
        raise RowError("section's ways are not in the file")

    start, end = (
        find_section_end(elements.get_member_points(relation, role), role, list(neighbors))
        for role in ("from", "to")
    )
    if start == end:
        raise RowError("section starts and ends at the same node")
    polyline = find_path(neighbors, start, end)
    if polyline is None:
        missing_count = sum(way_id not in elements.ways for way_id in way_ids)
        raise RowError(
            f"section has a gap: {missing_count} of its ways are not in the file"
            if missing_count
            else "section's ways do not connect its `from` node to its `to` node"
        )
    return polyline


def find_section_end(member_points: list[Point], role: str, way_points: list[Point]) -> Point:
    """Return the way node nearest to the member, which mappers may place just outside the ways."""
    if not member_points:
        raise RowError(f"section has no `{role}` node in the file")
    offset_m, way_point = min(
        (get_distance_m(*member_point, *way_point), way_point)
        for member_point in member_points
        for way_point in way_points
    )
    if offset_m > MAX_END_OFFSET_M:
        raise RowError(f"section's `{role}` node is {offset_m:.0f} m away from its ways")
    return way_point


def find_path(neighbors: dict[Point, list[Point]], start: Point, end: Point) -> list[Point] | None:
    """Search breadth first from `end`, so that the successors lead from `start` to it."""
    successors = {end: end}
    queue = deque([end])
    while queue:
        point = queue.popleft()
        for neighbor in neighbors[point]:
            if neighbor not in successors:
                successors[neighbor] = point
                queue.append(neighbor)
    if start not in successors:
        return None
    path = [start]
    while path[-1] != end:
        path.append(successors[path[-1]])
    return path
