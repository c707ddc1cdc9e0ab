"""Database queries for the closures, cameras and events that concern a route."""

import math
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

import shapely
from sqlalchemy import ColumnElement, LargeBinary, and_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.cameras.models import ServedCamera
from roadcue.events.enums import EventDirection, EventType
from roadcue.events.models import Event
from roadcue.events.queries import is_active_at, is_within
from roadcue.events.rules import get_traffic_heading_deg
from roadcue.geo import METERS_PER_DEGREE, get_distance_m
from roadcue.routing.graph import MAX_SNAP_DISTANCE_M, DirectedPoint
from roadcue.routing.route_line import RouteLine, Target
from roadcue.routing.schemas import RouteRequest

MIN_DETOUR_RADIUS_M = 50_000
CORRIDOR_TOLERANCE_M = 20
CORRIDOR_RADIUS_M = MAX_SNAP_DISTANCE_M + CORRIDOR_TOLERANCE_M
# PostGIS joins vertices by great circles, which stay within 1 m of the road at this length.
MAX_CORRIDOR_SEGMENT_DEG = 0.03

CORRIDOR = bindparam("corridor", type_=LargeBinary)


def is_in_corridor(model: type[ServedCamera] | type[Event]) -> ColumnElement[bool]:
    # As a subquery, the polygon is parsed once and not for each row.
    polygon = select(func.ST_GeomFromWKB(CORRIDOR)).scalar_subquery()
    # A point-in-polygon test in degrees is many times faster than a distance on the sphere.
    return and_(
        model.location.bool_op("&&")(func.ST_GeogFromWKB(CORRIDOR)),
        func.ST_Intersects(polygon, func.ST_Point(model.lon, model.lat)),
    )


# Building a statement takes longer than running it, so these are built once.
ACTIVE_EVENTS = select(Event.id, Event.lat, Event.lon, Event.direction, Event.heading_deg).where(
    is_active_at(bindparam("now"))
)
CONFIRMED_CLOSURES = ACTIVE_EVENTS.where(
    Event.type == EventType.CLOSURE,
    Event.confirms > Event.refutes,
    is_within(
        func.ST_GeogFromWKB(bindparam("endpoints", type_=LargeBinary)), bindparam("radius_m")
    ),
)
CORRIDOR_EVENTS = ACTIVE_EVENTS.where(is_in_corridor(Event))
CORRIDOR_CAMERAS = select(
    ServedCamera.id, ServedCamera.lat, ServedCamera.lon, ServedCamera.heading_deg
).where(is_in_corridor(ServedCamera))


async def list_confirmed_closures(
    session: AsyncSession, route_request: RouteRequest, now: datetime
) -> list[DirectedPoint]:
    """Return the closures that a route or its detours can meet, nearest to the origin first."""
    origin, destination = route_request.origin, route_request.destination
    endpoints = shapely.MultiPoint([(origin.lon, origin.lat), (destination.lon, destination.lat)])
    radius_m = MIN_DETOUR_RADIUS_M + route_request.span_m
    rows = await session.execute(
        CONFIRMED_CLOSURES, {"endpoints": endpoints.wkb, "radius_m": radius_m, "now": now}
    )
    points = [target.point for row in rows for target in create_event_targets(*row)]
    return sorted(points, key=lambda point: get_distance_m(origin.lat, origin.lon, *point[:2]))


def create_corridor(lines: Sequence[RouteLine]) -> bytes:
    """Return, as WKB, a polygon that contains every target of `lines`."""
    geometry = shapely.MultiLineString([line.geometry for line in lines])
    tolerance_deg = CORRIDOR_TOLERANCE_M / METERS_PER_DEGREE
    # A route of zero length is an invalid line, which becomes a point.
    centerline = shapely.make_valid(geometry.simplify(tolerance_deg, preserve_topology=False))
    _, min_lat, _, max_lat = centerline.bounds
    lon_scale = math.cos(math.radians(max(-min_lat, max_lat)))
    corridor = centerline.buffer(CORRIDOR_RADIUS_M / METERS_PER_DEGREE / lon_scale, quad_segs=2)
    return corridor.segmentize(MAX_CORRIDOR_SEGMENT_DEG).wkb


async def list_camera_targets(session: AsyncSession, corridor: bytes) -> list[Target]:
    rows = await session.execute(CORRIDOR_CAMERAS, {"corridor": corridor})
    return [Target(row.id, DirectedPoint(row.lat, row.lon, row.heading_deg)) for row in rows]


async def list_event_targets(session: AsyncSession, corridor: bytes, now: datetime) -> list[Target]:
    rows = await session.execute(CORRIDOR_EVENTS, {"corridor": corridor, "now": now})
    return [target for row in rows for target in create_event_targets(*row)]


def create_event_targets(
    event_id: UUID, lat: float, lon: float, direction: EventDirection, heading_deg: float | None
) -> list[Target]:
    """Split a two-way event along the reporter's course, to reach both carriageways of a road."""
    headings_deg = [get_traffic_heading_deg(direction, heading_deg)]
    if direction is EventDirection.BOTH and heading_deg is not None:
        headings_deg = [heading_deg, (heading_deg + 180) % 360]
    return [Target(str(event_id), DirectedPoint(lat, lon, item)) for item in headings_deg]
