"""Lookup of the map being served."""

import uuid

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.errors import ApiError, ErrorCode
from roadcue.maps.models import ImportedMap


async def require_map_id(session: AsyncSession) -> uuid.UUID:
    map_id = await session.scalar(select(ImportedMap.id))
    if map_id is None:
        raise ApiError(503, ErrorCode.NO_MAP, "No map is imported; run `roadcue import-map`")
    return map_id
