import pytest

from tests.support.cameras import (
    create_cameras,
    fetch_camera_ids,
    fetch_tile,
    import_cameras,
    write_camera_csv,
)


@pytest.fixture
def run_import(run_cli, tmp_path):
    async def import_file(cameras, *options):
        path = write_camera_csv(tmp_path / "cameras.csv", cameras)
        return await run_cli("import-cameras", path, "--source", "test", *options)

    return import_file


@pytest.fixture
def sources_path(tmp_path, monkeypatch):
    path = tmp_path / "sources.toml"
    monkeypatch.setenv("CAMERA_SOURCES_FILE", str(path))
    return path


async def test_report_counts_each_outcome_and_locates_skipped_rows(run_import, session_factory):
    await import_cameras(session_factory, create_cameras(4))
    cameras = create_cameras(5)[1:]
    cameras[0]["speed_limit_kmh"] = 60

    result = await run_import([*cameras, {"id": 9, "lat": "north", "lon": 37.6}])

    assert result.stdout.splitlines() == [
        "test: 1 added, 1 changed, 1 removed, 2 unchanged, 1 skipped",
        "  skipped: latitude 'north' is not a number (line 6)",
        "  tiles with a new version: 1",
    ]


async def test_verbose_report_lists_the_ids(run_import):
    assert "  added test:0\n" in (await run_import(create_cameras(1), "--verbose")).stdout


async def test_dry_run_reports_and_changes_nothing(run_import, client):
    result = await run_import(create_cameras(2), "--dry-run")

    assert "2 added" in result.stdout
    assert await fetch_camera_ids(client) == []


@pytest.mark.parametrize(
    ("kept_count", "options", "expected_exit_code", "expected_count"),
    [(7, [], 0, 7), (6, [], 1, 10), (6, ["--force"], 0, 6), (0, ["--force"], 1, 10)],
)
async def test_removing_over_30_percent_needs_force_and_removing_all_is_refused(
    run_import, session_factory, client, kept_count, options, expected_exit_code, expected_count
):
    await import_cameras(session_factory, create_cameras(10))

    result = await run_import(create_cameras(kept_count), *options)

    assert result.exit_code == expected_exit_code
    assert len(await fetch_camera_ids(client)) == expected_count


async def test_import_leaves_other_sources_alone(run_import, session_factory, client):
    await import_cameras(session_factory, create_cameras(1, lat=55.9), "other")

    await run_import(create_cameras(1))

    assert await fetch_camera_ids(client) == ["other:0", "test:0"]


async def test_camera_without_an_id_keeps_its_derived_id_when_its_limit_changes(session_factory):
    camera = {"lat": 55.6, "lon": 37.6}
    first_report = await import_cameras(session_factory, [camera])

    report = await import_cameras(session_factory, [{**camera, "speed_limit_kmh": 60}])

    assert report.cameras.changed == first_report.cameras.added


async def test_integer_id_written_with_a_decimal_point_is_the_same_id(session_factory):
    report = await import_cameras(session_factory, create_cameras(1, id="7.0"))

    assert report.cameras.added == ["test:7"]


async def test_different_cameras_with_one_id_are_all_kept(session_factory, client):
    await import_cameras(session_factory, create_cameras(2, id=7))

    assert len(set(await fetch_camera_ids(client))) == 2


async def test_repeated_row_is_skipped(session_factory):
    report = await import_cameras(session_factory, create_cameras(1) * 2)

    assert report.skipped == [("line 3", "repeats an earlier camera")]


async def test_sources_file_gives_paths_relative_to_itself_and_mappings(
    run_cli, client, sources_path
):
    sources_path.with_name("list.csv").write_text("north,east,type\n55.6,37.6,B")
    sources_path.write_text(
        """
        [[sources]]
        name = "city"
        location = "list.csv"
        columns = { lat = "north", lon = "east" }
        kinds = { B = "red_light" }
        """
    )

    await run_cli("import-cameras")

    [camera] = (await fetch_tile(client))["cameras"]
    assert (camera["source"], camera["kind"]) == ("city", "red_light")


async def test_failed_source_does_not_stop_the_next(run_cli, client, sources_path):
    write_camera_csv(sources_path.with_name("b.csv"), create_cameras(1))
    sources_path.write_text(
        'sources = [{name = "a", location = "a.csv"}, {name = "b", location = "b.csv"}]'
    )

    result = await run_cli("import-cameras")

    assert result.exit_code == 1
    assert await fetch_camera_ids(client) == ["b:0"]


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("[[sources]\n", "is not valid TOML"),
        ('sources = [{name = "a", location = "a", fromat = "csv"}]', "sources.0.fromat"),
        ('sources = [{name = "a", location = "a"}, {name = "a", location = "b"}]', "two sources"),
        ('sources = [{name = "drivers", location = "a"}]', "'drivers' is reserved"),
    ],
)
async def test_invalid_sources_file_is_refused(run_cli, sources_path, text, expected_message):
    sources_path.write_text(text)

    result = await run_cli("import-cameras")

    assert result.exit_code == 1
    assert expected_message in result.stderr


async def test_sources_are_listed_with_their_counts(run_cli, session_factory):
    await import_cameras(session_factory, create_cameras(3))

    assert (await run_cli("list-camera-sources")).stdout.startswith("test: 3 cameras, imported 20")
