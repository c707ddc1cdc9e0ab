"""Route planning."""

from collections.abc import Sequence
from datetime import datetime

from roadcue.database import SessionFactory
from roadcue.maps.service import require_map_id
from roadcue.routing.graph import DirectedPoint, RoutingGraph, ValhallaJson
from roadcue.routing.graph_runner import GraphRunner
from roadcue.routing.queries import (
    create_corridor,
    list_camera_targets,
    list_confirmed_closures,
    list_event_targets,
)
from roadcue.routing.route_line import RouteLine, Target
from roadcue.routing.schemas import Route, RouteRequest
from roadcue.routing.snapping import select_camera_roads, select_closest_roads
from roadcue.routing.steps import create_step
from roadcue.routing.trips import search_trips

SHORT_TRIP_SPAN_M = 3_000
# Independent reads need no transaction, which would double the round trips.
AUTOCOMMIT_OPTIONS = {"isolation_level": "AUTOCOMMIT"}


async def plan_routes(
    session_factory: SessionFactory, runner: GraphRunner, route_request: RouteRequest, now: datetime
) -> list[Route]:
    """Plan routes, holding no database connection while waiting for a routing thread."""
    async with session_factory(execution_options=AUTOCOMMIT_OPTIONS) as session:
        map_id = await require_map_id(session)
        closures = await list_confirmed_closures(session, route_request, now)
    graph = await runner.get_graph(map_id)
    trips, lines = await runner.run_in_thread(search_lines, graph, route_request, closures)
    corridor = await runner.run_in_thread(create_corridor, lines)

    async with session_factory(execution_options=AUTOCOMMIT_OPTIONS) as session:
        cameras = await list_camera_targets(session, corridor)
        events = await list_event_targets(session, corridor, now)
    return await runner.run_in_thread(
        lambda: [
            create_route(graph, route_request, trip, line, cameras, events)
            for trip, line in zip(trips, lines, strict=True)
        ]
    )


def search_lines(
    graph: RoutingGraph, route_request: RouteRequest, closures: Sequence[DirectedPoint]
) -> tuple[list[ValhallaJson], list[RouteLine]]:
    # Valhalla closes a whole road between two junctions, even for a trip that starts and ends on
    # it before the closure. A short trip therefore gets closures only once it is seen to meet one.
    if closures and route_request.span_m < SHORT_TRIP_SPAN_M:
        trips, lines = search_lines(graph, route_request, closures=())
        targets = [Target("closure", closure) for closure in closures]
        if not any(line.locate_targets(graph, targets, select_closest_roads) for line in lines):
            return trips, lines
    trips = search_trips(graph, route_request, closures)
    return trips, [RouteLine(trip["legs"][0]["shape"]) for trip in trips]


def create_route(
    graph: RoutingGraph,
    route_request: RouteRequest,
    trip: ValhallaJson,
    line: RouteLine,
    cameras: Sequence[Target],
    events: Sequence[Target],
) -> Route:
    camera_distances_by_id = line.locate_targets(graph, cameras, select_camera_roads)
    return Route(
        origin=route_request.origin,
        destination=route_request.destination,
        polyline=line.polyline,
        distance_m=round(trip["summary"]["length"] * 1000),
        duration_s=round(trip["summary"]["time"]),
        camera_ids=list(camera_distances_by_id),
        camera_distances_m=list(camera_distances_by_id.values()),
        event_ids=list(line.locate_targets(graph, events, select_closest_roads)),
        steps=[create_step(maneuver) for maneuver in trip["legs"][0]["maneuvers"]],
    )
