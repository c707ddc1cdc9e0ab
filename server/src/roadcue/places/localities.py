"""Attribution of a position to the settlement and district around it."""

import math
from collections import defaultdict
from collections.abc import Sequence
from functools import cache
from heapq import nlargest
from typing import NamedTuple

import shapely

from roadcue.geo import METERS_PER_DEGREE, get_distance_m
from roadcue.places.osm_reader import Feature, Settlement

CELL_SIZE_DEG = 0.002
# A settlement is a candidate up to this many of its radii away, and at least MIN_REACH_M away.
REACH_RADIUS_COUNT = 4
MIN_REACH_M = 3_000
MAX_DISTRICT_RADIUS_COUNT = 2
MAX_CONTEXT_SETTLEMENT_COUNT = 3
MAJOR_CITY_COUNT = 100


class Locality(NamedTuple):
    city: str | None
    district: str | None
    # The names that a query may add to narrow the search, neighboring settlements included.
    context_names: tuple[str, ...]


def estimate_radius_m(settlement: Settlement) -> float:
    """Return about 250 m for 200 people, 2.6 km for 150,000 and 12 km for 12 million."""
    return 40 * math.pow(settlement.population, 0.35)


def get_reach_m(settlement: Settlement) -> float:
    return max(MIN_REACH_M, REACH_RADIUS_COUNT * estimate_radius_m(settlement))


def get_relative_distance(settlement: Settlement, lat: float, lon: float) -> float:
    center = settlement.feature
    return get_distance_m(lat, lon, center.lat, center.lon) / estimate_radius_m(settlement)


def remove_duplicate_settlements(settlements: Sequence[Settlement]) -> list[Settlement]:
    """Keep the first of each settlement: its center node, which precedes its outline in a file."""
    settlements_by_name: defaultdict[str, list[Settlement]] = defaultdict(list)
    for settlement in settlements:
        feature = settlement.feature
        same_name_settlements = settlements_by_name[feature.names[0]]
        if all(
            get_relative_distance(other, feature.lat, feature.lon) > REACH_RADIUS_COUNT
            for other in same_name_settlements
        ):
            same_name_settlements.append(settlement)
    return [settlement for group in settlements_by_name.values() for settlement in group]


class LocalityIndex:
    def __init__(self, settlements: Sequence[Settlement]) -> None:
        self._settlements = settlements
        self._tree = shapely.STRtree([create_reach_box(item) for item in settlements])
        self._get_cell_locality = cache(self._find_cell_locality)
        self._get_parent_city = cache(self._find_parent_city)
        cities = (item for item in settlements if not item.is_district)
        self._major_cities = nlargest(MAJOR_CITY_COUNT, cities, key=lambda city: city.population)

    def find_locality(self, feature: Feature) -> Locality:
        """Return the feature's own city tag if it has one, and otherwise the likeliest city."""
        locality = self._get_cell_locality(
            round(feature.lat / CELL_SIZE_DEG), round(feature.lon / CELL_SIZE_DEG)
        )
        city = feature.address.city
        if city is None or city == locality.city:
            return locality
        return Locality(city, None, (city, *locality.context_names))

    def find_larger_city(self, lat: float, lon: float, population: int) -> Settlement | None:
        """Return the major city that best tells where a remote or small place is."""
        cities = (city for city in self._major_cities if city.population > population)
        return min(cities, key=lambda city: get_relative_distance(city, lat, lon), default=None)

    def _find_cell_locality(self, row: int, column: int) -> Locality:
        lat, lon = row * CELL_SIZE_DEG, column * CELL_SIZE_DEG
        nearby_settlements = self._list_nearby_settlements(lat, lon)
        cities = [item for item in nearby_settlements if not item.is_district]
        city = cities[0] if cities else self.find_larger_city(lat, lon, population=0)
        districts = (
            item
            for item in nearby_settlements
            if item.is_district
            and get_relative_distance(item, lat, lon) <= MAX_DISTRICT_RADIUS_COUNT
            and self._get_parent_city(item) in (city, None)
        )
        district = next(districts, None)
        context = filter(None, (city, district, *cities[:MAX_CONTEXT_SETTLEMENT_COUNT]))
        return Locality(
            city=city.feature.names[0] if city else None,
            district=district.feature.names[0] if district else None,
            context_names=tuple(name for item in context for name in item.feature.names),
        )

    def _find_parent_city(self, district: Settlement) -> Settlement | None:
        settlements = self._list_nearby_settlements(district.feature.lat, district.feature.lon)
        return next((item for item in settlements if not item.is_district), None)

    def _list_nearby_settlements(self, lat: float, lon: float) -> list[Settlement]:
        return sorted(
            (self._settlements[index] for index in self._tree.query(shapely.Point(lon, lat))),
            key=lambda item: get_relative_distance(item, lat, lon),
        )


def create_reach_box(settlement: Settlement) -> shapely.Polygon:
    lat, lon = settlement.feature.lat, settlement.feature.lon
    lat_reach_deg = get_reach_m(settlement) / METERS_PER_DEGREE
    lon_reach_deg = lat_reach_deg / math.cos(math.radians(lat))
    return shapely.box(
        lon - lon_reach_deg, lat - lat_reach_deg, lon + lon_reach_deg, lat + lat_reach_deg
    )
