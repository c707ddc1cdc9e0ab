from unittest.mock import AsyncMock

import pytest
from rich.progress import Progress

from roadcue.events.approaches import update_next_approaches
from roadcue.events.service import rebuild_event_approaches
from roadcue.roads.importer import import_roads
from tests.support.events import ORIGIN, insert_event
from tests.support.osm import OsmBuilder
from tests.support.sockets import receive_message


@pytest.fixture
def import_road(session_factory, tmp_path, clock):
    """Return a coroutine function that imports one road, running east through the origin."""

    async def import_and_rebuild():
        builder = OsmBuilder(ORIGIN["lat"], ORIGIN["lon"])
        builder.add_road([(-1000, 0), (1000, 0)])
        osm_path = builder.write_file(tmp_path / "map.osm.pbf")
        async with session_factory.begin() as session:
            await import_roads(session, osm_path, Progress(disable=True))
            await rebuild_event_approaches(session, clock())

    return import_and_rebuild


async def receive_event(subscriber, revision):
    while (event := (await receive_message(subscriber))["event"])["revision"] < revision:
        pass
    return event


async def test_approaches_are_pushed_after_a_report(import_road, author, subscriber):
    await import_road()

    event = await author.create_event()

    assert (await receive_event(subscriber, 2))["approaches"]["target_ids"] == [event["id"]]


async def test_widened_event_gets_new_approaches(import_road, author, subscriber):
    await import_road()
    await author.create_event(direction="same", heading_deg=90)
    one_way = await receive_event(subscriber, 2)

    await author.send_report(direction="same", heading_deg=270)

    assert (await receive_event(subscriber, 4))["approaches"] != one_way["approaches"]


async def test_map_import_gives_existing_events_approaches(
    import_road, subscriber, session_factory, clock
):
    async with session_factory.begin() as session:
        event = await insert_event(session, clock())

    await import_road()

    assert (await receive_event(subscriber, 2))["approaches"]["target_ids"] == [str(event.id)]


async def test_failing_event_does_not_block_the_others(session_factory, clock, monkeypatch):
    failing_build = AsyncMock(side_effect=ValueError)
    monkeypatch.setattr("roadcue.events.approaches.build_approach_map", failing_build)
    async with session_factory.begin() as session:
        await insert_event(session, clock(), needs_approaches=True)

        row_counts = [await update_next_approaches(session, clock()) for _ in range(2)]

    assert row_counts == [1, 0]
