"""Create the tables for maps and places."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "maps",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("file_name", sa.Text, nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "graph_chunks",
        sa.Column(
            "map_id", sa.Uuid, sa.ForeignKey("maps.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("chunk_index", sa.Integer, primary_key=True),
        sa.Column("content", sa.LargeBinary, nullable=False),
    )
    op.create_table(
        "places",
        sa.Column("id", sa.Integer, primary_key=True, autoincrement=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lon", sa.Double, nullable=False),
        sa.Column("importance", sa.Double, nullable=False),
        sa.Column("name_term_count", sa.Integer, nullable=False),
        sa.Column("category", sa.Text, nullable=False),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("address", sa.Text, nullable=False),
        sa.Column("aliases", ARRAY(sa.Text), nullable=False),
        sa.Column("search_vector", TSVECTOR, nullable=False),
    )
    op.create_index(None, "places", ["search_vector"], postgresql_using="gin")
    op.create_table(
        "houses",
        sa.Column(
            "street_id",
            sa.Integer,
            sa.ForeignKey("places.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("number", sa.Text, primary_key=True),
        sa.Column("house_index", sa.Integer, primary_key=True),
        sa.Column("suffix", sa.Text, nullable=False),
        sa.Column("label", sa.Text, nullable=False),
        sa.Column("address", sa.Text, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lon", sa.Double, nullable=False),
    )
    op.create_table("search_terms", sa.Column("term", sa.Text(collation="C"), primary_key=True))
