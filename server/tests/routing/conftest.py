import pytest
from rich.progress import Progress

from roadcue.maps.graph_builder import build_graph
from roadcue.maps.graph_storage import upload_graph
from roadcue.maps.models import ImportedMap
from tests.routing.road_network import network


@pytest.fixture(scope="session")
def archive_path(tmp_path_factory):
    directory = tmp_path_factory.mktemp("graph")
    osm_path = network.write_file(directory / "network.osm.pbf")
    return build_graph(osm_path, directory, Progress(disable=True))


@pytest.fixture(autouse=True)
async def imported_graph(session_factory, archive_path, clock):
    async with session_factory.begin() as session:
        imported_map = ImportedMap(file_name="network.osm.pbf", imported_at=clock())
        session.add(imported_map)
        await session.flush()
        await upload_graph(session, imported_map.id, archive_path)
