"""Bodies of the place search API."""

from enum import StrEnum

from pydantic import BaseModel

from roadcue.geo import Latitude, Longitude

MAX_QUERY_LENGTH = 200


class PlaceCategory(StrEnum):
    ADDRESS = "address"
    STREET = "street"
    SETTLEMENT = "settlement"
    COORDINATES = "coordinates"
    FUEL = "fuel"
    PARKING = "parking"
    FOOD = "food"
    SHOP = "shop"
    LODGING = "lodging"
    HEALTH = "health"
    EDUCATION = "education"
    TRANSPORT = "transport"
    LEISURE = "leisure"
    OTHER = "other"


class Place(BaseModel):
    name: str
    address: str
    lat: Latitude
    lon: Longitude
    category: PlaceCategory


class PlaceList(BaseModel):
    places: list[Place]
