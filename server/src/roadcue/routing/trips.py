"""The route search itself: Valhalla's request, and the meaning of its errors."""

from collections.abc import Sequence

from valhalla import ValhallaError

from roadcue.errors import ApiError, ErrorCode
from roadcue.routing.graph import (
    MAX_CLOSED_DIRECTION_COUNT,
    MAX_ENDPOINT_DISTANCE_M,
    MAX_HEADING_DIFFERENCE_DEG,
    MAX_ROUTE_SPAN_M,
    DirectedPoint,
    RoadPoint,
    RoutingGraph,
    ValhallaJson,
)
from roadcue.routing.schemas import RouteRequest
from roadcue.routing.snapping import select_closest_roads

MAX_ALTERNATIVE_COUNT = 2
LOCALE_BY_LANGUAGE = {"en": "en-US", "ru": "ru-RU"}
NO_ROUTE_MESSAGE_BY_VALHALLA_CODE = {
    154: f"origin and destination are over {MAX_ROUTE_SPAN_M // 1000} km apart",
    170: "origin and destination are in unconnected regions of the map",
    171: "origin or destination is near no road that is open to cars",
    442: "No open road connects origin and destination",
}


def search_trips(
    graph: RoutingGraph, route_request: RouteRequest, closures: Sequence[DirectedPoint]
) -> list[ValhallaJson]:
    """Return the best trips around `closures`, which are ordered by priority."""
    closed_points = [
        point for closure in closures for point in graph.snap_point(closure, select_closest_roads)
    ]
    request = {
        "locations": [locate_origin(graph, route_request), route_request.destination.model_dump()],
        "exclude_locations": [
            # Valhalla otherwise also closes the nearest well-connected road, however far away.
            create_directed_location(point) | {"minimum_reachability": 0}
            for point in closed_points[:MAX_CLOSED_DIRECTION_COUNT]
        ],
        "alternates": MAX_ALTERNATIVE_COUNT,
        "language": LOCALE_BY_LANGUAGE[route_request.language],
        "turn_lanes": True,
    }
    try:
        return graph.find_trips(request)
    except ValhallaError as error:
        # pyvalhalla documents `code`, but leaves it out of its type stub.
        message = NO_ROUTE_MESSAGE_BY_VALHALLA_CODE.get(error.code)  # type: ignore[attr-defined]
        if message is None:
            raise
        validate_endpoints(graph, route_request)
        raise ApiError(422, ErrorCode.NO_ROUTE, message) from error


def locate_origin(graph: RoutingGraph, route_request: RouteRequest) -> ValhallaJson:
    """Start a moving car on the nearest road in its direction, even if another road is nearer."""
    origin = route_request.origin
    if route_request.heading_deg is not None:
        point = DirectedPoint(origin.lat, origin.lon, route_request.heading_deg)
        if road_points := graph.find_road_points(point):
            return create_directed_location(min(road_points, key=lambda item: item.distance_m))
    return origin.model_dump()


def create_directed_location(road_point: RoadPoint) -> ValhallaJson:
    return {
        "lat": road_point.lat,
        "lon": road_point.lon,
        "heading": round(road_point.heading_deg),
        "heading_tolerance": MAX_HEADING_DIFFERENCE_DEG,
        # Without a radius, a road that crosses above or below can be the only one considered.
        "radius": 1,
        "node_snap_tolerance": 0,
    }


def validate_endpoints(graph: RoutingGraph, route_request: RouteRequest) -> None:
    endpoints = {"origin": route_request.origin, "destination": route_request.destination}
    for name, position in endpoints.items():
        if not graph.is_near_road(position):
            raise ApiError(
                422,
                ErrorCode.OUTSIDE_MAP,
                f"{name} is over {MAX_ENDPOINT_DISTANCE_M} m from every road of the map",
            )
