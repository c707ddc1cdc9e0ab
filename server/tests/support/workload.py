"""Simulated phones that write and listen as the app does, for fault tests."""

import asyncio
import itertools
import json
import uuid
from collections import Counter
from contextlib import AsyncExitStack, asynccontextmanager, suppress

import httpx
from websockets.exceptions import WebSocketException

from roadcue.events.rules import MAX_REPORT_COUNT
from roadcue.realtime.background import run_in_background
from tests.support.events import ORIGIN, list_events
from tests.support.servers import wait_until
from tests.support.sockets import open_socket

WRITER_COUNT = 6
LISTENER_COUNT = 8
WRITE_INTERVAL_S = 0.2
RETRY_DELAY_S = 0.1
CONNECTION_ERRORS = (httpx.NetworkError, httpx.RemoteProtocolError)


class SimulatedListener:
    """Keeps each event's newest revision, from pushes and from a refetch after every gap."""

    def __init__(self, deployment):
        self.deployment = deployment
        self.revisions = {}
        self.refetch_count = 0

    async def listen_forever(self):
        while True:
            with suppress(OSError, WebSocketException, httpx.HTTPError):
                async with await open_socket(self.deployment.server.websocket_url) as connection:
                    await connection.send(json.dumps({"type": "subscribe", **ORIGIN}))
                    async for message in connection:
                        await self._handle_message(json.loads(message))
            await asyncio.sleep(RETRY_DELAY_S)

    async def _handle_message(self, message):
        if message["type"] in ("subscribed", "resync"):
            events = await list_events(self.deployment.client)
            self.refetch_count += 1
        else:
            events = [message["event"]]
        for event in events:
            self.revisions[event["id"]] = max(event["revision"], self.revisions.get(event["id"], 0))


class Workload:
    """Reports and votes, each retried until acknowledged.

    Every applied write adds one to a revision, so a lost or doubled write shows as a difference
    from `expected_revisions`.
    """

    def __init__(self, deployment, voted_event_id):
        self.voted_event_id = voted_event_id
        self.expected_revisions = Counter([voted_event_id])
        self.status_counts = Counter()
        self.listeners = [SimulatedListener(deployment) for _ in range(LISTENER_COUNT)]
        self.is_stopping = False
        self._report_offsets_m = itertools.count(200, 200)

    async def write_until_stopped(self, driver):
        for index in itertools.count():
            if self.is_stopping:
                return
            request_id = str(uuid.uuid4())
            if index % 3 == 0 and index // 3 < MAX_REPORT_COUNT:
                await self._send_write(
                    driver.send_report, next(self._report_offsets_m), request_id=request_id
                )
            else:
                await self._send_write(
                    driver.send_vote, self.voted_event_id, "confirm", request_id=request_id
                )
            await asyncio.sleep(WRITE_INTERVAL_S)

    async def wait_for_responses(self, status, count=WRITER_COUNT * 2):
        expected_count = self.status_counts[status] + count
        await wait_until(lambda: self.status_counts[status] >= expected_count)

    async def _send_write(self, send_request, *arguments, request_id):
        while True:
            with suppress(*CONNECTION_ERRORS):
                response = await send_request(*arguments, request_id=request_id)
                self.status_counts[response.status_code] += 1
                if response.status_code != 503:
                    self.expected_revisions[response.raise_for_status().json()["event"]["id"]] += 1
                    return
            await asyncio.sleep(RETRY_DELAY_S)


@asynccontextmanager
async def run_workload(deployment):
    """Run a workload during the block, then check the server and every listener against it."""
    author, *writers = await deployment.create_drivers(WRITER_COUNT + 1)
    workload = Workload(deployment, (await author.create_event())["id"])
    async with AsyncExitStack() as stack:
        for listener in workload.listeners:
            await stack.enter_async_context(run_in_background(listener.listen_forever()))
        await wait_until(lambda: all(listener.refetch_count for listener in workload.listeners))
        async with asyncio.TaskGroup() as tasks:
            for writer in writers:
                tasks.create_task(workload.write_until_stopped(writer))
            await workload.wait_for_responses(200)
            yield workload
            await workload.wait_for_responses(200)
            workload.is_stopping = True

        expected = dict(workload.expected_revisions)
        events = await list_events(deployment.client)
        assert {event["id"]: event["revision"] for event in events} == expected
        await wait_until(lambda: all(item.revisions == expected for item in workload.listeners))
