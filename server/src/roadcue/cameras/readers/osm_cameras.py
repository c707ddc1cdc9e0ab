"""Cameras and sections from OpenStreetMap nodes and enforcement relations."""

from collections import defaultdict
from collections.abc import Sequence

from roadcue.cameras.readers.osm_elements import (
    OsmElements,
    OsmRelation,
    Tags,
    find_enforced_kind,
    get_enforcements,
    is_enforcement_node,
)
from roadcue.cameras.readers.osm_headings import (
    get_polyline_heading,
    get_relation_headings,
    index_road_headings,
    select_heading,
)
from roadcue.cameras.readers.osm_sections import build_section_polyline
from roadcue.cameras.readers.records import (
    CameraEntry,
    CameraRecord,
    Point,
    ReadResult,
    RowError,
    RowProblem,
    SectionRecord,
)
from roadcue.cameras.readers.values import create_point, parse_speed_limit, quote_value
from roadcue.cameras.schemas import CameraKind


def read_osm_elements(elements: OsmElements) -> ReadResult:
    """Return one camera for each device, however many relations it belongs to."""
    result = ReadResult()
    relations_by_device: dict[int, list[OsmRelation]] = defaultdict(list)
    headings_by_device: dict[int, list[float]] = defaultdict(list)
    for relation in elements.relations:
        device_ids = [
            node_id
            for node_id in relation.get_member_ids("n", "device")
            if node_id in elements.nodes
        ]
        kind = find_enforced_kind(get_enforcements(relation.tags))
        is_section = kind is CameraKind.AVERAGE_SPEED
        polyline = read_section(relation, elements, result) if is_section else None
        if kind and not device_ids and not is_section:
            result.skipped.append(RowProblem(f"relation {relation.id}", "no device in the file"))
        for node_id in device_ids:
            relations_by_device[node_id].append(relation)
            point = elements.nodes[node_id].point
            if polyline:
                headings_by_device[node_id].append(get_polyline_heading(polyline, point))
            elif kind:
                headings_by_device[node_id] += get_relation_headings(relation, point, elements)

    road_headings = index_road_headings(elements.ways.values())
    for node_id, node in elements.nodes.items():
        if not is_enforcement_node(node.tags) and node_id not in relations_by_device:
            continue
        location = f"node {node_id}"
        with result.skip_on_error(location):
            record = read_tagged_camera(
                location,
                create_point(*node.point),
                [node.tags, *(relation.tags for relation in relations_by_device[node_id])],
                select_heading(headings_by_device[node_id], road_headings.get(node.point, [])),
                result,
            )
            result.cameras.append(CameraEntry(location, str(node_id), record))
    return result


def read_section(
    relation: OsmRelation, elements: OsmElements, result: ReadResult
) -> list[Point] | None:
    """Add the relation's section to `result` and return its polyline, unless it is skipped."""
    location = f"relation {relation.id}"
    with result.skip_on_error(location):
        polyline = build_section_polyline(relation, elements)
        device_tags = [
            elements.nodes[node_id].tags
            for node_id in relation.get_member_ids("n", "device")
            if node_id in elements.nodes
        ]
        result.sections[f"r{relation.id}"] = SectionRecord(
            read_speed_limit(location, [relation.tags, *device_tags], result),
            [list(create_point(*point)) for point in polyline],
        )
        return polyline
    return None


def read_tagged_camera(
    location: str,
    point: Point,
    tag_sets: Sequence[Tags],
    heading_deg: float | None,
    result: ReadResult,
) -> CameraRecord:
    """Build a camera from the tags of its node, followed by those of its relations."""
    node_tags = tag_sets[0]
    enforcements = set().union(*map(get_enforcements, tag_sets))
    if not enforcements and not is_enforcement_node(node_tags):
        raise RowError("not tagged as a camera")
    # A speed camera with a limit stays one when a relation also gives it a bus lane to watch.
    if (
        is_enforcement_node(node_tags)
        and "maxspeed" in node_tags
        and "enforcement" not in node_tags
    ):
        enforcements.add("maxspeed")
    kind = find_enforced_kind(enforcements) if enforcements else CameraKind.FIXED
    if kind is None:
        raise RowError(f"enforces only {quote_value(';'.join(sorted(enforcements)))}")
    return CameraRecord(*point, kind, heading_deg, read_speed_limit(location, tag_sets, result))


def read_speed_limit(location: str, tag_sets: Sequence[Tags], result: ReadResult) -> int | None:
    """Return the first known `maxspeed` of `tag_sets`."""
    limits_kmh = (
        result.parse_optional(location, parse_speed_limit, tags.get("maxspeed", ""))
        for tags in tag_sets
    )
    return next(filter(None, limits_kmh), None)
