import json

import pytest
from hypothesis import given, strategies

from roadcue.errors import CommandError
from tests.support.camera_files import (
    create_record_lists,
    get_records,
    read_content,
    read_one_record,
)

CAMERA_NODE = {
    "type": "node",
    "id": 2,
    "lat": 49.6,
    "lon": 6.1,
    "tags": {"highway": "speed_camera"},
}


def create_document(*elements, **fields):
    return json.dumps({"version": 0.6, "elements": elements, **fields})


def create_relation(enforcement, *members):
    tags = {"type": "enforcement", "enforcement": enforcement, "maxspeed": "90"}
    return {"type": "relation", "id": 9, "members": members, "tags": tags}


@given(create_record_lists(kind=strategies.just("fixed"), heading_deg=strategies.none()))
def test_records_survive_a_round_trip(records):
    nodes = [
        {
            **CAMERA_NODE,
            "id": index,
            "lat": record.lat,
            "lon": record.lon,
            "tags": {"highway": "speed_camera", "maxspeed": str(record.speed_limit_kmh or "none")},
        }
        for index, record in enumerate(records)
    ]

    assert get_records(read_content(create_document(*nodes))) == records


def test_relation_gives_its_device_a_heading_and_a_limit():
    relation = create_relation(
        "maxspeed",
        {"type": "node", "ref": 1, "role": "from"},
        {"type": "node", "ref": 2, "role": "device"},
    )
    from_node = {"type": "node", "id": 1, "lat": 49.61, "lon": 6.1}

    record = read_one_record(create_document(relation, CAMERA_NODE, from_node))

    assert record == (49.6, 6.1, "fixed", 180, 90)


def test_node_repeated_without_tags_stays_a_camera():
    assert (
        read_one_record(create_document(CAMERA_NODE, {**CAMERA_NODE, "tags": {}})).kind == "fixed"
    )


def test_section_is_read_from_inline_geometry():
    south, north = {"lat": 49.6, "lon": 6.1}, {"lat": 49.62, "lon": 6.1}
    relation = create_relation(
        "average_speed",
        {"type": "node", "ref": 1, "role": "from", **north},
        {"type": "node", "ref": 2, "role": "to", **south},
        {"type": "way", "ref": 3, "role": "section", "geometry": [south, north]},
    )

    result = read_content(create_document(relation))

    assert result.sections == {"r9": (90, [[49.62, 6.1], [49.6, 6.1]])}


def test_partial_result_is_refused():
    with pytest.raises(CommandError, match="incomplete: 'runtime error: Query timed out'"):
        read_content(create_document(CAMERA_NODE, remark="runtime error: Query timed out"))
