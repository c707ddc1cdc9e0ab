from datetime import timedelta

import pytest

from roadcue.events.enums import EventDirection, EventType
from tests.routing.road_network import (
    EAST,
    EASTBOUND_Y,
    HIGHWAY_END,
    HIGHWAY_START,
    MAIN_END,
    MAIN_START,
    WEST,
    WESTBOUND_Y,
    fetch_best_route,
    list_street_names,
    network,
    post_route_request,
)
from tests.support.events import insert_event

BYPASSED_POINT = (1500, 0)


@pytest.fixture
def add_event(session_factory, clock):
    """Return a function that adds an event; by default, a confirmed eastbound closure."""

    async def insert_event_at(point, **columns):
        defaults = {
            "type": EventType.CLOSURE,
            "direction": EventDirection.SAME,
            "heading_deg": EAST,
            "confirms": 1,
        }
        async with session_factory.begin() as session:
            event = await insert_event(
                session, clock(), **network.get_position(point), **(defaults | columns)
            )
        return str(event.id)

    return insert_event_at


async def is_diverted(client, origin, destination):
    return "Bypass" in list_street_names(await fetch_best_route(client, origin, destination))


async def test_every_route_avoids_a_confirmed_closure(client, add_event):
    await add_event(BYPASSED_POINT)

    response = await post_route_request(client, MAIN_START, MAIN_END)

    assert ["Bypass" in list_street_names(route) for route in response.json()["routes"]] == [True]


async def test_closure_leaves_the_other_direction_open(client, add_event):
    await add_event(BYPASSED_POINT)

    assert not await is_diverted(client, MAIN_END, MAIN_START)


async def test_closure_reported_from_the_opposite_direction_diverts(client, add_event):
    await add_event(BYPASSED_POINT, direction=EventDirection.OPPOSITE, heading_deg=WEST)

    assert await is_diverted(client, MAIN_START, MAIN_END)


@pytest.mark.parametrize("heading_deg", [EAST, None])
async def test_two_way_closure_diverts_both_directions(client, add_event, heading_deg):
    await add_event(BYPASSED_POINT, direction=EventDirection.BOTH, heading_deg=heading_deg)

    assert await is_diverted(client, MAIN_START, MAIN_END)
    assert await is_diverted(client, MAIN_END, MAIN_START)


async def test_two_way_closure_covers_both_carriageways(client, add_event):
    await add_event((500, WESTBOUND_Y), direction=EventDirection.BOTH, heading_deg=WEST)

    response = await post_route_request(client, HIGHWAY_START, HIGHWAY_END)

    assert response.json()["code"] == "no_route"


async def test_closure_ahead_on_the_current_road_turns_the_car_around(client, add_event):
    await add_event(BYPASSED_POINT)

    route = await fetch_best_route(client, (1300, 0), MAIN_END, heading_deg=EAST)

    assert "Bypass" in list_street_names(route)


async def test_closure_behind_the_car_does_not_divert(client, add_event):
    await add_event(BYPASSED_POINT)

    assert not await is_diverted(client, (1700, 0), MAIN_END)


async def test_closure_beyond_the_destination_does_not_divert(client, add_event):
    await add_event(BYPASSED_POINT)

    route = await fetch_best_route(client, (1100, 0), (1300, 0), heading_deg=EAST)

    assert route["distance_m"] == pytest.approx(200, abs=5)


@pytest.mark.parametrize(("confirms", "refutes"), [(0, 0), (2, 2)])
async def test_unconfirmed_closure_is_listed_but_diverts_nobody(
    client, add_event, confirms, refutes
):
    event_id = await add_event(BYPASSED_POINT, confirms=confirms, refutes=refutes)

    route = await fetch_best_route(client, MAIN_START, MAIN_END)

    assert route["event_ids"] == [event_id]


async def test_expired_closure_does_not_divert(client, add_event, clock):
    await add_event(BYPASSED_POINT, expires_at=clock() - timedelta(seconds=1))

    assert not await is_diverted(client, MAIN_START, MAIN_END)


async def test_closure_far_from_every_road_closes_none(client, add_event):
    await add_event((1500, -100))

    assert not await is_diverted(client, MAIN_START, MAIN_END)


async def test_events_are_listed_in_driving_order(client, add_event):
    second_id = await add_event((2300, 4), type=EventType.ACCIDENT)
    first_id = await add_event((700, -6), type=EventType.POLICE_CHECK)

    route = await fetch_best_route(client, MAIN_START, MAIN_END)

    assert route["event_ids"] == [first_id, second_id]


async def test_event_for_oncoming_traffic_is_not_listed(client, add_event):
    await add_event((500, EASTBOUND_Y + 8), type=EventType.HAZARD, heading_deg=WEST)

    route = await fetch_best_route(client, HIGHWAY_START, HIGHWAY_END)

    assert route["event_ids"] == []
