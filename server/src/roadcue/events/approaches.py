"""Approach maps of events.

One takes tens of milliseconds of CPU in a city, so it is built after the report is acknowledged and
pushed. Until its `event.updated` arrives, phones alert by the straight line.
"""

from datetime import datetime

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.database import is_database_unavailable
from roadcue.events.changes import is_active, publish_change
from roadcue.events.models import Event
from roadcue.roads.approaches import ApproachTarget, build_approach_map
from roadcue.roads.schemas import ApproachMap

logger = structlog.get_logger()


async def update_next_approaches(session: AsyncSession, now: datetime) -> int:
    """Handle the newest event that needs approaches. Return 1, or 0 when there is none."""
    event = await session.scalar(
        select(Event)
        .where(Event.needs_approaches)
        .order_by(Event.received_at.desc())
        .limit(1)
        .with_for_update(of=Event, skip_locked=True)
    )
    if event is None:
        return 0
    if is_active(event, now):
        approach_map = await build_event_approaches(session, event)
        approaches = approach_map.model_dump(mode="json") if approach_map else None
        if approaches != event.approaches:
            event.approaches = approaches
            await publish_change(session, event)
    event.needs_approaches = False
    return 1


async def build_event_approaches(session: AsyncSession, event: Event) -> ApproachMap | None:
    """Return None on a failure that a retry would repeat, so one event cannot block the rest."""
    target = ApproachTarget(str(event.id), event.lat, event.lon, event.traffic_heading_deg)
    try:
        async with session.begin_nested():
            return await build_approach_map(session, [target], use_subprocess=True)
    except Exception as error:
        if is_database_unavailable(error):
            raise
        logger.error("approach_build_failed", event_id=target.id, exc_info=error)
        return None
