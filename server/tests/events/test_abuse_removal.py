import pytest

from roadcue.events.moderation import remove_abusive_events
from roadcue.users.suspension import reinstate_user
from tests.support.events import get_error, list_events


@pytest.fixture
def run_abuse_job(session_factory, clock):
    async def run_job():
        async with session_factory.begin() as session:
            return await remove_abusive_events(session, clock())

    return run_job


@pytest.fixture
async def flaggers(create_drivers):
    return await create_drivers(3)


@pytest.fixture
def create_hidden_events(author, flaggers, run_abuse_job):
    async def create_and_hide_events(count):
        events = [await author.create_event(index * 200) for index in range(count)]
        for event in events:
            for flagger in flaggers:
                await flagger.send_flag(event["id"])
        await run_abuse_job()
        return events

    return create_and_hide_events


async def is_suspended(driver):
    return (await driver.get_json("/me"))["is_suspended"]


@pytest.mark.parametrize(("flag_count", "expected_event_count"), [(2, 1), (3, 0)])
async def test_three_flags_hide_an_event(
    client, event, flaggers, run_abuse_job, flag_count, expected_event_count
):
    for flagger in flaggers[:flag_count]:
        await flagger.send_flag(event["id"])

    await run_abuse_job()

    assert len(await list_events(client)) == expected_event_count


@pytest.mark.parametrize(("hidden_count", "is_expected"), [(4, False), (5, True)])
async def test_five_hidden_events_suspend_the_author(
    author, create_hidden_events, hidden_count, is_expected
):
    await create_hidden_events(hidden_count)

    assert await is_suspended(author) is is_expected


async def test_events_hidden_over_a_day_ago_do_not_count(author, create_hidden_events, clock):
    await create_hidden_events(4)
    clock.advance_time(hours=24)

    await create_hidden_events(1)

    assert not await is_suspended(author)


async def test_deleting_hidden_events_does_not_avoid_suspension(author, create_hidden_events):
    for event in await create_hidden_events(4):
        await author.delete_event(event["id"])

    await create_hidden_events(1)

    assert await is_suspended(author)


async def test_reinstated_author_is_not_suspended_for_the_same_events(
    author, create_hidden_events, run_abuse_job, session_factory, clock
):
    await create_hidden_events(5)
    async with session_factory.begin() as session:
        await reinstate_user(session, author.id, clock())

    await run_abuse_job()

    assert not await is_suspended(author)


async def test_same_flags_cannot_hide_a_restored_event(
    client, flaggers, create_hidden_events, run_abuse_job, run_cli
):
    [event] = await create_hidden_events(1)
    await run_cli("restore-event", event["id"])
    for flagger in flaggers:
        await flagger.send_flag(event["id"])

    await run_abuse_job()

    assert len(await list_events(client)) == 1


async def test_suspended_driver_cannot_contribute(driver, event, run_cli):
    await run_cli("suspend-user", driver.id)

    responses = [
        await driver.send_report(500),
        await driver.send_vote(event["id"], "refute"),
        await driver.send_reaction(event["id"], "😡"),
        await driver.send_flag(event["id"]),
    ]

    assert set(map(get_error, responses)) == {(403, "account_suspended")}


async def test_suspended_driver_can_delete_the_account(driver, run_cli):
    await run_cli("suspend-user", driver.id)

    assert (await driver.send_request("DELETE", "/me")).status_code == 204
