"""State changes of a locked event, and their publication."""

from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.events.enums import Emoji, EventState, VoteValue
from roadcue.events.models import Event, Reaction, Vote
from roadcue.events.rules import HIDING_REFUTE_MARGIN
from roadcue.realtime.notifications import Notification, NotificationType, send_notification


async def publish_event(
    session: AsyncSession, event: Event, notification_type: NotificationType
) -> None:
    """Notify the subscribers of every worker when the transaction commits."""
    await send_notification(
        session,
        Notification(
            type=notification_type,
            event_id=event.id,
            revision=event.revision,
            state=event.state,
            lat=event.lat,
            lon=event.lon,
        ),
    )


async def publish_change(session: AsyncSession, event: Event) -> None:
    """Give `event` a new revision and push it. Every change of a visible event ends here."""
    event.revision += 1
    is_removed = event.state is not EventState.ACTIVE
    await publish_event(session, event, "event.removed" if is_removed else "event.updated")


def hide_event(event: Event, now: datetime) -> None:
    event.state = EventState.HIDDEN
    event.hidden_at = now


async def recount_votes(session: AsyncSession, event: Event, now: datetime) -> None:
    """Set the counts from the vote rows, and hide the event when refutes lead by the margin."""
    result = await session.execute(
        select(
            func.count().filter(Vote.value == VoteValue.CONFIRM),
            func.count().filter(Vote.value == VoteValue.REFUTE),
        ).where(Vote.event_id == event.id)
    )
    event.confirms, event.refutes = result.one()
    if is_active(event, now) and event.refutes - event.confirms >= HIDING_REFUTE_MARGIN:
        hide_event(event, now)


async def recount_reactions(session: AsyncSession, event: Event) -> None:
    rows = await session.execute(
        select(Reaction.emoji, func.count()).filter_by(event_id=event.id).group_by(Reaction.emoji)
    )
    count_by_emoji = dict(rows.all())
    event.reactions = [
        {"emoji": emoji, "count": count_by_emoji[emoji]}
        for emoji in Emoji
        if emoji in count_by_emoji
    ]


def is_active(event: Event, now: datetime) -> bool:
    return event.state is EventState.ACTIVE and event.expires_at > now
