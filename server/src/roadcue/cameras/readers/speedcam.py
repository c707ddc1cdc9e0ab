"""`speedcam.txt`, in its iGO and Navitel forms."""

from roadcue.cameras.readers.records import CameraEntry, CameraRecord, ReadResult, RowError
from roadcue.cameras.readers.tables import Table, find_table
from roadcue.cameras.readers.values import (
    normalize_heading,
    normalize_text,
    parse_heading,
    parse_number,
    parse_position,
    parse_speed_limit,
)
from roadcue.cameras.schemas import CameraKind
from roadcue.errors import CommandError

REQUIRED_COLUMNS = ("x", "y", "type", "speed", "dirtype", "direction")
ONE_WAY_DIRTYPE = 1
KIND_BY_TYPE: dict[float, CameraKind] = {
    1: CameraKind.FIXED,
    2: CameraKind.RED_LIGHT,
    3: CameraKind.RED_LIGHT,
    4: CameraKind.AVERAGE_SPEED,
    5: CameraKind.MOBILE_FIXED_SPOT,
}


def get_column_names(header: list[str]) -> list[str]:
    """Return the normalized names, without the `//` comment that may end the header."""
    return [normalize_text(cell.partition("//")[0]).replace(" ", "") for cell in header]


def find_speedcam_table(text: str) -> Table | None:
    return find_table(text, lambda cells: set(REQUIRED_COLUMNS) <= set(get_column_names(cells)))


def read_speedcam(text: str, *, is_direction_reversed: bool) -> ReadResult:
    """Read the file. `is_direction_reversed` says that DIRECTION points against the traffic."""
    table = find_speedcam_table(text)
    if table is None:
        raise CommandError(f"no header row names the columns {', '.join(REQUIRED_COLUMNS).upper()}")
    names = get_column_names(table.first_row)
    result = ReadResult()
    for location, cells in table.iterate_rows(has_header=True):
        with result.skip_on_error(location):
            row = table.name_cells(names, remove_comment(cells))
            type_number = parse_number(row.get("type", ""), "TYPE")
            if type_number not in KIND_BY_TYPE:
                raise RowError(f"TYPE {type_number:g} is not a camera")
            heading_deg = None
            if parse_number(row.get("dirtype") or "0", "DIRTYPE") == ONE_WAY_DIRTYPE:
                heading_deg = result.parse_optional(
                    location, parse_heading, row.get("direction", "")
                )
            if heading_deg is not None and is_direction_reversed:
                heading_deg = normalize_heading(heading_deg + 180)
            record = CameraRecord(
                *parse_position(row.get("y", ""), row.get("x", "")),
                kind=KIND_BY_TYPE[type_number],
                heading_deg=heading_deg,
                speed_limit_kmh=result.parse_optional(
                    location, parse_speed_limit, row.get("speed", "")
                ),
            )
            result.cameras.append(CameraEntry(location, row.get("idx") or None, record))
    return result


def remove_comment(cells: list[str]) -> list[str]:
    for index, cell in enumerate(cells):
        if "//" in cell:
            return [*cells[:index], cell.partition("//")[0].strip()]
    return cells
