"""Messages from any process to every API worker, carried by PostgreSQL's NOTIFY."""

from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.events.enums import EventState

CHANNEL = "event_changes"

type NotificationType = Literal[
    "event.created", "event.updated", "event.removed", "cameras.updated"
]


class Notification(BaseModel):
    """Names an event without its body, whose approach paths can exceed NOTIFY's 8,000 bytes."""

    type: NotificationType
    event_id: UUID
    revision: int
    state: EventState
    lat: float
    lon: float


async def send_notification(session: AsyncSession, notification: Notification) -> None:
    """Queue `notification`. PostgreSQL delivers it on commit, in commit order."""
    await session.execute(select(func.pg_notify(CHANNEL, notification.model_dump_json())))
