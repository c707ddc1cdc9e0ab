from datetime import timedelta

import pytest

from roadcue.auth.rate_limits import RateLimit
from tests.support.events import get_error, list_events

SETTINGS = {
    "sound": False,
    "voice": True,
    "turn_voice": False,
    "tolerance_kmh": 15,
    "enabled_types": ["red_light", "police_check"],
    "cursor_id": "duck",
}


@pytest.mark.parametrize(
    ("nickname", "expected_nickname"),
    [("  Аня  К.\n", "Аня К."), ("🚗" * 20, "🚗" * 20), ("\u202aAnna\u202c", "Anna")],
)
async def test_nickname_is_saved_as_one_trimmed_line(driver, nickname, expected_nickname):
    await driver.send_request("PATCH", "/me", {"nickname": nickname})

    assert (await driver.get_json("/me"))["nickname"] == expected_nickname


@pytest.mark.parametrize("nickname", [" ab ", "x" * 21, "An\0na"])
async def test_invalid_nickname_is_refused(driver, nickname):
    response = await driver.send_request("PATCH", "/me", {"nickname": nickname})

    assert get_error(response) == (422, "invalid_request")


async def test_new_nickname_shows_on_existing_events(client, author, event):
    await list_events(client)

    await author.send_request("PATCH", "/me", {"nickname": "Anna"})

    assert [item["author_nickname"] for item in await list_events(client)] == ["Anna"]


async def test_profile_counts_the_reports_of_the_last_hour(author, event, clock):
    clock.advance_time(minutes=61)
    await author.create_event(500)

    assert (await author.get_json("/me"))["reports_last_hour"] == 1


async def test_no_event_response_shows_the_address_of_the_author(client, author, driver, event):
    email = (await author.get_json("/me"))["email"]

    detail = await driver.get_json(f"/events/{event['id']}")

    assert email.partition("@")[0] not in str([detail, await list_events(client)])


async def test_my_events_lists_own_active_events_newest_first(author, driver, event, clock):
    await driver.create_event(500)
    await author.delete_event((await author.create_event(1000))["id"])
    clock.advance_time(minutes=1)
    newest = await author.create_event(1500)

    assert (await author.get_json("/me/events"))["events"] == [newest, event]


async def test_new_account_has_no_settings(driver):
    assert await driver.get_json("/settings") == {"settings": None}


async def test_latest_settings_are_returned(driver):
    await driver.send_request("PUT", "/settings", SETTINGS | {"tolerance_kmh": 0})
    await driver.send_request("PUT", "/settings", SETTINGS)

    assert await driver.get_json("/settings") == {"settings": SETTINGS}


async def test_profile_shows_the_cursor_of_the_settings(driver):
    await driver.send_request("PUT", "/settings", SETTINGS)

    assert (await driver.get_json("/me"))["cursor_id"] == "duck"


@pytest.mark.parametrize(
    "fields", [{"tolerance_kmh": 21}, {"enabled_types": ["ufo"]}, {"cursor_id": "a\0"}]
)
async def test_invalid_settings_are_refused(driver, fields):
    response = await driver.send_request("PUT", "/settings", SETTINGS | fields)

    assert get_error(response) == (422, "invalid_request")


async def test_writes_beyond_the_account_limit_are_refused(driver, monkeypatch):
    limit = RateLimit("writes", 1, timedelta(hours=1))
    monkeypatch.setattr("roadcue.auth.dependencies.WRITES_PER_ACCOUNT", limit)
    await driver.send_request("PUT", "/settings", SETTINGS)

    assert get_error(await driver.send_report()) == (429, "rate_limited")
