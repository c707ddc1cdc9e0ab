"""Fixed-window rate limits. The counters are in PostgreSQL, so all workers share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.auth.models import RateLimitCounter
from roadcue.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


HOURLY_CODES_PER_ADDRESS = RateLimit("codes an hour for one address", 5, timedelta(hours=1))
DAILY_CODES_PER_ADDRESS = RateLimit("codes a day for one address", 20, timedelta(days=1))
# Mobile carriers put many drivers behind one IP address.
CODES_PER_CLIENT = RateLimit("codes an hour from one IP address", 100, timedelta(hours=1))
SIGN_INS_PER_CLIENT = RateLimit("sign-ins an hour from one IP address", 300, timedelta(hours=1))
WRITES_PER_ACCOUNT = RateLimit("writes an hour by one account", 600, timedelta(hours=1))


def create_retry_header(retry_at: datetime, now: datetime) -> dict[str, str]:
    return {"Retry-After": str(math.ceil((retry_at - now).total_seconds()))}


async def consume_rate_limit(
    session: AsyncSession, limit: RateLimit, subject: str, now: datetime
) -> None:
    """Count one request of `subject`, or raise `rate_limited`. A rollback undoes the count."""
    is_window_over = RateLimitCounter.expires_at <= now
    window_end = now + limit.window
    result = await session.execute(
        insert(RateLimitCounter)
        .values(limit_name=limit.name, subject=subject, request_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.limit_name, RateLimitCounter.subject],
            set_={
                "request_count": case(
                    (is_window_over, 1), else_=RateLimitCounter.request_count + 1
                ),
                "expires_at": case((is_window_over, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
    )
    request_count, expires_at = result.one()
    if request_count > limit.max_count:
        raise ApiError(
            429,
            ErrorCode.RATE_LIMITED,
            f"The limit is {limit.max_count} {limit.name}",
            create_retry_header(expires_at, now),
        )


async def refund_rate_limit(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    await session.execute(
        update(RateLimitCounter)
        .filter_by(limit_name=limit.name, subject=subject)
        .values(request_count=RateLimitCounter.request_count - 1)
    )
