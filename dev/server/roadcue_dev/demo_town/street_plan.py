"""The course, class and name of each street."""

from dataclasses import dataclass, replace

from shapely import Geometry, LineString, Point, get_coordinates, get_parts, line_merge, union_all

from roadcue_dev.demo_town.areas import PARKS, RIVERBANK
from roadcue_dev.demo_town.osm_document import Name, Tags

RING_RADIUS_M = 2050
SUBURB_RADIUS_M = 2480
ROUNDABOUT_CENTER = Point(0, 1000)
ROUNDABOUT_RADIUS_M = 34
# Lines extend this far past the street that they end at, so that the two surely intersect.
OVERSHOOT_M = 5
COUNTRY_ROAD_EXTENT_M = 3800

RING_ROAD: Name = ("Ring Road", "Кольцевая дорога")
SUBURB_ROAD: Name = ("Heath Drive", "Вересковый проезд")
GRAND_AVENUE: Name = ("Grand Avenue", "Большой проспект")
HARBOR_ROAD: Name = ("Harbor Road", "Портовое шоссе")
UNIVERSITY_AVENUE: Name = ("University Avenue", "Университетский проспект")
FOUNDRY_AVENUE: Name = ("Foundry Avenue", "Литейный проспект")
STATION_AVENUE: Name = ("Station Avenue", "Вокзальный проспект")

# Keyed by x.
NORTH_SOUTH_STREETS: dict[int, Name] = {
    -1790: ("Meadow Lane", "Луговой переулок"),
    -1600: ("Birch Street", "Берёзовая улица"),
    -1400: ("Mill Street", "Мельничная улица"),
    -1200: ("Potter Street", "Гончарная улица"),
    -1000: ("Cedar Street", "Кедровая улица"),
    -800: ("Weaver Street", "Ткацкая улица"),
    -600: FOUNDRY_AVENUE,
    -420: ("Baker Street", "Хлебная улица"),
    -200: ("Theater Street", "Театральная улица"),
    0: GRAND_AVENUE,
    210: ("Museum Street", "Музейная улица"),
    420: ("Linden Street", "Липовая улица"),
    610: ("School Street", "Школьная улица"),
    800: STATION_AVENUE,
    1000: ("Chapel Street", "Соборная улица"),
    1200: ("Maple Street", "Кленовая улица"),
    1400: ("Spring Street", "Весенняя улица"),
    1590: ("Rowan Street", "Рябиновая улица"),
    1790: ("Field Lane", "Полевой переулок"),
}
# Keyed by y.
EAST_WEST_STREETS: dict[int, Name] = {
    -1720: ("South Street", "Южная улица"),
    -1500: ("Cherry Street", "Вишнёвая улица"),
    -1300: ("Garden Boulevard", "Садовый бульвар"),
    -1080: ("Orchard Street", "Яблоневая улица"),
    -880: ("Park Street", "Парковая улица"),
    -670: ("Post Street", "Почтовая улица"),
    -460: HARBOR_ROAD,
    -260: ("Market Street", "Рыночная улица"),
    -70: ("Old Town Street", "Старая улица"),
    140: ("Fisher Street", "Рыбацкая улица"),
    370: ("Ferry Street", "Паромная улица"),
    590: ("Willow Street", "Ивовая улица"),
    800: ("Library Street", "Книжная улица"),
    1000: UNIVERSITY_AVENUE,
    1200: ("Observatory Street", "Звёздная улица"),
    1400: ("Hill Boulevard", "Нагорный бульвар"),
    1600: ("Pine Street", "Сосновая улица"),
    1790: ("North Street", "Северная улица"),
}
MAIN_ROAD_CLASSES: dict[Name, str] = {
    GRAND_AVENUE: "primary",
    HARBOR_ROAD: "primary",
    UNIVERSITY_AVENUE: "secondary",
    FOUNDRY_AVENUE: "secondary",
    STATION_AVENUE: "secondary",
    EAST_WEST_STREETS[-1300]: "tertiary",
    EAST_WEST_STREETS[1400]: "tertiary",
    NORTH_SOUTH_STREETS[-1400]: "tertiary",
    NORTH_SOUTH_STREETS[1400]: "tertiary",
}
DIAGONAL_STREETS: dict[Name, LineString] = {
    ("Coach Road", "Ямская улица"): LineString([(-1560, -1480), (-1300, -1130), (95, -190)]),
    ("Airport Road", "Улица Авиаторов"): LineString([(350, -890), (700, -1190), (1250, -1760)]),
    ("Castle Road", "Замковая улица"): LineString([(-610, 1490), (330, 1690), (640, 2010)]),
}
TURN_LANE_TAGS: Tags = {
    "lanes": "6",
    "lanes:forward": "3",
    "lanes:backward": "3",
    "turn:lanes:forward": "left|through|through;right",
    "turn:lanes:backward": "left|through|through;right",
}
CLASS_TAGS: dict[str, Tags] = {
    "trunk": {"maxspeed": "90", "lanes": "4"},
    "primary": {"maxspeed": "60"} | TURN_LANE_TAGS,
    "secondary": {"maxspeed": "50"} | TURN_LANE_TAGS,
    "tertiary": {"maxspeed": "50"},
    "residential": {"maxspeed": "30"},
}


@dataclass(frozen=True)
class Street:
    name: Name
    line: LineString
    tags: Tags


def create_streets() -> list[Street]:
    """Return the streets, each of which still extends past its first and last junction."""
    extent = COUNTRY_ROAD_EXTENT_M
    lines = {
        **{
            name: LineString([(x, -extent), (x, extent)]) for x, name in NORTH_SOUTH_STREETS.items()
        },
        **{name: LineString([(-extent, y), (extent, y)]) for y, name in EAST_WEST_STREETS.items()},
    }
    streets = [
        *(create_street(name, line, get_road_class(name)) for name, line in lines.items()),
        *(create_street(name, line, "tertiary") for name, line in DIAGONAL_STREETS.items()),
    ]
    return [
        create_street(SUBURB_ROAD, create_circle(Point(0, 0), SUBURB_RADIUS_M), "tertiary"),
        create_street(RING_ROAD, create_circle(Point(0, 0), RING_RADIUS_M), "trunk"),
        Street(
            ("Scholars Circle", "Площадь Учёных"),
            create_circle(ROUNDABOUT_CENTER, ROUNDABOUT_RADIUS_M),
            {"highway": "primary", "junction": "roundabout", "maxspeed": "30"},
        ),
        *(part for street in streets for part in clip_street(street)),
    ]


def get_road_class(name: Name) -> str:
    return MAIN_ROAD_CLASSES.get(name, "residential")


def create_street(name: Name, line: LineString, road_class: str) -> Street:
    return Street(name, line, {"highway": road_class} | CLASS_TAGS[road_class])


def create_circle(center: Point, radius_m: float) -> LineString:
    """Return a counterclockwise circle, the driving direction of a roundabout."""
    return LineString(get_coordinates(center.buffer(radius_m, quad_segs=15))).reverse()


def clip_street(street: Street) -> list[Street]:
    """Return the parts of `street` that lie where its class may run."""
    excluded_areas: list[Geometry] = [ROUNDABOUT_CENTER.buffer(ROUNDABOUT_RADIUS_M - OVERSHOOT_M)]
    town_radius_m = SUBURB_RADIUS_M + OVERSHOOT_M
    if street.tags["highway"] == "residential":
        excluded_areas += [RIVERBANK, *PARKS.values()]
        town_radius_m = RING_RADIUS_M - 100
    line = street.line.difference(union_all(excluded_areas))
    if street.tags["highway"] != "primary":
        line = line.intersection(Point(0, 0).buffer(town_radius_m))
    return [replace(street, line=part) for part in get_parts(line_merge(line, directed=True))]
