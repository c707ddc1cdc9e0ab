"""Retrieval of the places to rank, through PostgreSQL's full-text index."""

import math
from collections.abc import Iterable, Sequence
from heapq import nlargest
from itertools import combinations
from typing import NamedTuple

from sqlalchemy import ColumnElement, Double, case, cast, func, select
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.geo import METERS_PER_DEGREE, Position
from roadcue.places.area_terms import list_nearby_area_terms
from roadcue.places.models import IndexedPlace
from roadcue.places.query import Token, TokenKind
from roadcue.places.schemas import PlaceCategory
from roadcue.places.terms import CONTEXT_MARK, quote_term

MAX_CANDIDATE_COUNT = 80
# Bounds the work of one query. Its shorter words still count in the ranking.
MAX_REQUIRED_COUNT = 4
MIN_NEARBY_CANDIDATE_COUNT = 20
MAX_BROAD_WORD_LENGTH = 2
# The distance cost is DISTANCE_WEIGHT * ln(1 + distance / DISTANCE_UNIT_M).
DISTANCE_WEIGHT = 0.25
DISTANCE_UNIT_M = 2_000
# A rough text cost, which only chooses the candidates that `ranking` scores exactly.
NAME_TERM_COST = 0.15
WHOLE_TERM_BONUS = 0.45
STREET_BONUS = 0.5

CANDIDATE_COLUMNS = select(
    *(IndexedPlace.id, IndexedPlace.name, IndexedPlace.address, IndexedPlace.category),
    *(IndexedPlace.lat, IndexedPlace.lon, IndexedPlace.importance, IndexedPlace.aliases),
    func.tsvector_to_array(IndexedPlace.search_vector),
)


class Candidate(NamedTuple):
    id: int
    name: str
    address: str
    category: str
    lat: float
    lon: float
    importance: float
    aliases: list[str]
    search_terms: list[str]


async def find_candidates(
    session: AsyncSession,
    tokens: Sequence[Token],
    position: Position | None,
    omitted_word_count: int,
) -> list[Candidate]:
    required_tokens = select_required_tokens(tokens)
    filter_query = create_filter_query(required_tokens, len(required_tokens) - omitted_word_count)
    if is_broad_query(tokens):
        area_query = join_queries("|", map(quote_term, list_nearby_area_terms(position)))
        nearby_query = join_queries("&", (filter_query, area_query))
        candidates = await fetch_best_matches(session, tokens, nearby_query, position)
        if len(candidates) >= MIN_NEARBY_CANDIDATE_COUNT:
            return candidates
    return await fetch_best_matches(session, tokens, filter_query, position)


def is_broad_query(tokens: Sequence[Token]) -> bool:
    """Tell whether the query is a short prefix, like "ул. Т", and so matches much of the map."""
    return bool(tokens[-1].costs_by_prefix) and all(
        token.kind is not TokenKind.WORD or len(token.term) <= MAX_BROAD_WORD_LENGTH
        for token in tokens
    )


async def fetch_best_matches(
    session: AsyncSession, tokens: Sequence[Token], filter_query: str, position: Position | None
) -> list[Candidate]:
    cost: ColumnElement[float] = -IndexedPlace.importance
    cost += cast(IndexedPlace.name_term_count, Double) * NAME_TERM_COST
    if position is not None:
        cost += create_distance_cost(position)
    for token in tokens:
        whole_term_query = join_queries("|", map(quote_term, token.costs_by_term))
        cost -= case((match_query(whole_term_query), WHOLE_TERM_BONUS), else_=0.0)
    if any(token.kind is TokenKind.NUMBER for token in tokens):
        cost -= case((IndexedPlace.category == PlaceCategory.STREET, STREET_BONUS), else_=0.0)
    # Sorting ids alone keeps PostgreSQL from building the wide columns for every match.
    best_ids = (
        select(IndexedPlace.id)
        .where(match_query(filter_query))
        .order_by(cost)
        .limit(MAX_CANDIDATE_COUNT)
    )
    rows = await session.execute(CANDIDATE_COLUMNS.where(IndexedPlace.id.in_(best_ids)))
    return [Candidate(*row) for row in rows]


def create_distance_cost(position: Position) -> ColumnElement[float]:
    lon_scale = math.cos(math.radians(position.lat))
    north_deg = IndexedPlace.lat - position.lat
    east_deg = (IndexedPlace.lon - position.lon) * lon_scale
    distance_deg = func.sqrt(north_deg * north_deg + east_deg * east_deg)
    return func.ln(distance_deg * (METERS_PER_DEGREE / DISTANCE_UNIT_M) + 1.0) * DISTANCE_WEIGHT


def match_query(query: str) -> ColumnElement[bool]:
    return IndexedPlace.search_vector.bool_op("@@")(cast(query, TSQUERY))


def select_required_tokens(tokens: Sequence[Token]) -> list[Token]:
    """Return the tokens that a place must have: the words, or else the next selective kind."""
    for kinds in (
        {TokenKind.WORD},
        {TokenKind.ORDINAL, TokenKind.STREET_TYPE},
        {TokenKind.INITIAL, TokenKind.FILLER, TokenKind.NUMBER, TokenKind.POSTCODE},
    ):
        if required_tokens := [token for token in tokens if token.kind in kinds]:
            return nlargest(MAX_REQUIRED_COUNT, required_tokens, key=lambda token: len(token.term))
    return []


def create_filter_query(tokens: Sequence[Token], matched_count: int) -> str:
    """Return a tsquery for places with `matched_count` of the tokens, one of them in a name."""
    name_queries = [create_token_query(token, "") for token in tokens]
    if matched_count == 1:
        return join_queries("|", name_queries)
    token_queries = [
        join_queries("|", (name_query, create_token_query(token, CONTEXT_MARK)))
        for token, name_query in zip(tokens, name_queries, strict=True)
    ]
    subset_queries = (
        join_queries("&", subset) for subset in combinations(token_queries, matched_count)
    )
    return join_queries("&", (join_queries("|", subset_queries), join_queries("|", name_queries)))


def create_token_query(token: Token, mark: str) -> str:
    prefixes = [f"{quote_term(mark + prefix)}:*" for prefix in token.costs_by_prefix]
    return join_queries(
        "|", [*(quote_term(mark + term) for term in token.costs_by_term), *prefixes]
    )


def join_queries(operator: str, queries: Iterable[str]) -> str:
    return f"({operator.join(queries)})"
