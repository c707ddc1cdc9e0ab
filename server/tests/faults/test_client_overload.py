import asyncio
import uuid
from contextlib import suppress
from urllib.parse import urlencode

import pytest
from websockets.exceptions import ConnectionClosed

from roadcue.clock import get_utc_now
from roadcue.events.changes import publish_change
from roadcue.realtime.limits import MAX_MESSAGE_BYTES, MAX_PENDING_PUSH_COUNT
from roadcue.server import raise_open_file_limit
from tests.support.events import ORIGIN, insert_event
from tests.support.sockets import open_socket, receive_message, subscribe_to_area


@pytest.fixture
async def connect_subscriber(deployment):
    connections = []

    async def connect_and_subscribe():
        connection = await open_socket(deployment.server.websocket_url)
        connections.append(connection)
        await subscribe_to_area(connection)
        return connection

    yield connect_and_subscribe
    await asyncio.gather(*(connection.close() for connection in connections))


async def fetch_events_status(port):
    """Request the area on a new connection. httpx's pool is too slow for thousands at once."""
    reader, writer = await asyncio.open_connection("127.0.0.1", port)
    writer.write(f"GET /events?{urlencode(ORIGIN)} HTTP/1.0\r\n\r\n".encode())
    response = await reader.read()
    writer.close()
    return int(response.split()[1])


async def count_remaining_messages(connection):
    message_count = 0
    with suppress(ConnectionClosed):
        while await receive_message(connection):
            message_count += 1
    return message_count


async def test_two_thousand_clients_reconnect_at_once(deployment, connect_subscriber):
    raise_open_file_limit()
    [driver] = await deployment.create_drivers(1)

    async def reconnect_and_refetch(lost_connection):
        lost_connection.transport.abort()
        connection = await connect_subscriber()
        # An overloaded worker answers 503, which the app retries.
        status = 503
        while status == 503:
            status = await fetch_events_status(deployment.server.port)
        assert status == 200
        return connection

    connections = await asyncio.gather(*(connect_subscriber() for _ in range(2000)))
    connections = await asyncio.gather(*map(reconnect_and_refetch, connections))
    event = await driver.create_event()

    messages = await asyncio.gather(*map(receive_message, connections))
    assert messages == [{"type": "event.created", "event": event}] * 2000


async def test_client_that_never_reads_is_dropped_without_delaying_others(
    deployment, connect_subscriber
):
    stalled = await connect_subscriber()
    stalled.transport.pause_reading()
    # Several readers, so that one is all but certain to share the stalled client's worker.
    readers = await asyncio.gather(*(connect_subscriber() for _ in range(4)))
    # Enough to fill the kernel's socket buffers, and then the server's queue.
    push_count = MAX_PENDING_PUSH_COUNT + 200
    async with deployment.session_factory() as session:
        event = await insert_event(session, get_utc_now(), comment=uuid.uuid4().hex * 2000)
        for _ in range(push_count):
            await publish_change(session, event)
            await session.commit()
            for reader in readers:
                assert (await receive_message(reader))["event"]["revision"] == event.revision

    stalled.transport.resume_reading()

    assert await count_remaining_messages(stalled) < push_count


async def test_flooding_client_is_closed_while_others_are_served(deployment, connect_subscriber):
    [driver] = await deployment.create_drivers(1)
    flooder, reader = await connect_subscriber(), await connect_subscriber()

    async def send_flood():
        with suppress(ConnectionClosed):
            for _ in range(10_000):
                await flooder.send('{"type": "ping"}')
        await count_remaining_messages(flooder)

    _, event = await asyncio.gather(send_flood(), driver.create_event())

    assert flooder.close_code == 1008
    assert (await receive_message(reader))["event"] == event


async def test_oversized_message_closes_the_connection(connect_subscriber):
    connection = await connect_subscriber()

    await connection.send("x" * (MAX_MESSAGE_BYTES + 1))
    await connection.wait_closed()

    assert connection.close_code == 1009


async def test_report_limit_holds_across_workers(deployment):
    [driver] = await deployment.create_drivers(1)

    responses = await asyncio.gather(*(driver.send_report(index * 900) for index in range(20)))

    assert sum(response.is_success for response in responses) == 10
