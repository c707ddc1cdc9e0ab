"""Generator of Alderford, the fictional town that the dev entry loads by default.

The town is laid out on a plane in meters east (x) and north (y) of its center.
"""

from pathlib import Path

from roadcue_dev.demo_town.areas import add_areas
from roadcue_dev.demo_town.buildings import add_buildings
from roadcue_dev.demo_town.cameras import add_cameras, get_camera_nodes
from roadcue_dev.demo_town.osm_document import OsmDocument
from roadcue_dev.demo_town.points_of_interest import add_points_of_interest
from roadcue_dev.demo_town.road_network import add_roads, trim_dead_ends
from roadcue_dev.demo_town.street_plan import create_streets


def write_demo_town(output_path: Path) -> None:
    """Write the town as an OSM file. Every call writes the same content."""
    document = OsmDocument()
    streets = trim_dead_ends(create_streets())
    ways = add_roads(document, streets, get_camera_nodes(streets))
    add_cameras(document, streets, ways)
    add_areas(document)
    add_buildings(document, streets)
    add_points_of_interest(document)
    document.write_file(output_path)
