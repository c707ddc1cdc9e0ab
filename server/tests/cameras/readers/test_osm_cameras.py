import math

import pytest
from hypothesis import given, settings, strategies

from roadcue.geo import get_angle_difference_deg
from tests.support.camera_files import add_enforcement, get_records, read_osm
from tests.support.osm import OsmBuilder

WEST, DEVICE, EAST = (-100, 0), (0, 0), (100, 0)
EASTBOUND = {"from": [WEST], "device": [DEVICE], "to": [EAST]}
WESTBOUND = {"from": [EAST], "device": [DEVICE], "to": [WEST]}


def create_map(camera_tags=None, **road_tags):
    """Return a map with a camera node on a road that is drawn from west to east."""
    osm = OsmBuilder()
    osm.add_node(DEVICE, {"highway": "speed_camera", **(camera_tags or {})})
    osm.add_road([WEST, DEVICE, EAST], **road_tags)
    return osm


def read_one_camera(osm, **options):
    [record] = get_records(read_osm(osm, **options))
    return record


@pytest.mark.parametrize("file_name", ["a.osm.pbf", "a.osm", "a.osm.gz", "a.osm.bz2"])
def test_each_osm_encoding_is_read(file_name):
    record = read_one_camera(create_map({"maxspeed": "60"}), file_name=file_name)

    assert record == (55.7, 37.6, "fixed", None, 60)


def test_r7_camera_node_that_is_also_a_device_is_one_directed_camera():
    osm = create_map()
    add_enforcement(osm, "maxspeed", WESTBOUND, maxspeed="70")

    assert read_one_camera(osm) == (55.7, 37.6, "fixed", 270, 70)


@settings(max_examples=15)
@given(strategies.integers(0, 359))
def test_heading_is_the_bearing_from_the_from_node_to_the_to_node(heading_deg):
    east_m, north_m = (
        100 * function(math.radians(heading_deg)) for function in (math.sin, math.cos)
    )
    osm = OsmBuilder()
    roles = {"from": [(-east_m, -north_m)], "device": [(3, 3)], "to": [(east_m, north_m)]}
    add_enforcement(osm, "maxspeed", roles)

    assert get_angle_difference_deg(read_one_camera(osm).heading_deg, heading_deg) < 0.5


@pytest.mark.parametrize(
    ("road_tags", "expected_heading_deg"),
    [({"oneway": "yes"}, 90), ({"oneway": "-1"}, 270), ({"highway": "motorway"}, 90), ({}, None)],
)
def test_one_way_road_gives_the_heading(road_tags, expected_heading_deg):
    assert read_one_camera(create_map(**road_tags)).heading_deg == expected_heading_deg


def test_direction_tag_is_ignored():
    assert read_one_camera(create_map({"direction": "90"})).heading_deg is None


def test_heading_follows_the_road_where_the_relation_cuts_a_bend():
    osm = create_map()
    osm.add_road([(-100, -150), WEST])
    add_enforcement(osm, "maxspeed", {"from": [(-100, -150)], "device": [DEVICE]})

    assert read_one_camera(osm).heading_deg == 90


def test_device_of_two_opposite_relations_enforces_any_direction():
    osm = create_map()
    add_enforcement(osm, "maxspeed", EASTBOUND)
    add_enforcement(osm, "maxspeed", WESTBOUND)

    assert read_one_camera(osm).heading_deg is None


def test_relation_against_a_one_way_road_enforces_any_direction():
    osm = create_map(oneway="yes")
    add_enforcement(osm, "maxspeed", WESTBOUND)

    assert read_one_camera(osm).heading_deg is None


@pytest.mark.parametrize(
    ("maxspeed", "expected_limit_kmh"),
    [("RU:urban", 60), ("RU:rural", 90), ("RU:motorway", 110), ("30 mph", 48), ("signals", None)],
)
def test_maxspeed_gives_the_limit(maxspeed, expected_limit_kmh):
    assert read_one_camera(create_map({"maxspeed": maxspeed})).speed_limit_kmh == expected_limit_kmh


@pytest.mark.parametrize(
    ("enforcement", "expected_kind"),
    [("traffic_signals", "red_light"), ("road_marking;maxspeed", "fixed")],
)
def test_enforcement_gives_the_kind(enforcement, expected_kind):
    osm = OsmBuilder()
    add_enforcement(osm, enforcement, EASTBOUND)

    assert read_one_camera(osm).kind == expected_kind


def test_device_that_enforces_only_access_is_skipped():
    osm = create_map()
    add_enforcement(osm, "access", EASTBOUND)

    assert read_osm(osm).skipped == [("node 1", "enforces only 'access'")]


def test_speed_camera_with_a_limit_is_kept_when_it_also_enforces_access():
    osm = create_map({"maxspeed": "60"})
    add_enforcement(osm, "access", EASTBOUND)

    assert read_one_camera(osm).kind == "fixed"


def test_relation_whose_device_is_outside_the_extract_is_listed():
    osm = OsmBuilder()
    add_enforcement(osm, "maxspeed", EASTBOUND)

    result = read_osm(osm, missing_points=[DEVICE])

    assert result.skipped == [("relation 1", "no device in the file")]
