import uuid
from datetime import datetime, timedelta

import pytest

from tests.support.events import get_error, get_position, list_events


def get_expiry(response):
    return datetime.fromisoformat(response.json()["event"]["expires_at"])


async def test_confirm_restarts_the_lifetime_from_the_tap(driver, event, clock):
    clock.advance_time(hours=1)

    response = await driver.send_vote(event["id"], "confirm", age_s=600)

    assert get_expiry(response) == clock() + timedelta(minutes=110)


async def test_late_confirm_never_shortens_the_lifetime(driver, event):
    response = await driver.send_vote(event["id"], "confirm", age_s=3600)

    assert response.json()["event"]["expires_at"] == event["expires_at"]


async def test_refute_leaves_the_lifetime_unchanged(driver, event, clock):
    clock.advance_time(hours=1)

    response = await driver.send_vote(event["id"], "refute")

    assert response.json()["event"]["expires_at"] == event["expires_at"]


async def test_changed_vote_replaces_the_old_one(driver, event):
    await driver.send_vote(event["id"], "confirm")

    voted = (await driver.send_vote(event["id"], "refute")).json()["event"]

    assert (voted["confirms"], voted["refutes"]) == (0, 1)


async def test_acceptance_6_three_refutes_hide_an_event(client, event, create_drivers):
    for voter in await create_drivers(3):
        assert len(await list_events(client)) == 1
        await voter.send_vote(event["id"], "refute")

    assert await list_events(client) == []


async def test_confirm_offsets_a_refute(client, driver, event, create_drivers):
    await driver.send_vote(event["id"], "confirm")
    for voter in await create_drivers(3):
        await voter.send_vote(event["id"], "refute")

    assert len(await list_events(client)) == 1


async def test_author_cannot_vote(author, event):
    assert get_error(await author.send_vote(event["id"], "confirm")) == (403, "own_event")


async def test_vote_is_accepted_within_two_kilometers(driver, event):
    response = await driver.send_vote(event["id"], "confirm", voter_position=get_position(1999))

    assert response.status_code == 200


async def test_vote_is_refused_beyond_two_kilometers(driver, event):
    response = await driver.send_vote(event["id"], "confirm", voter_position=get_position(2001))

    assert get_error(response) == (422, "too_far_to_vote")


async def test_confirm_cannot_revive_an_expired_event(driver, event, clock):
    clock.advance_time(hours=2)

    assert get_error(await driver.send_vote(event["id"], "confirm")) == (410, "event_expired")


async def test_vote_on_a_deleted_event_is_refused(author, driver, event):
    await author.delete_event(event["id"])

    assert get_error(await driver.send_vote(event["id"], "confirm")) == (404, "event_not_found")


async def test_vote_on_an_unknown_event_is_refused(driver):
    assert get_error(await driver.send_vote(uuid.uuid4(), "confirm")) == (404, "event_not_found")


async def test_reactions_are_counted_by_emoji(client, event, create_drivers):
    for reactor, emoji in zip(await create_drivers(3), ["⚠️", "👍", "⚠️"], strict=True):
        await reactor.send_reaction(event["id"], emoji)

    [listed] = await list_events(client)

    assert listed["reactions"] == [{"emoji": "👍", "count": 1}, {"emoji": "⚠️", "count": 2}]


@pytest.mark.parametrize(
    ("emoji", "expected_reactions"), [("😂", [{"emoji": "😂", "count": 1}]), (None, [])]
)
async def test_reaction_is_replaced_or_removed(driver, event, emoji, expected_reactions):
    await driver.send_reaction(event["id"], "👍")

    response = await driver.send_reaction(event["id"], emoji)

    assert response.json()["event"]["reactions"] == expected_reactions


async def test_author_cannot_flag(author, event):
    assert get_error(await author.send_flag(event["id"])) == (403, "own_event")


async def test_detail_shows_feedback_only_to_its_owner(client, driver, event):
    await driver.send_vote(event["id"], "refute")
    await driver.send_reaction(event["id"], "😡")
    await driver.send_flag(event["id"])

    own_detail = await driver.get_json(f"/events/{event['id']}")
    guest_detail = (await client.get(f"/events/{event['id']}")).json()

    keys = ("own_vote", "own_reaction", "is_flagged")
    assert [own_detail[key] for key in keys] == ["refute", "😡", True]
    assert [guest_detail[key] for key in keys] == [None, None, False]
