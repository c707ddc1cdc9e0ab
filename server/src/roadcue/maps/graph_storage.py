"""Transfer of the routing graph into the database, and from there to each host's disk."""

import asyncio
import fcntl
import os
import uuid
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.database import SessionFactory
from roadcue.errors import ApiError, ErrorCode
from roadcue.maps.models import GraphChunk

CHUNK_SIZE_BYTES = 4 * 1024 * 1024


async def upload_graph(session: AsyncSession, map_id: uuid.UUID, archive_path: Path) -> None:
    with archive_path.open("rb") as archive:
        for chunk_index, content in enumerate(iter(lambda: archive.read(CHUNK_SIZE_BYTES), b"")):
            await session.execute(
                insert(GraphChunk).values(map_id=map_id, chunk_index=chunk_index, content=content)
            )


@asynccontextmanager
async def lock_cached_graph(
    session_factory: SessionFactory, map_id: uuid.UUID, cache_directory: Path
) -> AsyncIterator[Path]:
    """Yield the path of the map's archive, which no other worker removes until the block ends."""
    await asyncio.to_thread(cache_directory.mkdir, parents=True, exist_ok=True)
    archive_path = cache_directory / f"{map_id}.tar"
    with (cache_directory / "lock").open("w") as lock_file:
        await asyncio.to_thread(fcntl.flock, lock_file, fcntl.LOCK_EX)
        if not archive_path.exists():
            download_path = cache_directory / "download"
            await download_graph(session_factory, map_id, download_path)
            await asyncio.to_thread(replace_archives, download_path, archive_path)
        yield archive_path


async def download_graph(session_factory: SessionFactory, map_id: uuid.UUID, path: Path) -> None:
    # One statement reads one snapshot, so a concurrent import yields every chunk or none.
    statement = (
        select(GraphChunk.content)
        .where(GraphChunk.map_id == map_id)
        .order_by(GraphChunk.chunk_index)
        .execution_options(yield_per=1)
    )
    with path.open("wb") as file:
        async with session_factory() as session:
            async for content in await session.stream_scalars(statement):
                await asyncio.to_thread(file.write, content)
        if file.tell() == 0:
            raise ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "The map was just replaced; retry")
        file.flush()
        await asyncio.to_thread(os.fsync, file)


def replace_archives(download_path: Path, archive_path: Path) -> None:
    """Remove the older archives. A worker that has one memory-mapped can still read it."""
    for old_archive_path in archive_path.parent.glob("*.tar"):
        old_archive_path.unlink()
    download_path.rename(archive_path)
