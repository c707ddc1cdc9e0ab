import asyncio
import os

from sqlalchemy import text

from tests.support.cameras import create_cameras, fetch_tile, import_cameras, write_camera_csv
from tests.support.databases import wait_for_lock_waiter
from tests.support.servers import ROADCUE_COMMAND


async def test_killed_import_leaves_the_old_data_whole(
    session_factory, client, database_url, tmp_path
):
    await import_cameras(session_factory, create_cameras(3))
    old_tile = await fetch_tile(client)
    path = write_camera_csv(tmp_path / "new.csv", create_cameras(5, speed_limit_kmh=60))

    # The lock stops the import at its last step, after it has written the cameras.
    async with session_factory.begin() as session:
        await session.execute(text("LOCK camera_tiles IN SHARE MODE"))
        process = await asyncio.create_subprocess_exec(
            *(ROADCUE_COMMAND, "import-cameras", path, "--source", "test"),
            env={**os.environ, "DATABASE_URL": database_url},
        )
        await wait_for_lock_waiter(session)
        process.kill()
        await process.wait()

    report = await import_cameras(session_factory, create_cameras(3))
    assert (report.cameras.unchanged_count, report.changed_tile_count) == (3, 0)
    assert await fetch_tile(client) == old_tile


async def test_concurrent_imports_into_one_tile_both_arrive(session_factory, client):
    await asyncio.gather(
        import_cameras(session_factory, create_cameras(2, lat=55.6), "a"),
        import_cameras(session_factory, create_cameras(2, lat=55.7), "b"),
    )

    assert len((await fetch_tile(client))["cameras"]) == 4
