"""A builder of small OpenStreetMap files. Points are (east_m, north_m) offsets from an origin."""

import math

import osmium
from osmium.osm.mutable import Node, Relation, Way

from roadcue.geo import METERS_PER_DEGREE


class OsmBuilder:
    """Ways that list the same point share its node, and so form a junction."""

    def __init__(self, origin_lat=55.7, origin_lon=37.6):
        self.origin_lat = origin_lat
        self.origin_lon = origin_lon
        self.node_ids_by_point = {}
        self.tags_by_node_id = {}
        self.ways = []
        self.relations = []

    def get_position(self, point):
        """Return the point as {"lat", "lon"}."""
        east_m, north_m = point
        lon_scale = math.cos(math.radians(self.origin_lat))
        return {
            "lat": round(self.origin_lat + north_m / METERS_PER_DEGREE, 7),
            "lon": round(self.origin_lon + east_m / METERS_PER_DEGREE / lon_scale, 7),
        }

    def add_node(self, point, tags=None):
        """Return the id of the node at the point, adding the node and its tags as needed."""
        node_id = self.node_ids_by_point.setdefault(point, len(self.node_ids_by_point) + 1)
        self.tags_by_node_id.setdefault(node_id, {}).update(tags or {})
        return node_id

    def add_way(self, points, tags):
        way_id = len(self.ways) + 1
        self.ways.append(
            Way(id=way_id, nodes=[self.add_node(point) for point in points], tags=tags)
        )
        return way_id

    def add_road(self, points, **tags):
        """Add a primary road, unless `highway` names another class."""
        return self.add_way(points, {"highway": "primary", **tags})

    def add_relation(self, members, tags):
        """Add a relation of (type, id, role) members, where type is "n", "w" or "r"."""
        relation_id = len(self.relations) + 1
        self.relations.append(Relation(id=relation_id, members=members, tags=tags))
        return relation_id

    def write_file(self, path, missing_points=()):
        """Write a sorted file without the nodes at `missing_points`, like a clipped extract."""
        with osmium.SimpleWriter(path, overwrite=True) as writer:
            for point, node_id in self.node_ids_by_point.items():
                if point not in missing_points:
                    position = self.get_position(point)
                    location = (position["lon"], position["lat"])
                    writer.add_node(
                        Node(id=node_id, location=location, tags=self.tags_by_node_id[node_id])
                    )
            for way in self.ways:
                writer.add_way(way)
            for relation in self.relations:
                writer.add_relation(relation)
        return path
