"""Replacement of the search tables."""

from itertools import batched
from pathlib import Path

from rich.progress import Progress
from sqlalchemy import delete, func, insert, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.places.area_terms import get_area_term
from roadcue.places.index_builder import (
    PlaceEntry,
    collect_aliases,
    collect_search_terms,
    count_name_terms,
    create_entries,
)
from roadcue.places.models import House, IndexedPlace, SearchTerm
from roadcue.places.osm_reader import read_features
from roadcue.places.terms import CONTEXT_MARK, quote_term

BATCH_SIZE = 2_000

type Row = dict[str, object]


async def import_places(
    session: AsyncSession, osm_path: Path, build_directory: Path, progress: Progress
) -> None:
    """Replace the places with those of `osm_path`, inside the caller's transaction."""
    task_id = progress.add_task("Reading places", total=None)
    features = read_features(osm_path, build_directory / "place-node-locations")
    progress.update(task_id, total=1, completed=1)

    task_id = progress.add_task("Indexing places", total=len(features.houses) + len(features.pois))
    for model in (House, IndexedPlace, SearchTerm):
        await session.execute(delete(model))
    entries = (entry for entry in create_entries(features) if collect_aliases(entry.names))
    for batch in batched(enumerate(entries), BATCH_SIZE):
        await session.execute(insert(IndexedPlace), [create_place_row(*item) for item in batch])
        house_rows = [row for item in batch for row in create_house_rows(*item)]
        if house_rows:
            await session.execute(insert(House), house_rows)
        progress.advance(task_id, sum(len(entry.houses) or 1 for _, entry in batch))

    term = func.ltrim(func.unnest(func.tsvector_to_array(IndexedPlace.search_vector)), CONTEXT_MARK)
    await session.execute(insert(SearchTerm).from_select(["term"], select(term).distinct()))
    # Every search would otherwise scan the index's unsorted recent entries until the next vacuum.
    await session.execute(text("SELECT gin_clean_pending_list('ix_places_search_vector')"))
    await session.execute(text("ANALYZE places, houses, search_terms"))
    progress.update(task_id, total=1, completed=1)


def create_place_row(place_id: int, entry: PlaceEntry) -> Row:
    aliases = collect_aliases(entry.names)
    search_terms = collect_search_terms(aliases, entry.context_names)
    search_terms.add(get_area_term(entry.feature.lat, entry.feature.lon, entry.importance))
    return {
        "id": place_id,
        "lat": entry.feature.lat,
        "lon": entry.feature.lon,
        "importance": entry.importance,
        "name_term_count": count_name_terms(aliases[0]),
        "category": entry.category.value,
        "name": entry.names[0],
        "address": entry.address,
        "aliases": aliases,
        "search_vector": " ".join(map(quote_term, search_terms)),
    }


def create_house_rows(street_id: int, entry: PlaceEntry) -> list[Row]:
    return [
        {
            "street_id": street_id,
            "number": house.house_number.number,
            "suffix": house.house_number.suffix,
            "house_index": house_index,
            "label": house.feature.address.house_number,
            "address": house.address,
            "lat": house.feature.lat,
            "lon": house.feature.lon,
        }
        for house_index, house in enumerate(entry.houses)
    ]
