"""CSV with a header row."""

from roadcue.cameras.readers.columns import (
    COLUMN_PATTERNS,
    FieldMapping,
    find_matching_columns,
    read_named_fields,
    resolve_columns,
)
from roadcue.cameras.readers.records import ReadResult, RowProblem
from roadcue.cameras.readers.tables import Table, find_table
from roadcue.cameras.readers.values import NUMBER_PATTERN, parse_position
from roadcue.errors import CommandError


def find_csv_table(text: str, mapping: FieldMapping) -> Table | None:
    return find_table(
        text,
        lambda cells: bool(
            find_matching_columns("lat", cells, mapping)
            and find_matching_columns("lon", cells, mapping)
        ),
    )


def read_header_csv(text: str, mapping: FieldMapping) -> ReadResult:
    table = find_csv_table(text, mapping)
    if table is None:
        raise CommandError(
            "no header row names a latitude and a longitude column; add one, or set columns.lat "
            "and columns.lon in the sources file, or use format garmin for rows of "
            "longitude, latitude and name"
        )
    names = table.first_row
    columns = resolve_columns(COLUMN_PATTERNS, names, mapping)
    result = ReadResult()
    if "heading_deg" not in columns | mapping.columns:
        result.warnings += find_ignored_direction(table)
    for location, cells in table.iterate_rows(has_header=True):
        with result.skip_on_error(location):
            row = table.name_cells(names, cells)
            point = parse_position(row.get(columns["lat"], ""), row.get(columns["lon"], ""))
            result.cameras.append(read_named_fields(location, point, row, columns, mapping, result))
    return result


def find_ignored_direction(table: Table) -> list[RowProblem]:
    """Return a warning if a column named `direction` holds numbers, whose meaning is unknown."""
    for location, cells in table.iterate_rows(has_header=True):
        for name, cell in zip(table.first_row, cells, strict=False):
            if name.casefold() == "direction" and NUMBER_PATTERN.fullmatch(cell):
                reason = (
                    f"column {name!r} is ignored, since it can be where the lens faces; "
                    "if it is the heading of traffic, set it as columns.heading_deg"
                )
                return [RowProblem(location, reason)]
    return []
