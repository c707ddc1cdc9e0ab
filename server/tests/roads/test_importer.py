import pytest
import shapely
from sqlalchemy import func, select

from roadcue.roads.models import Road
from tests.support.osm import OsmBuilder

NORTHWARD = [(0, 0), (0, 500)]


@pytest.mark.parametrize("highway", ["footway", "cycleway", "service", "construction"])
async def test_skips_ways_that_are_not_public_roads(osm, import_osm, highway):
    osm.add_road(NORTHWARD, highway=highway)

    assert await import_osm(osm) == 0


@pytest.mark.parametrize(
    ("tags", "expected_is_oneway"),
    [
        ({}, False),
        ({"oneway": "yes"}, True),
        ({"oneway": "reversible"}, False),
        ({"junction": "roundabout"}, True),
        ({"highway": "motorway"}, True),
        ({"highway": "motorway", "oneway": "no"}, False),
    ],
)
async def test_reads_the_oneway_rule(osm, import_osm, session, tags, expected_is_oneway):
    osm.add_road(NORTHWARD, **tags)
    await import_osm(osm)

    assert await session.scalar(select(Road.is_oneway)) is expected_is_oneway


async def test_stores_a_reversed_oneway_in_its_driving_direction(osm, import_osm, session):
    osm.add_road(NORTHWARD, oneway="-1")
    await import_osm(osm)

    start, end = shapely.from_wkb(await session.scalar(select(func.ST_AsBinary(Road.line)))).coords
    assert start[1] > end[1]


async def test_splits_a_way_at_a_missing_node(osm, import_osm):
    osm.add_road([(0, north_m) for north_m in range(0, 500, 100)])

    assert await import_osm(osm, missing_points=[(0, 200)]) == 2


async def test_replaces_the_previous_roads(osm, import_osm, session):
    osm.add_road(NORTHWARD, name="Old Street")
    await import_osm(osm)
    new_osm = OsmBuilder()
    new_osm.add_road(NORTHWARD, name="New Street")
    await import_osm(new_osm)

    assert list(await session.scalars(select(Road.name))) == ["New Street"]
