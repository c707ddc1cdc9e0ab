"""Named places that search can find."""

from shapely import Point

from roadcue_dev.demo_town.osm_document import Name, OsmDocument, create_name_tags

# Name, OSM tag, x and y.
POINTS_OF_INTEREST: list[tuple[Name, str, int, int]] = [
    (("Alderford", "Олдерфорд"), "place=town", 100, -160),
    (("Old Town", "Старый город"), "place=suburb", -500, -160),
    (("College Hill", "Студенческий городок"), "place=suburb", 400, 1300),
    (("Southgate", "Южные ворота"), "place=suburb", -500, -1600),
    (("Eastfield", "Восточное поле"), "place=suburb", 1400, -100),
    (("Central Station", "Центральный вокзал"), "railway=station", 835, -160),
    (("Central Market", "Центральный рынок"), "amenity=marketplace", -300, -225),
    (("Central Parking", "Центральная парковка"), "amenity=parking", 245, -360),
    (("Alderford Zoo", "Зоопарк Олдерфорда"), "tourism=zoo", 1100, 1435),
    (("Alderford University", "Университет Олдерфорда"), "amenity=university", 330, 1035),
    (("Alderford General Hospital", "Городская больница"), "amenity=hospital", -635, -1180),
    (("City Museum", "Городской музей"), "tourism=museum", 245, 690),
    (("Grand Theater", "Большой театр"), "amenity=theatre", -235, -360),
    (("Riverside Hotel", "Гостиница «Речная»"), "tourism=hotel", -35, 40),
    (("Blue Heron Café", "Кафе «Синяя цапля»"), "amenity=cafe", 455, -560),
    (("Old Mill Restaurant", "Ресторан «Старая мельница»"), "amenity=restaurant", -1365, 690),
    (("Harbor Fuel", "АЗС «Портовая»"), "amenity=fuel", 1300, -495),
    (("Southgate Fuel", "АЗС «Южная»"), "amenity=fuel", 35, -1830),
    (("Greenleaf Supermarket", "Супермаркет «Зелёный лист»"), "shop=supermarket", -900, -425),
    (("Linden Pharmacy", "Аптека на Липовой"), "amenity=pharmacy", 455, -980),
    (("Hillside School", "Нагорная школа"), "amenity=school", 645, 1500),
    (("Rovers Stadium", "Стадион «Странник»"), "leisure=stadium", -1500, -1265),
]


def add_points_of_interest(document: OsmDocument) -> None:
    for name, tag, x, y in POINTS_OF_INTEREST:
        key, value = tag.split("=")
        document.add_node(Point(x, y), {key: value} | create_name_tags(name))
