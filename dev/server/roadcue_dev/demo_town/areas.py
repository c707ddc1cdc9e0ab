"""The river, the parks and the countryside."""

import math

from shapely import LineString, Point, box, union_all
from shapely.affinity import rotate, scale

from roadcue_dev.demo_town.osm_document import OsmDocument, Outline, create_name_tags


def create_oval(x: float, y: float, x_radius: float, y_radius: float, angle_deg: float) -> Outline:
    return rotate(scale(Point(x, y).buffer(1), x_radius, y_radius), angle_deg)


RIVER_AXIS = LineString(
    (x, 330 + 0.16 * x + 170 * math.sin(x / 430)) for x in range(-5000, 5001, 50)
)
RIVER = RIVER_AXIS.buffer(48)
RIVERBANK = RIVER_AXIS.buffer(105)
PARKS = {
    ("Linden Park", "Липовый парк"): box(18, -862, 402, -478),
    ("Botanical Garden", "Ботанический сад"): box(-1182, 818, -618, 1382),
    ("Victory Park", "Парк Победы"): box(818, 1018, 1382, 1382),
    ("Orchard Green", "Яблоневый сквер"): box(-402, -1282, -212, -1092),
    ("Foundry Fields", "Литейный парк"): box(-1382, -862, -1012, -478),
    ("Chapel Green", "Соборный сквер"): box(1012, -1282, 1188, -898),
}
LAKES = [
    create_oval(215, -650, 115, 62, 35),
    create_oval(-930, 1130, 150, 80, -20),
    create_oval(2750, -1500, 420, 230, 50),
]
FORESTS = [
    create_oval(-2900, 1700, 1000, 560, 55),
    create_oval(2500, 2350, 950, 480, -40),
    create_oval(-1900, -2650, 1000, 470, -30),
    create_oval(2750, -1600, 950, 560, 50),
    create_oval(1130, -1960, 260, 90, 30),
    create_oval(-420, 2230, 300, 100, 10),
]
UNBUILT_AREA = union_all([RIVERBANK, *PARKS.values(), *FORESTS])


def add_areas(document: OsmDocument) -> None:
    document.add_area(RIVERBANK, {"landuse": "grass"})
    document.add_area(RIVER, {"natural": "water", "water": "river"})
    document.add_way(RIVER_AXIS, {"waterway": "river"} | create_name_tags(("Alder", "Ольха")))
    for name, park in PARKS.items():
        document.add_area(park, {"leisure": "park"} | create_name_tags(name))
    for lake in LAKES:
        document.add_area(lake, {"natural": "water"})
    for forest in FORESTS:
        document.add_area(forest, {"landuse": "forest"})
