"""Scheduled removal of expired authentication rows."""

from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.auth.models import LoginSession, RateLimitCounter, SignInCode


async def purge_expired_credentials(session: AsyncSession, now: datetime) -> int:
    """Delete expired sessions, rate limit counters and codes, and return the row count."""
    connection = await session.connection()
    row_count = 0
    # Requests lock rows of these tables in the same order.
    for model in (LoginSession, RateLimitCounter, SignInCode):
        result = await connection.execute(delete(model).where(model.expires_at <= now))
        row_count += result.rowcount
    return row_count
