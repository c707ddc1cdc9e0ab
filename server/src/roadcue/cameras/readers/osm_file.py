"""OpenStreetMap PBF and XML files.

Each pass filters by id or key inside osmium, so memory does not grow with the size of the map.
"""

from collections.abc import Iterator
from pathlib import Path
from typing import cast

import osmium
from osmium.filter import IdFilter, KeyFilter, TagFilter
from osmium.osm import NODE, RELATION, WAY, Node, Relation, Way

from roadcue.cameras.readers.osm_cameras import read_osm_elements
from roadcue.cameras.readers.osm_elements import OsmElements, OsmNode, OsmRelation, OsmWay
from roadcue.cameras.readers.records import Point, ReadResult
from roadcue.errors import CommandError

OSMIUM_FORMAT_BY_SIGNATURE = {b"\x1f\x8b": "osm.gz", b"BZh": "osm.bz2", b"\0\0\0": "pbf"}


def read_osm_file(path: Path) -> ReadResult:
    try:
        return read_osm_elements(load_elements(path))
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        raise CommandError(
            f"not a readable OpenStreetMap file ({error}); other formats must be uncompressed"
        ) from error


def load_elements(path: Path) -> OsmElements:
    relations = [
        OsmRelation(
            relation.id,
            dict(relation.tags),
            [(member.type, member.ref, member.role) for member in relation.members],
        )
        for relation in iterate_elements(path, Relation, KeyFilter("enforcement"))
    ]
    members = [member for relation in relations for member in relation.members]
    node_ids = {member_id for member_type, member_id, _ in members if member_type == "n"}
    way_ids = {member_id for member_type, member_id, _ in members if member_type == "w"}
    for node_filter in (TagFilter(("highway", "speed_camera")), KeyFilter("enforcement")):
        node_ids.update(node.id for node in iterate_elements(path, Node, node_filter))
    if min(node_ids | way_ids, default=0) < 0:
        raise ValueError("it has negative ids; renumber it with `osmium renumber`")

    tracker = osmium.IdTracker()
    for node_id in node_ids:
        tracker.add_node(node_id)
    ways = {
        way.id: ([node.ref for node in way.nodes], dict(way.tags))
        for way_filter in (tracker.contains_filter(), IdFilter(way_ids))
        for way in iterate_elements(path, Way, way_filter)
    }
    node_ids.update(node_id for way_node_ids, _ in ways.values() for node_id in way_node_ids)

    elements = OsmElements(relations=relations)
    for node in iterate_elements(path, Node, IdFilter(node_ids)):
        if node.location.valid():
            elements.nodes[node.id] = OsmNode(Point(node.lat, node.lon), dict(node.tags))
    for way_id, (way_node_ids, tags) in ways.items():
        elements.ways[way_id] = OsmWay(elements.get_points(way_node_ids), tags)
    return elements


def iterate_elements[ElementT: (Node, Way, Relation)](
    path: Path, element_class: type[ElementT], element_filter: osmium.BaseFilter
) -> Iterator[ElementT]:
    entity_bits = {Node: NODE, Way: WAY, Relation: RELATION}[element_class]
    file = osmium.io.File(path, get_osmium_format(path))
    processor = osmium.FileProcessor(file, entity_bits).with_filter(element_filter)
    return cast(Iterator[ElementT], iter(processor))


def get_osmium_format(path: Path) -> str:
    """Return the format by the file's first bytes, since a download has no extension."""
    with path.open("rb") as file:
        first_bytes = file.read(4)
    return next(
        (
            name
            for start, name in OSMIUM_FORMAT_BY_SIGNATURE.items()
            if first_bytes.startswith(start)
        ),
        "osm",
    )
