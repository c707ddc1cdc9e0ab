"""Replacement of the served map, in one transaction."""

import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import osmium
from rich.progress import Progress
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.cameras.tiles import rebuild_tiles
from roadcue.clock import get_utc_now
from roadcue.errors import CommandError
from roadcue.events.service import rebuild_event_approaches
from roadcue.maps.graph_builder import build_graph
from roadcue.maps.graph_storage import upload_graph
from roadcue.maps.models import ImportedMap
from roadcue.places.importer import import_places
from roadcue.roads.importer import import_roads

PUBLIC_ROAD_TYPES = (
    *("motorway", "trunk", "primary", "secondary", "tertiary"),
    *("unclassified", "residential"),
)


async def import_map(
    session: AsyncSession, osm_path: Path, data_directory: Path, progress: Progress
) -> None:
    """Replace the graph, places and roads. Servers see none of it until the caller commits."""
    await lock_map(session)
    validate_osm_file(osm_path)

    await session.execute(delete(ImportedMap))
    imported_map = ImportedMap(file_name=osm_path.name, imported_at=get_utc_now())
    session.add(imported_map)
    await session.flush()
    with create_build_directory(data_directory) as build_directory:
        archive_path = build_graph(osm_path, build_directory, progress)
        await upload_graph(session, imported_map.id, archive_path)
        await import_places(session, osm_path, build_directory, progress)
    await import_roads(session, osm_path, progress)

    task_id = progress.add_task("Matching cameras and events to roads", total=2)
    await rebuild_tiles(session, is_map_changed=True)
    progress.advance(task_id)
    await rebuild_event_approaches(session, get_utc_now())
    progress.advance(task_id)


async def lock_map(session: AsyncSession) -> None:
    if not await session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext("maps")))):
        raise CommandError("Another map import is running.")


def validate_osm_file(osm_path: Path) -> None:
    if osm_path.suffix != ".pbf":
        raise CommandError(
            f"{osm_path} is not a .pbf file; convert it with `osmium cat FILE -o map.osm.pbf`."
        )
    road_filter = osmium.filter.TagFilter(*(("highway", value) for value in PUBLIC_ROAD_TYPES))
    roads = osmium.FileProcessor(osm_path, osmium.osm.WAY).with_filter(road_filter)
    try:
        road_ids = [road.id for road in roads]
    except RuntimeError as error:
        raise CommandError(f"{osm_path} is not a complete OSM PBF file: {error}") from error
    if not road_ids:
        raise CommandError(f"{osm_path} contains no roads for cars.")
    if road_ids != sorted(road_ids):
        raise CommandError(f"{osm_path} is unsorted; run `osmium sort FILE -o map.osm.pbf`.")


@contextmanager
def create_build_directory(data_directory: Path) -> Iterator[Path]:
    """Yield an empty directory, first removing what a killed import left in it."""
    build_directory = data_directory.resolve() / "map-build"
    shutil.rmtree(build_directory, ignore_errors=True)
    build_directory.mkdir(parents=True)
    try:
        yield build_directory
    finally:
        shutil.rmtree(build_directory)
