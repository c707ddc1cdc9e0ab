"""Terms that let the full-text index restrict a search to the area around a position."""

from roadcue.geo import Position

CELL_SIZE_DEG = 0.02
# Towns and airports are offered at any distance.
EVERYWHERE_TERM = "#everywhere"
MIN_EVERYWHERE_IMPORTANCE = 0.5


def get_area_term(lat: float, lon: float, importance: float) -> str:
    return EVERYWHERE_TERM if importance >= MIN_EVERYWHERE_IMPORTANCE else get_cell_term(lat, lon)


def list_nearby_area_terms(position: Position | None) -> list[str]:
    if position is None:
        return [EVERYWHERE_TERM]
    offsets_deg = (-CELL_SIZE_DEG, 0, CELL_SIZE_DEG)
    return [EVERYWHERE_TERM] + [
        get_cell_term(position.lat + lat_offset_deg, position.lon + lon_offset_deg)
        for lat_offset_deg in offsets_deg
        for lon_offset_deg in offsets_deg
    ]


def get_cell_term(lat: float, lon: float) -> str:
    return f"#{round(lat / CELL_SIZE_DEG)},{round(lon / CELL_SIZE_DEG)}"
