"""One canonical form for the many spellings of a house number."""

import re
from collections.abc import Sequence
from itertools import pairwise
from typing import NamedTuple

from roadcue.places.terms import extract_terms

MIN_POSTCODE_LENGTH = 5
MAX_LETTER_COUNT = 2
MAX_RANGE_SPAN = 20
RANGE_PATTERN = re.compile(r"(\d{1,5})\s*[-–]\s*(\d{1,5})")
LIST_SEPARATOR_PATTERN = re.compile(r";|,(?=\s*\d)")
LOT_NUMBER_PATTERN = re.compile(r"\bвл(?:ад|адение)?\.?\s*(\d+)", re.IGNORECASE)

# Any prefix of these words stands for the word, as in "корп" and "стр".
CODE_BY_SUFFIX_WORD = {
    "корпус": "k",
    "строение": "c",
    "сооружение": "coop",
    "владение": "vl",
    "литера": "",
    "bis": "bis",
    "ter": "ter",
}
# A letter is typed on either keyboard layout.
LATIN_BY_CYRILLIC_LETTER = str.maketrans("абвгдекмнорстх", "abvgdekmhopctx")


class HouseNumber(NamedTuple):
    number: str
    suffix: str


def move_lot_marker(text: str) -> str:
    """Turn the lot "вл5" into "5 вл", so that its marker is a suffix like the others."""
    return LOT_NUMBER_PATTERN.sub(r"\1 вл ", text)


def is_postcode(term: str) -> bool:
    return term.isdecimal() and len(term) >= MIN_POSTCODE_LENGTH


def get_suffix_code(term: str) -> str | None:
    """Return the canonical form of a term that follows a house number, or None if it cannot."""
    if term.isdecimal():
        return None if is_postcode(term) else term
    if len(term) > 1:
        for word, code in CODE_BY_SUFFIX_WORD.items():
            if word.startswith(term):
                return code
    if term.isalpha() and len(term) <= MAX_LETTER_COUNT:
        return term.translate(LATIN_BY_CYRILLIC_LETTER)
    return None


def create_house_number(terms: Sequence[str]) -> HouseNumber:
    """Join a number and the terms after it, as "29", "корп", "2" become ("29", "k2")."""
    suffix = "".join(
        f"/{term}" if previous.isdecimal() and term.isdecimal() else get_suffix_code(term) or ""
        for previous, term in pairwise(terms)
    )
    return HouseNumber(terms[0].lstrip("0"), suffix)


def parse_house_numbers(label: str) -> set[HouseNumber]:
    """Return every number under which a mapped house is found: 12-16 is also 12, 14 and 16."""
    house_numbers = set()
    for item in LIST_SEPARATOR_PATTERN.split(move_lot_marker(label)):
        terms = extract_terms(item)
        start_index = next((index for index, term in enumerate(terms) if term.isdecimal()), None)
        if start_index is not None:
            house_numbers.add(create_house_number(terms[start_index:]))
        if match := RANGE_PATTERN.fullmatch(item.strip()):
            first, last = map(int, match.groups())
            if first < last <= first + MAX_RANGE_SPAN:
                numbers = range(first, last + 1, 1 if (last - first) % 2 else 2)
                house_numbers.update(HouseNumber(str(number), "") for number in numbers)
    return house_numbers
