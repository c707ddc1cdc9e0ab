"""Votes, reactions and abuse flags."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.errors import ApiError, ErrorCode
from roadcue.events.changes import publish_change, recount_reactions, recount_votes
from roadcue.events.enums import VoteValue
from roadcue.events.models import Event, Flag, Reaction, Vote, WriteReceipt
from roadcue.events.rules import LIFETIME_BY_TYPE, MAX_VOTE_DISTANCE_M
from roadcue.events.schemas import ReactionRequest, VoteRequest
from roadcue.events.service import get_event, require_active, require_unexpired
from roadcue.geo import get_distance_m


async def vote_on_event(
    session: AsyncSession, event_id: UUID, user_id: UUID, vote: VoteRequest, now: datetime
) -> Event:
    event = await get_event(session, event_id, user_id, lock=True)
    if not await begin_write(session, event, user_id, vote.request_id, now):
        return event
    if event.author_id == user_id:
        raise ApiError(403, ErrorCode.OWN_EVENT, "The author cannot vote on an event")
    position = vote.voter_position
    if get_distance_m(position.lat, position.lon, event.lat, event.lon) > MAX_VOTE_DISTANCE_M:
        raise ApiError(
            422,
            ErrorCode.TOO_FAR_TO_VOTE,
            f"voter_position is more than {MAX_VOTE_DISTANCE_M} m from the event",
        )
    await apply_vote(session, event, user_id, vote.value, now - timedelta(seconds=vote.age_s), now)
    await publish_change(session, event)
    return event


async def apply_vote(
    session: AsyncSession,
    event: Event,
    user_id: UUID,
    value: VoteValue,
    tapped_at: datetime,
    now: datetime,
) -> None:
    """Replace the account's vote. A confirm restarts the lifetime, but never shortens it."""
    await session.merge(Vote(event_id=event.id, user_id=user_id, value=value, created_at=tapped_at))
    await recount_votes(session, event, now)
    if value is VoteValue.CONFIRM:
        event.expires_at = max(event.expires_at, tapped_at + LIFETIME_BY_TYPE[event.type])


async def react_to_event(
    session: AsyncSession, event_id: UUID, user_id: UUID, reaction: ReactionRequest, now: datetime
) -> Event:
    event = await get_event(session, event_id, user_id, lock=True)
    if not await begin_write(session, event, user_id, reaction.request_id, now):
        return event
    await session.execute(delete(Reaction).filter_by(event_id=event.id, user_id=user_id))
    if reaction.emoji is not None:
        session.add(
            Reaction(event_id=event.id, user_id=user_id, emoji=reaction.emoji, created_at=now)
        )
    await recount_reactions(session, event)
    await publish_change(session, event)
    return event


async def flag_event(session: AsyncSession, event_id: UUID, user_id: UUID, now: datetime) -> None:
    """Record an abuse flag. The event may have ended since the driver read it."""
    event = await get_event(session, event_id, user_id, lock=True)
    if event.author_id == user_id:
        raise ApiError(403, ErrorCode.OWN_EVENT, "The author cannot flag an event")
    await session.execute(
        insert(Flag)
        .values(event_id=event.id, user_id=user_id, created_at=now)
        .on_conflict_do_nothing()
    )


async def begin_write(
    session: AsyncSession, event: Event, user_id: UUID, request_id: UUID, now: datetime
) -> bool:
    """Record a new write to an active `event`, or return False for a retry of an applied one."""
    if await session.get(WriteReceipt, (user_id, request_id)):
        require_unexpired(event, now)
        return False
    require_active(event, now)
    session.add(WriteReceipt(user_id=user_id, request_id=request_id, event_id=event.id))
    return True
