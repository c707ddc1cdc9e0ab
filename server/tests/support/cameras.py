"""Helpers that put cameras into a test's database, and read them back."""

import csv
import tempfile
from collections.abc import Iterable, Mapping
from pathlib import Path
from typing import Any

import httpx

from roadcue.cameras.importer import ImportOptions, import_source
from roadcue.cameras.report import ImportReport
from roadcue.cameras.sources import SourceConfig
from roadcue.clock import get_utc_now
from roadcue.database import SessionFactory

CSV_COLUMNS = ("id", "lat", "lon", "kind", "heading_deg", "speed_limit_kmh")

type CameraRows = Iterable[Mapping[str, object]]


def write_camera_csv(path: Path, cameras: CameraRows) -> Path:
    """Write `cameras`, dictionaries with any of `CSV_COLUMNS`, and return `path`."""
    with path.open("w", newline="") as file:
        writer = csv.DictWriter(file, CSV_COLUMNS)
        writer.writeheader()
        writer.writerows(cameras)
    return path


async def import_cameras(
    session_factory: SessionFactory, cameras: CameraRows, source_name: str = "test"
) -> ImportReport:
    """Import `cameras` as a CSV file, and return the report. Their ids become `test:<id>`."""
    with tempfile.TemporaryDirectory() as directory:
        path = write_camera_csv(Path(directory) / "cameras.csv", cameras)
        source = SourceConfig(name=source_name, location=str(path))
        return await import_source(session_factory, source, ImportOptions(), get_utc_now())


async def fetch_tile(client: httpx.AsyncClient, tile: str = "55.5,37.5") -> dict[str, Any]:
    response = await client.get("/cameras", params={"tile": tile})
    assert response.status_code == 200
    return dict(response.json())


async def fetch_camera_ids(client: httpx.AsyncClient, tile: str = "55.5,37.5") -> list[str]:
    return [camera["id"] for camera in (await fetch_tile(client, tile))["cameras"]]


def create_cameras(count: int, lat: float = 55.6, **columns: object) -> list[dict[str, object]]:
    """Return cameras with the ids 0, 1, 2 and so on, about 110 m apart from south to north."""
    return [
        {"id": index, "lat": round(lat + index / 1000, 3), "lon": 37.6, **columns}
        for index in range(count)
    ]
