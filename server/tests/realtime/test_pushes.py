from sqlalchemy import text

from roadcue.events.changes import publish_change
from roadcue.realtime.limits import MAX_PENDING_PUSH_COUNT
from tests.support.events import get_position, insert_event
from tests.support.sockets import receive_message, subscribe_to_area


async def test_acceptance_4_report_is_pushed_to_a_guest(author, subscriber):
    event = await author.create_event()

    assert await receive_message(subscriber) == {"type": "event.created", "event": event}


async def test_vote_is_pushed_with_the_new_counts(driver, pushed_event, subscriber):
    voted = (await driver.send_vote(pushed_event["id"], "confirm")).json()["event"]

    assert await receive_message(subscriber) == {"type": "event.updated", "event": voted}


async def test_deletion_is_pushed_with_a_newer_revision(author, pushed_event, subscriber):
    await author.delete_event(pushed_event["id"])

    assert await receive_message(subscriber) == {
        "type": "event.removed",
        "event_id": pushed_event["id"],
        "revision": pushed_event["revision"] + 1,
        "state": "deleted",
    }


async def test_expiry_is_pushed_without_a_job_process(pushed_event, subscriber, clock):
    clock.advance_time(hours=2)

    message = await receive_message(subscriber)

    assert (message["type"], message["state"]) == ("event.removed", "expired")


async def test_anonymization_is_pushed(author, pushed_event, subscriber):
    await author.send_request("DELETE", "/me")

    assert (await receive_message(subscriber))["event"]["author_nickname"] is None


async def test_event_outside_the_area_is_not_pushed(author, subscriber):
    await author.create_event(20_100)
    inside = await author.create_event(19_900)

    assert (await receive_message(subscriber))["event"] == inside


async def test_new_subscription_replaces_the_area(author, subscriber):
    await subscribe_to_area(subscriber, **get_position(100_000))

    await author.create_event()
    in_new_area = await author.create_event(100_000)

    assert (await receive_message(subscriber))["event"] == in_new_area


async def test_rolled_back_change_is_not_pushed(author, subscriber, session_factory, clock):
    async with session_factory() as session:
        await publish_change(session, await insert_event(session, clock(), state="deleted"))
        await session.rollback()

    event = await author.create_event()

    assert (await receive_message(subscriber))["event"] == event


async def test_burst_larger_than_the_queue_reaches_a_healthy_client(
    subscriber, session_factory, clock
):
    event_count = MAX_PENDING_PUSH_COUNT + 50
    async with session_factory.begin() as session:
        for _ in range(event_count):
            await insert_event(session, clock(), expires_at=clock())

    messages = [await receive_message(subscriber) for _ in range(event_count)]

    assert len({message["event_id"] for message in messages}) == event_count


async def test_lost_listener_connection_makes_clients_resync(subscriber, session_factory):
    async with session_factory() as session:
        await session.execute(
            text("""
                SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                WHERE datname = current_database() AND pid <> pg_backend_pid()
            """)
        )

    assert await receive_message(subscriber) == {"type": "resync"}
