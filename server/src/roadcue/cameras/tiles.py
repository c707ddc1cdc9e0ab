"""Derivation of the served cameras and the tile bodies from the source tables."""

from collections.abc import Sequence

from sqlalchemy import delete, func, insert, select
from sqlalchemy.dialects.postgresql import insert as upsert
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.cameras.deduplication import merge_duplicate_cameras, remove_duplicate_sections
from roadcue.cameras.models import ServedCamera, SourceCamera, SourceSection, StoredTile
from roadcue.cameras.schemas import Camera, CameraTile, Section
from roadcue.cameras.tile_encoding import create_empty_tile, encode_tile, get_content_digest
from roadcue.cameras.tile_grid import get_tile_name
from roadcue.database import acquire_transaction_lock
from roadcue.roads.approaches import ApproachTarget, build_approach_map


async def lock_camera_tables(session: AsyncSession) -> None:
    """Serialize the writers of the camera tables until the transaction ends. Reads continue."""
    await acquire_transaction_lock(session, "cameras")


async def rebuild_tiles(session: AsyncSession, *, is_map_changed: bool) -> int:
    """Bring the tiles up to date, and return how many got a new version.

    Approaches are recomputed only for tiles whose cameras changed, unless `is_map_changed`.
    """
    await lock_camera_tables(session)
    contents = await load_tile_contents(session)
    digest_rows = await session.execute(select(StoredTile.tile, StoredTile.input_digest))
    stored_digests = {row.tile: row.input_digest for row in digest_rows}
    emptied_tiles = list(stored_digests.keys() - contents.keys())
    changed_contents = [
        content
        for tile, content in contents.items()
        if stored_digests.get(tile) != get_content_digest(content)
    ]

    await replace_served_cameras(session, changed_contents, emptied_tiles)
    await session.execute(delete(StoredTile).where(StoredTile.tile == func.any(emptied_tiles)))
    changed_tile_count = len(emptied_tiles)
    for content in contents.values() if is_map_changed else changed_contents:
        changed_tile_count += await store_tile(session, content)
    return changed_tile_count


async def load_tile_contents(session: AsyncSession) -> dict[str, CameraTile]:
    """Return each non-empty tile by name, without its version and approaches."""
    camera_rows = await session.execute(select(SourceCamera.__table__))
    cameras = merge_duplicate_cameras([Camera.model_validate(row) for row in camera_rows])
    sections = remove_duplicate_sections(list(await session.scalars(select(SourceSection))))
    contents: dict[str, CameraTile] = {}

    def get_content(tile: str) -> CameraTile:
        if tile not in contents:
            contents[tile] = create_empty_tile(tile)
        return contents[tile]

    for camera in sorted(cameras, key=lambda camera: camera.id):
        get_content(get_tile_name(camera.lat, camera.lon)).cameras.append(camera)
    for section in sorted(sections, key=lambda section: section.id):
        for tile in {get_tile_name(lat, lon) for lat, lon in section.polyline}:
            get_content(tile).sections.append(Section.model_validate(section))
    return contents


async def replace_served_cameras(
    session: AsyncSession, changed_contents: Sequence[CameraTile], emptied_tiles: Sequence[str]
) -> None:
    tiles = [*emptied_tiles, *(content.tile for content in changed_contents)]
    await session.execute(delete(ServedCamera).where(ServedCamera.tile == func.any(tiles)))
    rows = [
        {**camera.model_dump(), "tile": content.tile}
        for content in changed_contents
        for camera in content.cameras
    ]
    if rows:
        await session.execute(insert(ServedCamera).execution_options(render_nulls=True), rows)


async def store_tile(session: AsyncSession, content: CameraTile) -> bool:
    """Add the approaches to `content` and store it. Return whether its version changed."""
    targets = [
        ApproachTarget(camera.id, camera.lat, camera.lon, camera.heading_deg)
        for camera in content.cameras
    ]
    approaches = await build_approach_map(session, targets) if targets else None
    encoded_tile = encode_tile(content.model_copy(update={"approaches": approaches}))
    statement = upsert(StoredTile).values(
        tile=content.tile,
        version=encoded_tile.version,
        input_digest=get_content_digest(content),
        gzip_body=encoded_tile.gzip_body,
    )
    written_tile = await session.scalar(
        statement.on_conflict_do_update(
            index_elements=[StoredTile.tile],
            set_=dict(statement.excluded),
            where=StoredTile.version != statement.excluded.version,
        ).returning(StoredTile.tile)
    )
    return written_tile is not None
