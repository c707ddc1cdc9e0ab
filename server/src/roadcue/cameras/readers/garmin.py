"""Garmin POI CSV: no header, and rows of longitude, latitude, name and an optional comment."""

import re

from roadcue.cameras.readers.columns import FieldMapping, find_matching_columns
from roadcue.cameras.readers.header_csv import find_csv_table
from roadcue.cameras.readers.records import CameraEntry, CameraRecord, ReadResult, RowError
from roadcue.cameras.readers.tables import Table, find_table
from roadcue.cameras.readers.values import (
    NUMBER_PATTERN,
    find_kind,
    parse_position,
    parse_speed_limit,
)
from roadcue.cameras.schemas import CameraKind
from roadcue.errors import CommandError

NAME_LIMIT_PATTERN = re.compile(r"(?<=@)\s*\d+(\s*mph)?|\d+\s*(km/?h|mph)", re.IGNORECASE)


def find_garmin_table(text: str) -> Table | None:
    return find_table(
        text,
        lambda cells: (
            len(cells) >= 2
            and all(map(NUMBER_PATTERN.fullmatch, cells[:2]))
            and not is_split_at_decimal_commas(cells)
        ),
    )


def is_split_at_decimal_commas(cells: list[str]) -> bool:
    return all(cell.lstrip("-").isdigit() for cell in cells[:2]) and (
        len(cells) > 2 and cells[2].lstrip("-").isdigit()
    )


def is_garmin_text(text: str) -> bool:
    """Recognize the format by its `name@limit`, without which the axis order is unknown."""
    table = find_garmin_table(text)
    return table is not None and any(re.search(r"@\d", name) for name in table.first_row[2:3])


def validate_column_order(text: str) -> None:
    """Refuse a file whose header shows that reading it by position would misplace every camera."""
    mapping = FieldMapping()
    table = find_csv_table(text, mapping)
    if table and not find_matching_columns("lon", table.first_row[:1], mapping):
        raise CommandError(
            "the header does not start with longitude and latitude, as format garmin requires"
        )


def read_garmin(text: str) -> ReadResult:
    table = find_garmin_table(text)
    if table is None:
        raise CommandError("no row starts with a longitude and a latitude")
    validate_column_order(text)
    result = ReadResult()
    for location, cells in table.iterate_rows(has_header=False):
        with result.skip_on_error(location):
            if is_split_at_decimal_commas(cells):
                raise RowError("a number with a decimal comma needs quotation marks")
            lon_text, lat_text, name, *_ = [*cells, "", ""]
            limit_match = NAME_LIMIT_PATTERN.search(name)
            record = CameraRecord(
                *parse_position(lat_text, lon_text),
                kind=find_kind(name) or CameraKind.FIXED,
                heading_deg=None,
                speed_limit_kmh=result.parse_optional(
                    location, parse_speed_limit, limit_match[0] if limit_match else ""
                ),
            )
            result.cameras.append(CameraEntry(location, None, record))
    return result
