import pytest
from rich.progress import Progress

from roadcue.roads.approaches import ApproachTarget, build_approach_map
from roadcue.roads.importer import import_roads
from tests.support.osm import OsmBuilder


@pytest.fixture
def osm():
    return OsmBuilder(55.75, 37.75)


@pytest.fixture
async def session(session_factory):
    async with session_factory() as session:
        yield session


@pytest.fixture
def import_osm(session, tmp_path):
    async def import_builder(osm, missing_points=()):
        path = osm.write_file(tmp_path / "roads.osm.pbf", missing_points)
        return await import_roads(session, path, Progress(disable=True))

    return import_builder


@pytest.fixture
def build_map(session, import_osm):
    """Return a coroutine function that imports `osm` and maps {id: (point, heading_deg)}."""

    async def build_from_osm(osm, targets):
        await import_osm(osm)
        return await build_approach_map(
            session,
            [
                ApproachTarget(target_id, **osm.get_position(point), heading_deg=heading_deg)
                for target_id, (point, heading_deg) in targets.items()
            ],
        )

    return build_from_osm
