"""Recognition of the named fields of CSV rows and GeoJSON properties."""

import re
from collections.abc import Iterable, Mapping
from functools import partial
from typing import Literal

from pydantic import BaseModel, ConfigDict

from roadcue.cameras.readers.records import (
    CameraEntry,
    CameraRecord,
    Point,
    ReadResult,
    RowError,
)
from roadcue.cameras.readers.values import (
    find_kind,
    is_missing,
    normalize_text,
    parse_heading,
    parse_speed_limit,
    quote_value,
)
from roadcue.cameras.schemas import CameraKind
from roadcue.errors import CommandError

type FieldName = Literal["id", "lat", "lon", "kind", "heading_deg", "speed_limit_kmh"]
type ColumnNames = dict[FieldName, str]

POSITION_PREFIX = r"((gps|geo|decimal|wgs ?84|camera|cam|site|location|position) )?"
DEGREE_SUFFIX = r"( (deg|degrees|dd|decimal|wgs ?84|x|y))*"
SPEED_WORDS = (
    r"speed|limit|vitesse|velocida|velocita|geschwindigkeit|tempo|\bvma\b|скорост|огранич|лимит"
)
LORRY_WORDS = r"truck|lorry|hgv|lourd|pesad|pesant|camion|lkw|груз"
NON_LIMIT_WORDS = r"\b(id|name|cam|camera|type|units?|date)\b"

# For each field, patterns of normalized column names, the most specific first.
COLUMN_PATTERNS: dict[FieldName, tuple[str, ...]] = {
    "id": (r"id", r"(speed )?(camera|cam|radar|site) id|id (camera|radar)|idx|identifi(er|ant)"),
    "lat": (
        rf"{POSITION_PREFIX}(lat|latitude?|latitudine|breite(ngrad)?|широта){DEGREE_SUFFIX}",
        r"((point|coord) )?y",
    ),
    "lon": (
        rf"{POSITION_PREFIX}(lon|lng|long|longitude?|longitudine|lae?nge(ngrad)?|долгота)"
        + DEGREE_SUFFIX,
        r"((point|coord) )?x",
    ),
    "kind": (r"kind", r"((camera|radar) )?(type?|tipo|тип|вид)( (de )?(radar|camera|камеры))?"),
    "heading_deg": (rf"(heading|bearing|azimuth?|course|азимут|курс){DEGREE_SUFFIX}",),
    "speed_limit_kmh": (
        r"(speed ?limit|max ?speed)( (km ?h|kph|mph))?",
        rf"(?!.*({LORRY_WORDS}|{NON_LIMIT_WORDS})).*({SPEED_WORDS}).*",
    ),
}


class FieldMapping(BaseModel):
    """A source's own column names and kind values, for those that are not recognized."""

    model_config = ConfigDict(extra="forbid")

    columns: ColumnNames = {}
    kinds: dict[str, CameraKind | Literal["skip"]] = {}


def find_matching_columns(
    field_name: FieldName, names: Iterable[str], mapping: FieldMapping
) -> list[str]:
    patterns = (
        (re.escape(normalize_text(mapping.columns[field_name])),)
        if field_name in mapping.columns
        else COLUMN_PATTERNS[field_name]
    )
    for pattern in patterns:
        if matches := [
            name for name in names if name and re.fullmatch(pattern, normalize_text(name))
        ]:
            return matches
    return []


def resolve_columns(
    field_names: Iterable[FieldName], names: list[str], mapping: FieldMapping
) -> ColumnNames:
    """Return the column of each field that the file has. An empty mapped name omits the field."""
    columns: ColumnNames = {}
    for field_name in field_names:
        matches = find_matching_columns(field_name, names, mapping)
        if len(matches) > 1:
            raise CommandError(
                f"columns {' and '.join(map(quote_value, matches))} could each be {field_name}; "
                f"name one as columns.{field_name} in the sources file"
            )
        if matches:
            columns[field_name] = matches[0]
        elif mapped_name := mapping.columns.get(field_name):
            raise CommandError(f"columns.{field_name} is {mapped_name!r}, which the file lacks")
    return columns


def read_named_fields(
    location: str,
    point: Point,
    row: Mapping[str, str],
    columns: ColumnNames,
    mapping: FieldMapping,
    result: ReadResult,
) -> CameraEntry:
    texts = {field_name: row.get(name, "") for field_name, name in columns.items()}
    has_mph_header = "mph" in columns.get("speed_limit_kmh", "").casefold()
    has_mph_cell = "mph" in map(str.casefold, row.values())
    unit = "mph" if has_mph_header or has_mph_cell else "km/h"
    record = CameraRecord(
        *point,
        kind=parse_kind(texts.get("kind", ""), mapping),
        heading_deg=result.parse_optional(location, parse_heading, texts.get("heading_deg", "")),
        speed_limit_kmh=result.parse_optional(
            location,
            partial(parse_speed_limit, default_unit=unit),
            texts.get("speed_limit_kmh", ""),
        ),
    )
    return CameraEntry(location, texts.get("id") or None, record)


def parse_kind(text: str, mapping: FieldMapping) -> CameraKind:
    for mapped_text, mapped_kind in mapping.kinds.items():
        if normalize_text(mapped_text) == normalize_text(text):
            if mapped_kind == "skip":
                raise RowError(f"kind {quote_value(text)} is mapped to skip")
            return mapped_kind
    kind = CameraKind.FIXED if is_missing(text) else find_kind(text)
    if kind is None:
        raise RowError(
            f"kind {quote_value(text)} is unknown; map it under kinds in the sources file"
        )
    return kind
