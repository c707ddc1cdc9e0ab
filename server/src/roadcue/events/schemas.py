from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field

from roadcue.events.enums import (
    Emoji,
    EventDirection,
    EventState,
    EventType,
    ReportOutcome,
    VoteValue,
)
from roadcue.events.rules import DEFAULT_RADIUS_M, MAX_COMMENT_LENGTH, MAX_RADIUS_M, MAX_WRITE_AGE_S
from roadcue.geo import Heading, Latitude, Longitude, Position
from roadcue.roads.schemas import ApproachMap
from roadcue.users.text import normalize_text

RequestId = Annotated[UUID, Field(description="Generated at the tap and kept for every retry.")]
WriteAge = Annotated[
    float,
    Field(ge=0, le=MAX_WRITE_AGE_S, allow_inf_nan=False, description="Seconds since the tap."),
]


class Area(Position):
    r: float = Field(
        DEFAULT_RADIUS_M,
        gt=0,
        le=MAX_RADIUS_M,
        allow_inf_nan=False,
        description="Radius in meters.",
    )


class ReactionCount(BaseModel):
    emoji: Emoji
    count: int


class RoadEvent(BaseModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    type: EventType
    lat: float
    lon: float
    direction: EventDirection
    heading_deg: float | None = Field(description="The reporter's course.")
    traffic_heading_deg: float | None = Field(
        description="The heading of the affected traffic; null for every direction."
    )
    comment: str
    author_id: UUID | None = Field(description="Null once the author's account is deleted.")
    author_nickname: str | None
    created_at: datetime
    expires_at: datetime
    confirms: int
    refutes: int
    reactions: list[ReactionCount]
    state: EventState
    revision: int = Field(description="Grows with every change of the event.")
    approaches: ApproachMap | None = Field(description="Null off the map, and just after a report.")


class EventList(BaseModel):
    events: list[RoadEvent]
    server_time: datetime


class EventDetail(BaseModel):
    """An event with the caller's own feedback on it."""

    event: RoadEvent
    own_vote: VoteValue | None
    own_reaction: Emoji | None
    is_flagged: bool


class ReportResult(EventDetail):
    outcome: ReportOutcome


class EventReport(BaseModel):
    request_id: RequestId
    age_s: WriteAge = 0
    type: EventType
    lat: Latitude
    lon: Longitude
    reporter_position: Position
    direction: EventDirection = EventDirection.BOTH
    heading_deg: Heading | None = None
    comment: Annotated[
        str, Field(max_length=MAX_COMMENT_LENGTH), BeforeValidator(normalize_text)
    ] = ""


class VoteRequest(BaseModel):
    request_id: RequestId
    age_s: WriteAge = 0
    value: VoteValue
    voter_position: Position


class ReactionRequest(BaseModel):
    request_id: RequestId
    emoji: Emoji | None = Field(description="Null removes the caller's reaction.")
