from tests.support.cameras import fetch_tile
from tests.support.osm import OsmBuilder


async def test_import_map_adds_approaches_to_existing_tiles(run_cli, client, tmp_path):
    osm = OsmBuilder()
    osm.add_node((0, 0), {"highway": "speed_camera"})
    osm.add_road([(-1000, 0), (0, 0), (1000, 0)])
    path = osm.write_file(tmp_path / "map.osm.pbf")
    await run_cli("import-cameras", path, "--source", "osm")

    await run_cli("import-map", path)

    assert (await fetch_tile(client))["approaches"]["target_ids"] == ["osm:1"]
