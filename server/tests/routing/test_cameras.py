import pytest

from tests.routing.road_network import (
    EAST,
    EASTBOUND_Y,
    FRONTAGE_Y,
    HIGHWAY_END,
    HIGHWAY_START,
    MAIN_END,
    MAIN_START,
    SIDE_END,
    WEST,
    WESTBOUND_Y,
    fetch_best_route,
    network,
)
from tests.support.cameras import import_cameras

MAIN_ROUTE = (MAIN_START, MAIN_END)
HIGHWAY_ROUTE = (HIGHWAY_START, HIGHWAY_END)


def create_camera(camera_id, point, heading_deg=None):
    return {"id": camera_id, "heading_deg": heading_deg, **network.get_position(point)}


@pytest.mark.parametrize(
    ("endpoints", "point", "heading_deg"),
    [
        pytest.param(MAIN_ROUTE, (700, 0), EAST, id="in the route's direction"),
        pytest.param(MAIN_ROUTE, (700, 0), None, id="for any direction"),
        pytest.param(MAIN_ROUTE, (1000, 0), EAST, id="at a junction"),
        pytest.param(MAIN_ROUTE, (700, -12), EAST, id="12 m to the right"),
        pytest.param(MAIN_ROUTE, (700, 12), None, id="12 m to the left"),
        pytest.param(MAIN_ROUTE, (2501, -12), None, id="at the roadside next to a driveway"),
        pytest.param(HIGHWAY_ROUTE, (1500, EASTBOUND_Y - 12), EAST, id="by a frontage road"),
        pytest.param(HIGHWAY_ROUTE, (500, EASTBOUND_Y + 10), None, id="in the median"),
        pytest.param(HIGHWAY_ROUTE, (500, WESTBOUND_Y - 3), EAST, id="mapped on the wrong side"),
    ],
)
async def test_camera_is_listed(client, session_factory, endpoints, point, heading_deg):
    await import_cameras(session_factory, [create_camera("a", point, heading_deg)])

    route = await fetch_best_route(client, *endpoints)

    assert route["camera_ids"] == ["test:a"]


@pytest.mark.parametrize(
    ("endpoints", "point", "heading_deg"),
    [
        pytest.param(MAIN_ROUTE, (700, 0), WEST, id="for oncoming traffic"),
        pytest.param(MAIN_ROUTE, (90, 0), EAST, id="10 m behind the origin"),
        pytest.param(MAIN_ROUTE, (2000, -15), None, id="15 m into a side street"),
        pytest.param(MAIN_ROUTE, (500, 8), None, id="on a bridge above"),
        pytest.param(HIGHWAY_ROUTE, (500, WESTBOUND_Y), None, id="on the opposite carriageway"),
        pytest.param(HIGHWAY_ROUTE, (1500, FRONTAGE_Y), EAST, id="on the frontage road"),
    ],
)
async def test_camera_is_not_listed(client, session_factory, endpoints, point, heading_deg):
    await import_cameras(session_factory, [create_camera("a", point, heading_deg)])

    route = await fetch_best_route(client, *endpoints)

    assert route["camera_ids"] == []


async def test_g1_camera_200_m_past_the_turn_is_not_listed(client, session_factory):
    await import_cameras(session_factory, [create_camera("a", (2200, 0), EAST)])

    route = await fetch_best_route(client, MAIN_START, SIDE_END)

    assert route["camera_ids"] == []


async def test_cameras_are_in_driving_order_with_their_distances(client, session_factory):
    cameras = [create_camera("a", (700, 0)), create_camera("b", (2300, 12))]
    await import_cameras(session_factory, cameras)

    route = await fetch_best_route(client, MAIN_END, MAIN_START)

    assert route["camera_ids"] == ["test:b", "test:a"]
    assert route["camera_distances_m"] == pytest.approx([600, 2200], abs=5)


async def test_camera_passed_twice_is_listed_once(client, session_factory):
    await import_cameras(session_factory, [create_camera("a", (200, 0))])

    route = await fetch_best_route(client, (400, 0), MAIN_END, heading_deg=WEST)

    assert route["camera_ids"] == ["test:a"]
