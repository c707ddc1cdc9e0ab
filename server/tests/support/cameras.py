"""Helpers that put cameras into a test's database, and read them back."""

import csv
import tempfile
from pathlib import Path

from roadcue.cameras.importer import ImportOptions, import_source
from roadcue.cameras.sources import SourceConfig
from roadcue.clock import get_utc_now

CSV_COLUMNS = ("id", "lat", "lon", "kind", "heading_deg", "speed_limit_kmh")


def write_camera_csv(path, cameras):
    """Write `cameras`, dictionaries with any of `CSV_COLUMNS`, and return `path`."""
    with path.open("w", newline="") as file:
        writer = csv.DictWriter(file, CSV_COLUMNS)
        writer.writeheader()
        writer.writerows(cameras)
    return path


async def import_cameras(session_factory, cameras, source_name="test", **options):
    """Import `cameras` as a CSV file, and return the report. Their ids become `test:<id>`."""
    with tempfile.TemporaryDirectory() as directory:
        path = write_camera_csv(Path(directory) / "cameras.csv", cameras)
        source = SourceConfig(name=source_name, location=str(path))
        return await import_source(session_factory, source, ImportOptions(**options), get_utc_now())


async def fetch_tile(client, tile="55.5,37.5"):
    response = await client.get("/cameras", params={"tile": tile})
    assert response.status_code == 200
    return response.json()


async def fetch_camera_ids(client, tile="55.5,37.5"):
    return [camera["id"] for camera in (await fetch_tile(client, tile))["cameras"]]


def create_cameras(count, lat=55.6, **columns):
    """Return cameras with the ids 0, 1, 2 and so on, about 110 m apart from south to north."""
    return [
        {"id": index, "lat": round(lat + index / 1000, 3), "lon": 37.6, **columns}
        for index in range(count)
    ]
