"""Tests of a real `roadcue serve` process."""

import asyncio
import json
import os
import signal

import httpx
import pytest
from sqlalchemy import func, select, text

from roadcue.auth.models import RateLimitCounter
from roadcue.logs import summarize_exception
from tests.support.databases import wait_for_lock_waiter
from tests.support.servers import ROADCUE_COMMAND, find_free_port, run_server, wait_until


@pytest.fixture(scope="module")
def metrics_port():
    return find_free_port()


@pytest.fixture(scope="module")
async def server(migrated_database_url, metrics_port):
    command = (ROADCUE_COMMAND, "serve", "--metrics-port", str(metrics_port))
    async with run_server(migrated_database_url, command=command) as server:
        yield server


@pytest.fixture
async def client(server):
    async with httpx.AsyncClient(base_url=server.url, trust_env=False) as client:
        yield client


async def test_request_is_logged_with_its_id_and_without_its_query(server, client):
    response = await client.get("/events", params={"lat": 55.7512, "lon": 37.6184})
    request_id = response.headers["X-Request-ID"]
    await wait_until(lambda: request_id in server.log_path.read_text())

    log_text = server.log_path.read_text()
    [entry] = [json.loads(line) for line in log_text.splitlines() if request_id in line]
    assert (entry["route"], entry["status"]) == ("/events", 200)
    assert "55.7512" not in log_text


def test_logged_exception_has_its_type_and_not_its_message():
    entry = summarize_exception(None, "error", {"exc_info": ValueError("driver@example.com")})

    assert entry == {"exceptions": [{"type": "builtins.ValueError", "frames": []}]}


async def test_metrics_count_requests_by_route(client, metrics_port):
    response = await client.get(f"http://127.0.0.1:{metrics_port}/metrics")

    assert 'seconds_count{method="GET",route="/health",status="200"}' in response.text


async def test_metrics_are_absent_from_the_api_port(client):
    assert (await client.get("/metrics")).status_code == 404


async def test_clients_behind_a_trusted_proxy_are_rate_limited_separately(client, session_factory):
    for client_ip in ("192.0.2.1", "192.0.2.2"):
        await client.post(
            "/auth/verify",
            json={"email": "driver@example.com", "code": "000000"},
            headers={"X-Forwarded-For": client_ip},
        )

    async with session_factory() as session:
        assert await session.scalar(select(func.count()).select_from(RateLimitCounter)) == 2


async def test_sigterm_lets_a_request_in_progress_finish(database_url, session_factory):
    async with run_server(database_url) as server, httpx.AsyncClient(trust_env=False) as client:

        async def is_refusing_connections():
            try:
                await client.get(f"{server.url}/health")
            except httpx.TransportError:
                return True
            return False

        async with session_factory.begin() as session:
            await session.execute(text("LOCK camera_tiles"))
            request = asyncio.create_task(client.get(f"{server.url}/cameras?tile=55.5,37.5"))
            await wait_for_lock_waiter(session)
            os.kill(server.pid, signal.SIGTERM)
            await wait_until(is_refusing_connections)

        assert (await request).status_code == 200
