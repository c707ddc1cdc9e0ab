import json

from hypothesis import given

from tests.support.camera_files import (
    create_record_lists,
    get_records,
    read_content,
    read_one_record,
)


def create_feature(properties, coordinates=(31.2, 30.1), geometry_type="Point"):
    geometry = {"type": geometry_type, "coordinates": coordinates}
    return {"type": "Feature", "geometry": geometry, "properties": properties}


def create_collection(*features):
    return json.dumps({"type": "FeatureCollection", "features": features})


@given(create_record_lists())
def test_records_survive_a_round_trip(records):
    features = [create_feature(record._asdict(), (record.lon, record.lat)) for record in records]

    assert get_records(read_content(create_collection(*features))) == records


def test_osm_tags_are_read_as_in_an_osm_file():
    tags = {"highway": "speed_camera", "enforcement": "traffic_signals", "maxspeed": "30 mph"}

    record = read_one_record(create_collection(create_feature({**tags, "direction": "90"})))

    assert record == (30.1, 31.2, "red_light", None, 48)


def test_osm_feature_that_is_no_camera_is_skipped():
    features = [create_feature({"highway": value}) for value in ("speed_camera", "crossing")]

    assert read_content(create_collection(*features)).skipped == [
        ("feature 2", "not tagged as a camera")
    ]


def test_feature_id_is_the_file_id():
    result = read_content(create_collection({**create_feature(None), "id": 12}))

    assert result.cameras[0].file_id == "12"


def test_line_feature_is_skipped():
    feature = create_feature({}, [(31.2, 30.1), (31.3, 30.2)], "LineString")

    assert read_content(create_collection(feature)).skipped == [
        ("feature 1", "geometry is not one point")
    ]


def test_enforcement_tags_are_recognized_without_an_osm_id():
    features = [
        {"geometry": {"type": "Point", "coordinates": [37.6, 55.7]}, "properties": properties}
        for properties in ({"enforcement": "traffic_signals"}, {"enforcement": "maxheight"})
    ]

    records = get_records(read_content(json.dumps({"features": features})))

    assert [record.kind for record in records] == ["red_light"]
