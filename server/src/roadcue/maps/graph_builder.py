"""Construction of a Valhalla tile archive from an OpenStreetMap extract."""

import copy
import json
import os
import sqlite3
import subprocess
import sys
from contextlib import closing
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import Any

import valhalla
from rich.progress import Progress

from roadcue.errors import CommandError

PROGRAM_DIRECTORY = valhalla.PYVALHALLA_DIR / "bin"
# Every build thread holds its own tiles, so the thread count bounds the peak memory.
MAX_BUILD_THREAD_COUNT = 4


def create_default_config() -> dict[str, Any]:
    """Return Valhalla's silent default configuration, without any path to a graph."""
    # get_config returns dictionaries that all of its callers share.
    config = copy.deepcopy(valhalla.get_config(tile_extract="", tile_dir=""))
    config["mjolnir"]["traffic_extract"] = ""
    return config


def create_actor(config: dict[str, Any], archive_path: Path) -> valhalla.Actor:
    """Open the archive. Given a dictionary, Valhalla would leave a temporary file behind."""
    config["mjolnir"]["tile_extract"] = str(archive_path)
    with NamedTemporaryFile("w", suffix=".json") as config_file:
        json.dump(config, config_file)
        config_file.flush()
        return valhalla.Actor(config_file.name)


def build_graph(osm_path: Path, build_directory: Path, progress: Progress) -> Path:
    """Build the graph in `build_directory`, and return the path of its archive."""
    task_id = progress.add_task("Building the routing graph", total=3)
    admin_path = build_directory / "admins.sqlite"
    archive_path = build_directory / "graph.tar"
    config = create_default_config()
    config["logging"].update(type="std_out", color=False)
    config["mjolnir"].update(
        admin=str(admin_path),
        tile_dir=str(build_directory / "tiles"),
        tile_extract=str(archive_path),
        concurrency=min(os.cpu_count() or 1, MAX_BUILD_THREAD_COUNT),
        include_bicycle=False,
        include_pedestrian=False,
    )

    def run_step(*command: str | Path) -> None:
        run_program([*command, "--inline-config", json.dumps(config)], build_directory)
        progress.advance(task_id)

    run_step(PROGRAM_DIRECTORY / "valhalla_build_admins", osm_path.resolve())
    # With this database, Valhalla assumes left-hand traffic outside every complete country border,
    # and so in all of a city extract. Without it, Valhalla assumes right-hand traffic.
    config["mjolnir"]["data_processing"]["use_admin_db"] = has_left_hand_country(admin_path)
    run_step(PROGRAM_DIRECTORY / "valhalla_build_tiles", osm_path.resolve())
    run_step(sys.executable, "-m", "valhalla.valhalla_build_extract")
    return archive_path


def has_left_hand_country(admin_path: Path) -> bool:
    with closing(sqlite3.connect(admin_path)) as connection:
        cursor = connection.execute(
            "SELECT 1 FROM admins WHERE admin_level = 2 AND NOT drive_on_right"
        )
        return cursor.fetchone() is not None


def run_program(command: list[str | Path], working_directory: Path) -> None:
    process = subprocess.run(
        command,
        cwd=working_directory,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        errors="replace",
    )
    if process.returncode != 0:
        last_line = process.stdout.strip().rpartition("\n")[2].strip()
        raise CommandError(
            f"Valhalla failed with exit status {process.returncode} while building the routing "
            f"graph: {last_line}"
        )
