"""Each write is applied, its response is lost, and the same request is sent again later."""

import asyncio
import uuid

import httpx
import pytest

from tests.support.drivers import create_report
from tests.support.events import ORIGIN, get_error, list_events


class ResponseLosingTransport(httpx.ASGITransport):
    async def handle_async_request(self, request):
        await super().handle_async_request(request)
        raise httpx.ReadTimeout("The response was lost")


@pytest.fixture
def lose_response(app, clock):
    """Return a coroutine function that loses a request's response and returns its retry."""

    async def send_and_lose_response(sender, method, path, body=None):
        transport = ResponseLosingTransport(app)
        async with httpx.AsyncClient(transport=transport, base_url="http://localhost") as client:
            with pytest.raises(httpx.ReadTimeout):
                await client.request(method, path, json=body, headers=sender.headers)
        clock.advance_time(minutes=5)
        return lambda: sender.send_request(method, path, body)

    return send_and_lose_response


def create_vote(value):
    return {"request_id": str(uuid.uuid4()), "value": value, "voter_position": ORIGIN}


async def test_retried_report_changes_nothing(client, author, lose_response):
    send_retry = await lose_response(author, "POST", "/events", create_report())
    [event] = await list_events(client)

    result = (await send_retry()).json()

    assert (result["outcome"], result["event"]) == ("created", event)
    assert await list_events(client) == [event]


async def test_retried_report_does_not_bring_back_a_deleted_event(client, author, lose_response):
    report = create_report()
    send_retry = await lose_response(author, "POST", "/events", report)
    await author.delete_event(report["request_id"])

    await send_retry()

    assert await list_events(client) == []


async def test_retried_duplicate_changes_nothing(client, driver, event, lose_response):
    send_retry = await lose_response(driver, "POST", "/events", create_report())
    [confirmed] = await list_events(client)

    result = (await send_retry()).json()

    assert (result["outcome"], result["event"]) == ("confirmed", confirmed)


async def test_retried_confirm_does_not_extend_the_lifetime(client, driver, event, lose_response):
    path = f"/events/{event['id']}/vote"
    send_retry = await lose_response(driver, "POST", path, create_vote("confirm"))
    [confirmed] = await list_events(client)

    assert (await send_retry()).json()["event"] == confirmed


async def test_retried_vote_does_not_undo_a_newer_one(driver, event, lose_response):
    path = f"/events/{event['id']}/vote"
    send_retry = await lose_response(driver, "POST", path, create_vote("confirm"))
    await driver.send_vote(event["id"], "refute")

    assert (await send_retry()).json()["own_vote"] == "refute"


async def test_retry_of_the_refute_that_hid_an_event_succeeds(
    driver, event, create_drivers, lose_response
):
    for voter in await create_drivers(2):
        await voter.send_vote(event["id"], "refute")
    path = f"/events/{event['id']}/vote"
    send_retry = await lose_response(driver, "POST", path, create_vote("refute"))

    hidden = (await send_retry()).json()["event"]

    assert (hidden["state"], hidden["refutes"]) == ("hidden", 3)


async def test_retried_reaction_changes_nothing(client, driver, event, lose_response):
    reaction = {"request_id": str(uuid.uuid4()), "emoji": "👍"}
    send_retry = await lose_response(driver, "PUT", f"/events/{event['id']}/reaction", reaction)
    [reacted] = await list_events(client)

    assert (await send_retry()).json()["event"] == reacted


async def test_retried_flag_counts_once(driver, event, lose_response, run_cli):
    send_retry = await lose_response(driver, "POST", f"/events/{event['id']}/flag")

    assert (await send_retry()).status_code == 204
    assert "flags:    1" in (await run_cli("list-flagged-events")).output


async def test_retried_event_deletion_succeeds(author, event, lose_response):
    send_retry = await lose_response(author, "DELETE", f"/events/{event['id']}")

    assert (await send_retry()).status_code == 204


async def test_retried_nickname_change_changes_nothing(client, author, event, lose_response):
    send_retry = await lose_response(author, "PATCH", "/me", {"nickname": "Anna"})
    events = await list_events(client)

    await send_retry()

    assert await list_events(client) == events


async def test_retried_sign_out_succeeds(driver, lose_response):
    send_retry = await lose_response(driver, "POST", "/auth/sign-out")

    assert (await send_retry()).status_code == 204


async def test_retried_account_deletion_finds_the_account_gone(driver, lose_response):
    send_retry = await lose_response(driver, "DELETE", "/me")

    assert get_error(await send_retry()) == (401, "unauthenticated")


async def test_retry_that_overlaps_the_first_request_gets_the_same_answer(author):
    report = create_report()

    first, second = await asyncio.gather(
        author.send_request("POST", "/events", report),
        author.send_request("POST", "/events", report),
    )

    assert first.raise_for_status().json() == second.json()
