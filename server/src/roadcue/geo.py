"""Coordinate types and spherical geometry shared by the domains."""

import math
from typing import Annotated

from pydantic import BaseModel, Field

Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
Heading = Annotated[float, Field(ge=0, le=360, allow_inf_nan=False)]

METERS_PER_DEGREE = 111_195


class Position(BaseModel):
    lat: Latitude
    lon: Longitude


def get_distance_m(lat_a: float, lon_a: float, lat_b: float, lon_b: float) -> float:
    """Return the equirectangular distance, within 0.1% of the great circle up to 100 km."""
    return math.hypot(*get_offset_m(lat_a, lon_a, lat_b, lon_b))


def get_bearing_deg(lat_a: float, lon_a: float, lat_b: float, lon_b: float) -> float:
    """Return the bearing from point a to point b, clockwise from north, in [0, 360)."""
    return math.degrees(math.atan2(*get_offset_m(lat_a, lon_a, lat_b, lon_b))) % 360


def get_offset_m(lat_a: float, lon_a: float, lat_b: float, lon_b: float) -> tuple[float, float]:
    """Return the east and north offsets of point b from point a."""
    lon_difference_deg = (lon_b - lon_a + 180) % 360 - 180
    lon_scale = math.cos(math.radians((lat_a + lat_b) / 2))
    return lon_difference_deg * lon_scale * METERS_PER_DEGREE, (lat_b - lat_a) * METERS_PER_DEGREE


def get_angle_difference_deg(heading_a_deg: float, heading_b_deg: float) -> float:
    """Return the smaller angle between two headings, in [0, 180]."""
    return abs((heading_a_deg - heading_b_deg + 180) % 360 - 180)
