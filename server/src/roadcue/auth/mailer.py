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
UNKNOWN_MAILBOX_CODES = (550, 553)

logger = structlog.get_logger()


class SmtpMailer:
    """Sends through `smtp_url`.

    `smtps://` is TLS. `smtp://` uses STARTTLS where it is offered, and requires it for a password.
    """

    def __init__(self, smtp_url: SecretStr | None, sender: str) -> None:
        self._url = urlsplit(smtp_url.get_secret_value()) if smtp_url else None
        self._sender = sender

    async def send_message(self, message: EmailMessage) -> None:
        if self._url is None:
            raise ApiError(503, ErrorCode.MAIL_UNAVAILABLE, "The server has no SMTP_URL")
        message["From"] = self._sender
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=parseaddr(self._sender)[1].rpartition("@")[2])
        use_tls = self._url.scheme == "smtps"
        try:
            async with asyncio.timeout(DELIVERY_TIMEOUT_S):
                await aiosmtplib.send(
                    message,
                    hostname=self._url.hostname,
                    port=self._url.port,
                    username=unquote(self._url.username or "") or None,
                    password=unquote(self._url.password or "") or None,
                    use_tls=use_tls,
                    start_tls=True if self._url.password and not use_tls else None,
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            # Only the type is logged, because SMTP replies quote the recipient's address.
            logger.error("mail_delivery_failed", error_type=type(error).__name__)
            raise convert_delivery_error(error) from None


def convert_delivery_error(error: Exception) -> ApiError:
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused) and all(
        refusal.code in UNKNOWN_MAILBOX_CODES for refusal in error.recipients
    ):
        return ApiError(422, ErrorCode.INVALID_REQUEST, "body.email: the mailbox does not exist")
    return ApiError(503, ErrorCode.MAIL_UNAVAILABLE, "The mail server did not accept the message")
