"""Failures of a process or service. `run_workload` checks that no write is lost or doubled."""

import pytest

from tests.support.clusters import find_pg_ctl, run_private_cluster
from tests.support.deployments import run_deployment
from tests.support.events import get_error
from tests.support.google import sign_id_token
from tests.support.servers import wait_until
from tests.support.workload import run_workload


async def test_clients_resync_after_a_worker_is_killed(deployment):
    server = deployment.server
    async with run_workload(deployment) as workload:
        # Killing each in turn reaches every listener, however the kernel spread them.
        for worker in server.find_workers():
            worker.kill()
            await wait_until(lambda killed=worker: not killed.is_running())
            await wait_until(lambda: len(server.find_workers()) == 2)

    assert all(listener.refetch_count > 1 for listener in workload.listeners)


@pytest.mark.skipif(find_pg_ctl() is None, reason="PostgreSQL's pg_ctl is not installed")
async def test_requests_get_503_and_clients_resync_when_postgresql_restarts():
    async with (
        run_private_cluster() as cluster,
        run_deployment(cluster.database_url) as deployment,
        run_workload(deployment) as workload,
    ):
        # `fast` is an operator's restart, and `immediate` is a crash followed by recovery.
        for mode in ("fast", "immediate"):
            await cluster.stop_server(mode)
            await workload.wait_for_responses(503)
            await cluster.start_server()
            await workload.wait_for_responses(200)

    assert set(workload.status_counts) == {200, 503}
    assert all(listener.refetch_count > 1 for listener in workload.listeners)


async def test_smtp_outage_gives_a_clear_error(deployment):
    response = await deployment.client.post("/auth/code", json={"email": "anna@example.com"})

    assert get_error(response) == (503, "mail_unavailable")


async def test_google_outage_gives_a_clear_error(deployment):
    response = await deployment.client.post("/auth/google", json={"id_token": sign_id_token()})

    assert get_error(response) == (503, "google_unavailable")
