import asyncio
import random
from collections import Counter

from sqlalchemy import text

from roadcue.events.locks import LATITUDE_BAND_M
from roadcue.geo import METERS_PER_DEGREE
from tests.support.events import ORIGIN, list_events

MISCOUNTED_EVENTS_QUERY = text("""
    SELECT id FROM events e
    WHERE confirms <> (SELECT count(*) FROM votes WHERE event_id = e.id AND value = 'confirm')
       OR refutes <> (SELECT count(*) FROM votes WHERE event_id = e.id AND value = 'refute')
       OR (SELECT coalesce(sum((item->>'count')::int), 0) FROM jsonb_array_elements(reactions) item)
          <> (SELECT count(*) FROM reactions WHERE event_id = e.id)
""")


async def test_simultaneous_reports_of_one_closure_give_one_event(client, create_drivers):
    # The reports lie on both sides of a boundary between lock bands.
    boundary_m = -ORIGIN["lat"] * METERS_PER_DEGREE % LATITUDE_BAND_M
    reporters = await create_drivers(20)

    await asyncio.gather(
        *(
            reporter.create_event(boundary_m + (-1) ** index * 50, type="closure")
            for index, reporter in enumerate(reporters)
        )
    )

    assert [event["confirms"] for event in await list_events(client)] == [19]


async def test_simultaneous_reports_by_one_driver_create_ten_events(client, author):
    responses = await asyncio.gather(*(author.send_report(index * 900) for index in range(20)))

    assert Counter(response.status_code for response in responses) == {200: 10, 429: 10}
    assert len(await list_events(client)) == 10


async def test_counts_equal_the_rows_while_accounts_are_deleted(create_drivers, session_factory):
    generator = random.Random(1)
    drivers = await create_drivers(12)
    events = [await driver.create_event(index * 200) for index, driver in enumerate(drivers[:4])]
    requests = [driver.send_request("DELETE", "/me") for driver in drivers[::3]]
    for driver in drivers:
        for index, event in enumerate(events):
            value = generator.choice(["confirm", "confirm", "refute"])
            requests.append(driver.send_vote(event["id"], value))
            requests.append(
                driver.send_reaction(event["id"], generator.choice(["👍", "😡", None]))
                if generator.random() < 0.7
                else driver.send_report(index * 200)
            )
    generator.shuffle(requests)

    responses = await asyncio.gather(*requests)

    assert {response.status_code for response in responses} <= {200, 204, 401, 403, 404}
    async with session_factory() as session:
        assert (await session.scalars(MISCOUNTED_EVENTS_QUERY)).all() == []
        assert await session.scalar(text("SELECT count(*) FROM votes")) > 0
