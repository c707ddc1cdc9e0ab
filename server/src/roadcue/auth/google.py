"""Verification of Google ID tokens."""

import time
from collections.abc import Sequence

import httpx
import structlog
from google.auth import jwt
from pydantic import TypeAdapter, ValidationError

from roadcue.auth.ports import GoogleIdentity
from roadcue.errors import ApiError, ErrorCode

GOOGLE_CERTIFICATES_URL = "https://www.googleapis.com/oauth2/v1/certs"
GOOGLE_ISSUERS = ("accounts.google.com", "https://accounts.google.com")
CERTIFICATE_CACHE_LIFETIME_S = 3600
DOWNLOAD_TIMEOUT_S = 5
CLOCK_SKEW_S = 30

certificates_adapter = TypeAdapter(dict[str, str])
logger = structlog.get_logger()


class GoogleTokenVerifier:
    """Verifies with cached certificates; `verify_oauth2_token` blocks to fetch them every time."""

    def __init__(
        self, client_ids: Sequence[str], certificates_url: str = GOOGLE_CERTIFICATES_URL
    ) -> None:
        self._client_ids = list(client_ids)
        self._certificates_url = certificates_url
        self._certificates: dict[str, str] = {}
        self._certificates_expiry_s = 0.0

    async def verify_token(self, id_token: str) -> GoogleIdentity:
        if not self._client_ids:
            raise ApiError(503, ErrorCode.GOOGLE_UNAVAILABLE, "The server has no GOOGLE_CLIENT_IDS")
        certificates = await self._load_certificates()
        try:
            claims = jwt.decode(  # type: ignore[no-untyped-call]  # google-auth does not annotate it.
                id_token,
                certs=certificates,
                audience=self._client_ids,
                clock_skew_in_seconds=CLOCK_SKEW_S,
            )
        except ValueError:
            # The library's messages quote the token, so they are not passed on.
            raise ApiError(
                401,
                ErrorCode.INVALID_GOOGLE_TOKEN,
                "id_token is malformed, expired, wrongly signed or for another audience",
            ) from None
        if claims.get("iss") not in GOOGLE_ISSUERS:
            raise ApiError(401, ErrorCode.INVALID_GOOGLE_TOKEN, "id_token has the wrong issuer")
        return GoogleIdentity(
            subject=claims["sub"],
            email=claims.get("email"),
            is_email_verified=claims.get("email_verified") is True,
        )

    async def _load_certificates(self) -> dict[str, str]:
        if time.monotonic() >= self._certificates_expiry_s:
            try:
                async with httpx.AsyncClient(timeout=DOWNLOAD_TIMEOUT_S) as client:
                    response = (await client.get(self._certificates_url)).raise_for_status()
                self._certificates = certificates_adapter.validate_json(response.content)
            except (httpx.HTTPError, ValidationError) as error:
                logger.error("google_certificates_unavailable", error_type=type(error).__name__)
                raise ApiError(
                    503, ErrorCode.GOOGLE_UNAVAILABLE, "Google's certificates are unavailable"
                ) from error
            self._certificates_expiry_s = time.monotonic() + CERTIFICATE_CACHE_LIFETIME_S
        return self._certificates
