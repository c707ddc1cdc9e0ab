"""Helpers and Hypothesis strategies for the tests of camera readers."""

import tempfile
from pathlib import Path

from hypothesis import strategies

from roadcue.cameras.readers import read_camera_file
from roadcue.cameras.readers.columns import FieldMapping
from roadcue.cameras.readers.records import CameraRecord
from roadcue.cameras.schemas import CameraKind


def read_content(content, file_format=None, **mapping):
    """Read `content`, text or bytes, from a file without an extension."""
    with tempfile.TemporaryDirectory() as directory:
        path = Path(directory) / "cameras"
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        return read_camera_file(path, file_format, FieldMapping(**mapping))


def get_records(result):
    return [entry.record for entry in result.cameras]


def read_one_record(content, file_format=None, **mapping):
    [record] = get_records(read_content(content, file_format, **mapping))
    return record


def create_coordinates(limit_deg):
    microdegrees = strategies.integers(-limit_deg * 10**6, limit_deg * 10**6).filter(bool)
    return microdegrees.map(lambda value: value / 10**6)


def create_record_lists(**field_strategies):
    """Return a strategy for lists of valid records. Keywords narrow a field's values."""
    fields = {
        "lat": create_coordinates(90),
        "lon": create_coordinates(180),
        "kind": strategies.sampled_from(CameraKind),
        "heading_deg": strategies.none() | strategies.integers(0, 359).map(float),
        "speed_limit_kmh": strategies.none() | strategies.integers(5, 200),
    }
    records = strategies.builds(CameraRecord, **fields | field_strategies)
    return strategies.lists(records, min_size=1, max_size=6)


def read_osm(osm, file_name="map.osm.pbf", **write_options):
    """Write the map of an `OsmBuilder` in the format of `file_name`, and read it."""
    with tempfile.TemporaryDirectory() as directory:
        return read_content(
            osm.write_file(Path(directory) / file_name, **write_options).read_bytes()
        )


def add_enforcement(osm, enforcement, points_by_role, way_ids=(), **tags):
    """Add a relation with the nodes in `points_by_role`, and `way_ids` as its section."""
    members = [
        ("n", osm.add_node(point), role)
        for role, points in points_by_role.items()
        for point in points
    ]
    members += [("w", way_id, "section") for way_id in way_ids]
    return osm.add_relation(members, {"type": "enforcement", "enforcement": enforcement, **tags})
