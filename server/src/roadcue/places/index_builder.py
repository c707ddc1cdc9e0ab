"""Conversion of map features to the rows of the search tables."""

import math
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from functools import lru_cache
from typing import NamedTuple

from roadcue.geo import get_distance_m
from roadcue.places.coordinates import format_position
from roadcue.places.house_numbers import HouseNumber, parse_house_numbers
from roadcue.places.lexicon import COMPOUND_SUFFIXES, MINOR_TERMS
from roadcue.places.localities import LocalityIndex, remove_duplicate_settlements
from roadcue.places.osm_reader import Feature, MapFeatures, Settlement
from roadcue.places.poi_kinds import PoiKind
from roadcue.places.schemas import PlaceCategory
from roadcue.places.streets import Street, assemble_streets, find_nearest_street_names
from roadcue.places.terms import CONTEXT_MARK, extract_terms

STREET_IMPORTANCE = 0.15
MIN_SETTLEMENT_IMPORTANCE = 0.15
MIN_COMPOUND_STEM_LENGTH = 3
MIN_DISTINCT_HOUSE_DISTANCE_M = 200


class HouseEntry(NamedTuple):
    house_number: HouseNumber
    feature: Feature
    address: str


class PlaceEntry(NamedTuple):
    feature: Feature
    category: PlaceCategory
    importance: float
    address: str
    names: Sequence[str]
    context_names: Iterable[str]
    houses: Sequence[HouseEntry] = ()


def create_entries(features: MapFeatures) -> Iterator[PlaceEntry]:
    settlements = remove_duplicate_settlements(features.settlements)
    localities = LocalityIndex(settlements)
    for settlement in settlements:
        yield create_settlement_entry(settlement, localities)
    for street in assemble_streets(features.street_segments, features.houses):
        yield create_street_entry(street, localities)
    street_names = find_nearest_street_names(
        [feature for feature, _ in features.pois], features.houses + features.street_segments
    )
    for index, (feature, kind) in enumerate(features.pois):
        yield create_poi_entry(feature, kind, street_names.get(index), localities)


def create_settlement_entry(settlement: Settlement, localities: LocalityIndex) -> PlaceEntry:
    feature = settlement.feature
    locality = localities.find_locality(feature)
    importance, parent_name = 0.0, locality.city
    if not settlement.is_district:
        # About 0.7 for 10,000 people and 2 for 10 million.
        importance = 0.45 * (math.log10(settlement.population) - 2.5)
        parent = localities.find_larger_city(feature.lat, feature.lon, settlement.population)
        parent_name = parent.feature.names[0] if parent else None
    return PlaceEntry(
        feature,
        PlaceCategory.SETTLEMENT,
        max(importance, MIN_SETTLEMENT_IMPORTANCE),
        format_address(feature, parent_name),
        feature.names,
        locality.context_names,
    )


def create_street_entry(street: Street, localities: LocalityIndex) -> PlaceEntry:
    # Houses often have an `addr:city` tag, which roads lack.
    address_source = min(
        (house for house in street.houses if house.address.city),
        key=lambda house: get_feature_distance_m(house, street.center),
        default=street.center,
    )
    part_localities = {localities.find_locality(part) for part in street.parts}
    return PlaceEntry(
        street.center,
        PlaceCategory.STREET,
        STREET_IMPORTANCE,
        describe_locality(address_source, localities),
        street.names,
        {name for locality in part_localities for name in locality.context_names},
        [
            HouseEntry(house_number, house, describe_locality(house, localities))
            for house_number, house in select_distinct_houses(street.houses)
        ],
    )


def create_poi_entry(
    feature: Feature, kind: PoiKind, nearest_street: str | None, localities: LocalityIndex
) -> PlaceEntry:
    locality = localities.find_locality(feature)
    street, house_number, _ = feature.address
    address_parts = (street, house_number) if street else (locality.district,)
    context_names = address_parts if street else (*address_parts, nearest_street)
    return PlaceEntry(
        feature,
        kind.category,
        kind.importance,
        format_address(feature, *address_parts, locality.city),
        (*feature.names, *kind.keywords.split(",")),
        (*filter(None, context_names), *locality.context_names),
    )


def select_distinct_houses(houses: Iterable[Feature]) -> Iterator[tuple[HouseNumber, Feature]]:
    """Yield each address once, although a building and the shops in it all carry it."""
    houses_by_number: defaultdict[HouseNumber, list[Feature]] = defaultdict(list)
    for house in houses:
        for house_number in parse_house_numbers(house.address.house_number or ""):
            selected_houses = houses_by_number[house_number]
            if all(
                get_feature_distance_m(house, selected_house) >= MIN_DISTINCT_HOUSE_DISTANCE_M
                for selected_house in selected_houses
            ):
                selected_houses.append(house)
                yield house_number, house


def get_feature_distance_m(feature_a: Feature, feature_b: Feature) -> float:
    return get_distance_m(feature_a.lat, feature_a.lon, feature_b.lat, feature_b.lon)


def describe_locality(feature: Feature, localities: LocalityIndex) -> str:
    locality = localities.find_locality(feature)
    return format_address(feature, locality.district, locality.city)


def format_address(feature: Feature, *parts: str | None) -> str:
    return ", ".join(filter(None, parts)) or format_position(feature.lat, feature.lon)


@lru_cache(maxsize=50_000)
def create_aliases(name: str) -> tuple[str, ...]:
    """Return the name's terms, and its other compound form: Hauptstraße and Haupt Straße."""
    *terms, last_term = extract_terms(name) or [""]
    aliases = [" ".join([*terms, last_term])]
    for suffix in COMPOUND_SUFFIXES:
        stem = last_term.removesuffix(suffix)
        if last_term == suffix and terms and terms[-1].isalpha():
            aliases.append(" ".join(terms) + suffix)
        elif stem != last_term and len(stem) >= MIN_COMPOUND_STEM_LENGTH:
            aliases.append(" ".join([*terms, stem, suffix]))
    return tuple(filter(None, aliases))


def collect_aliases(names: Iterable[str]) -> list[str]:
    return list(dict.fromkeys(alias for name in names for alias in create_aliases(name)))


def count_name_terms(alias: str) -> int:
    return sum(term not in MINOR_TERMS for term in alias.split())


def collect_search_terms(aliases: Iterable[str], context_names: Iterable[str]) -> set[str]:
    context_terms = " ".join(collect_aliases(context_names)).split()
    return {*" ".join(aliases).split(), *(CONTEXT_MARK + term for term in context_terms)}
