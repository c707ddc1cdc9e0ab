"""Expiry and purging of events."""

from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.events.changes import publish_change
from roadcue.events.enums import EventState
from roadcue.events.models import Event
from roadcue.events.queries import HAS_ACTIVE_STATE

EXPIRY_BATCH_SIZE = 1000
RETENTION_PERIOD = timedelta(days=7)


async def expire_events(session: AsyncSession, now: datetime) -> int:
    """Expire one batch of overdue events and return its size. Concurrent callers share the work."""
    result = await session.scalars(
        select(Event)
        .where(HAS_ACTIVE_STATE, Event.expires_at <= now)
        .order_by(Event.expires_at)
        .limit(EXPIRY_BATCH_SIZE)
        .with_for_update(of=Event, skip_locked=True)
    )
    events = result.all()
    for event in events:
        event.state = EventState.EXPIRED
        await publish_change(session, event)
    return len(events)


async def purge_finished_events(session: AsyncSession, now: datetime) -> int:
    """Delete events past the retention period, with their feedback, and return their count."""
    finished_ids = (
        select(Event.id)
        .where(Event.expires_at <= now - RETENTION_PERIOD)
        .with_for_update(skip_locked=True)
    )
    connection = await session.connection()
    result = await connection.execute(delete(Event).where(Event.id.in_(finished_ids)))
    return result.rowcount
