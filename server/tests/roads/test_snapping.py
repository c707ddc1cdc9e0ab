from shapely import Point

from roadcue.roads.segments import SegmentIndex
from roadcue.roads.snapping import snap_target
from tests.roads.graphs import build_edges, create_way, get_endpoints

SOUTH, NORTH = (0, -500), (0, 500)


def find_snapped_edges(ways, point, heading_deg):
    segments = SegmentIndex(list(build_edges(*ways).values()), 0.5)
    return {get_endpoints(snap.edge) for snap in snap_target(segments, Point(point), heading_deg)}


def test_a_heading_selects_one_direction_of_a_road():
    assert find_snapped_edges([create_way([SOUTH, NORTH])], (12, 0), 180) == {(NORTH, SOUTH)}


def test_no_heading_selects_both_directions():
    edges = find_snapped_edges([create_way([SOUTH, NORTH])], (12, 0), None)

    assert edges == {(SOUTH, NORTH), (NORTH, SOUTH)}


def test_no_heading_selects_both_carriageways_of_a_divided_road():
    opposite = ((-25, 500), (-25, -500))
    ways = [create_way([SOUTH, NORTH], is_oneway=True), create_way(opposite, is_oneway=True)]

    assert find_snapped_edges(ways, (0, 0), None) == {(SOUTH, NORTH), opposite}


def test_a_target_on_a_road_is_not_on_the_parallel_one():
    ways = [create_way([SOUTH, NORTH]), create_way([(20, -500), (20, 500)])]

    assert find_snapped_edges(ways, (2, 0), 0) == {(SOUTH, NORTH)}


def test_a_target_between_two_roads_is_on_both():
    parallel = ((20, -500), (20, 500))
    ways = [create_way([SOUTH, NORTH]), create_way(parallel)]

    assert find_snapped_edges(ways, (8, 0), 0) == {(SOUTH, NORTH), parallel}


def test_a_target_beside_a_road_is_not_on_its_previous_block():
    ways = [create_way([SOUTH, (0, 0)]), create_way([(0, 0), NORTH])]

    assert find_snapped_edges(ways, (20, 15), 0) == {((0, 0), NORTH)}


def test_r1_a_target_under_a_bridge_is_on_the_major_road():
    ways = [create_way([SOUTH, NORTH], rank=0), create_way([(-500, 0), (500, 0)], rank=4)]

    assert find_snapped_edges(ways, (0, 0), None) == {(SOUTH, NORTH), (NORTH, SOUTH)}


def test_a_target_against_a_oneway_road_has_no_road():
    assert find_snapped_edges([create_way([SOUTH, NORTH], is_oneway=True)], (0, 0), 180) == set()
