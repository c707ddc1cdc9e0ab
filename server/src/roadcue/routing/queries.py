"""Database queries for the closures, cameras and events that concern a route."""

import math
from collections.abc import Sequence
from datetime import datetime

import shapely
from shapely.geometry.base import BaseGeometry
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.cameras.models import ServedCamera
from roadcue.events.enums import EventType
from roadcue.events.models import Event
from roadcue.events.queries import find_active_events_near
from roadcue.geo import METERS_PER_DEGREE, get_distance_m
from roadcue.routing.graph import MAX_SNAP_DISTANCE_M, DirectedPoint
from roadcue.routing.route_line import RouteLine, Target
from roadcue.routing.schemas import RouteRequest

MIN_DETOUR_RADIUS_M = 50_000
CORRIDOR_TOLERANCE_M = 20
CORRIDOR_RADIUS_M = MAX_SNAP_DISTANCE_M + CORRIDOR_TOLERANCE_M
# PostGIS joins vertices by great circles, which stay within 1 m of the road at this length.
MAX_CORRIDOR_SEGMENT_DEG = 0.03


async def list_confirmed_closures(
    session: AsyncSession, route_request: RouteRequest, now: datetime
) -> list[DirectedPoint]:
    """Return the closures that a route or its detours can meet, nearest to the origin first."""
    origin, destination = route_request.origin, route_request.destination
    endpoints = shapely.MultiPoint([(origin.lon, origin.lat), (destination.lon, destination.lat)])
    radius_m = MIN_DETOUR_RADIUS_M + route_request.span_m
    closures = await find_active_events_near(
        session, endpoints, radius_m, now, event_type=EventType.CLOSURE
    )
    points = [
        point
        for closure in closures
        if closure.confirms > closure.refutes
        for point in get_directed_points(closure)
    ]
    return sorted(points, key=lambda point: get_distance_m(origin.lat, origin.lon, *point[:2]))


def create_corridor(lines: Sequence[RouteLine]) -> BaseGeometry:
    """Return a light geometry that is within `CORRIDOR_RADIUS_M` of every target of `lines`."""
    geometry = shapely.MultiLineString([line.geometry for line in lines])
    tolerance_deg = CORRIDOR_TOLERANCE_M / METERS_PER_DEGREE
    simplified = geometry.simplify(tolerance_deg, preserve_topology=False)
    # A route of zero length is an invalid line, which becomes a point.
    return shapely.make_valid(simplified).segmentize(MAX_CORRIDOR_SEGMENT_DEG)


async def list_camera_targets(session: AsyncSession, corridor: BaseGeometry) -> list[Target]:
    # A point-in-polygon test in degrees is many times faster than a distance on the sphere.
    _, min_lat, _, max_lat = corridor.bounds
    lon_scale = math.cos(math.radians(max(-min_lat, max_lat)))
    area = corridor.buffer(CORRIDOR_RADIUS_M / METERS_PER_DEGREE / lon_scale, quad_segs=2)
    point = func.ST_Point(ServedCamera.lon, ServedCamera.lat)
    rows = await session.execute(
        select(ServedCamera.id, ServedCamera.lat, ServedCamera.lon, ServedCamera.heading_deg).where(
            ServedCamera.location.bool_op("&&")(func.ST_GeogFromWKB(area.wkb)),
            func.ST_Intersects(func.ST_GeomFromWKB(area.wkb), point),
        )
    )
    return [Target(row.id, DirectedPoint(row.lat, row.lon, row.heading_deg)) for row in rows]


async def list_event_targets(
    session: AsyncSession, corridor: BaseGeometry, now: datetime
) -> list[Target]:
    events = await find_active_events_near(session, corridor, CORRIDOR_RADIUS_M, now)
    return [
        Target(str(event.id), point) for event in events for point in get_directed_points(event)
    ]


def get_directed_points(event: Event) -> list[DirectedPoint]:
    """Split a two-way event along the reporter's course, to reach both carriageways of a road."""
    if event.traffic_heading_deg is None and event.heading_deg is not None:
        headings_deg = (event.heading_deg, (event.heading_deg + 180) % 360)
        return [DirectedPoint(event.lat, event.lon, heading_deg) for heading_deg in headings_deg]
    return [DirectedPoint(event.lat, event.lon, event.traffic_heading_deg)]
