"""Mail delivery by SMTP."""

import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from urllib.parse import unquote, urlsplit

import aiosmtplib
import structlog
from pydantic import SecretStr

from roadcue.errors import ApiError, ErrorCode

DELIVERY_TIMEOUT_S = 8

logger = structlog.get_logger()


class SmtpMailer:
    """Sends through `smtp_url`: `smtps://` is TLS, and `smtp://` is STARTTLS where offered."""

    def __init__(self, smtp_url: SecretStr | None, sender: str) -> None:
        self._url = urlsplit(smtp_url.get_secret_value()) if smtp_url else None
        self._sender = sender

    async def send_message(self, message: EmailMessage) -> None:
        if self._url is None:
            raise ApiError(503, ErrorCode.MAIL_UNAVAILABLE, "The server has no SMTP_URL")
        message["From"] = self._sender
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=parseaddr(self._sender)[1].rpartition("@")[2])
        try:
            async with asyncio.timeout(DELIVERY_TIMEOUT_S):
                await aiosmtplib.send(
                    message,
                    hostname=self._url.hostname,
                    port=self._url.port,
                    username=unquote(self._url.username or "") or None,
                    password=unquote(self._url.password or "") or None,
                    use_tls=self._url.scheme == "smtps",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            # Only the type is logged, because SMTP replies quote the recipient's address.
            logger.error("mail_delivery_failed", error_type=type(error).__name__)
            raise ApiError(
                503, ErrorCode.MAIL_UNAVAILABLE, "The mail server did not accept the message"
            ) from None
