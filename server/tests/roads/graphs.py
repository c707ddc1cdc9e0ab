"""Road graphs from (east_m, north_m) points, without a database."""

import numpy as np
import shapely

from roadcue.roads.graph import Way, build_road_graph
from roadcue.roads.plane import Plane

PLANE = Plane(55.75, 37.75)


def create_way(points, rank=2, name="", is_link=False, is_oneway=False, is_tunnel=False):
    line = shapely.LineString(PLANE.unproject_points(np.array(points, dtype=float)))
    return Way(rank, name, is_link, is_oneway, is_tunnel, line.wkb)


def get_endpoints(edge):
    return tuple((round(x), round(y)) for x, y in (edge.line.coords[0], edge.line.coords[-1]))


def build_edges(*ways):
    """Return the edges by their (start, end) points."""
    return {get_endpoints(edge): edge for edge in build_road_graph(ways, PLANE)}
