"""A local SMTP server that keeps the mail it receives, for the simulator's inbox."""

import asyncio
from collections import deque
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session
from pydantic import BaseModel

MAX_MAIL_COUNT = 100


class Mail(BaseModel):
    recipient: str
    subject: str
    body: str


class MailSink:
    def __init__(self) -> None:
        self.mails: deque[Mail] = deque(maxlen=MAX_MAIL_COUNT)
        """Newest first."""

    @asynccontextmanager
    async def accept_connections(self) -> AsyncIterator[str]:
        """Listen on a free loopback port and yield its `smtp://` address."""
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", 0
        )
        async with server:
            yield f"smtp://127.0.0.1:{server.sockets[0].getsockname()[1]}"

    # aiosmtpd finds its hooks by name.
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text_part = message.get_body(preferencelist=("plain",))
        body = text_part.get_content() if text_part else ""
        self.mails.appendleft(Mail(recipient=message["To"], subject=message["Subject"], body=body))
        return "250 OK"
