"""Interfaces of the external services that sign-in depends on."""

from dataclasses import dataclass
from email.message import EmailMessage
from typing import Protocol


@dataclass(frozen=True)
class GoogleIdentity:
    subject: str
    email: str | None
    is_email_verified: bool


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None:
        """Deliver `message`, or raise `ApiError` with `mail_unavailable`."""


class GoogleVerifier(Protocol):
    async def verify_token(self, id_token: str) -> GoogleIdentity:
        """Raise `ApiError` with `invalid_google_token` or `google_unavailable` on failure."""
