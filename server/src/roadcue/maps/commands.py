"""The map import command."""

from pathlib import Path
from typing import Annotated

import typer
from rich.progress import BarColumn, Progress, TextColumn, TimeElapsedColumn

from roadcue.command_runner import load_settings, run_in_transaction
from roadcue.config import StorageSettings
from roadcue.maps.importer import import_map

commands = typer.Typer()


@commands.command("import-map")
def import_map_file(
    osm_path: Annotated[Path, typer.Argument(metavar="FILE.osm.pbf", exists=True, dir_okay=False)],
) -> None:
    """Replace the roads, places and routing graph with those of an OpenStreetMap extract."""
    data_directory = load_settings(StorageSettings).data_directory
    with Progress(TextColumn("{task.description}"), BarColumn(), TimeElapsedColumn()) as progress:
        run_in_transaction(lambda session: import_map(session, osm_path, data_directory, progress))
    typer.echo(f"Imported {osm_path.name}. Running servers now use it.")
