"""Camera operations that other domains call."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.cameras.models import SourceCamera
from roadcue.cameras.schemas import CameraKind
from roadcue.cameras.tiles import lock_camera_tables, rebuild_tiles

REPORTED_SOURCE_NAME = "drivers"


async def add_reported_camera(
    session: AsyncSession,
    event_id: UUID,
    lat: float,
    lon: float,
    heading_deg: float | None,
    now: datetime,
) -> str:
    """Serve an approved `fixed_camera` event as a camera, and return the camera's id."""
    await lock_camera_tables(session)
    camera = await session.merge(
        SourceCamera(
            id=f"{REPORTED_SOURCE_NAME}:{event_id}",
            source=REPORTED_SOURCE_NAME,
            lat=lat,
            lon=lon,
            kind=CameraKind.FIXED,
            heading_deg=heading_deg,
            speed_limit_kmh=None,
            updated_at=now,
        )
    )
    await session.flush()
    await rebuild_tiles(session, is_map_changed=False)
    return camera.id
