"""A two-worker server with direct access to its database."""

from contextlib import asynccontextmanager
from dataclasses import dataclass

import httpx

from roadcue.clock import get_utc_now
from roadcue.database import SessionFactory, open_database
from roadcue.migrations import upgrade_database
from tests.support.drivers import insert_drivers
from tests.support.servers import RunningServer, run_server

# Longer than the server's own request timeout, so only a hang exceeds it.
CLIENT_TIMEOUT_S = 30


@dataclass(frozen=True)
class Deployment:
    server: RunningServer
    client: httpx.AsyncClient
    session_factory: SessionFactory

    async def create_drivers(self, count):
        return await insert_drivers(
            self.session_factory, self.server.jwt_secret, get_utc_now(), self.client, count
        )


@asynccontextmanager
async def run_deployment(database_url, **environment):
    await upgrade_database(database_url)
    async with (
        run_server(database_url, worker_count=2, **environment) as server,
        httpx.AsyncClient(base_url=server.url, timeout=CLIENT_TIMEOUT_S, trust_env=False) as client,
        open_database(database_url) as session_factory,
    ):
        yield Deployment(server, client, session_factory)
