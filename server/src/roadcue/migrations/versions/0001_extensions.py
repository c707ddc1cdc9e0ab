"""Enable the PostgreSQL extensions."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    for extension in ("postgis", "pg_trgm"):
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension}")
