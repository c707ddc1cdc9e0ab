from datetime import datetime, timedelta

import pytest

from roadcue.events.maintenance import expire_events, purge_finished_events
from tests.support.events import ORIGIN, get_error, get_position, insert_event, list_events


@pytest.fixture
def insert_events(session_factory, clock):
    async def insert_at_positions(positions):
        async with session_factory.begin() as session:
            events = [await insert_event(session, clock(), **position) for position in positions]
        return [str(event.id) for event in events]

    return insert_at_positions


async def list_ids(client, **query):
    return [event["id"] for event in await list_events(client, **query)]


async def test_events_within_20_km_are_listed_nearest_first(client, insert_events):
    far_id, _, near_id = await insert_events(map(get_position, [19_990, 20_010, -100]))

    assert await list_ids(client) == [near_id, far_id]


async def test_radius_limits_the_list(client, insert_events):
    near_id, _ = await insert_events(map(get_position, [900, 1100]))

    assert await list_ids(client, r=1000) == [near_id]


async def test_list_keeps_the_nearest_500(client, insert_events):
    event_ids = await insert_events(get_position(index * 10) for index in range(501))

    assert await list_ids(client) == event_ids[:500]


async def test_area_crosses_the_antimeridian(client, insert_events):
    event_ids = await insert_events([{"lat": 66, "lon": -179.99}])

    assert await list_ids(client, lat=66, lon=179.99) == event_ids


@pytest.mark.parametrize("query", [{"lat": "nan"}, {"lat": 91}, {"r": 50_001}, {"r": 0}])
async def test_invalid_area_is_refused(client, query):
    response = await client.get("/events", params=ORIGIN | query)

    assert get_error(response) == (422, "invalid_request")


async def test_list_carries_the_server_time(client, clock):
    response = await client.get("/events", params=ORIGIN)

    assert datetime.fromisoformat(response.json()["server_time"]) == clock()


async def test_list_is_current_after_a_write(client, driver, event):
    await list_events(client)

    voted = (await driver.send_vote(event["id"], "confirm")).json()["event"]

    assert await list_events(client) == [voted]


async def test_event_past_its_expiry_is_never_returned(client, author, event, clock):
    await list_events(client)

    clock.advance_time(hours=2)

    assert await list_events(client) == []
    assert (await author.get_json("/me/events"))["events"] == []
    assert get_error(await client.get(f"/events/{event['id']}")) == (410, "event_expired")


async def test_expiry_changes_the_state_of_overdue_events_only(session_factory, clock):
    async with session_factory.begin() as session:
        overdue = await insert_event(session, clock(), expires_at=clock())
        current = await insert_event(session, clock())

        assert await expire_events(session, clock()) == 1

    assert (overdue.state, current.state) == ("expired", "active")


@pytest.mark.parametrize(("day_count", "expected_count"), [(7, 0), (8, 1)])
async def test_event_is_purged_a_week_after_its_expiry(
    driver, event, session_factory, clock, day_count, expected_count
):
    await driver.send_vote(event["id"], "confirm")

    async with session_factory.begin() as session:
        now = clock() + timedelta(days=day_count)

        assert await purge_finished_events(session, now) == expected_count


async def test_connection_is_transactional_again_after_a_listing(app, client, clock):
    await list_events(client)

    async with app.state.session_factory() as session:
        await insert_event(session, clock())
        await session.rollback()

    assert await list_events(client) == []
