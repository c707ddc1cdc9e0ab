"""Alembic environment, used by `roadcue migrate` and by the `alembic` command."""

import asyncio
from importlib import import_module

from alembic import context
from sqlalchemy import Connection

from roadcue.config import StorageSettings
from roadcue.database import Base, create_engine

DOMAINS_WITH_MODELS = ("auth", "cameras", "events", "jobs", "maps", "places", "roads", "users")


def run_migrations(connection: Connection) -> None:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        include_name=lambda name, _type, _parents: name != "spatial_ref_sys",
    )
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_run_migrations() -> None:
    engine = create_engine(StorageSettings().database_url)
    async with engine.begin() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


for domain in DOMAINS_WITH_MODELS:
    import_module(f"roadcue.{domain}.models")

if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    asyncio.run(connect_and_run_migrations())
