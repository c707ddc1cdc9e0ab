"""The text cost of a candidate: 0 for its exact name, and more for each departure from it."""

from collections.abc import Sequence
from functools import cache
from typing import NamedTuple

from roadcue.places.candidates import Candidate
from roadcue.places.house_numbers import HouseNumber, create_house_number
from roadcue.places.lexicon import MINOR_TERMS
from roadcue.places.query import Token, TokenKind
from roadcue.places.schemas import PlaceCategory
from roadcue.places.terms import CONTEXT_MARK, extract_terms

SECONDARY_ALIAS_COST = 0.12
INCOMPLETE_NAME_COST = 0.5
OMITTED_TERM_COST = 0.12
OMITTED_MINOR_TERM_COST = 0.08
# A word beyond the name is in the place's address or other names, or names something nearby.
OWN_TERM_COST = 0.15
NEARBY_TERM_COST = 0.7
LEADING_HOUSE_NUMBER_COST = 0.1
UNMATCHED_WORD_COST = 2.0
UNMATCHED_COST_BY_KIND = {
    TokenKind.WORD: UNMATCHED_WORD_COST,
    TokenKind.ORDINAL: UNMATCHED_WORD_COST,
    TokenKind.NUMBER: 1.5,
    TokenKind.STREET_TYPE: 0.9,
    TokenKind.INITIAL: 0.7,
    TokenKind.HOUSE_SUFFIX: 0.3,
    TokenKind.FILLER: 0.3,
    TokenKind.POSTCODE: 0.0,
}


class Match(NamedTuple):
    candidate: Candidate
    text_cost: float
    # The number that the query asks for on this street, which `text_cost` assumes to exist.
    house_number: HouseNumber | None


class QueryMatcher:
    def __init__(self, tokens: Sequence[Token]) -> None:
        self._tokens = tokens
        self._get_token_costs = cache(self._compute_token_costs)

    def match_candidate(self, candidate: Candidate) -> Match:
        """Return the match with the candidate's closest alias."""
        unmatched_costs = self._compute_unmatched_costs(candidate)
        matches = (
            self._match_alias(candidate, alias_index, unmatched_costs)
            for alias_index, alias in enumerate(candidate.aliases)
            if alias_index == 0 or any(map(self._get_token_costs, alias.split()))
        )
        return min(matches, key=lambda match: match.text_cost)

    def _compute_token_costs(self, term: str) -> list[tuple[float, int]]:
        costs = ((token.get_match_cost(term), index) for index, token in enumerate(self._tokens))
        return [(cost, index) for cost, index in costs if cost is not None]

    def _compute_unmatched_costs(self, candidate: Candidate) -> list[float]:
        """Return what each token costs if the alias being scored does not contain it."""
        costs = [UNMATCHED_COST_BY_KIND[token.kind] for token in self._tokens]
        for term in candidate.search_terms:
            for cost, index in self._get_token_costs(term.removeprefix(CONTEXT_MARK)):
                is_nearby = term.startswith(CONTEXT_MARK) and not is_address_term(term, candidate)
                base_cost = NEARBY_TERM_COST if is_nearby else OWN_TERM_COST
                costs[index] = min(costs[index], base_cost + cost)
        return costs

    def _match_alias(
        self, candidate: Candidate, alias_index: int, unmatched_costs: Sequence[float]
    ) -> Match:
        cost, unmatched_indexes = self._align_name(candidate.aliases[alias_index].split())
        if alias_index > 0:
            cost += SECONDARY_ALIAS_COST

        house_number = None
        house_indexes = self._find_house_indexes(unmatched_indexes)
        if house_indexes and candidate.category == PlaceCategory.STREET:
            house_number = create_house_number([self._tokens[i].term for i in house_indexes])
            cost += LEADING_HOUSE_NUMBER_COST if house_indexes[0] == 0 else 0
            unmatched_indexes = [i for i in unmatched_indexes if i not in house_indexes]

        cost += sum(unmatched_costs[index] for index in unmatched_indexes)
        return Match(candidate, cost, house_number)

    def _align_name(self, terms: list[str]) -> tuple[float, list[int]]:
        """Pair terms with tokens in any order. Return the cost and the unpaired token indexes."""
        # Numbers are paired last, since an unpaired one can still be the house number.
        pairs = sorted(
            (self._tokens[token_index].kind is TokenKind.NUMBER, cost, token_index, term_index)
            for term_index, term in enumerate(terms)
            for cost, token_index in self._get_token_costs(term)
        )
        total_cost = 0.0
        omitted_terms = dict(enumerate(terms))
        unmatched_indexes = list(range(len(self._tokens)))
        for _, cost, token_index, term_index in pairs:
            if term_index in omitted_terms and token_index in unmatched_indexes:
                total_cost += cost
                del omitted_terms[term_index]
                unmatched_indexes.remove(token_index)

        minor_count = sum(term in MINOR_TERMS for term in omitted_terms.values())
        total_cost += minor_count * OMITTED_MINOR_TERM_COST
        if major_count := len(omitted_terms) - minor_count:
            total_cost += INCOMPLETE_NAME_COST + major_count * OMITTED_TERM_COST
        return total_cost, unmatched_indexes

    def _find_house_indexes(self, unmatched_indexes: list[int]) -> range:
        """Return the first unmatched number with the suffix tokens that directly follow it."""
        kinds = {index: self._tokens[index].kind for index in unmatched_indexes}
        starts = [index for index, kind in kinds.items() if kind is TokenKind.NUMBER]
        # A long number is a postcode, unless it opens the query as in "10250 Main Street".
        if not starts and kinds.get(0) is TokenKind.POSTCODE:
            starts = [0]
        if not starts:
            return range(0)
        end = starts[0] + 1
        while kinds.get(end) in (TokenKind.NUMBER, TokenKind.HOUSE_SUFFIX):
            end += 1
        return range(starts[0], end)


def is_address_term(context_term: str, candidate: Candidate) -> bool:
    return context_term.removeprefix(CONTEXT_MARK) in extract_terms(candidate.address)
