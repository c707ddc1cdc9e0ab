import asyncio
import email.policy
import socket
from contextlib import asynccontextmanager
from unittest.mock import Mock

import pytest
from aiosmtpd.smtp import SMTP
from pydantic import SecretStr

from roadcue.auth.mailer import SmtpMailer
from tests.support.events import get_error
from tests.support.servers import find_free_port

SENDER = "Roadcue <codes@example.com>"
CODE_REQUEST = {"email": "anna@example.com", "language": "ru"}


class FakeMailbox:
    def __init__(self, reply="250 OK"):
        self.reply = reply
        self.envelopes = []

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802 (aiosmtpd's hook name)
        envelope.rcpt_tos.append(address)
        return self.reply

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def smtp_port():
    return find_free_port()


@pytest.fixture
def mailer(smtp_port):
    return SmtpMailer(SecretStr(f"smtp://127.0.0.1:{smtp_port}"), SENDER)


@asynccontextmanager
async def serve_smtp(port, mailbox, **options):
    loop = asyncio.get_running_loop()
    async with await loop.create_server(
        lambda: SMTP(mailbox, hostname="mx", **options), "127.0.0.1", port
    ):
        yield mailbox


async def test_code_arrives_by_smtp_and_signs_in(client, smtp_port):
    async with serve_smtp(smtp_port, FakeMailbox()) as mailbox:
        await client.post("/auth/code", json=CODE_REQUEST)
    [envelope] = mailbox.envelopes
    message = email.message_from_bytes(envelope.content, policy=email.policy.default)

    response = await client.post(
        "/auth/verify", json={"email": envelope.rcpt_tos[0], "code": message["Subject"][:6]}
    )

    assert response.json()["user"]["email"] == "anna@example.com"


async def test_unreachable_smtp_server_gives_a_clear_error(client):
    assert get_error(await client.post("/auth/code", json=CODE_REQUEST)) == (
        503,
        "mail_unavailable",
    )


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [("451 Try later", (503, "mail_unavailable")), ("550 No such user", (422, "invalid_request"))],
)
async def test_refused_recipient_gives_a_clear_error(client, smtp_port, reply, expected_error):
    async with serve_smtp(smtp_port, FakeMailbox(reply)):
        response = await client.post("/auth/code", json=CODE_REQUEST)

    assert get_error(response) == expected_error


async def test_password_is_never_sent_without_tls(app, client, smtp_port):
    app.state.mailer = SmtpMailer(SecretStr(f"smtp://user:password@127.0.0.1:{smtp_port}"), SENDER)
    authenticator = Mock()

    async with serve_smtp(
        smtp_port, FakeMailbox(), authenticator=authenticator, auth_require_tls=False
    ):
        await client.post("/auth/code", json=CODE_REQUEST)

    authenticator.assert_not_called()


async def test_silent_smtp_server_times_out(client, smtp_port, monkeypatch):
    monkeypatch.setattr("roadcue.auth.mailer.DELIVERY_TIMEOUT_S", 0.1)

    with socket.create_server(("127.0.0.1", smtp_port)):
        response = await client.post("/auth/code", json=CODE_REQUEST)

    assert get_error(response) == (503, "mail_unavailable")


async def test_server_without_smtp_url_gives_a_clear_error(app, client):
    app.state.mailer = SmtpMailer(None, SENDER)

    response = await client.post("/auth/code", json=CODE_REQUEST)

    assert get_error(response) == (503, "mail_unavailable")


async def test_retries_during_an_outage_do_not_lock_the_address_out(client, smtp_port):
    for _ in range(6):
        await client.post("/auth/code", json=CODE_REQUEST)

    async with serve_smtp(smtp_port, FakeMailbox()):
        response = await client.post("/auth/code", json=CODE_REQUEST)

    assert response.status_code == 204
