import uuid

import pytest

from tests.support.events import insert_event, list_events
from tests.support.sockets import receive_message


async def test_flagged_event_is_listed_with_its_author(author, driver, event, run_cli):
    unflagged = await author.create_event(500)
    await driver.send_flag(event["id"])

    output = (await run_cli("list-flagged-events")).output

    assert event["id"] in output
    assert author.id in output
    assert unflagged["id"] not in output


async def test_comment_prints_without_terminal_escapes(session_factory, clock, run_cli):
    async with session_factory.begin() as session:
        await insert_event(session, clock(), type="fixed_camera", comment="\x1b[2J\x9b[red]Пост")

    output = (await run_cli("list-reported-cameras")).output

    assert r"\x1b[2J\x9b[red]Пост" in output


async def test_removal_reaches_connected_phones(pushed_event, subscriber, run_cli):
    await run_cli("remove-event", pushed_event["id"])

    message = await receive_message(subscriber)

    assert (message["type"], message["event_id"]) == ("event.removed", pushed_event["id"])


async def test_restoration_reaches_connected_phones(pushed_event, subscriber, run_cli):
    await run_cli("remove-event", pushed_event["id"])
    removal = await receive_message(subscriber)

    await run_cli("restore-event", pushed_event["id"])

    message = await receive_message(subscriber)
    assert (message["type"], message["event"]["id"]) == ("event.created", pushed_event["id"])
    assert message["event"]["revision"] > removal["revision"]


async def test_restoration_drops_the_refutes_that_hid_the_event(
    client, event, create_drivers, run_cli
):
    for voter in await create_drivers(3):
        await voter.send_vote(event["id"], "refute")

    await run_cli("restore-event", event["id"])

    assert [item["refutes"] for item in await list_events(client)] == [0]


async def test_event_that_its_author_deleted_is_not_restored(author, event, run_cli):
    await author.delete_event(event["id"])

    result = await run_cli("restore-event", event["id"])

    assert result.stderr == f"Error: event {event['id']} was deleted by its author\n"


async def test_approved_camera_is_served_with_the_heading_of_its_traffic(client, author, run_cli):
    event = await author.create_event(type="fixed_camera", direction="opposite", heading_deg=90)

    await run_cli("approve-camera", event["id"])

    tile = (await client.get("/cameras", params={"tile": "55.5,37.5"})).json()
    assert [(camera["kind"], camera["heading_deg"]) for camera in tile["cameras"]] == [
        ("fixed", 270)
    ]


async def test_approval_tells_phones_to_replace_the_event(author, subscriber, run_cli):
    event = await author.create_event(type="fixed_camera")
    await receive_message(subscriber)

    await run_cli("approve-camera", event["id"])

    messages = [await receive_message(subscriber) for _ in range(2)]
    assert [message["type"] for message in messages] == ["cameras.updated", "event.removed"]


async def test_only_a_fixed_camera_can_be_approved(event, run_cli):
    result = await run_cli("approve-camera", event["id"])

    assert "has type police_check, not fixed_camera" in result.stderr


async def test_suspended_user_is_listed(author, driver, run_cli):
    await run_cli("suspend-user", driver.id)

    lines = (await run_cli("list-suspended-users")).output.splitlines()

    assert [line.split()[0] for line in lines] == [driver.id]


async def test_reinstated_user_can_report_again(driver, run_cli):
    await run_cli("suspend-user", driver.id)

    await run_cli("reinstate-user", driver.id)

    assert (await driver.send_report()).status_code == 200


@pytest.mark.parametrize("command", ["remove-event", "suspend-user"])
async def test_unknown_id_fails_with_one_line(run_cli, command):
    unknown_id = uuid.uuid4()

    result = await run_cli(command, unknown_id)

    assert result.exit_code == 1
    assert result.stderr.endswith(f"{unknown_id} does not exist\n")
