"""Parsing of single values, as people and spreadsheets write them."""

import re
import reprlib
import unicodedata

from roadcue.cameras.readers.records import Point, ProjectedPositionError, RowError
from roadcue.cameras.schemas import CameraKind

KMH_PER_MPH = 1.609344
MIN_SPEED_LIMIT_KMH = 5
MAX_SPEED_LIMIT_KMH = 200
MIN_PROJECTED_MAGNITUDE = 1000
COORDINATE_DECIMALS = 7
UNKNOWN_HEADING_DEG = -1
# Some lists add 180 to a heading and do not reduce the sum. Larger values are placeholders.
MAX_HEADING_MAGNITUDE_DEG = 720

NUMBER_PATTERN = re.compile(r"[-+]?(\d+[.,]?\d*|[.,]\d+)(e[-+]?\d{1,2})?", re.ASCII | re.I)
SPEED_PATTERN = re.compile(r"(?P<number>[\d.,]+)\s*(?P<unit>mph|km/?h|kph|км/ч)?")
MISSING_VALUES = {"", "-", "–", "—", "?", "na", "n/a", "#n/a", "nan", "none", "null", "unknown"}
VARIABLE_SPEED_LIMITS = {"signals", "variable"}

# OpenStreetMap's implicit `maxspeed` values, for zones where one national limit applies to cars.
IMPLICIT_SPEED_LIMITS_KMH = {
    f"{country}:{zone}": limit_kmh
    for countries, limits_kmh in {
        "ru by": {"living_street": 20, "urban": 60, "rural": 90, "motorway": 110},
        "at": {"urban": 50, "rural": 100, "motorway": 130},
        "ch": {"urban": 50, "rural": 80, "motorway": 120},
        "cz it ro sk ua": {"urban": 50, "rural": 90, "motorway": 130},
        "de": {"urban": 50, "rural": 100},
        "fr": {"urban": 50, "rural": 80, "motorway": 130},
        "pl": {"urban": 50, "rural": 90, "motorway": 140},
        "gb": {"nsl_single": 97, "nsl_dual": 113, "motorway": 113},
    }.items()
    for country in countries.split()
    for zone, limit_kmh in limits_kmh.items()
}

# Matched in order against normalized text, so the generic words for a camera come last.
KIND_PATTERNS = {
    CameraKind.RED_LIGHT: re.compile(
        r"red ?light|traffic (signal|light)|feu rouge|passage .*niveau|semaf|rotlicht|ampel"
        r"|светофор|красн"
    ),
    CameraKind.AVERAGE_SPEED: re.compile(
        r"average|\bsection|moyenne|troncon|tramo|abschnitt|средн"
    ),
    CameraKind.MOBILE_FIXED_SPOT: re.compile(r"\bmobil|movel|movil|itin.*raire|мобильн|передвижн"),
    CameraKind.FIXED: re.compile(
        r"\bfi[xj]|stationar|discriminant|controlador|redutor|стационар"
        r"|^(max ?)?(speed|(speed ?)?cam(era)?|radar|blitzer|камера|радар)$"
    ),
}


def normalize_text(text: str) -> str:
    """Return lowercase words without accents or punctuation, separated by single spaces."""
    split_text = re.sub(r"(?<=[a-z])(?=[A-Z])", " ", text)
    decomposed_text = unicodedata.normalize("NFKD", split_text.casefold())
    unaccented_text = re.sub("[\u0300-\u036f]", "", decomposed_text)
    return " ".join(re.findall(r"[^\W_]+", unaccented_text))


def quote_value(text: str) -> str:
    """Quote text from a file for a message, shortened and with control characters escaped."""
    return reprlib.Repr(maxstring=60).repr(text)


def is_missing(text: str) -> bool:
    return text.strip().casefold() in MISSING_VALUES


def parse_number(text: str, name: str) -> float:
    number_text = unicodedata.normalize("NFKC", text).strip().replace("−", "-").removesuffix("°")
    if not NUMBER_PATTERN.fullmatch(number_text):
        raise RowError(f"{name} {quote_value(text)} is not a number" if text else f"no {name}")
    return float(number_text.replace(",", "."))


def parse_position(lat_text: str, lon_text: str) -> Point:
    return create_point(parse_number(lat_text, "latitude"), parse_number(lon_text, "longitude"))


def create_point(lat: float, lon: float) -> Point:
    if min(abs(lat), abs(lon)) > MIN_PROJECTED_MAGNITUDE:
        raise ProjectedPositionError("position is not in degrees")
    if not abs(lat) <= 90:
        raise RowError("latitude is outside -90 to 90")
    if not abs(lon) <= 180:
        raise RowError("longitude is outside -180 to 180")
    if lat == lon == 0:
        raise RowError("position is 0, 0")
    # Adding 0.0 turns -0.0 into 0.0, so that equal positions serialize equally.
    return Point(round(lat, COORDINATE_DECIMALS) + 0.0, round(lon, COORDINATE_DECIMALS) + 0.0)


def parse_heading(text: str) -> float | None:
    """Return None for an unknown heading. A wrong one would silence the camera."""
    if is_missing(text):
        return None
    heading_deg = parse_number(text, "heading")
    if heading_deg == UNKNOWN_HEADING_DEG:
        return None
    if abs(heading_deg) > MAX_HEADING_MAGNITUDE_DEG:
        raise RowError(f"heading {quote_value(text)} is not an angle in degrees")
    return normalize_heading(heading_deg)


def normalize_heading(heading_deg: float) -> float:
    """Return the heading in [0, 360), to a tenth of a degree."""
    return round(heading_deg % 360, 1) % 360


def parse_speed_limit(text: str, default_unit: str = "km/h") -> int | None:
    """Return the limit in km/h, or None when the text says that it is unknown or variable."""
    limit_text = text.strip().casefold()
    if is_missing(limit_text) or limit_text in VARIABLE_SPEED_LIMITS:
        return None
    if limit_text in IMPLICIT_SPEED_LIMITS_KMH:
        return IMPLICIT_SPEED_LIMITS_KMH[limit_text]
    if match := SPEED_PATTERN.fullmatch(limit_text):
        limit = parse_number(match["number"], "speed limit")
        limit_kmh = limit * KMH_PER_MPH if (match["unit"] or default_unit) == "mph" else limit
        if limit_kmh == 0:
            return None
        if MIN_SPEED_LIMIT_KMH <= limit_kmh <= MAX_SPEED_LIMIT_KMH:
            return round(limit_kmh)
    raise RowError(f"speed limit {quote_value(text)} is not recognized")


def find_kind(text: str) -> CameraKind | None:
    words = normalize_text(text)
    return next((kind for kind, pattern in KIND_PATTERNS.items() if pattern.search(words)), None)
