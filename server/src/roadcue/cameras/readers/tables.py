"""Splitting of delimited text into rows."""

import csv
import io
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from itertools import islice

from roadcue.cameras.readers.records import RowError
from roadcue.errors import CommandError

DELIMITERS = ",;\t| "
MAX_PREAMBLE_LINE_COUNT = 50


@dataclass(frozen=True)
class Table:
    """Delimited text from its first row on, which is the header where the format has one."""

    text: str
    delimiter: str
    preamble_line_count: int
    first_row: list[str]

    def iterate_rows(self, *, has_header: bool) -> Iterator[tuple[str, list[str]]]:
        """Yield the location and the cells of each row, without blank rows and repeated headers."""
        lines = islice(io.StringIO(self.text, newline=None), self.preamble_line_count, None)
        reader = csv.reader(lines, delimiter=self.delimiter, skipinitialspace=True, strict=True)
        line_number = self.preamble_line_count + 1
        try:
            for raw_cells in reader:
                cells = clean_cells(raw_cells)
                if cells and not (has_header and cells == self.first_row):
                    yield f"line {line_number}", cells
                line_number = self.preamble_line_count + reader.line_num + 1
        except csv.Error as error:
            raise CommandError(
                f"line {line_number}: a quotation mark is not closed or is misplaced ({error})"
            ) from error

    def name_cells(self, names: list[str], cells: list[str]) -> dict[str, str]:
        if len(cells) > len(names):
            raise RowError(
                f"{len(cells)} values for {len(names)} columns; "
                f"a value that contains {self.delimiter!r} needs quotation marks"
            )
        return dict(zip(names, cells, strict=False))


def clean_cells(raw_cells: list[str]) -> list[str]:
    """Strip the cells and drop the empty ones at the end."""
    cells = [cell.strip() for cell in raw_cells]
    while cells and not cells[-1]:
        cells.pop()
    return cells


def find_table(text: str, is_first_row: Callable[[list[str]], bool]) -> Table | None:
    """Find the first line, and the delimiter, for which `is_first_row` accepts the cells."""
    lines = [
        line[: csv.field_size_limit()]
        for line in islice(io.StringIO(text, newline=None), MAX_PREAMBLE_LINE_COUNT)
    ]
    for delimiter in DELIMITERS:
        for line_index, line in enumerate(lines):
            cells = clean_cells(
                next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))
            )
            if is_first_row(cells):
                return Table(text, delimiter, line_index, cells)
    return None
