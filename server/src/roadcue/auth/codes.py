"""One-time sign-in codes."""

import hmac
import secrets
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.auth.digests import compute_digest
from roadcue.auth.models import SignInCode
from roadcue.auth.rate_limits import (
    DAILY_CODES_PER_ADDRESS,
    HOURLY_CODES_PER_ADDRESS,
    consume_rate_limit,
    refund_rate_limit,
)

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
ADDRESS_LIMITS = (HOURLY_CODES_PER_ADDRESS, DAILY_CODES_PER_ADDRESS)


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06}"


async def consume_address_limits(
    session: AsyncSession, secret: SecretStr, email: str, now: datetime
) -> None:
    for limit in ADDRESS_LIMITS:
        await consume_rate_limit(session, limit, compute_digest(secret, email), now)


async def refund_address_limits(session: AsyncSession, secret: SecretStr, email: str) -> None:
    for limit in ADDRESS_LIMITS:
        await refund_rate_limit(session, limit, compute_digest(secret, email))


async def store_code(
    session: AsyncSession, secret: SecretStr, email: str, code: str, now: datetime
) -> None:
    """Make `code` the only valid code of `email`."""
    values = {
        "code_digest": compute_digest(secret, email, code),
        "attempt_count": 0,
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await session.execute(
        insert(SignInCode)
        .values(email_digest=compute_digest(secret, email), **values)
        .on_conflict_do_update(index_elements=[SignInCode.email_digest], set_=values)
    )


async def redeem_code(
    session: AsyncSession, secret: SecretStr, email: str, code: str, now: datetime
) -> bool:
    """Return whether `code` was valid. The caller must commit either way, to count the attempt."""
    stored = await session.get(SignInCode, compute_digest(secret, email), with_for_update=True)
    if stored is None or stored.expires_at <= now or stored.attempt_count >= MAX_ATTEMPT_COUNT:
        return False
    if not hmac.compare_digest(stored.code_digest, compute_digest(secret, email, code)):
        stored.attempt_count += 1
        return False
    await session.delete(stored)
    return True
