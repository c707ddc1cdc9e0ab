"""Camera operations other than imports."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.cameras.models import CameraSource, SourceCamera, SourceSection
from roadcue.cameras.schemas import CameraKind
from roadcue.cameras.tiles import lock_camera_tables, rebuild_tiles
from roadcue.errors import CommandError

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


async def remove_reported_camera(session: AsyncSession, camera_id: str) -> None:
    await lock_camera_tables(session)
    camera = await session.get(SourceCamera, camera_id)
    if camera is None or camera.source != REPORTED_SOURCE_NAME:
        raise CommandError(f"no camera of source {REPORTED_SOURCE_NAME!r} has the id {camera_id!r}")
    await session.delete(camera)
    await session.flush()
    await rebuild_tiles(session, is_map_changed=False)


async def remove_source(session: AsyncSession, source_name: str) -> None:
    await lock_camera_tables(session)
    source = await session.get(CameraSource, source_name)
    if source is None:
        raise CommandError(f"no imported source has the name {source_name!r}")
    await session.delete(source)
    for model in (SourceCamera, SourceSection):
        await session.execute(delete(model).where(model.source == source_name))
    await rebuild_tiles(session, is_map_changed=False)


async def list_sources(session: AsyncSession) -> list[tuple[str, int, datetime | None]]:
    """Return each source's name, camera count and time of the last import."""
    rows = await session.execute(
        select(SourceCamera.source, func.count(), func.max(CameraSource.imported_at))
        .outerjoin(CameraSource, CameraSource.name == SourceCamera.source)
        .group_by(SourceCamera.source)
        .order_by(SourceCamera.source)
    )
    return [(name, camera_count, imported_at) for name, camera_count, imported_at in rows]
