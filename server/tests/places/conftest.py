import pytest
from rich.progress import Progress

from roadcue.maps.models import ImportedMap
from roadcue.places.importer import import_places
from tests.support.osm import OsmBuilder


@pytest.fixture
def osm():
    return OsmBuilder()


@pytest.fixture
def search(osm, client, session_factory, clock, tmp_path):
    """Return a function that indexes `osm` on its first call, and searches from a point."""
    osm_path = tmp_path / "map.osm.pbf"

    async def search_places(text, point=(0, 0), missing_points=()):
        if not osm_path.exists():
            osm.write_file(osm_path, missing_points)
            async with session_factory.begin() as session:
                session.add(ImportedMap(file_name=osm_path.name, imported_at=clock()))
                await import_places(session, osm_path, tmp_path, Progress(disable=True))
        position = osm.get_position(point) if point else {}
        response = await client.get("/places", params={"q": text, **position})
        return response.raise_for_status().json()["places"]

    return search_places
