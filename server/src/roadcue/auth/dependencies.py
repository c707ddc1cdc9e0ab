"""FastAPI dependencies that identify the caller."""

from contextlib import suppress
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from pydantic import SecretStr

from roadcue.auth.digests import compute_digest
from roadcue.auth.rate_limits import WRITES_PER_ACCOUNT, consume_rate_limit
from roadcue.auth.sessions import (
    authenticate_session,
    create_unauthenticated_error,
    decode_session_id,
)
from roadcue.config import ServerSettings
from roadcue.dependencies import RequestSession, RequestTime
from roadcue.errors import ApiError, ErrorCode
from roadcue.users.models import Account

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_secret(request: Request) -> SecretStr:
    settings: ServerSettings = request.app.state.settings
    return settings.jwt_secret


Secret = Annotated[SecretStr, Depends(get_secret)]


async def get_client_digest(request: Request, secret: Secret) -> str:
    """Identify the client for rate limits. One IPv6 subscriber holds a whole /64 network."""
    host = request.client.host if request.client else ""
    with suppress(ValueError):
        address = IPv6Address(host)
        network = IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
        host = str(address.ipv4_mapped or network)
    return compute_digest(secret, host)


async def get_session_id(credentials: BearerCredentials, secret: Secret) -> UUID:
    if credentials is None:
        raise create_unauthenticated_error()
    return decode_session_id(secret, credentials.credentials)


ClientDigest = Annotated[str, Depends(get_client_digest)]
SessionId = Annotated[UUID, Depends(get_session_id)]


async def get_current_account(
    session_id: SessionId, session: RequestSession, now: RequestTime
) -> Account:
    return await authenticate_session(session, session_id, now)


async def get_optional_account(
    credentials: BearerCredentials, secret: Secret, session: RequestSession, now: RequestTime
) -> Account | None:
    if credentials is None:
        return None
    return await authenticate_session(
        session, decode_session_id(secret, credentials.credentials), now
    )


async def get_locked_account(
    session_id: SessionId, session: RequestSession, now: RequestTime
) -> Account:
    """Lock the account's row, so that its writes and its deletion run one at a time."""
    return await authenticate_session(session, session_id, now, lock_account=True)


CurrentAccount = Annotated[Account, Depends(get_current_account)]
OptionalAccount = Annotated[Account | None, Depends(get_optional_account)]
LockedAccount = Annotated[Account, Depends(get_locked_account)]


async def get_writing_account(
    account: LockedAccount, secret: Secret, session: RequestSession, now: RequestTime
) -> Account:
    await consume_rate_limit(
        session, WRITES_PER_ACCOUNT, compute_digest(secret, str(account.id)), now
    )
    return account


WritingAccount = Annotated[Account, Depends(get_writing_account)]


async def get_contributing_account(account: WritingAccount) -> Account:
    if account.suspended_at is not None:
        raise ApiError(
            403,
            ErrorCode.ACCOUNT_SUSPENDED,
            "A suspended account cannot report, vote, react or flag",
        )
    return account


ContributingAccount = Annotated[Account, Depends(get_contributing_account)]
