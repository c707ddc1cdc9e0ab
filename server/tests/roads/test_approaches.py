import numpy as np
from hypothesis import given
from hypothesis import strategies as st
from valhalla.midgard.utils import decode_polyline

from roadcue.roads.approaches import ApproachTarget, build_approach_map, compute_approach_map
from roadcue.roads.encoding import encode_polyline
from tests.roads.graphs import PLANE, create_way

GRID_POINTS = st.tuples(*[st.integers(-3, 3).map(lambda step: 100 * step)] * 2)
WAYS = st.builds(
    create_way,
    st.lists(GRID_POINTS, min_size=2, max_size=5, unique=True),
    rank=st.integers(0, 6),
    is_oneway=st.booleans(),
    is_tunnel=st.booleans(),
)


async def test_there_is_no_approach_map_without_roads(session):
    assert await build_approach_map(session, [ApproachTarget("a", 55.75, 37.75, None)]) is None


async def test_a_target_far_from_every_road_is_not_listed(osm, build_map):
    osm.add_road([(0, -500), (0, 500)])

    approach_map = await build_map(osm, {"near": ((10, 0), 0), "far": ((200, 0), 0)})

    assert approach_map.target_ids == ["near"]


async def test_an_unrelated_road_is_left_out(osm, build_map):
    osm.add_road([(0, -500), (0, 500)])
    osm.add_road([(300, 300), (800, 300)])

    assert len((await build_map(osm, {"a": ((0, 0), 0)})).shapes) == 1


async def test_consecutive_ways_are_sent_as_one_shape(osm, build_map):
    for north_m in range(-1000, 500, 100):
        osm.add_road([(0, north_m), (0, north_m + 100)])

    assert len((await build_map(osm, {"a": ((0, 50), None)})).shapes) == 1


async def test_a_closed_ring_road_is_mapped(osm, build_map):
    osm.add_road([(0, 0), (0, 200), (200, 200), (200, 0), (0, 0)], junction="roundabout")

    assert (await build_map(osm, {"a": ((0, 100), 0)})).continuations == [[0, 0], []]


@given(st.lists(WAYS, min_size=1, max_size=8))
def test_every_reference_in_a_map_of_any_roads_is_valid(ways):
    [(lon, lat)] = PLANE.unproject_points(np.zeros((1, 2)))
    all_ways = [create_way([(0, -100), (0, 0), (0, 100)]), *ways]

    approach_map = compute_approach_map(all_ways, [ApproachTarget("a", lat, lon, None)])

    assert approach_map.target_ids == ["a"]
    for road_id, continuation in enumerate(approach_map.continuations):
        assert not continuation or 0 <= road_id + continuation[0] < 2 * len(approach_map.shapes)
    assert all(sum(cell) < len(approach_map.shapes) for cell in approach_map.cells.values())


@given(st.lists(st.tuples(st.floats(-1, 1), st.floats(-1, 1)), min_size=1, max_size=20))
def test_an_encoded_polyline_decodes_to_its_points(points):
    decoded = decode_polyline(encode_polyline(np.array(points)), precision=5, order="latlng")

    np.testing.assert_allclose(decoded, points, atol=1e-5)
