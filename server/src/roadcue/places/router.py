"""The place search endpoint."""

from typing import Annotated

from fastapi import APIRouter, Query

from roadcue.errors import ApiError, ErrorCode
from roadcue.geo import Latitude, Longitude
from roadcue.places.schemas import MAX_QUERY_LENGTH, PlaceList

router = APIRouter(tags=["places"])


@router.get("/places")
async def list_places(
    q: Annotated[str, Query(min_length=1, max_length=MAX_QUERY_LENGTH)],
    lat: Latitude | None = None,
    lon: Longitude | None = None,
) -> PlaceList:
    """Search places by text, best first. With `lat` and `lon`, nearer places rank higher."""
    raise ApiError(503, ErrorCode.NO_MAP, "No map is imported")
