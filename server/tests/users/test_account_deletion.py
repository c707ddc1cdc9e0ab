from sqlalchemy import text

from roadcue.database import Base
from tests.support.events import get_error, list_events


async def test_deletion_revokes_the_token_at_once(driver):
    await driver.send_request("DELETE", "/me")

    assert get_error(await driver.send_request("GET", "/me")) == (401, "unauthenticated")


async def test_deletion_anonymizes_the_events(client, author, event):
    await list_events(client)

    await author.send_request("DELETE", "/me")

    [listed] = await list_events(client)
    assert (listed["id"], listed["author_id"], listed["author_nickname"]) == (
        event["id"],
        None,
        None,
    )


async def test_deletion_takes_votes_and_reactions_out_of_the_counts(client, driver, event):
    await driver.send_vote(event["id"], "confirm")
    await driver.send_reaction(event["id"], "👍")

    await driver.send_request("DELETE", "/me")

    [listed] = await list_events(client)
    assert (listed["confirms"], listed["reactions"]) == (0, [])


async def test_losing_a_confirm_can_hide_an_event(client, driver, event, create_drivers):
    await driver.send_vote(event["id"], "confirm")
    for voter in await create_drivers(3):
        await voter.send_vote(event["id"], "refute")

    await driver.send_request("DELETE", "/me")

    assert await list_events(client) == []


async def test_deletion_leaves_no_row_that_names_the_account(driver, event, session_factory):
    await driver.create_event(500)
    await driver.send_vote(event["id"], "confirm")
    await driver.send_reaction(event["id"], "👍")
    await driver.send_flag(event["id"])

    await driver.send_request("DELETE", "/me")

    async with session_factory() as session:
        for table_name in Base.metadata.tables:
            rows = await session.scalars(text(f"SELECT t::text FROM {table_name} t"))
            assert driver.id not in "".join(rows), table_name
