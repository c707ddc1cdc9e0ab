"""Import of the drivable roads of an OSM file."""

from pathlib import Path

from rich.progress import Progress
from sqlalchemy.ext.asyncio import AsyncSession


async def import_roads(session: AsyncSession, osm_path: Path, progress: Progress) -> int:
    """Replace the roads with those of `osm_path` and return their count."""
    return 0
