"""Abuse removal, and the operator's decisions about events."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.errors import CommandError
from roadcue.events.changes import (
    hide_event,
    is_active,
    publish_change,
    publish_event,
    recount_votes,
)
from roadcue.events.enums import EventState, EventType, VoteValue
from roadcue.events.models import Event, Flag, Vote
from roadcue.events.queries import is_active_at
from roadcue.events.rules import HIDING_REFUTE_MARGIN
from roadcue.users.models import Account

HIDING_FLAG_COUNT = 3
SUSPENSION_HIDDEN_COUNT = 5
SUSPENSION_WINDOW = timedelta(hours=24)

OPEN_FLAG_COUNTS = (
    select(Flag.event_id, func.count().label("flag_count"))
    .where(~Flag.is_dismissed)
    .group_by(Flag.event_id)
    .subquery()
)


async def remove_abusive_events(session: AsyncSession, now: datetime) -> int:
    """Hide flagged events, suspend repeat authors, and return the count of hidden events."""
    result = await session.scalars(
        select(Event)
        .join(OPEN_FLAG_COUNTS)
        .where(is_active_at(now), OPEN_FLAG_COUNTS.c.flag_count >= HIDING_FLAG_COUNT)
        .order_by(Event.id)
        .with_for_update(of=Event)
    )
    events = result.all()
    for event in events:
        hide_event(event, now)
        await publish_change(session, event)
    await suspend_repeat_authors(session, now)
    return len(events)


async def suspend_repeat_authors(session: AsyncSession, now: datetime) -> None:
    """Events that were hidden before an account's reinstatement do not count against it again."""
    repeat_author_ids = (
        select(Event.author_id)
        .join(Account)
        .where(
            Event.hidden_at > now - SUSPENSION_WINDOW,
            or_(Account.reinstated_at.is_(None), Event.hidden_at > Account.reinstated_at),
        )
        .group_by(Event.author_id)
        .having(func.count() >= SUSPENSION_HIDDEN_COUNT)
    )
    # Requests lock an account before events, so a locked one is left for the next run.
    accounts = await session.scalars(
        select(Account)
        .where(Account.id.in_(repeat_author_ids), Account.suspended_at.is_(None))
        .with_for_update(key_share=True, skip_locked=True)
    )
    for account in accounts:
        account.suspended_at = now


async def find_flagged_events(session: AsyncSession, now: datetime) -> list[tuple[Event, int]]:
    """Return the active and hidden events with open flags, each with its count, highest first."""
    rows = await session.execute(
        select(Event, OPEN_FLAG_COUNTS.c.flag_count)
        .join(OPEN_FLAG_COUNTS)
        .where(Event.state.in_([EventState.ACTIVE, EventState.HIDDEN]), Event.expires_at > now)
        .order_by(OPEN_FLAG_COUNTS.c.flag_count.desc(), Event.created_at)
    )
    return [(event, flag_count) for event, flag_count in rows]


async def find_reported_cameras(session: AsyncSession, now: datetime) -> Sequence[Event]:
    events = await session.scalars(
        select(Event)
        .where(Event.type == EventType.FIXED_CAMERA, is_active_at(now))
        .order_by((Event.confirms - Event.refutes).desc(), Event.created_at)
    )
    return events.all()


async def lock_event(session: AsyncSession, event_id: UUID, now: datetime) -> Event:
    """Lock and return an event that is active or hidden, and not yet expired."""
    event = await session.get(Event, event_id, with_for_update=True)
    if event is None:
        raise CommandError(f"event {event_id} does not exist")
    if event.state is EventState.DELETED:
        raise CommandError(f"event {event_id} was deleted by its author")
    if event.state is EventState.EXPIRED or event.expires_at <= now:
        raise CommandError(f"event {event_id} has expired")
    return event


async def remove_event(session: AsyncSession, event_id: UUID, now: datetime) -> None:
    event = await lock_event(session, event_id, now)
    if is_active(event, now):
        hide_event(event, now)
        await publish_change(session, event)


async def restore_event(session: AsyncSession, event_id: UUID, now: datetime) -> None:
    """Dismiss the event's flags and show it again, without the refutes if those hid it."""
    event = await lock_event(session, event_id, now)
    await session.execute(update(Flag).filter_by(event_id=event.id).values(is_dismissed=True))
    if is_active(event, now):
        return
    if event.refutes - event.confirms >= HIDING_REFUTE_MARGIN:
        await session.execute(delete(Vote).filter_by(event_id=event.id, value=VoteValue.REFUTE))
        await recount_votes(session, event, now)
    event.state = EventState.ACTIVE
    event.hidden_at = None
    event.needs_approaches = True
    event.revision += 1
    await publish_event(session, event, "event.created")
