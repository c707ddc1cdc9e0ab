"""Coordinates as people type and paste them."""

import re

from roadcue.geo import Position

NUMBER = r"\d{1,3}(?:[.,]\d+)?"
ANGLE = rf"""
    (?:([NSEW])\s*)? ([-−–+]?) ({NUMBER})
    (?:\s*[°º] (?:\s*({NUMBER})\s*['′’] (?:\s*({NUMBER})\s*(?:["″”]|''))? )? )?
    (?:\s*([NSEW]))??
"""
POSITION_PATTERN = re.compile(
    rf"[\s(\[]* {ANGLE} [\s,;]+ {ANGLE} [\s)\]]*", re.VERBOSE | re.IGNORECASE
)
# Whole numbers such as "12 14" or "55,75" are more likely a name or an unfinished query.
PRECISION_PATTERN = re.compile(r"\d[.,]\d.*[\s,;].*\d[.,]\d|[°º]")


def parse_position(text: str) -> Position | None:
    """Parse "55.7512, 37.6184", "55,7512 37,6184" or 55°45'04"N 37°37'06"E."""
    match = POSITION_PATTERN.fullmatch(text)
    if match is None or not PRECISION_PATTERN.search(text):
        return None
    groups = match.groups("")
    lat, first_hemisphere = parse_angle(*groups[:6])
    lon, _ = parse_angle(*groups[6:])
    if first_hemisphere in ("E", "W"):
        lat, lon = lon, lat
    return Position(lat=lat, lon=lon) if abs(lat) <= 90 and abs(lon) <= 180 else None


def parse_angle(
    prefix: str, sign: str, degrees: str, minutes: str, seconds: str, suffix: str
) -> tuple[float, str]:
    """Return the angle in degrees, and its hemisphere letter if it has one."""
    hemisphere = (prefix or suffix).upper()
    angle_deg: float = sum(
        float(part.replace(",", ".") or 0) / divisor
        for part, divisor in ((degrees, 1), (minutes, 60), (seconds, 3600))
    )
    is_negative = sign not in ("", "+") or hemisphere in ("S", "W")
    return -angle_deg if is_negative else angle_deg, hemisphere


def format_position(lat: float, lon: float) -> str:
    return f"{lat:.5f}, {lon:.5f}"
