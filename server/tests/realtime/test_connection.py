import asyncio
from datetime import datetime

import pytest

from roadcue.app import create_base_app
from tests.support.servers import wait_until
from tests.support.sockets import receive_message, subscribe_to_area


async def test_subscription_is_acknowledged_with_the_server_time(connect_socket, clock):
    acknowledgement = await subscribe_to_area(await connect_socket())

    assert datetime.fromisoformat(acknowledgement["server_time"]) == clock()


async def test_ping_is_answered(subscriber):
    await subscriber.send('{"type": "ping"}')

    assert (await receive_message(subscriber))["type"] == "pong"


async def test_revoked_token_still_receives_public_pushes(author, driver, connect_socket):
    await driver.send_request("POST", "/auth/sign-out")
    connection = await connect_socket(additional_headers=driver.headers)
    await subscribe_to_area(connection)

    event = await author.create_event()

    assert (await receive_message(connection))["event"] == event


@pytest.mark.parametrize(
    "message",
    [
        "not JSON",
        b"binary",
        '{"type": "subscribe", "lat": NaN, "lon": 0}',
        '{"type": "subscribe", "lat": 0, "lon": 0, "r": 50001}',
    ],
)
async def test_invalid_message_closes_the_connection(subscriber, message):
    await subscriber.send(message)

    await subscriber.wait_closed()

    assert subscriber.close_code == 1008


async def test_closed_connection_leaves_no_subscription(app, subscriber):
    await subscriber.close()

    assert await wait_until(lambda: app.state.subscribers.list_subscribers() == [])


async def test_worker_at_its_connection_limit_refuses_another(app, connect_socket):
    app.state.connection_slots = asyncio.Semaphore(1)
    await subscribe_to_area(await connect_socket())

    refused = await connect_socket()
    await refused.wait_closed()

    assert refused.close_code == 1013


def test_messages_are_in_the_openapi_document():
    schemas = create_base_app().openapi()["components"]["schemas"]

    assert set(schemas["ServerMessage"]["discriminator"]["mapping"]) >= {
        "event.created",
        "event.updated",
        "event.removed",
    }
