"""Promotion of a reported fixed camera to the camera table."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.cameras.service import add_reported_camera
from roadcue.cameras.tiles import lock_camera_tables
from roadcue.errors import CommandError
from roadcue.events.changes import publish_change, publish_event
from roadcue.events.enums import EventState, EventType
from roadcue.events.moderation import lock_event


async def approve_camera(session: AsyncSession, event_id: UUID, now: datetime) -> str:
    """Replace an active `fixed_camera` event with a camera, and return the camera's id."""
    # A map import locks the camera tables before events, so this takes the same order.
    await lock_camera_tables(session)
    event = await lock_event(session, event_id, now)
    if event.type is not EventType.FIXED_CAMERA:
        raise CommandError(f"event {event_id} has type {event.type}, not fixed_camera")
    if event.state is EventState.HIDDEN:
        raise CommandError(f"event {event_id} is hidden; run restore-event first")
    camera_id = await add_reported_camera(
        session, event.id, event.lat, event.lon, event.traffic_heading_deg, now
    )
    event.state = EventState.EXPIRED
    event.expires_at = now
    await publish_event(session, event, "cameras.updated")
    await publish_change(session, event)
    return camera_id
