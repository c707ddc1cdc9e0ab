import pytest

from tests.support.databases import create_temporary_database, delete_all_rows
from tests.support.deployments import run_deployment
from tests.support.servers import find_free_port


@pytest.fixture(scope="package")
async def shared_deployment():
    """Yield a server whose SMTP server, and whose proxy for Google, are closed loopback ports."""
    closed_address = f"127.0.0.1:{find_free_port()}"
    async with (
        create_temporary_database() as database_url,
        run_deployment(
            database_url,
            SMTP_URL=f"smtp://{closed_address}",
            GOOGLE_CLIENT_IDS="roadcue.apps.googleusercontent.com",
            HTTPS_PROXY=f"http://{closed_address}",
        ) as deployment,
    ):
        yield database_url, deployment


@pytest.fixture
async def deployment(shared_deployment):
    database_url, deployment = shared_deployment
    await delete_all_rows(database_url)
    return deployment
