"""Create the tables for accounts."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("nickname", sa.Text, nullable=False),
        sa.Column("email", sa.Text, unique=True),
        sa.Column("google_subject", sa.Text, unique=True),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("suspended_at", TIMESTAMP),
        sa.Column("reinstated_at", TIMESTAMP),
    )
    op.create_table(
        "settings",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("sound", sa.Boolean, nullable=False),
        sa.Column("voice", sa.Boolean, nullable=False),
        sa.Column("turn_voice", sa.Boolean, nullable=False),
        sa.Column("tolerance_kmh", sa.Integer, nullable=False),
        sa.Column("enabled_types", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("cursor_id", sa.Text, nullable=False),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid,
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_digest", sa.Text, primary_key=True),
        sa.Column("code_digest", sa.Text, nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("limit_name", sa.Text, primary_key=True),
        sa.Column("subject", sa.Text, primary_key=True),
        sa.Column("request_count", sa.Integer, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
