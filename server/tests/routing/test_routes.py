import pytest

from roadcue.geo import get_distance_m
from tests.routing.road_network import (
    ARM_ENDS,
    EAST,
    FORK_END,
    FORK_START,
    HIGHWAY_END,
    MAIN_END,
    MAIN_START,
    SIDE_END,
    WEST,
    WESTBOUND_Y,
    fetch_best_route,
    list_street_names,
    network,
    post_route_request,
)


async def test_route_has_the_length_of_the_roads(client):
    route = await fetch_best_route(client, MAIN_START, SIDE_END)

    assert route["distance_m"] == pytest.approx(1900 + 900, abs=10)


async def test_steps_name_the_maneuvers_and_streets(client):
    route = await fetch_best_route(client, MAIN_START, SIDE_END)

    assert [(step["maneuver"], step["street_name"]) for step in route["steps"]] == [
        ("depart", "Main Street"),
        ("right", "Side Street"),
        ("arrive", None),
    ]


async def test_polyline_index_points_at_the_junction(client):
    route = await fetch_best_route(client, MAIN_START, SIDE_END)

    turn_point = route["polyline"][route["steps"][1]["polyline_index"]]
    assert get_distance_m(*turn_point, *network.get_position((2000, 0)).values()) < 1


async def test_lanes_mark_the_one_that_turns(client):
    route = await fetch_best_route(client, MAIN_START, SIDE_END)

    assert route["steps"][1]["lanes"] == [
        {"directions": ["left", "straight"], "active_direction": None},
        {"directions": ["right"], "active_direction": "right"},
    ]


async def test_roundabout_step_counts_the_exits(client):
    route = await fetch_best_route(client, ARM_ENDS[0], ARM_ENDS[3])

    assert (route["steps"][1]["maneuver"], route["steps"][1]["roundabout_exit"]) == (
        "roundabout",
        3,
    )


@pytest.mark.parametrize(
    ("language", "expected_text"), [("en", "Turn right"), ("ru", "Поверните направо")]
)
async def test_spoken_text_is_in_the_requested_language(client, language, expected_text):
    route = await fetch_best_route(client, MAIN_START, SIDE_END, language=language)

    assert route["steps"][1]["spoken_instruction"].startswith(expected_text)


async def test_alternative_follows_the_best_route(client):
    response = await post_route_request(client, (900, 0), (2100, 0))

    routes = response.json()["routes"]
    assert ["Bypass" in list_street_names(route) for route in routes] == [False, True]


async def test_fastest_route_comes_first(client):
    response = await post_route_request(client, FORK_START, FORK_END)

    first_route, second_route = response.json()["routes"]
    assert first_route["duration_s"] < second_route["duration_s"]


async def test_route_starts_in_the_direction_of_the_car(client):
    route = await fetch_best_route(client, (500, 0), MAIN_END, heading_deg=WEST)

    (_, first_lon), (_, second_lon) = route["polyline"][:2]
    assert second_lon < first_lon


async def test_heading_overrides_a_fix_nearer_to_the_opposite_carriageway(client):
    route = await fetch_best_route(client, (500, WESTBOUND_Y - 5), HIGHWAY_END, heading_deg=EAST)

    assert route["distance_m"] == pytest.approx(2400, abs=10)


async def test_heading_across_the_road_is_ignored(client):
    route = await fetch_best_route(client, MAIN_START, MAIN_END, heading_deg=0)

    assert route["distance_m"] == pytest.approx(2800, abs=10)


async def test_route_to_the_origin_is_empty(client):
    route = await fetch_best_route(client, MAIN_START, MAIN_START)

    assert route["distance_m"] == 0
