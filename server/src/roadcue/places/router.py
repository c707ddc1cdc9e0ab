"""The place search endpoint."""

from typing import Annotated

from fastapi import APIRouter, Query

from roadcue.dependencies import RequestSession
from roadcue.geo import Latitude, Longitude, Position
from roadcue.places.schemas import MAX_QUERY_LENGTH, PlaceList
from roadcue.places.service import search_places

router = APIRouter(tags=["places"])


@router.get("/places")
async def list_places(
    session: RequestSession,
    q: Annotated[str, Query(min_length=1, max_length=MAX_QUERY_LENGTH)],
    lat: Latitude | None = None,
    lon: Longitude | None = None,
) -> PlaceList:
    """Search places by text, best first. With `lat` and `lon`, nearer places rank higher."""
    position = None if lat is None or lon is None else Position(lat=lat, lon=lon)
    return PlaceList(places=await search_places(session, q, position))
