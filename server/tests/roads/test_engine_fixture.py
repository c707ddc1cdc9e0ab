"""The approach maps that the app's engine tests drive on, so that both sides share one format.

After a change to the format or the rules, run this file with UPDATE_FIXTURES=1.
"""

import json
import os
from pathlib import Path

from tests.support.osm import OsmBuilder

FIXTURE_PATH = Path(__file__).parents[3] / "test" / "engine" / "towns.json"
AVENUE = [(0, -3000), (0, -1500), (0, -400), (0, 1000)]
ONEWAY = {"oneway": "yes"}

# Each town has its roads as (points, tags), and its cameras as {id: (point, heading_deg)}.
TOWNS = {
    "avenue": (
        [
            (AVENUE, {}),
            ([(0, -400), (800, -400)], {"highway": "residential"}),
            ([(-60, -3000), (-60, 1000)], {"highway": "residential"}),
        ],
        {"camera": ((12, 0), 0), "unmapped": ((1500, 0), None)},
    ),
    "bridge": (
        [
            (AVENUE, {"highway": "motorway", "oneway": "no"}),
            ([(-1500, 0), (1500, 0)], {"highway": "tertiary", "bridge": "yes"}),
        ],
        {"camera": ((0, 0), None)},
    ),
    "frontage": (
        [
            (AVENUE, ONEWAY),
            ([(0, -1500), (20, -1400), (20, 1000)], {**ONEWAY, "highway": "tertiary"}),
        ],
        {"camera": ((0, 0), 0)},
    ),
    "hairpin": (
        [([(0, -1500), (0, 375), (150, 375), (150, -500)], {})],
        {"camera": ((150, 0), 180)},
    ),
    "tunnel": (
        [([(0, -2000), (0, 0)], {}), ([(0, 0), (0, 600), (6000, 600)], {"tunnel": "yes"})],
        {"camera": ((400, 600), 90)},
    ),
    "tunnel_fork": (
        [
            ([(0, -2000), (0, 0)], ONEWAY),
            ([(0, 0), (0, 600), (0, 2000)], {**ONEWAY, "tunnel": "yes"}),
            ([(0, 600), (100, 900)], {**ONEWAY, "tunnel": "yes", "highway": "primary_link"}),
            ([(100, 900), (100, 1500)], ONEWAY),
        ],
        {"camera": ((100, 920), 0)},
    ),
    "corner": (
        [(AVENUE, {}), ([(0, -400), (800, -400)], {})],
        {"camera": ((30, -400), 90)},
    ),
    "exit": (
        [(AVENUE, ONEWAY), ([(0, -400), (100, 100)], {**ONEWAY, "highway": "primary_link"})],
        {"camera": ((10, -350), 11)},
    ),
}


async def test_the_engine_fixture_is_current(build_map):
    towns = {}
    for name, (roads, cameras) in TOWNS.items():
        osm = OsmBuilder(55.75, 37.75)
        for points, tags in roads:
            osm.add_road(points, **tags)
        towns[name] = {
            "cameras": [
                {"id": camera_id, **osm.get_position(point), "heading_deg": heading_deg}
                for camera_id, (point, heading_deg) in cameras.items()
            ],
            "approaches": (await build_map(osm, cameras)).model_dump(),
        }
    if os.environ.get("UPDATE_FIXTURES"):
        FIXTURE_PATH.write_text(json.dumps(towns))

    assert towns == json.loads(FIXTURE_PATH.read_text())
