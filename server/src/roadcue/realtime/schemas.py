"""The WebSocket's messages."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field

from roadcue.events.enums import EventState
from roadcue.events.schemas import Area, RoadEvent


class SubscribeMessage(Area):
    """Replaces the area that the connection receives pushes for."""

    type: Literal["subscribe"]


class PingMessage(BaseModel):
    type: Literal["ping"]


class SubscribedMessage(BaseModel):
    """Every later change in the area is pushed, so a `GET /events` sent now leaves no gap."""

    type: Literal["subscribed"]
    server_time: datetime


class PongMessage(BaseModel):
    type: Literal["pong"]
    server_time: datetime


class EventCreatedMessage(BaseModel):
    type: Literal["event.created"]
    event: RoadEvent


class EventUpdatedMessage(BaseModel):
    type: Literal["event.updated"]
    event: RoadEvent


class EventRemovedMessage(BaseModel):
    type: Literal["event.removed"]
    event_id: UUID
    revision: int
    state: EventState


class CamerasUpdatedMessage(BaseModel):
    """An operator approved a reported camera in the area, so its tile has a new version."""

    type: Literal["cameras.updated"]


class ResyncMessage(BaseModel):
    """Pushes may have been lost, so the client must refetch its area."""

    type: Literal["resync"]


type ClientMessage = Annotated[SubscribeMessage | PingMessage, Field(discriminator="type")]
type ServerMessage = Annotated[
    SubscribedMessage
    | PongMessage
    | EventCreatedMessage
    | EventUpdatedMessage
    | EventRemovedMessage
    | CamerasUpdatedMessage
    | ResyncMessage,
    Field(discriminator="type"),
]
