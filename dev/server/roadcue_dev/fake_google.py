"""The stand-in for Google's token verification."""

from roadcue.auth.ports import GoogleIdentity
from roadcue.errors import ApiError, ErrorCode

TOKEN_PREFIX = "fake-google:"


class FakeGoogleVerifier:
    """Accepts `fake-google:ADDRESS` as the ID token of a Google account with that address."""

    async def verify_token(self, id_token: str) -> GoogleIdentity:
        if not id_token.startswith(TOKEN_PREFIX):
            message = f"id_token must start with {TOKEN_PREFIX!r}"
            raise ApiError(401, ErrorCode.INVALID_GOOGLE_TOKEN, message)
        email = id_token.removeprefix(TOKEN_PREFIX)
        return GoogleIdentity(subject=id_token, email=email, is_email_verified=True)
