"""Create the table for roads."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "roads",
        sa.Column("id", sa.BigInteger, primary_key=True, autoincrement=False),
        sa.Column("rank", sa.SmallInteger, nullable=False),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("is_link", sa.Boolean, nullable=False),
        sa.Column("is_oneway", sa.Boolean, nullable=False),
        sa.Column("is_tunnel", sa.Boolean, nullable=False),
        sa.Column("line", Geometry("LINESTRING", 4326, spatial_index=False), nullable=False),
        sa.Index("ix_roads_line", "line", postgresql_using="gist"),
    )
