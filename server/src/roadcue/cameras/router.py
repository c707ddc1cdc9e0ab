"""The camera tile endpoint."""

import gzip
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, FastAPI, Header, Query, Request, Response

from roadcue.cameras.schemas import CameraTile
from roadcue.cameras.tile_cache import TileCache
from roadcue.cameras.tile_grid import TILE_PATTERN, normalize_tile_name


@asynccontextmanager
async def manage_tile_cache(app: FastAPI) -> AsyncIterator[None]:
    app.state.tile_cache = TileCache(app.state.session_factory)
    yield


router = APIRouter(tags=["cameras"], lifespan=manage_tile_cache)


@router.get(
    "/cameras",
    response_model=CameraTile,
    responses={304: {"description": "The tile still has the version in `If-None-Match`."}},
)
async def get_camera_tile(
    request: Request,
    tile: Annotated[
        str,
        Query(
            pattern=TILE_PATTERN,
            description="South-west corner of a 0.5° tile.",
            examples=["55.5,37.5"],
        ),
    ],
    if_none_match: Annotated[str, Header(description='The cached version, as `"<version>"`.')] = "",
) -> Response:
    """Return the cameras and average-speed sections of one tile."""
    cache: TileCache = request.app.state.tile_cache
    encoded_tile = await cache.get_tile(normalize_tile_name(tile))
    entity_tag = f'"{encoded_tile.version}"'
    headers = {"ETag": entity_tag, "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
    if entity_tag in if_none_match:
        return Response(status_code=304, headers=headers)
    body = encoded_tile.gzip_body
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers["Content-Encoding"] = "gzip"
    else:
        body = gzip.decompress(body)
    return Response(body, headers=headers, media_type="application/json")
