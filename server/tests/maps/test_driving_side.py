import pytest
from rich.progress import Progress

from roadcue.maps.graph_builder import build_graph, create_actor, create_default_config
from tests.support.osm import OsmBuilder

BORDER = [(-5000, -5000), (5000, -5000), (5000, 5000), (-5000, 5000), (-5000, -5000)]


@pytest.mark.parametrize(("country", "expected_side"), [(None, "right"), ("Ireland", "left")])
def test_traffic_keeps_right_unless_the_country_keeps_left(tmp_path, country, expected_side):
    osm = OsmBuilder()
    osm.add_road([(0, 0), (1000, 0)])
    if country:
        tags = {"type": "boundary", "boundary": "administrative", "admin_level": "2"}
        osm.add_relation([("w", osm.add_way(BORDER, {}), "outer")], {**tags, "name": country})
    osm_path = osm.write_file(tmp_path / "map.osm.pbf")
    locations = [osm.get_position((100, 0)), osm.get_position((900, 0))]

    archive_path = build_graph(osm_path, tmp_path, Progress(disable=True))

    actor = create_actor(create_default_config(), archive_path)
    [route] = actor.route({"costing": "auto", "format": "osrm", "locations": locations})["routes"]
    assert route["legs"][0]["steps"][0]["driving_side"] == expected_side
