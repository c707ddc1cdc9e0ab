from itertools import pairwise

import pytest

from roadcue.roads.paths import find_approach_edges, place_marks
from roadcue.roads.snapping import Snap
from tests.roads.graphs import build_edges, create_way, get_endpoints


def find_path_start_m(ways, target_edge_endpoints):
    """Return the north coordinate of the start of a northbound approach path."""
    marks = place_marks([[Snap(build_edges(*ways)[target_edge_endpoints], 100)]])
    return min(get_endpoints(edge)[0][1] for edge in find_approach_edges(marks))


def test_a_path_reaches_back_two_kilometers():
    ways = [create_way(pair) for pair in pairwise((0, y) for y in range(-4000, 1000, 500))]

    assert find_path_start_m(ways, ((0, 0), (0, 500))) == -2000


def test_a_path_starts_before_a_long_tunnel():
    ways = [
        create_way([(0, -3500), (0, -3000)]),
        create_way([(0, -3000), (0, 0)], is_tunnel=True),
        create_way([(0, 0), (0, 500)]),
    ]

    assert find_path_start_m(ways, ((0, 0), (0, 500))) == -3500


@pytest.fixture
def junction_edges():
    return build_edges(create_way([(0, -500), (0, 0), (0, 500)]), create_way([(0, 0), (500, 0)]))


def test_a_target_just_after_a_turn_marks_the_road_before_it(junction_edges):
    marks = place_marks([[Snap(junction_edges[(0, 0), (500, 0)], 30)]])

    [mark] = marks[junction_edges[(0, -500), (0, 0)]]
    assert mark.turn == pytest.approx((90, 30))


def test_a_target_far_after_a_turn_marks_only_its_own_road(junction_edges):
    side_street = junction_edges[(0, 0), (500, 0)]

    assert list(place_marks([[Snap(side_street, 200)]])) == [side_street]
