"""Lookup, presentation and deletion of one event, and the approach paths of all."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.errors import ApiError, ErrorCode
from roadcue.events.changes import publish_change
from roadcue.events.enums import EventState
from roadcue.events.models import Event, Flag, Reaction, Vote, WriteReceipt
from roadcue.events.queries import is_active_at
from roadcue.events.schemas import EventDetail, RoadEvent


async def get_event(
    session: AsyncSession, event_id: UUID, user_id: UUID | None, *, lock: bool = False
) -> Event:
    """Return an event in any state. `event_id` may be the id of a report that merged into it."""
    receipt = await session.get(WriteReceipt, (user_id, event_id)) if user_id else None
    event = await session.get(
        Event, receipt.event_id if receipt else event_id, with_for_update=lock
    )
    if event is None:
        raise ApiError(404, ErrorCode.EVENT_NOT_FOUND, f"Event {event_id} does not exist")
    return event


def require_unexpired(event: Event, now: datetime) -> None:
    if event.state is EventState.EXPIRED or event.expires_at <= now:
        raise ApiError(410, ErrorCode.EVENT_EXPIRED, f"Event {event.id} has expired")


def require_active(event: Event, now: datetime) -> None:
    if event.state in (EventState.HIDDEN, EventState.DELETED):
        raise ApiError(404, ErrorCode.EVENT_NOT_FOUND, f"Event {event.id} was removed")
    require_unexpired(event, now)


async def build_event_detail(
    session: AsyncSession, event: Event, user_id: UUID | None
) -> EventDetail:
    key = {"event_id": event.id, "user_id": user_id}
    result = await session.execute(
        select(
            select(Vote.value).filter_by(**key).scalar_subquery(),
            select(Reaction.emoji).filter_by(**key).scalar_subquery(),
            select(Flag).filter_by(**key).exists(),
        )
    )
    own_vote, own_reaction, is_flagged = result.one()
    return EventDetail(
        event=RoadEvent.model_validate(event),
        own_vote=own_vote,
        own_reaction=own_reaction,
        is_flagged=is_flagged,
    )


async def delete_event(session: AsyncSession, event_id: UUID, user_id: UUID) -> None:
    event = await get_event(session, event_id, user_id, lock=True)
    if event.author_id != user_id:
        raise ApiError(403, ErrorCode.NOT_AUTHOR, "Only the author can delete an event")
    if event.state is not EventState.DELETED:
        event.state = EventState.DELETED
        await publish_change(session, event)


async def rebuild_event_approaches(session: AsyncSession, now: datetime) -> None:
    """Have the API workers rebuild the approaches of every active event, after a map import."""
    active_ids = select(Event.id).where(is_active_at(now)).order_by(Event.id).with_for_update()
    await session.execute(
        update(Event).where(Event.id.in_(active_ids)).values(needs_approaches=True)
    )
