"""Overpass API JSON, written with `out body` and a recursion, or with `out geom`."""

from pydantic import BaseModel, ConfigDict

from roadcue.cameras.readers.json_documents import parse_json_document
from roadcue.cameras.readers.osm_cameras import read_osm_elements
from roadcue.cameras.readers.osm_elements import OsmElements, OsmNode, OsmRelation, OsmWay
from roadcue.cameras.readers.records import Point, ReadResult, RowProblem
from roadcue.cameras.readers.values import quote_value
from roadcue.errors import CommandError


class OptionalPosition(BaseModel):
    model_config = ConfigDict(coerce_numbers_to_str=True, allow_inf_nan=False)

    lat: float | None = None
    lon: float | None = None

    def get_point(self) -> Point | None:
        return None if self.lat is None or self.lon is None else Point(self.lat, self.lon)


class Member(OptionalPosition):
    type: str
    ref: int
    role: str = ""
    geometry: list[OptionalPosition | None] = []


class Element(OptionalPosition):
    type: str
    id: int
    tags: dict[str, str] = {}
    nodes: list[int] = []
    geometry: list[OptionalPosition | None] = []
    members: list[Member] = []


class OverpassDocument(BaseModel):
    elements: list[Element]
    remark: str = ""


def read_overpass(text: str) -> ReadResult:
    document = parse_json_document(text, OverpassDocument, "Overpass JSON")
    # Overpass answers a query that timed out with status 200 and a partial result.
    if "error" in document.remark:
        raise CommandError(f"the Overpass result is incomplete: {quote_value(document.remark)}")

    # An element can be listed twice, once without tags. The entry with tags is applied last.
    entries = sorted(document.elements, key=lambda element: bool(element.tags))
    elements = OsmElements()
    for entry in entries:
        if entry.type == "relation" and "enforcement" in entry.tags:
            add_relation(entry, elements)
    unlocated_nodes = []
    for entry in entries:
        if entry.type == "node" and (point := entry.get_point()):
            elements.nodes[entry.id] = OsmNode(point, entry.tags)
        elif entry.type == "node":
            unlocated_nodes.append(RowProblem(f"node {entry.id}", "no position"))
    for entry in entries:
        if entry.type == "way":
            points = get_geometry_points(entry.geometry) or elements.get_points(entry.nodes)
            elements.ways[entry.id] = OsmWay(points, entry.tags)
    result = read_osm_elements(elements)
    result.skipped += unlocated_nodes
    return result


def add_relation(entry: Element, elements: OsmElements) -> None:
    """Add the relation, and the members whose geometry `out geom` wrote into it."""
    members = [(member.type[:1], member.ref, member.role) for member in entry.members]
    elements.relations.append(OsmRelation(entry.id, entry.tags, members))
    for member in entry.members:
        if point := member.get_point():
            elements.nodes[member.ref] = OsmNode(point, {})
        elif member.geometry:
            elements.ways[member.ref] = OsmWay(get_geometry_points(member.geometry), {})


def get_geometry_points(geometry: list[OptionalPosition | None]) -> list[Point | None]:
    return [position.get_point() if position else None for position in geometry]
