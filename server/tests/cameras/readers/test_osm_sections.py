from itertools import pairwise

from hypothesis import given, settings, strategies

from tests.support.camera_files import add_enforcement, get_records, read_osm
from tests.support.osm import OsmBuilder

POINTS = [(0, 0), (0, 1000), (500, 1500), (1500, 1500)]
ROLES = {"from": POINTS[:1], "to": POINTS[-1:], "device": [POINTS[0], POINTS[-1]]}


def create_map(way_points=(POINTS,), roles=ROLES):
    osm = OsmBuilder()
    way_ids = [osm.add_road(points) for points in way_points]
    add_enforcement(osm, "average_speed", roles, way_ids, maxspeed="90")
    return osm


def get_polyline(osm, points):
    return [list(osm.get_position(point).values()) for point in points]


def test_r8_section_whose_devices_are_not_tagged_as_cameras_imports():
    osm = create_map()

    assert read_osm(osm).sections == {"r1": (90, get_polyline(osm, POINTS))}


def test_devices_become_cameras_that_point_along_the_section():
    records = get_records(read_osm(create_map()))

    assert [record[2:] for record in records] == [
        ("average_speed", 0, 90),
        ("average_speed", 90, 90),
    ]


@settings(max_examples=15)
@given(
    strategies.permutations(list(pairwise(POINTS))),
    strategies.tuples(*[strategies.sampled_from([1, -1])] * 3),
)
def test_polyline_is_independent_of_the_order_and_direction_of_ways(segments, steps):
    osm = create_map([segment[::step] for segment, step in zip(segments, steps, strict=True)])

    assert read_osm(osm).sections["r1"].polyline == get_polyline(osm, POINTS)


def test_polyline_is_cut_at_the_from_and_to_nodes():
    osm = create_map(roles={"from": [POINTS[2]], "to": [POINTS[1]]})

    assert read_osm(osm).sections["r1"].polyline == get_polyline(osm, [POINTS[2], POINTS[1]])


def test_section_with_a_gap_is_listed_with_the_reason():
    result = read_osm(create_map([POINTS[:2], POINTS[2:]]))

    assert result.skipped == [
        ("relation 1", "section's ways do not connect its `from` node to its `to` node")
    ]


def test_section_that_leaves_the_extract_is_listed_with_the_reason():
    result = read_osm(create_map(), missing_points=POINTS[-1:])

    assert result.skipped == [("relation 1", "section has no `to` node in the file")]


def test_section_without_ways_still_gives_its_cameras():
    result = read_osm(create_map(way_points=[]))

    assert (result.sections, len(result.cameras)) == ({}, 2)
