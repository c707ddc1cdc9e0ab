"""Alembic migrations. They live inside the package so that an installed wheel can run them."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection

from roadcue.database import create_engine


def create_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "roadcue:migrations")
    return config


async def upgrade_database(database_url: str) -> None:
    """Apply every pending migration in one transaction."""
    engine = create_engine(database_url)
    try:
        async with engine.begin() as connection:
            await connection.run_sync(
                lambda connection: command.upgrade(create_alembic_config(connection), "head")
            )
    finally:
        await engine.dispose()
