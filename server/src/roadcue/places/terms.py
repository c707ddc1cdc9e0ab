"""Reduction of text to search terms, applied alike to the map's names and to queries."""

import re
import unicodedata

# Marks an ordinal, so that the "6th" of a street name is never taken for a house number.
ORDINAL_MARK = "°"
# Marks a term of a place's surroundings, which narrows a search but does not match on its own.
CONTEXT_MARK = "@"
MAX_TERM_LENGTH = 50

LETTER = r"[^\W\d_]"
ORDINAL_SUFFIX = r"-?(?:ая|ья|ой|ый|ий|ое|го|я|й|st|nd|rd|th|er|[eè][rm]e)|-е|\.?[ºª°]"
WORD_PATTERN = re.compile(
    rf"(?P<ordinal>\d+)(?:{ORDINAL_SUFFIX})(?!{LETTER})|(?P<word>\d+|{LETTER}+)(?P<dot>\.)?"
)
POSSESSIVE_PATTERN = re.compile(r"['’`´](?=s\b)")
IGNORED_CHARACTER_PATTERN = re.compile("[\u0300-\u036f\u00ad\u200b-\u200f·]")
UMLAUT_DIGRAPH_PATTERN = re.compile(r"(?<=[aou])e+")
LETTERS_WITHOUT_DECOMPOSITION = str.maketrans(
    {"æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "đ": "d", "ı": "i"}
)


def fold_text(text: str) -> str:
    """Remove case and accents, and equate ё with е, ß with ss, and ü with both u and ue."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    letters = IGNORED_CHARACTER_PATTERN.sub("", decomposed).translate(LETTERS_WITHOUT_DECOMPOSITION)
    return UMLAUT_DIGRAPH_PATTERN.sub("", letters)


def split_words(text: str) -> list[tuple[str, bool]]:
    """Return each lowercase word, number or ordinal, and whether a dot follows it."""
    text = IGNORED_CHARACTER_PATTERN.sub("", unicodedata.normalize("NFC", text).lower())
    return [
        (ordinal + ORDINAL_MARK if ordinal else word[:MAX_TERM_LENGTH], bool(dot))
        for ordinal, word, dot in WORD_PATTERN.findall(POSSESSIVE_PATTERN.sub("", text))
    ]


def extract_terms(text: str) -> list[str]:
    return fold_text(" ".join(word for word, _ in split_words(text))).split()


def quote_term(term: str) -> str:
    """Return the term as a literal of PostgreSQL's tsvector and tsquery types."""
    escaped_term = term.replace("\\", "\\\\").replace("'", "''")
    return f"'{escaped_term}'"
