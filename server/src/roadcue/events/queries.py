"""Read-only queries for events."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, and_, false, func, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.events.models import Event
from roadcue.events.rules import MAX_RESULT_COUNT, REPORT_LIMIT_WINDOW

# A literal, because a prepared statement cannot use the partial indexes with a parameter.
HAS_ACTIVE_STATE = Event.state == literal_column("'active'")


def is_active_at(now: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
    """Match events that are visible at `now`, whether or not expiry has updated their state."""
    return and_(HAS_ACTIVE_STATE, Event.expires_at > now)


def is_within(geography: ColumnElement[object], distance_m: object) -> ColumnElement[bool]:
    """Match events near `geography`, measured on a sphere like `get_distance_m`."""
    return func.ST_DWithin(Event.location, geography, distance_m, false())


def is_recent_report(author_id: UUID, now: datetime) -> ColumnElement[bool]:
    return and_(Event.author_id == author_id, Event.received_at > now - REPORT_LIMIT_WINDOW)


async def find_authored_events(
    session: AsyncSession, author_id: UUID, now: datetime
) -> Sequence[Event]:
    events = await session.scalars(
        select(Event)
        .where(Event.author_id == author_id, is_active_at(now))
        .order_by(Event.created_at.desc())
        .limit(MAX_RESULT_COUNT)
    )
    return events.all()


async def count_recent_reports(session: AsyncSession, author_id: UUID, now: datetime) -> int:
    """Count the events that `author_id` created in the limit's window, in any state."""
    result = await session.execute(select(func.count()).where(is_recent_report(author_id, now)))
    return result.scalar_one()
