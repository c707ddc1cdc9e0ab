"""Coordinates as people type and paste them."""

import re

from roadcue.geo import Position

NUMBER = r"\d{1,3}(?:[.,]\d+)?"
ANGLE = rf"""
    ([-−–+]?) ({NUMBER})
    (?:\s*[°º] (?:\s*({NUMBER})\s*['′’] (?:\s*({NUMBER})\s*(?:["″”]|''))? )? )?
"""
POSITION_PATTERN = re.compile(rf"[\s(\[]* {ANGLE} [\s,;]+ {ANGLE} [\s)\]]*", re.VERBOSE)
HEMISPHERE_PATTERN = re.compile("[NSEW]")
# Whole numbers such as "12 14" or "55,75" are more likely a name or an unfinished query.
PRECISION_PATTERN = re.compile(r"\d[.,]\d.*[\s,;].*\d[.,]\d|[°º]")


def parse_position(text: str) -> Position | None:
    """Parse "55.7512, 37.6184", "55,7512 37,6184" or 55°45'04"N 37°37'06"E."""
    hemispheres = HEMISPHERE_PATTERN.findall(text.upper())
    numbers_text = HEMISPHERE_PATTERN.sub(" ", text.upper())
    match = POSITION_PATTERN.fullmatch(numbers_text)
    if (
        match is None
        or len(hemispheres) not in (0, 2)
        or not PRECISION_PATTERN.search(numbers_text)
    ):
        return None
    groups = match.groups("")
    lat, lon = parse_angle_deg(*groups[:4]), parse_angle_deg(*groups[4:])
    if hemispheres and hemispheres[0] in "EW":
        lat, lon = lon, lat
    if abs(lat) > 90 or abs(lon) > 180:
        return None
    return Position(
        lat=-abs(lat) if "S" in hemispheres else lat, lon=-abs(lon) if "W" in hemispheres else lon
    )


def parse_angle_deg(sign: str, degrees: str, minutes: str, seconds: str) -> float:
    angle_deg = sum(
        float(part.replace(",", ".") or 0) / divisor
        for part, divisor in ((degrees, 1), (minutes, 60), (seconds, 3600))
    )
    return angle_deg if sign in ("", "+") else -angle_deg


def format_position(lat: float, lon: float) -> str:
    return f"{lat:.5f}, {lon:.5f}"
