"""Classification of points of interest by their OpenStreetMap tags."""

from collections.abc import Mapping
from typing import NamedTuple

from roadcue.places.schemas import PlaceCategory as Category


class PoiKind(NamedTuple):
    category: Category
    # Comma-separated words that find every place of the kind, whatever its name.
    keywords: str = ""
    importance: float = 0


# A value of "*" stands for the key's other values. The first entry that fits a place applies.
KINDS_BY_TAG: dict[str, PoiKind] = {
    "aeroway=aerodrome": PoiKind(
        Category.TRANSPORT, "airport,аэропорт,flughafen,aéroport,aeropuerto,aeroporto", 0.6
    ),
    "aeroway=terminal": PoiKind(Category.TRANSPORT),
    "station=subway": PoiKind(Category.TRANSPORT, "metro,метро,станция", 0.3),
    "railway=halt": PoiKind(Category.TRANSPORT, "station,станция,bahnhof", 0.3),
    "railway=station": PoiKind(
        Category.TRANSPORT,
        "station,станция,вокзал,жд вокзал,bahnhof,gare,estación,estação,stazione",
        0.3,
    ),
    "amenity=bus_station|ferry_terminal": PoiKind(Category.TRANSPORT),
    "amenity=fuel": PoiKind(
        Category.FUEL,
        "fuel,gas station,petrol,азс,заправка,tankstelle,station service,"
        "gasolinera,benzinera,posto de gasolina,benzinaio",
    ),
    "amenity=charging_station": PoiKind(
        Category.FUEL, "charging station,зарядка,ladesäule,ladestation"
    ),
    "amenity=parking": PoiKind(
        Category.PARKING,
        "parking,парковка,стоянка,parkplatz,aparcamiento,aparcament,estacionamento,parcheggio",
    ),
    "amenity=restaurant": PoiKind(Category.FOOD, "restaurant,ресторан,restaurante,ristorante"),
    "amenity=cafe": PoiKind(Category.FOOD, "cafe,кафе"),
    "amenity=bar|pub|biergarten": PoiKind(Category.FOOD, "bar,бар"),
    "amenity=fast_food|food_court|ice_cream": PoiKind(Category.FOOD),
    "amenity=pharmacy": PoiKind(Category.HEALTH, "pharmacy,аптека,apotheke,pharmacie,farmacia"),
    "amenity=hospital": PoiKind(
        Category.HEALTH, "hospital,больница,krankenhaus,hôpital,ospedale", 0.1
    ),
    "amenity=clinic|doctors|dentist|veterinary": PoiKind(Category.HEALTH),
    "amenity=school|university|college|kindergarten|library": PoiKind(Category.EDUCATION),
    "amenity=theatre": PoiKind(Category.LEISURE, "theatre,театр"),
    "amenity=cinema": PoiKind(Category.LEISURE, "cinema,кинотеатр"),
    "amenity=arts_centre|nightclub": PoiKind(Category.LEISURE),
    "amenity=car_wash": PoiKind(Category.OTHER, "car wash,автомойка,мойка,autowäsche,waschanlage"),
    "amenity=bank": PoiKind(Category.OTHER, "bank,банк,banque,banco,banca"),
    "amenity=atm": PoiKind(Category.OTHER, "atm,банкомат,geldautomat,cajero", -0.2),
    "amenity=marketplace": PoiKind(Category.SHOP),
    "amenity=vending_machine|parcel_locker|bicycle_rental": PoiKind(Category.OTHER, "", -0.3),
    "tourism=hotel|motel|hostel|guest_house": PoiKind(Category.LODGING, "hotel,отель,гостиница"),
    "tourism=apartment|camp_site|caravan_site|chalet|alpine_hut": PoiKind(Category.LODGING),
    "tourism=museum": PoiKind(Category.LEISURE, "museum,музей", 0.1),
    "tourism=information|artwork": PoiKind(Category.OTHER, "", -0.3),
    "shop=mall": PoiKind(Category.SHOP, "mall,тц,торговый центр", 0.2),
    "shop=supermarket": PoiKind(
        Category.SHOP,
        "supermarket,супермаркет,магазин,supermarkt,"
        "supermarché,supermercado,supermercat,supermercato",
    ),
    "shop=car_repair|tyres": PoiKind(Category.SHOP, "car repair,автосервис,werkstatt,taller"),
    "shop=*": PoiKind(Category.SHOP),
    "healthcare=*": PoiKind(Category.HEALTH),
    "tourism=*": PoiKind(Category.LEISURE),
    "leisure=*": PoiKind(Category.LEISURE),
    "amenity=*": PoiKind(Category.OTHER),
    "highway=services|rest_area": PoiKind(Category.PARKING),
    "highway=bus_stop": PoiKind(Category.TRANSPORT, "", -0.3),
    "railway=tram_stop": PoiKind(Category.TRANSPORT, "", -0.2),
    "natural=peak|saddle|beach|water": PoiKind(Category.OTHER, "", -0.2),
    **{
        f"{key}=*": PoiKind(Category.OTHER, "", -0.1)
        for key in ("office", "craft", "historic", "mountain_pass", "place", "building", "landuse")
    },
}
RULES = [
    (key, set(values.split("|")), kind)
    for tag, kind in KINDS_BY_TAG.items()
    for key, values in [tag.split("=")]
]


def find_poi_kind(tags: Mapping[str, str]) -> PoiKind | None:
    for key, values, kind in RULES:
        if key in tags and (tags[key] in values or "*" in values):
            return kind
    return None
