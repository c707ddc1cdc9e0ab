from tests.roads.graphs import build_edges, create_way

SOUTH, CENTER, NORTH, EAST, WEST = (0, -500), (0, 0), (0, 500), (500, 0), (-500, 0)
NORTH_EAST = (300, 400)


def test_a_car_keeps_straight_at_a_crossing():
    edges = build_edges(create_way([SOUTH, CENTER, NORTH]), create_way([WEST, CENTER, EAST]))

    assert edges[SOUTH, CENTER].continuation is edges[CENTER, NORTH]


def test_a_car_follows_a_major_road_around_a_bend():
    edges = build_edges(
        create_way([SOUTH, CENTER, NORTH_EAST]), create_way([CENTER, NORTH], rank=5)
    )

    assert edges[SOUTH, CENTER].continuation is edges[CENTER, NORTH_EAST]


def test_a_car_passes_an_exit_ramp_that_runs_straight_on():
    edges = build_edges(
        create_way([SOUTH, CENTER, (100, 500)]), create_way([CENTER, NORTH], is_link=True)
    )

    assert edges[SOUTH, CENTER].continuation is edges[CENTER, (100, 500)]


def test_a_car_takes_the_only_exit_at_any_angle():
    edges = build_edges(create_way([SOUTH, CENTER]), create_way([CENTER, EAST]))

    assert edges[SOUTH, CENTER].continuation is edges[CENTER, EAST]


def test_a_t_junction_has_no_continuation():
    edges = build_edges(create_way([SOUTH, CENTER]), create_way([WEST, CENTER, EAST]))

    assert edges[SOUTH, CENTER].continuation is None


def test_a_minor_road_has_no_continuation_across_a_major_one():
    edges = build_edges(
        create_way([SOUTH, CENTER, NORTH], rank=5), create_way([WEST, CENTER, EAST])
    )

    assert edges[SOUTH, CENTER].continuation is None


def test_a_major_road_that_turns_does_not_continue_into_a_minor_one():
    edges = build_edges(
        create_way([SOUTH, CENTER, EAST], rank=2), create_way([CENTER, NORTH], rank=4)
    )

    assert edges[SOUTH, CENTER].continuation is None


def test_a_oneway_road_has_one_edge():
    assert list(build_edges(create_way([SOUTH, NORTH], is_oneway=True))) == [(SOUTH, NORTH)]


def test_roads_that_cross_without_a_shared_node_do_not_connect():
    edges = build_edges(create_way([SOUTH, NORTH]), create_way([WEST, EAST]))

    assert not any(edge.predecessors for edge in edges.values())
