import asyncio
from uuid import uuid4

import pytest
from hypothesis import given, strategies

from roadcue.cameras.service import add_reported_camera
from roadcue.cameras.tile_grid import get_tile_name, normalize_tile_name
from roadcue.cameras.tiles import rebuild_tiles
from tests.support.camera_files import add_enforcement
from tests.support.cameras import create_cameras, fetch_camera_ids, fetch_tile, import_cameras
from tests.support.osm import OsmBuilder

URL = "/cameras?tile=55.5,37.5"


@given(strategies.floats(-90, 90), strategies.floats(-180, 180))
def test_tile_is_named_by_its_south_west_corner(lat, lon):
    south_deg, west_deg = map(float, get_tile_name(lat, lon).split(","))

    assert south_deg <= lat < south_deg + 0.5
    assert west_deg <= lon < west_deg + 0.5


@pytest.mark.parametrize(("tile", "expected"), [("55.0,37.50", "55,37.5"), ("-0,-0.5", "0,-0.5")])
def test_spellings_of_a_tile_have_one_name(tile, expected):
    assert normalize_tile_name(tile) == expected


async def test_tile_holds_the_fields_of_its_cameras(client, session_factory):
    camera = {"lat": -23.6, "lon": -46.6, "kind": "red_light", "heading_deg": 90}
    await import_cameras(session_factory, [{**camera, "id": 7, "speed_limit_kmh": 50}])

    [served_camera] = (await fetch_tile(client, "-24,-47"))["cameras"]

    assert served_camera.pop("updated_at").endswith("Z")
    assert served_camera == {**camera, "id": "test:7", "speed_limit_kmh": 50, "source": "test"}


async def test_tile_without_cameras_is_empty_and_has_a_version(client):
    tile = await fetch_tile(client)

    assert (tile["cameras"], tile["sections"], tile["approaches"]) == ([], [], None)
    assert tile["version"]


@pytest.mark.parametrize("tile", ["55.7,37.5", "91,0", "55.5", "nan,0", ""])
async def test_invalid_tile_name_is_refused(client, tile):
    response = await client.get("/cameras", params={"tile": tile})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


@pytest.mark.parametrize("entity_tag", ['"{}"', 'W/"{}"', '"old", "{}"'])
async def test_current_version_gets_304(client, session_factory, entity_tag):
    await import_cameras(session_factory, create_cameras(1))
    version = (await fetch_tile(client))["version"]

    response = await client.get(URL, headers={"If-None-Match": entity_tag.format(version)})

    assert (response.status_code, response.content) == (304, b"")


async def test_outdated_version_gets_the_new_tile_at_once(client, session_factory):
    await import_cameras(session_factory, create_cameras(1))
    entity_tag = (await client.get(URL)).headers["ETag"]
    await import_cameras(session_factory, create_cameras(2))

    response = await client.get(URL, headers={"If-None-Match": entity_tag})

    assert len(response.json()["cameras"]) == 2


async def test_concurrent_requests_all_get_the_current_tile(client, session_factory):
    await fetch_tile(client)
    await import_cameras(session_factory, create_cameras(1))

    results = await asyncio.gather(*(fetch_camera_ids(client) for _ in range(10)))

    assert results == [["test:0"]] * 10


@pytest.mark.parametrize(("accepted", "expected"), [("gzip, br", "gzip"), ("identity", None)])
async def test_body_is_compressed_only_if_accepted(client, accepted, expected):
    response = await client.get(URL, headers={"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected
    assert response.json()["tile"] == "55.5,37.5"


async def test_reordered_file_keeps_the_version(client, session_factory):
    await import_cameras(session_factory, create_cameras(3))
    tile = await fetch_tile(client)

    await import_cameras(session_factory, create_cameras(3)[::-1])

    assert await fetch_tile(client) == tile


async def test_only_the_changed_tile_gets_a_new_version(client, session_factory):
    south, north = {"id": 1, "lat": 55.6, "lon": 37.6}, {"id": 2, "lat": 56.1, "lon": 37.6}
    await import_cameras(session_factory, [south, north])
    south_tile, north_tile = await fetch_tile(client), await fetch_tile(client, "56,37.5")

    await import_cameras(session_factory, [south, {**north, "speed_limit_kmh": 90}])

    assert (await fetch_tile(client))["version"] == south_tile["version"]
    assert (await fetch_tile(client, "56,37.5"))["version"] != north_tile["version"]


async def test_camera_that_moves_to_another_tile_leaves_the_old_one(client, session_factory):
    await import_cameras(session_factory, create_cameras(1))

    await import_cameras(session_factory, create_cameras(1, lat=56.1))

    assert await fetch_camera_ids(client) == []
    assert await fetch_camera_ids(client, "56,37.5") == ["test:0"]


async def test_map_change_that_alters_no_approach_keeps_the_versions(session_factory):
    await import_cameras(session_factory, create_cameras(1))

    async with session_factory.begin() as session:
        assert await rebuild_tiles(session, is_map_changed=True) == 0


async def test_section_is_whole_in_each_tile_that_it_crosses(client, run_cli, tmp_path):
    osm = OsmBuilder(origin_lat=56)
    start, end = (0, -2000), (0, 2000)
    add_enforcement(
        osm, "average_speed", {"from": [start], "to": [end]}, [osm.add_road([start, end])]
    )
    await run_cli("import-cameras", osm.write_file(tmp_path / "a.osm.pbf"), "--source", "osm")

    [section] = (await fetch_tile(client))["sections"]

    assert (section["id"], len(section["polyline"])) == ("osm:r1", 2)
    assert (await fetch_tile(client, "56,37.5"))["sections"] == [section]


async def test_reported_camera_is_served_until_it_is_removed(
    client, session_factory, clock, run_cli
):
    async with session_factory.begin() as session:
        camera_id = await add_reported_camera(session, uuid4(), 55.6, 37.6, 90, clock())
    assert await fetch_camera_ids(client) == [camera_id]

    await run_cli("remove-reported-camera", camera_id)

    assert await fetch_camera_ids(client) == []
