import pytest

from tests.support.cameras import fetch_tile
from tests.support.osm import OsmBuilder

IMPORT_MAP = ("import-map",)
IMPORT_CAMERAS = ("import-cameras", "--source", "osm")


@pytest.mark.parametrize("commands", [(IMPORT_MAP, IMPORT_CAMERAS), (IMPORT_CAMERAS, IMPORT_MAP)])
async def test_tile_gets_approaches_in_either_import_order(run_cli, client, tmp_path, commands):
    osm = OsmBuilder()
    osm.add_node((0, 0), {"highway": "speed_camera"})
    osm.add_road([(-1000, 0), (0, 0), (1000, 0)])
    path = osm.write_file(tmp_path / "map.osm.pbf")

    for command in commands:
        await run_cli(*command, path)

    assert (await fetch_tile(client))["approaches"]["target_ids"] == ["osm:1"]
