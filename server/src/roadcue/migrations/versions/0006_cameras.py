"""Create the tables for cameras."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography
from sqlalchemy.dialects.postgresql import JSONB

revision = "0006"
down_revision = "0005"


def create_camera_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("source", sa.Text, nullable=False, index=True),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lon", sa.Double, nullable=False),
        sa.Column("kind", sa.String(17), nullable=False),
        sa.Column("heading_deg", sa.Double),
        sa.Column("speed_limit_kmh", sa.Integer),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
    ]


def upgrade() -> None:
    op.create_table(
        "camera_sources",
        sa.Column("name", sa.Text, primary_key=True),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("config_digest", sa.Text, nullable=False),
        sa.Column("etag", sa.Text),
        sa.Column("last_modified", sa.Text),
    )
    op.create_table("source_cameras", *create_camera_columns())
    op.create_table(
        "source_sections",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("source", sa.Text, nullable=False, index=True),
        sa.Column("speed_limit_kmh", sa.Integer),
        sa.Column("polyline", JSONB, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "served_cameras",
        *create_camera_columns(),
        sa.Column("tile", sa.Text, nullable=False, index=True),
        sa.Column(
            "location",
            Geography("POINT", srid=4326, spatial_index=False),
            sa.Computed("ST_Point(lon, lat, 4326)::geography", persisted=True),
            nullable=False,
        ),
        sa.Index("ix_served_cameras_location", "location", postgresql_using="gist"),
    )
    op.create_table(
        "camera_tiles",
        sa.Column("tile", sa.Text, primary_key=True),
        sa.Column("version", sa.Text, nullable=False),
        sa.Column("input_digest", sa.Text, nullable=False),
        sa.Column("gzip_body", sa.LargeBinary, nullable=False),
    )
