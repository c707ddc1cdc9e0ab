"""The 0.5° grid. A tile is named by its south-west corner, as `55.5,37`."""

import math

TILE_SIZE_DEG = 0.5
TILE_PATTERN = (
    r"^-?(90(\.0+)?|[0-8]?[0-9](\.[05]0*)?),-?(180(\.0+)?|(1[0-7][0-9]|[0-9]{1,2})(\.[05]0*)?)$"
)


def get_tile_name(lat: float, lon: float) -> str:
    """Return the canonical name of the tile that contains the point."""
    south_deg = math.floor(lat / TILE_SIZE_DEG) * TILE_SIZE_DEG
    west_deg = math.floor(lon / TILE_SIZE_DEG) * TILE_SIZE_DEG
    return f"{south_deg:g},{west_deg:g}"


def normalize_tile_name(tile: str) -> str:
    """Return the canonical form of a name that matches `TILE_PATTERN`, such as `55.0,37.50`."""
    lat, lon = tile.split(",")
    return get_tile_name(float(lat), float(lon))
