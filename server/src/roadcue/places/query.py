"""Parsing of a search query into tokens, each with the index terms that it can match."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, auto

from roadcue.places.house_numbers import get_suffix_code, is_postcode, move_lot_marker
from roadcue.places.lexicon import (
    CONTRACTED_WORDS,
    FILLER_TERMS,
    STREET_TYPE_TERMS,
    SYNONYMS_BY_TERM,
)
from roadcue.places.terms import LETTER, ORDINAL_MARK, fold_text, split_words

MAX_TOKEN_COUNT = 16
SYNONYM_COST = 0.03
ABBREVIATION_COST = 0.05
ORDINAL_MISMATCH_COST = 0.15
PREFIX_COST = 0.3

CONTRACTION_PATTERN = re.compile(
    rf"(?<!{LETTER})(?:{'|'.join(map(re.escape, CONTRACTED_WORDS))})(?!{LETTER})"
)
APARTMENT_PATTERN = re.compile(
    r"(?<=\d)(\w{0,2})[\s,]+"
    r"(?:кв|квартира|оф|офис|пом|подъезд|эт|этаж|apt|apartment|suite|unit|piso|apto)\.?\s*\d+"
)
# A region that opens a postal address. Places are not indexed by region.
REGION_PATTERN = re.compile(r"\w+(?:ая|ий)\s+(?:область|обл|край)\b(?=\W+\w)")
CYRILLIC_BY_LATIN_KEY = str.maketrans(
    "`qwertyuiop[]asdfghjkl;'zxcvbnm,.", "ёйцукенгшщзхъфывапролджэячсмитьбю"
)


class TokenKind(Enum):
    WORD = auto()
    STREET_TYPE = auto()
    FILLER = auto()
    INITIAL = auto()
    NUMBER = auto()
    ORDINAL = auto()
    POSTCODE = auto()
    HOUSE_SUFFIX = auto()


@dataclass(frozen=True, eq=False)
class Token:
    # The word as typed, in lowercase, and its folded form.
    word: str
    term: str
    kind: TokenKind
    # The terms that match the token whole or by their beginning, with the cost of each match.
    costs_by_term: dict[str, float]
    costs_by_prefix: dict[str, float]

    def get_match_cost(self, term: str) -> float | None:
        costs = [cost for prefix, cost in self.costs_by_prefix.items() if term.startswith(prefix)]
        if term in self.costs_by_term:
            costs.append(self.costs_by_term[term])
        return min(costs, default=None)


def parse_query(text: str) -> list[Token]:
    text = CONTRACTION_PATTERN.sub(lambda match: CONTRACTED_WORDS[match[0]], text.lower())
    text = move_lot_marker(APARTMENT_PATTERN.sub(r"\1", REGION_PATTERN.sub("", text)))
    return create_tokens(split_words(text)[:MAX_TOKEN_COUNT])


def switch_keyboard_layout(text: str) -> str:
    """Return what the same keys type on the Russian layout: "ktybyf" is "ленина"."""
    return text.lower().translate(CYRILLIC_BY_LATIN_KEY)


def create_tokens(words: Sequence[tuple[str, bool]]) -> list[Token]:
    """Classify the output of `split_words`. The last word may be unfinished."""
    tokens: list[Token] = []
    for index, (word, has_dot) in enumerate(words):
        term = fold_text(word)
        if not term:
            continue
        kind = classify_term(term, tokens[-1].kind if tokens else None)
        prefix_cost = get_prefix_cost(term, kind, has_dot, is_last=index == len(words) - 1)
        costs_by_prefix = {} if prefix_cost is None else {term: prefix_cost}
        tokens.append(Token(word, term, kind, get_equivalent_terms(term, kind), costs_by_prefix))
    return tokens


def classify_term(term: str, previous_kind: TokenKind | None) -> TokenKind:
    if term.isdecimal():
        return TokenKind.POSTCODE if is_postcode(term) else TokenKind.NUMBER
    if term.endswith(ORDINAL_MARK):
        return TokenKind.ORDINAL
    follows_number = previous_kind in (TokenKind.NUMBER, TokenKind.HOUSE_SUFFIX)
    is_minor = term in STREET_TYPE_TERMS or term in FILLER_TERMS
    # In "5 ул. Ленина" and "4 am Markt", the two-letter word does not belong to the number.
    if follows_number and get_suffix_code(term) is not None and not (is_minor and len(term) == 2):
        return TokenKind.HOUSE_SUFFIX
    if term in FILLER_TERMS:
        return TokenKind.FILLER
    if len(term) == 1:
        return TokenKind.INITIAL
    return TokenKind.STREET_TYPE if term in STREET_TYPE_TERMS else TokenKind.WORD


def get_prefix_cost(term: str, kind: TokenKind, has_dot: bool, *, is_last: bool) -> float | None:
    """Return the cost of matching the beginning of a longer term, or None if that is no match."""
    if kind is TokenKind.WORD and (has_dot or term.endswith("str")):
        return ABBREVIATION_COST
    is_unfinished = is_last and kind in (TokenKind.WORD, TokenKind.STREET_TYPE, TokenKind.FILLER)
    return PREFIX_COST if is_unfinished or kind is TokenKind.INITIAL else None


def get_equivalent_terms(term: str, kind: TokenKind) -> dict[str, float]:
    costs_by_term = {}
    if kind is TokenKind.NUMBER:
        costs_by_term[term + ORDINAL_MARK] = ORDINAL_MISMATCH_COST
    elif kind is TokenKind.ORDINAL:
        costs_by_term[term.removesuffix(ORDINAL_MARK)] = ORDINAL_MISMATCH_COST
    if kind is not TokenKind.HOUSE_SUFFIX:
        costs_by_term |= dict.fromkeys(SYNONYMS_BY_TERM.get(term, ()), SYNONYM_COST)
    return costs_by_term | {term: 0}
