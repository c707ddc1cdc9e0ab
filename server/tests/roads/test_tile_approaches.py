import pytest

from roadcue.cameras.tiles import rebuild_tiles
from tests.support.cameras import fetch_tile, import_cameras


@pytest.fixture
def import_map(osm, import_osm, session):
    async def import_avenue():
        osm.add_road([(0, -500), (0, 500)])
        await import_osm(osm)
        await rebuild_tiles(session, is_map_changed=True)
        await session.commit()

    return import_avenue


async def test_cameras_imported_after_the_map_get_approaches(
    osm, import_map, session_factory, client
):
    await import_map()
    await import_cameras(session_factory, [{"id": "a", **osm.get_position((0, 0))}])

    assert (await fetch_tile(client))["approaches"]["target_ids"] == ["test:a"]


async def test_cameras_imported_before_the_map_get_approaches(
    osm, import_map, session_factory, client
):
    await import_cameras(session_factory, [{"id": "a", **osm.get_position((0, 0))}])
    await import_map()

    assert (await fetch_tile(client))["approaches"]["target_ids"] == ["test:a"]
