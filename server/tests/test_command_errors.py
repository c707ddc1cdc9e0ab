import pytest

from tests.support.databases import create_temporary_database
from tests.support.osm import OsmBuilder
from tests.support.servers import find_free_port


def get_error_line(result):
    assert result.exit_code == 1
    [line] = result.stderr.splitlines()
    return line


@pytest.fixture(autouse=True)
def set_jwt_secret(settings, monkeypatch):
    monkeypatch.setenv("JWT_SECRET", settings.jwt_secret.get_secret_value())


@pytest.mark.parametrize("command", ["migrate", "serve", "list-jobs"])
async def test_unreachable_database_gives_one_line(run_cli, monkeypatch, command):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://user:s3cret@127.0.0.1:{find_free_port()}/db")

    line = get_error_line(await run_cli(command))

    assert line.startswith("Error: cannot reach the database at DATABASE_URL: ")
    assert "s3cret" not in line


async def test_unmigrated_database_gives_one_line(run_cli, monkeypatch):
    async with create_temporary_database() as database_url:
        monkeypatch.setenv("DATABASE_URL", database_url)

        assert get_error_line(await run_cli("serve")).endswith("run `roadcue migrate`")


async def test_placeholder_secret_stops_the_server(run_cli, monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "changeme")

    assert get_error_line(await run_cli("serve")).startswith("Error: JWT_SECRET: ")


async def test_invalid_smtp_url_stops_the_server_without_showing_it(run_cli, monkeypatch):
    monkeypatch.setenv("SMTP_URL", "smtp://user:s3cret/x@localhost")

    line = get_error_line(await run_cli("serve"))

    assert line.startswith("Error: SMTP_URL: ")
    assert "s3cret" not in line


async def test_unusable_data_directory_gives_one_line(run_cli, monkeypatch, tmp_path):
    osm = OsmBuilder()
    osm.add_road([(0, 0), (1000, 0)])
    osm_path = osm.write_file(tmp_path / "map.osm.pbf")
    monkeypatch.setenv("DATA_DIRECTORY", str(osm_path))

    assert "Not a directory" in get_error_line(await run_cli("import-map", osm_path))
