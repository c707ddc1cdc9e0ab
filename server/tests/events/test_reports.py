import json
from datetime import datetime, timedelta

import pytest

from tests.support.drivers import create_report
from tests.support.events import get_error, get_position, list_events


async def test_acceptance_4_report_is_visible_to_guests(client, author, clock):
    await author.create_event(comment="Left lane")

    [listed] = await list_events(client)

    assert (listed["comment"], listed["author_id"]) == ("Left lane", author.id)
    assert datetime.fromisoformat(listed["expires_at"]) == clock() + timedelta(hours=2)


async def test_each_type_has_its_lifetime(author, clock):
    expected_hours = {
        "mobile_radar": 2,
        "police_check": 2,
        "accident": 3,
        "hazard": 6,
        "closure": 24,
        "road_works": 72,
        "fixed_camera": 168,
    }

    events = [await author.create_event(type=event_type) for event_type in expected_hours]

    assert {
        event["type"]: (datetime.fromisoformat(event["expires_at"]) - clock()) / timedelta(hours=1)
        for event in events
    } == expected_hours


async def test_guest_cannot_report(client):
    assert get_error(await client.post("/events", json=create_report())) == (401, "unauthenticated")


async def test_lifetime_of_a_queued_report_runs_from_the_tap(author, clock):
    event = await author.create_event(age_s=1800)

    assert datetime.fromisoformat(event["expires_at"]) == clock() + timedelta(minutes=90)


async def test_report_older_than_its_lifetime_is_refused(author):
    response = await author.send_report(type="mobile_radar", age_s=3 * 3600)

    assert get_error(response) == (410, "event_expired")


async def test_event_can_be_placed_within_one_kilometer(author):
    assert (await author.send_report(reporter_position=get_position(999))).status_code == 200


async def test_event_cannot_be_placed_beyond_one_kilometer(author):
    response = await author.send_report(reporter_position=get_position(1001))

    assert get_error(response) == (422, "too_far_to_report")


@pytest.mark.parametrize(
    ("direction", "heading_deg", "expected"),
    [
        ("same", 270, ("same", 270)),
        ("opposite", 270, ("opposite", 90)),
        ("both", 270, ("both", None)),
        ("same", None, ("both", None)),
    ],
)
async def test_traffic_heading_follows_the_direction(author, direction, heading_deg, expected):
    event = await author.create_event(direction=direction, heading_deg=heading_deg)

    assert (event["direction"], event["traffic_heading_deg"]) == expected


async def test_comment_limit_counts_an_emoji_as_one_code_point(author):
    assert (await author.create_event(comment="🚓" * 140))["comment"] == "🚓" * 140


async def test_comment_is_stored_as_one_line_of_text(author):
    event = await author.create_event(comment=" '); DROP TABLE events;\r\n<b>%s</b> ")

    assert event["comment"] == "'); DROP TABLE events; <b>%s</b>"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("comment", "🚓" * 141),
        ("comment", "a\0b"),
        ("comment", "\ud83d"),
        ("lat", float("nan")),
        ("lon", 181),
        ("heading_deg", float("inf")),
        ("age_s", -1),
    ],
    ids=["long", "NUL", "lone surrogate", "NaN", "out of range", "infinity", "negative"],
)
async def test_invalid_field_is_refused_by_name(client, author, field, value):
    response = await client.post(
        "/events",
        content=json.dumps(create_report(**{field: value})),
        headers={**author.headers, "Content-Type": "application/json"},
    )

    assert response.status_code == 422
    assert response.json()["message"].startswith(f"body.{field}: ")


async def test_request_id_of_another_drivers_event_is_refused(driver, event):
    response = await driver.send_report(5000, request_id=event["id"])

    assert get_error(response) == (409, "invalid_request")


async def test_acceptance_7_author_deletes_an_event(client, author, event):
    await author.delete_event(event["id"])

    assert await list_events(client) == []


async def test_only_the_author_deletes_an_event(driver, event):
    assert get_error(await driver.delete_event(event["id"])) == (403, "not_author")
