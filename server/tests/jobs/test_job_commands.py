import pytest

from tests.support.cameras import create_cameras, fetch_camera_ids, write_camera_csv


@pytest.fixture(autouse=True)
def keep_logging_configuration(monkeypatch):
    """Stop `run-jobs` from binding the process's loggers to the CLI runner's temporary stream."""
    monkeypatch.setattr("roadcue.jobs.commands.configure_logging", lambda _level: None)


@pytest.fixture
def cameras_path(tmp_path, monkeypatch):
    sources_path = tmp_path / "sources.toml"
    sources_path.write_text('sources = [{name = "city", location = "city.csv"}]')
    monkeypatch.setenv("CAMERA_SOURCES_FILE", str(sources_path))
    return tmp_path / "city.csv"


async def test_daily_job_imports_the_listed_sources(run_cli, client, cameras_path):
    write_camera_csv(cameras_path, create_cameras(1))

    await run_cli("run-jobs", "--once")

    assert await fetch_camera_ids(client) == ["city:0"]


async def test_failed_import_is_listed_and_stops_no_other_job(run_cli, cameras_path):
    cameras_path.touch()

    result = await run_cli("run-jobs", "--once")

    listing = (await run_cli("list-jobs")).stdout
    assert result.exit_code == 1
    assert listing.startswith("import-cameras: FAILED at ")
    assert "city: the file is empty" in listing
    assert listing.count(": succeeded at ") == 4


async def test_job_without_a_run_is_listed_as_never_run(run_cli):
    assert (await run_cli("list-jobs")).stdout.startswith("import-cameras: never run\n")


async def test_check_fails_while_jobs_have_never_run(run_cli):
    assert (await run_cli("list-jobs", "--check")).exit_code == 1
