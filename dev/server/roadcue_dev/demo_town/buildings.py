"""Rows of buildings along both sides of each street, with their addresses."""

from collections.abc import Iterator
from itertools import count
from random import Random

from shapely import LineString, Point, Polygon, STRtree, get_parts, union_all

from roadcue_dev.demo_town.areas import UNBUILT_AREA
from roadcue_dev.demo_town.osm_document import Name, OsmDocument, Outline
from roadcue_dev.demo_town.street_plan import ROUNDABOUT_CENTER, SUBURB_RADIUS_M, Street

RANDOM_SEED = 1
ROAD_CLEARANCE_M = 15
SETBACK_RANGE_M = (19, 25)
FRONTAGE_RANGE_M = (24, 78)
DEPTH_RANGE_M = (18, 44)
GAP_RANGE_M = (6, 14)
MIN_FOOTPRINT_AREA_M2 = 380
MIN_FOOTPRINT_WIDTH_M = 10


def add_buildings(document: OsmDocument, streets: list[Street]) -> None:
    random = Random(RANDOM_SEED)
    roads = (street.line.buffer(ROAD_CLEARANCE_M) for street in streets)
    blocked_area = union_all([UNBUILT_AREA, ROUNDABOUT_CENTER.buffer(60), *roads])
    buildable_area = Point(0, 0).buffer(SUBURB_RADIUS_M + 100).difference(blocked_area)
    buildable_blocks = STRtree(get_parts(buildable_area))
    footprints: list[Polygon] = []
    house_numbers: dict[tuple[Name, int], Iterator[int]] = {}
    for street in streets:
        neighbors = STRtree(footprints)
        for side, first_number in ((1, 1), (-1, 2)):
            numbers = house_numbers.setdefault((street.name, side), count(first_number, 2))
            for plot in create_plots(street.line, side, random):
                if footprint := fit_footprint(plot, buildable_blocks, neighbors):
                    footprints.append(footprint)
                    tags = {
                        "building": "yes",
                        "addr:city": "Alderford",
                        "addr:street": street.name[0],
                        "addr:housenumber": str(next(numbers)),
                    }
                    document.add_area(footprint, tags)


def create_plots(line: LineString, side: int, random: Random) -> Iterator[Outline]:
    """Yield rectangles along `line`: on its left for `side` 1 and on its right for -1."""
    start_m = 0.0
    while (end_m := start_m + random.uniform(*FRONTAGE_RANGE_M)) < line.length:
        frontage = LineString([line.interpolate(start_m), line.interpolate(end_m)])
        facade = frontage.offset_curve(side * random.uniform(*SETBACK_RANGE_M))
        yield facade.buffer(side * random.uniform(*DEPTH_RANGE_M), single_sided=True)
        start_m = end_m + random.uniform(*GAP_RANGE_M)


def fit_footprint(plot: Outline, blocks: STRtree, neighbors: STRtree) -> Polygon | None:
    """Return the part of `plot` that is clear of roads and neighbors, if a building fits on it."""
    free_area = plot.intersection(union_all(blocks.geometries[blocks.query(plot, "intersects")]))
    for neighbor in neighbors.geometries[neighbors.query(plot, "dwithin", GAP_RANGE_M[0])]:
        free_area = free_area.difference(neighbor.buffer(GAP_RANGE_M[0], join_style="mitre"))
    # Shrinking and growing again removes slivers.
    margin_m = MIN_FOOTPRINT_WIDTH_M / 2
    footprint = free_area.buffer(-margin_m).buffer(margin_m, join_style="mitre").simplify(1)
    if isinstance(footprint, Polygon) and footprint.area >= MIN_FOOTPRINT_AREA_M2:
        return footprint
    return None
