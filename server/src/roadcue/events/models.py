from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from geoalchemy2 import Geography, WKBElement
from sqlalchemy import Computed, Enum, ForeignKey, Index, select, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, column_property, mapped_column

from roadcue.database import Base
from roadcue.events.enums import (
    Emoji,
    EventDirection,
    EventState,
    EventType,
    ReportOutcome,
    VoteValue,
)
from roadcue.events.rules import get_traffic_heading_deg
from roadcue.users.models import Account


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store an enum's values as text, so that a new member needs no migration."""
    return Enum(enum_class, native_enum=False, length=32, values_callable=list)


class Event(Base):
    __tablename__ = "events"
    __table_args__ = (
        Index(
            "ix_events_active_location",
            "location",
            postgresql_using="gist",
            postgresql_where=text("state = 'active'"),
        ),
        Index(
            "ix_events_active_expires_at", "expires_at", postgresql_where=text("state = 'active'")
        ),
        Index(
            "ix_events_needing_approaches", "received_at", postgresql_where=text("needs_approaches")
        ),
        Index(None, "author_id", "received_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    type: Mapped[EventType] = mapped_column(create_enum_type(EventType))
    lat: Mapped[float]
    lon: Mapped[float]
    location: Mapped[WKBElement] = mapped_column(
        Geography("POINT", srid=4326, spatial_index=False),
        Computed("ST_Point(lon, lat, 4326)::geography", persisted=True),
        deferred=True,
    )
    direction: Mapped[EventDirection] = mapped_column(create_enum_type(EventDirection))
    heading_deg: Mapped[float | None]
    comment: Mapped[str]
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey(Account.id, ondelete="SET NULL"))
    author_nickname: Mapped[str | None] = column_property(
        select(Account.nickname).where(Account.id == author_id).scalar_subquery(),
        expire_on_flush=False,
    )
    # A queued report is created at the driver's tap and received later.
    created_at: Mapped[datetime]
    received_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    hidden_at: Mapped[datetime | None]
    state: Mapped[EventState] = mapped_column(
        create_enum_type(EventState), default=EventState.ACTIVE
    )
    confirms: Mapped[int] = mapped_column(default=0)
    refutes: Mapped[int] = mapped_column(default=0)
    reactions: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    approaches: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    needs_approaches: Mapped[bool] = mapped_column(default=True)
    revision: Mapped[int] = mapped_column(default=1)

    @property
    def traffic_heading_deg(self) -> float | None:
        return get_traffic_heading_deg(self.direction, self.heading_deg)


class Feedback(Base):
    """The columns of a row that one account can have once for each event."""

    __abstract__ = True

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime]


class Vote(Feedback):
    __tablename__ = "votes"

    value: Mapped[VoteValue] = mapped_column(create_enum_type(VoteValue))


class Reaction(Feedback):
    __tablename__ = "reactions"

    emoji: Mapped[Emoji] = mapped_column(create_enum_type(Emoji))


class Flag(Feedback):
    __tablename__ = "flags"

    # A dismissed flag is kept, so that its account cannot hide a restored event again.
    is_dismissed: Mapped[bool] = mapped_column(default=False)


class WriteReceipt(Base):
    """The record of an applied write, which makes its retry change nothing."""

    __tablename__ = "write_receipts"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    request_id: Mapped[UUID] = mapped_column(primary_key=True)
    event_id: Mapped[UUID] = mapped_column(ForeignKey(Event.id, ondelete="CASCADE"), index=True)
    report_outcome: Mapped[ReportOutcome | None] = mapped_column(create_enum_type(ReportOutcome))
