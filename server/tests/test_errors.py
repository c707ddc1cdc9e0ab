import httpx
import pytest
from sqlalchemy import text

from roadcue import middleware
from roadcue.app import create_app
from roadcue.dependencies import RequestSession
from roadcue.middleware import MAX_BODY_BYTES
from tests.support.servers import find_free_port


def get_status_and_code(response):
    return response.status_code, response.json()["code"]


async def test_unknown_path_returns_the_error_shape(client):
    response = await client.get("/unknown")

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "message": "Not Found"}


async def test_declared_oversized_body_returns_413(client):
    response = await client.post("/auth/code", json={"email": "a" * MAX_BODY_BYTES})

    assert get_status_and_code(response) == (413, "body_too_large")


async def test_endless_chunked_body_returns_413(client):
    async def generate_chunks():
        while True:
            yield b" " * 1024

    response = await client.post("/auth/code", content=generate_chunks())

    assert get_status_and_code(response) == (413, "body_too_large")


async def test_unhandled_error_returns_500_without_its_message(app, client):
    @app.get("/fault")
    async def raise_error():
        raise ValueError("driver@example.com")

    response = await client.get("/fault")

    assert get_status_and_code(response) == (500, "internal_error")
    assert "example.com" not in response.text


async def test_stalled_query_returns_503_at_the_request_timeout(app, client, monkeypatch):
    monkeypatch.setattr(middleware, "REQUEST_TIMEOUT_S", 0.2)

    @app.get("/stall")
    async def run_stalled_query(session: RequestSession):
        await session.execute(text("SELECT pg_sleep(600)"))

    assert get_status_and_code(await client.get("/stall")) == (503, "service_unavailable")


async def test_connection_lost_during_a_request_returns_503(app, client):
    @app.get("/disconnect")
    async def terminate_connection(session: RequestSession):
        await session.execute(text("SELECT pg_terminate_backend(pg_backend_pid())"))

    assert get_status_and_code(await client.get("/disconnect")) == (503, "service_unavailable")


@pytest.mark.parametrize("path", ["/health", "/cameras?tile=55.5,37.5"])
async def test_unreachable_database_returns_503(settings, mailer, google_verifier, clock, path):
    settings.database_url = f"postgresql://127.0.0.1:{find_free_port()}/roadcue"
    app = create_app(settings, mailer, google_verifier, clock)

    async with (
        app.router.lifespan_context(app),
        httpx.AsyncClient(transport=httpx.ASGITransport(app)) as client,
    ):
        response = await client.get(f"http://localhost{path}")

    assert get_status_and_code(response) == (503, "service_unavailable")
    assert response.headers["Retry-After"] == "5"
