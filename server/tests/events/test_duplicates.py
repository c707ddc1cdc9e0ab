import uuid

import pytest

from tests.support.events import list_events


async def test_acceptance_8_duplicate_becomes_a_confirm(client, author, driver):
    closure = await author.create_event(type="closure")

    result = (await driver.send_report(100, type="closure")).json()

    assert (result["outcome"], result["own_vote"]) == ("confirmed", "confirm")
    assert [(item["id"], item["confirms"]) for item in await list_events(client)] == [
        (closure["id"], 1)
    ]


@pytest.mark.parametrize(("north_m", "expected_outcome"), [(149, "confirmed"), (151, "created")])
async def test_duplicate_radius_is_150_m(driver, event, north_m, expected_outcome):
    assert (await driver.send_report(north_m)).json()["outcome"] == expected_outcome


async def test_other_type_is_not_a_duplicate(driver, event):
    assert (await driver.send_report(type="hazard")).json()["outcome"] == "created"


async def test_expired_event_is_not_a_duplicate(driver, event, clock):
    clock.advance_time(hours=2)

    assert (await driver.send_report()).json()["outcome"] == "created"


async def test_duplicate_merges_into_the_nearest_event(author, driver, event):
    nearest = await author.create_event(200)

    assert (await driver.create_event(120))["id"] == nearest["id"]


async def test_duplicate_by_the_author_changes_nothing(author, event, clock):
    clock.advance_time(minutes=30)

    result = (await author.send_report(50)).json()

    assert (result["outcome"], result["event"]) == ("already_reported", event)


@pytest.mark.parametrize(
    ("direction", "heading_deg", "expected_direction"),
    [("same", 350, "same"), ("opposite", 190, "same"), ("same", 190, "both"), ("both", 10, "both")],
)
async def test_duplicate_for_the_other_direction_widens_the_event(
    author, driver, direction, heading_deg, expected_direction
):
    await author.create_event(direction="same", heading_deg=10)

    merged = await driver.create_event(direction=direction, heading_deg=heading_deg)

    assert merged["direction"] == expected_direction


async def test_author_widens_their_event_on_the_way_back(client, author):
    await author.create_event(direction="same", heading_deg=10)
    await list_events(client)

    await author.send_report(direction="same", heading_deg=190)

    assert [item["direction"] for item in await list_events(client)] == ["both"]


async def test_queued_vote_follows_a_report_that_merged(driver, event):
    report_id = str(uuid.uuid4())
    await driver.send_report(request_id=report_id)

    voted = (await driver.send_vote(report_id, "refute")).json()["event"]

    assert (voted["id"], voted["confirms"], voted["refutes"]) == (event["id"], 0, 1)


async def test_queued_reaction_follows_a_report_that_merged(driver, event):
    report_id = str(uuid.uuid4())
    await driver.send_report(request_id=report_id)

    reacted = (await driver.send_reaction(report_id, "🙏")).json()["event"]

    assert (reacted["id"], reacted["reactions"]) == (event["id"], [{"emoji": "🙏", "count": 1}])
