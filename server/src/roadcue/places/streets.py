"""Assembly of streets from road segments and house addresses."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from functools import lru_cache
from itertools import product
from statistics import fmean
from typing import NamedTuple

import numpy as np
import shapely
from numpy.typing import NDArray

from roadcue.geo import get_distance_m
from roadcue.places.osm_reader import Feature
from roadcue.places.terms import extract_terms

# Parts with one name form one street while their grid cells touch.
CELL_SIZE_DEG = 0.008
MAX_NEAREST_STREET_DISTANCE_DEG = 0.002


class Street(NamedTuple):
    center: Feature
    names: tuple[str, ...]
    parts: list[Feature]
    houses: list[Feature]


def assemble_streets(segments: Iterable[Feature], houses: Iterable[Feature]) -> Iterator[Street]:
    parts_by_name = defaultdict(list)
    for part in (*segments, *houses):
        parts_by_name[get_name_key(part.names[0])].append(part)
    for same_name_parts in parts_by_name.values():
        for parts in split_into_clusters(same_name_parts):
            street_houses = [part for part in parts if part.address.house_number]
            street_segments = [part for part in parts if not part.address.house_number]
            center = find_central_part(street_segments or street_houses)
            names = dict.fromkeys(name for part in (center, *parts) for name in part.names)
            yield Street(center, tuple(names), parts, street_houses)


@lru_cache(maxsize=10_000)
def get_name_key(name: str) -> tuple[str, ...]:
    return tuple(sorted(extract_terms(name)))


def split_into_clusters(parts: Iterable[Feature]) -> Iterator[list[Feature]]:
    parts_by_cell = defaultdict(list)
    for part in parts:
        parts_by_cell[round(part.lat / CELL_SIZE_DEG), round(part.lon / CELL_SIZE_DEG)].append(part)
    while parts_by_cell:
        cluster: list[Feature] = []
        pending_cells = [next(iter(parts_by_cell))]
        while pending_cells:
            row, column = pending_cells.pop()
            if cell_parts := parts_by_cell.pop((row, column), None):
                cluster += cell_parts
                pending_cells += product(range(row - 1, row + 2), range(column - 1, column + 2))
        yield cluster


def find_central_part(parts: list[Feature]) -> Feature:
    lat, lon = fmean(part.lat for part in parts), fmean(part.lon for part in parts)
    return min(parts, key=lambda part: get_distance_m(lat, lon, part.lat, part.lon))


def find_nearest_street_names(
    features: Sequence[Feature], street_parts: Sequence[Feature]
) -> dict[int, str]:
    """Map the index of each feature near a house or a street segment to that street's name."""
    if not features or not street_parts:
        return {}
    index_pairs = shapely.STRtree(create_points(street_parts)).query_nearest(
        create_points(features), max_distance=MAX_NEAREST_STREET_DISTANCE_DEG, all_matches=False
    )
    return {
        index: street_parts[part_index].names[0] for index, part_index in index_pairs.T.tolist()
    }


def create_points(features: Sequence[Feature]) -> NDArray[np.object_]:
    return np.asarray(shapely.points([(feature.lon, feature.lat) for feature in features]))
