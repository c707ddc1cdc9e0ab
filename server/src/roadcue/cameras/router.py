"""The camera tile endpoint."""

import gzip
from typing import Annotated

from fastapi import APIRouter, Header, Query, Request, Response

from roadcue.cameras.models import StoredTile
from roadcue.cameras.schemas import CameraTile
from roadcue.cameras.tile_encoding import EncodedTile, create_empty_tile, encode_tile
from roadcue.cameras.tile_grid import TILE_PATTERN, normalize_tile_name
from roadcue.dependencies import RequestSession

router = APIRouter(tags=["cameras"])


@router.get(
    "/cameras",
    response_model=CameraTile,
    responses={304: {"description": "The tile still has the version in `If-None-Match`."}},
)
async def get_camera_tile(
    request: Request,
    session: RequestSession,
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
    tile = normalize_tile_name(tile)
    stored = await session.get(StoredTile, tile)
    encoded_tile = (
        EncodedTile(stored.version, stored.gzip_body)
        if stored
        else encode_tile(create_empty_tile(tile))
    )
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
