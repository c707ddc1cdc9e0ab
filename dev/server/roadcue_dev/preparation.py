"""Loading of a map into the dev database, through the operator's own commands."""

import hashlib
import os
from pathlib import Path
from tempfile import TemporaryDirectory

import typer

from roadcue.cli import app as operator_cli
from roadcue.command_runner import exit_with_error, run_command
from roadcue_dev.basemap.storage import import_basemap
from roadcue_dev.demo_town import write_demo_town
from roadcue_dev.demo_town.cameras import write_mobile_camera_spots
from roadcue_dev.dev_database import (
    create_database,
    drop_database,
    read_map_digest,
    write_map_digest,
)
from roadcue_dev.settings import DevSettings


def prepare_database(settings: DevSettings) -> None:
    """Migrate the dev database. When its map differs, replace it with a newly imported one."""
    loaded_digest = run_command(read_map_digest(settings))
    with TemporaryDirectory() as temporary_directory:
        map_path, camera_sources = get_input_files(settings, Path(temporary_directory))
        with map_path.open("rb") as map_file:
            digest = hashlib.file_digest(map_file, "sha256").hexdigest()
        if digest == loaded_digest:
            run_operator_command(settings, "migrate")
            return
        run_command(drop_database(settings))
        run_command(create_database(settings))
        run_operator_command(settings, "migrate")
        run_operator_command(settings, "import-map", str(map_path))
        for source, path in camera_sources.items():
            run_operator_command(settings, "import-cameras", str(path), "--source", source)
        typer.echo("Building the basemap...")
        run_command(import_basemap(settings.dev_database_url, map_path))
        run_command(write_map_digest(settings, digest))


def get_input_files(settings: DevSettings, output_directory: Path) -> tuple[Path, dict[str, Path]]:
    """Return the map file, and each camera file by its source name."""
    if map_path := settings.dev_map_file:
        if not map_path.is_file():
            exit_with_error(f"DEV_MAP_FILE is not a file: {map_path}")
        return map_path, {"osm": map_path}
    map_path, spots_path = output_directory / "alderford.osm.pbf", output_directory / "spots.csv"
    write_demo_town(map_path)
    write_mobile_camera_spots(spots_path)
    return map_path, {"osm": map_path, "police": spots_path}


def run_operator_command(settings: DevSettings, *arguments: str) -> None:
    os.environ["DATABASE_URL"] = settings.dev_database_url
    os.environ["DATA_DIRECTORY"] = str(settings.data_directory)
    if exit_code := operator_cli(arguments, standalone_mode=False):
        raise typer.Exit(exit_code)
