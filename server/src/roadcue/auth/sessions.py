"""Session tokens: JWTs that name a row of `sessions`, which holds their expiry."""

from datetime import datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.auth.models import LoginSession
from roadcue.errors import ApiError, ErrorCode
from roadcue.users.models import Account

SESSION_IDLE_TIMEOUT = timedelta(days=90)
SESSION_RENEWAL_INTERVAL = timedelta(days=1)
JWT_ALGORITHM = "HS256"


def create_unauthenticated_error() -> ApiError:
    return ApiError(
        401,
        ErrorCode.UNAUTHENTICATED,
        "The bearer token is missing, invalid, expired or revoked",
        {"WWW-Authenticate": "Bearer"},
    )


def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), JWT_ALGORITHM)


async def issue_token(
    session: AsyncSession, secret: SecretStr, account: Account, now: datetime
) -> str:
    login_session = LoginSession(user_id=account.id, expires_at=now + SESSION_IDLE_TIMEOUT)
    session.add(login_session)
    await session.flush()
    return jwt.encode({"jti": str(login_session.id)}, load_signing_key(secret), JWT_ALGORITHM)


def decode_session_id(secret: SecretStr, token: str) -> UUID:
    try:
        claims = jwt.decode(
            token, load_signing_key(secret), [JWT_ALGORITHM], options={"require": ["jti"]}
        )
    except jwt.InvalidTokenError:
        raise create_unauthenticated_error() from None
    return UUID(claims["jti"])


async def authenticate_session(
    session: AsyncSession, session_id: UUID, now: datetime, *, lock_account: bool = False
) -> Account:
    """Return the session's account, and extend the session at most once a day."""
    query = (
        select(Account, LoginSession.expires_at)
        .join(LoginSession)
        .where(LoginSession.id == session_id, LoginSession.expires_at > now)
    )
    if lock_account:
        query = query.with_for_update(of=Account, key_share=True)
    row = (await session.execute(query)).one_or_none()
    if row is None:
        raise create_unauthenticated_error()
    account, expires_at = row
    if now + SESSION_IDLE_TIMEOUT - expires_at >= SESSION_RENEWAL_INTERVAL:
        await session.execute(
            update(LoginSession)
            .filter_by(id=session_id)
            .values(expires_at=now + SESSION_IDLE_TIMEOUT)
        )
    return account


async def revoke_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(LoginSession).filter_by(id=session_id))
