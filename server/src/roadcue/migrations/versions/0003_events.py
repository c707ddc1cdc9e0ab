"""Create the tables for events."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography
from sqlalchemy.dialects.postgresql import JSONB

revision = "0003"
down_revision = "0002"

TIMESTAMP = sa.DateTime(timezone=True)
ENUM_TEXT = sa.String(32)


def create_reference(name: str, target: str, *, is_key: bool, is_indexed: bool) -> sa.Column[Any]:
    foreign_key = sa.ForeignKey(target, ondelete="CASCADE")
    return sa.Column(
        name, sa.Uuid, foreign_key, nullable=False, primary_key=is_key, index=is_indexed
    )


def create_feedback_table(name: str, value_column: sa.Column[Any]) -> None:
    op.create_table(
        name,
        create_reference("event_id", "events.id", is_key=True, is_indexed=False),
        create_reference("user_id", "users.id", is_key=True, is_indexed=True),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        value_column,
    )


def upgrade() -> None:
    is_active = sa.text("state = 'active'")
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("type", ENUM_TEXT, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lon", sa.Double, nullable=False),
        sa.Column(
            "location",
            Geography("POINT", srid=4326, spatial_index=False),
            sa.Computed("ST_Point(lon, lat, 4326)::geography", persisted=True),
            nullable=False,
        ),
        sa.Column("direction", ENUM_TEXT, nullable=False),
        sa.Column("heading_deg", sa.Double),
        sa.Column("comment", sa.Text, nullable=False),
        sa.Column("author_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="SET NULL")),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("received_at", TIMESTAMP, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.Column("hidden_at", TIMESTAMP),
        sa.Column("state", ENUM_TEXT, nullable=False),
        sa.Column("confirms", sa.Integer, nullable=False),
        sa.Column("refutes", sa.Integer, nullable=False),
        sa.Column("reactions", JSONB, nullable=False),
        sa.Column("approaches", JSONB),
        sa.Column("needs_approaches", sa.Boolean, nullable=False),
        sa.Column("revision", sa.Integer, nullable=False),
        sa.Index(
            "ix_events_active_location",
            "location",
            postgresql_using="gist",
            postgresql_where=is_active,
        ),
        sa.Index("ix_events_active_expires_at", "expires_at", postgresql_where=is_active),
        sa.Index(
            "ix_events_needing_approaches",
            "received_at",
            postgresql_where=sa.text("needs_approaches"),
        ),
        sa.Index("ix_events_author_id_received_at", "author_id", "received_at"),
    )
    create_feedback_table("votes", sa.Column("value", ENUM_TEXT, nullable=False))
    create_feedback_table("reactions", sa.Column("emoji", ENUM_TEXT, nullable=False))
    create_feedback_table("flags", sa.Column("is_dismissed", sa.Boolean, nullable=False))
    op.create_table(
        "write_receipts",
        create_reference("user_id", "users.id", is_key=True, is_indexed=False),
        sa.Column("request_id", sa.Uuid, primary_key=True),
        create_reference("event_id", "events.id", is_key=False, is_indexed=True),
        sa.Column("report_outcome", ENUM_TEXT),
    )
