"""Correction of typos and misplaced spaces, against the vocabulary of the map."""

import string
from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import pairwise

from sqlalchemy import Text, any_, bindparam, exists, func, select, union_all
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.places.models import SearchTerm
from roadcue.places.query import Token, TokenKind, create_tokens
from roadcue.places.terms import fold_text

TYPO_COST = 1.4
RESPACING_COST = 0.9
SHORTENED_WORD_COST = 1.3
MAX_RESPACED_QUERY_COUNT = 2
MIN_SPLIT_PART_LENGTH = 2
CORRECTED_WORD_LENGTHS = range(3, 31)
MIN_CORRECTED_PREFIX_LENGTH = 5
ALPHABETS = (string.ascii_lowercase, "абвгдежзиклмнопрстуфхцчшщъыьэюяіє")
LAST_CHARACTER = chr(0x10FFFF)

VARIANT = func.unnest(bindparam("prefixes", type_=ARRAY(Text)), type_=Text).column_valued("variant")
KNOWN_VARIANTS_STATEMENT = union_all(
    select(SearchTerm.term).where(SearchTerm.term == any_(bindparam("terms", type_=ARRAY(Text)))),
    select(VARIANT).where(
        exists().where(SearchTerm.term.between(VARIANT, VARIANT.concat(LAST_CHARACTER)))
    ),
)


def generate_variants(word: str) -> set[str]:
    """Return the terms one deletion, swap, replacement or insertion away from `word`."""
    alphabet = next((letters for letters in ALPHABETS if fold_text(word)[0] in letters), "")
    edits = []
    for index in range(len(word) + 1):
        head, tail = word[:index], word[index:]
        edits += [head + tail[1:], head + tail[1:2] + tail[:1] + tail[2:]]
        edits += [head + letter + rest for letter in alphabet for rest in (tail, tail[1:])]
    # Editing precedes folding, because a swap of "ß" with its neighbor moves two folded letters.
    return set(fold_text(" ".join(edits)).split())


async def add_corrections(session: AsyncSession, tokens: Sequence[Token]) -> list[Token]:
    """Return the tokens, each word also matching the terms that it begins or is one typo from."""
    variants_by_token = {
        token: generate_variants(token.word) - {token.term}
        for token in tokens
        if is_correctable(token)
    }
    parameters: dict[str, list[str]] = {"terms": [], "prefixes": []}
    for token, variants in variants_by_token.items():
        parameters["prefixes" if is_corrected_as_prefix(token) else "terms"] += variants
    known_variants = set(await session.scalars(KNOWN_VARIANTS_STATEMENT, parameters))
    return [
        correct_token(token, variants_by_token.get(token, set()) & known_variants)
        for token in tokens
    ]


def is_correctable(token: Token) -> bool:
    return token.kind is TokenKind.WORD and len(token.word) in CORRECTED_WORD_LENGTHS


def is_corrected_as_prefix(token: Token) -> bool:
    return bool(token.costs_by_prefix) and len(token.word) >= MIN_CORRECTED_PREFIX_LENGTH


def correct_token(token: Token, corrections: set[str]) -> Token:
    costs_by_prefix = token.costs_by_prefix
    if is_corrected_as_prefix(token):
        prefix_cost = TYPO_COST + costs_by_prefix[token.term]
        costs_by_prefix = dict.fromkeys(corrections, prefix_cost) | costs_by_prefix
    elif is_correctable(token):
        costs_by_prefix = {token.term: SHORTENED_WORD_COST} | costs_by_prefix
    costs_by_term = dict.fromkeys(corrections, TYPO_COST) | token.costs_by_term
    return replace(token, costs_by_term=costs_by_term, costs_by_prefix=costs_by_prefix)


async def find_respaced_queries(
    session: AsyncSession, tokens: Sequence[Token]
) -> list[list[Token]]:
    """Return the query with one space added or removed, wherever that gives known terms."""
    respacings = list(generate_respacings(tokens))
    terms = [fold_text(word) for _, _, words in respacings for word in words]
    parameters = {"terms": terms, "prefixes": []}
    known_terms = set(await session.scalars(KNOWN_VARIANTS_STATEMENT, parameters))
    return [
        [*tokens[:start], *create_tokens([(word, False) for word in words]), *tokens[end:]]
        for start, end, words in respacings
        if known_terms.issuperset(map(fold_text, words))
    ][:MAX_RESPACED_QUERY_COUNT]


def generate_respacings(tokens: Sequence[Token]) -> Iterator[tuple[int, int, list[str]]]:
    """Yield the start and end of a slice of `tokens`, and the words that could replace it."""
    for index, (token, next_token) in enumerate(pairwise(tokens)):
        if (joined_word := token.word + next_token.word).isalpha():
            yield index, index + 2, [joined_word]
    for index, token in enumerate(tokens):
        word = token.word
        cuts = range(MIN_SPLIT_PART_LENGTH, len(word) - MIN_SPLIT_PART_LENGTH + 1)
        if token.kind is TokenKind.WORD:
            for cut in sorted(cuts, key=lambda cut: abs(2 * cut - len(word))):
                yield index, index + 1, [word[:cut], word[cut:]]
