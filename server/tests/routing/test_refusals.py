import asyncio
import threading

import pytest
from sqlalchemy import delete

from roadcue.maps.models import ImportedMap
from roadcue.routing import graph_runner
from roadcue.routing.graph import RoutingGraph
from tests.routing.road_network import HIGHWAY_START, MAIN_END, MAIN_START, post_route_request
from tests.support.servers import wait_until


def get_refusal(response):
    return response.status_code, response.json()["code"]


@pytest.fixture
async def blocked_request(client, monkeypatch):
    """Keep one route request inside Valhalla's thread for the duration of the test."""
    started, released = threading.Event(), threading.Event()
    find_trips = RoutingGraph.find_trips

    def find_trips_after_release(graph, request):
        started.set()
        released.wait()
        return find_trips(graph, request)

    monkeypatch.setattr(RoutingGraph, "find_trips", find_trips_after_release)
    task = asyncio.create_task(post_route_request(client, MAIN_START, MAIN_END))
    await asyncio.to_thread(started.wait, 10)
    yield task
    released.set()
    await task


async def test_no_map_is_its_own_error(client, session_factory):
    async with session_factory.begin() as session:
        await session.execute(delete(ImportedMap))

    response = await post_route_request(client, MAIN_START, MAIN_END)

    assert get_refusal(response) == (503, "no_map")


@pytest.mark.parametrize(
    ("origin", "destination"),
    [(MAIN_START, (0, 4_000)), ((0, 300_000), MAIN_END), (MAIN_START, (0, -9_000_000))],
)
async def test_endpoint_far_from_every_road_is_outside_the_map(client, origin, destination):
    response = await post_route_request(client, origin, destination)

    assert get_refusal(response) == (422, "outside_map")


async def test_unconnected_roads_have_no_route(client):
    response = await post_route_request(client, MAIN_START, HIGHWAY_START)

    assert get_refusal(response) == (422, "no_route")


async def test_graph_keeps_loading_after_a_request_stops_waiting(client, monkeypatch):
    monkeypatch.setattr(graph_runner, "MAX_LOAD_WAIT_S", 0)

    async def is_route_planned():
        return (await post_route_request(client, MAIN_START, MAIN_END)).is_success

    response = await post_route_request(client, MAIN_START, MAIN_END)

    assert get_refusal(response) == (503, "service_unavailable")
    assert await wait_until(is_route_planned)


async def test_other_requests_are_served_during_a_route_search(client, blocked_request):
    response = await client.get("/health")

    assert (response.status_code, blocked_request.done()) == (200, False)


@pytest.mark.usefixtures("blocked_request")
async def test_requests_over_the_concurrency_limit_are_told_to_retry(client, monkeypatch):
    monkeypatch.setattr(graph_runner, "MAX_CONCURRENT_REQUEST_COUNT", 1)

    response = await post_route_request(client, MAIN_START, MAIN_END)

    assert (response.status_code, response.headers["Retry-After"]) == (503, "1")
