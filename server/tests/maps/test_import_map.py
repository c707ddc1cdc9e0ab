import asyncio
import subprocess

import pytest
from sqlalchemy import text

from roadcue.cameras.tiles import lock_camera_tables
from roadcue.maps.importer import lock_map
from tests.support.osm import OsmBuilder
from tests.support.servers import ROADCUE_COMMAND, wait_until

ENDPOINTS = {
    "origin": OsmBuilder().get_position((100, 0)),
    "destination": OsmBuilder().get_position((900, 0)),
}


@pytest.fixture
def write_map(tmp_path):
    """Return a function that writes a map of one street, and a clipped road with a missing node."""

    def write_street(street_name):
        osm = OsmBuilder()
        osm.add_road([(0, 0), (1000, 0)], name=street_name)
        osm.add_road([(1000, 0), (1000, 100), (1000, 200)])
        return osm.write_file(tmp_path / f"{street_name}.osm.pbf", missing_points=[(1000, 200)])

    return write_street


async def fetch_served_street_names(client):
    """Return the street's name according to routing, and according to search."""
    routes = (await client.post("/routes", json=ENDPOINTS)).json()["routes"]
    places = (await client.get("/places", params={"q": "street"})).json()["places"]
    return [routes[0]["steps"][0]["street_name"], *(place["name"] for place in places)]


async def test_running_server_switches_to_a_new_map(run_cli, client, write_map, settings):
    await run_cli("import-map", write_map("Old Street"))
    assert await fetch_served_street_names(client) == ["Old Street", "Old Street"]

    await run_cli("import-map", write_map("New Street"))

    assert await fetch_served_street_names(client) == ["New Street", "New Street"]
    assert len(list(settings.data_directory.rglob("*.tar"))) == 1


async def test_server_routes_on_a_map_that_another_host_imported(
    run_cli, client, write_map, monkeypatch, tmp_path
):
    monkeypatch.setenv("DATA_DIRECTORY", str(tmp_path / "other-host"))

    await run_cli("import-map", write_map("Old Street"))

    assert await fetch_served_street_names(client) == ["Old Street", "Old Street"]


async def test_import_killed_at_its_last_step_leaves_the_old_map_serving(
    run_cli, client, write_map, session_factory
):
    await run_cli("import-map", write_map("Old Street"))
    blocked_query = text(
        "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )

    async with session_factory() as session:
        # The import waits for this lock after it has replaced the graph, places and roads.
        await lock_camera_tables(session)
        process = await asyncio.create_subprocess_exec(
            ROADCUE_COMMAND, "import-map", write_map("New Street"), stdout=subprocess.DEVNULL
        )
        await wait_until(lambda: session.scalar(blocked_query), timeout_s=90)
        names_during_import = await fetch_served_street_names(client)
        process.kill()
        await process.wait()

    assert names_during_import == ["Old Street", "Old Street"]
    assert await fetch_served_street_names(client) == ["Old Street", "Old Street"]


async def test_second_import_is_refused_while_one_runs(run_cli, write_map, session_factory):
    async with session_factory() as session:
        await lock_map(session)

        result = await run_cli("import-map", write_map("New Street"))

    assert (result.exit_code, result.stderr) == (1, "Error: Another map import is running.\n")


async def test_truncated_file_is_refused_by_name(run_cli, write_map):
    osm_path = write_map("New Street")
    osm_path.write_bytes(osm_path.read_bytes()[:-20])

    result = await run_cli("import-map", osm_path)

    assert "New Street.osm.pbf is not a complete OSM PBF file" in result.stderr


async def test_xml_file_is_refused_with_the_conversion_command(run_cli, tmp_path):
    result = await run_cli("import-map", OsmBuilder().write_file(tmp_path / "map.osm"))

    assert "osmium cat" in result.stderr


async def test_map_without_roads_for_cars_is_refused(run_cli, tmp_path):
    osm = OsmBuilder()
    osm.add_road([(0, 0), (100, 0)], highway="footway")

    result = await run_cli("import-map", osm.write_file(tmp_path / "map.osm.pbf"))

    assert "contains no roads" in result.stderr


async def test_unsorted_file_is_refused_with_the_sort_command(run_cli, tmp_path):
    osm = OsmBuilder()
    osm.add_road([(0, 0), (100, 0)])
    osm.add_road([(100, 0), (200, 0)])
    osm.ways.reverse()

    result = await run_cli("import-map", osm.write_file(tmp_path / "map.osm.pbf"))

    assert "osmium sort" in result.stderr
