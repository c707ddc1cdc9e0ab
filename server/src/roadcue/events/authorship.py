"""Updates of events that follow from a change of an account."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.events.changes import is_active, publish_change, recount_reactions, recount_votes
from roadcue.events.models import Event, Reaction, Vote
from roadcue.events.queries import is_active_at


async def publish_author_change(session: AsyncSession, author_id: UUID, now: datetime) -> None:
    events = await session.scalars(
        select(Event)
        .where(Event.author_id == author_id, is_active_at(now))
        .order_by(Event.id)
        .with_for_update(of=Event)
    )
    for event in events.all():
        await publish_change(session, event)


async def remove_contributions(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    """Anonymize the account's events, and take its votes and reactions out of every count."""
    affected_ids = union(
        select(Event.id).filter_by(author_id=user_id),
        select(Vote.event_id).filter_by(user_id=user_id),
        select(Reaction.event_id).filter_by(user_id=user_id),
    )
    events = await session.scalars(
        select(Event).where(Event.id.in_(affected_ids)).order_by(Event.id).with_for_update(of=Event)
    )
    await session.execute(delete(Vote).filter_by(user_id=user_id))
    await session.execute(delete(Reaction).filter_by(user_id=user_id))
    for event in events.all():
        was_active = is_active(event, now)
        if event.author_id == user_id:
            event.author_id = None
        await recount_votes(session, event, now)
        await recount_reactions(session, event)
        if was_active:
            await publish_change(session, event)
