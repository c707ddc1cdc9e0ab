"""WebSocket clients, and a fixture that serves the test's application on loopback."""

import asyncio
import json
import socket
from contextlib import AsyncExitStack

import pytest
import uvicorn
from websockets.asyncio.client import connect

from tests.support.events import ORIGIN

RECEIVE_TIMEOUT_S = 20


async def open_socket(websocket_url, **options):
    return await connect(
        websocket_url, proxy=None, ping_interval=None, open_timeout=60, close_timeout=1, **options
    )


async def receive_message(connection):
    return json.loads(await asyncio.wait_for(connection.recv(), RECEIVE_TIMEOUT_S))


async def subscribe_to_area(connection, **area):
    await connection.send(json.dumps({"type": "subscribe", **ORIGIN, **area}))
    acknowledgement = await receive_message(connection)
    assert acknowledgement["type"] == "subscribed"
    return acknowledgement


@pytest.fixture
async def app_port(app):
    config = uvicorn.Config(app, lifespan="off", log_config=None)
    config.load()
    server = uvicorn.Server(config)
    server.lifespan = config.lifespan_class(config)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        await server.startup([listener])
        yield listener.getsockname()[1]
        await server.shutdown()


@pytest.fixture
async def connect_socket(app_port):
    websocket_url = f"ws://127.0.0.1:{app_port}/ws"
    async with AsyncExitStack() as stack:

        async def connect_to_server(**options):
            return await stack.enter_async_context(await open_socket(websocket_url, **options))

        yield connect_to_server


@pytest.fixture
async def subscriber(connect_socket):
    """A guest's connection that is subscribed to the area around the origin."""
    connection = await connect_socket()
    await subscribe_to_area(connection)
    return connection


@pytest.fixture
async def pushed_event(author, subscriber):
    """An event whose creation `subscriber` has already received."""
    await author.create_event()
    return (await receive_message(subscriber))["event"]
