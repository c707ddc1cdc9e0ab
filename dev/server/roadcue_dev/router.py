"""The routes that only the dev entry has."""

from fastapi import APIRouter, Request, Response
from pydantic import BaseModel
from sqlalchemy import select

from roadcue.dependencies import RequestSession, RequestTime
from roadcue.events.models import Event
from roadcue.events.moderation import remove_event
from roadcue.events.queries import is_active_at
from roadcue.geo import Position
from roadcue_dev.basemap.countries import build_country_geojson
from roadcue_dev.basemap.queries import find_main_road_positions, render_tile
from roadcue_dev.mail_sink import Mail, MailSink

MAIN_ROAD_POSITION_COUNT = 30

router = APIRouter(prefix="/dev", include_in_schema=False)


class LoadedMap(BaseModel):
    digest: str
    main_road_positions: list[Position]
    """The first one is the center of the map."""


@router.get("/map")
async def get_loaded_map(request: Request, session: RequestSession) -> LoadedMap:
    positions = await find_main_road_positions(session, MAIN_ROAD_POSITION_COUNT)
    return LoadedMap(digest=request.app.state.map_digest, main_road_positions=positions)


@router.get("/tiles/{zoom}/{x}/{y}")
async def get_tile(zoom: int, x: int, y: int, session: RequestSession) -> Response:
    tile = await render_tile(session, zoom, x, y)
    return Response(tile, media_type="application/vnd.mapbox-vector-tile")


@router.get("/countries")
def get_countries() -> Response:
    return Response(build_country_geojson(), media_type="application/geo+json")


@router.get("/mails")
async def list_mails(request: Request) -> list[Mail]:
    mail_sink: MailSink = request.app.state.mail_sink
    return list(mail_sink.mails)


@router.delete("/events", status_code=204)
async def remove_all_events(session: RequestSession, now: RequestTime) -> None:
    for event_id in await session.scalars(select(Event.id).where(is_active_at(now))):
        await remove_event(session, event_id, now)
