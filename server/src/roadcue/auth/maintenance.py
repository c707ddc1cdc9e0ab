"""Scheduled removal of expired authentication rows."""

from datetime import datetime

from sqlalchemy import delete, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.auth.models import LoginSession, RateLimitCounter, SignInCode


async def purge_expired_credentials(session: AsyncSession, now: datetime) -> int:
    """Delete expired sessions, rate limit counters and codes, and return the row count."""
    connection = await session.connection()
    row_count = 0
    for model in (LoginSession, RateLimitCounter, SignInCode):
        key_columns = model.__table__.primary_key
        # Waiting for a row that a request has locked could deadlock with it.
        expired_keys = (
            select(*key_columns).where(model.expires_at <= now).with_for_update(skip_locked=True)
        )
        result = await connection.execute(
            delete(model).where(tuple_(*key_columns).in_(expired_keys))
        )
        row_count += result.rowcount
    return row_count
