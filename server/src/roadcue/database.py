"""The declarative base class and the database engine."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from pathlib import Path
from typing import Any, ClassVar

import asyncpg
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import (
    AdaptedConnection,
    Connection,
    DateTime,
    MetaData,
    Text,
    event,
    exc,
    func,
    select,
)
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase
from sqlalchemy.pool import ConnectionPoolEntry, PoolProxiedConnection

from roadcue.errors import CommandError

CONNECT_TIMEOUT_S = 5
POOL_TIMEOUT_S = 5
POOL_SIZE = 10
POOL_OVERFLOW = 5
# Connection exception, transaction rollback, insufficient resources and operator intervention.
UNAVAILABLE_SQLSTATE_CLASSES = ("08", "40", "53", "57")

type SessionFactory = async_sessionmaker[AsyncSession]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


class DatabaseUnavailableError(Exception):
    """A failure to open a connection."""


def create_engine(database_url: str) -> AsyncEngine:
    """Create an asyncpg engine for a plain `postgresql://` address."""

    async def open_connection() -> object:
        try:
            # asyncpg parses the address itself, so libpq options such as `sslmode` keep working.
            return await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_S)
        except (OSError, ValueError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
            raise DatabaseUnavailableError(str(error) or type(error).__name__) from error

    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=open_connection,
        pool_size=POOL_SIZE,
        max_overflow=POOL_OVERFLOW,
        pool_timeout=POOL_TIMEOUT_S,
        # Statement parameters hold coordinates and email addresses, which must not reach logs.
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", discard_closed_connection)
    return engine


def discard_closed_connection(
    connection: AdaptedConnection, _entry: ConnectionPoolEntry, _proxy: PoolProxiedConnection
) -> None:
    """Make the pool reconnect after a PostgreSQL restart, without the round trip of a ping."""
    if connection.driver_connection.is_closed():
        raise exc.DisconnectionError


def is_database_unavailable(error: BaseException) -> bool:
    """Tell a failure that a later retry can overcome from a fault in a statement."""
    if isinstance(error, exc.DBAPIError):
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        return error.connection_invalidated or sqlstate.startswith(UNAVAILABLE_SQLSTATE_CLASSES)
    return isinstance(error, DatabaseUnavailableError | exc.TimeoutError | ConnectionError)


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


async def acquire_transaction_lock(session: AsyncSession, name: str) -> None:
    """Wait for the advisory lock `name`, which is released when the transaction ends."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


def check_schema_revision(connection: Connection) -> None:
    scripts = ScriptDirectory(Path(__file__).parent / "migrations")
    revision = MigrationContext.configure(connection).get_current_revision()
    if revision and revision not in {script.revision for script in scripts.walk_revisions()}:
        raise CommandError(
            f"the database schema ({revision}) is newer than this roadcue; upgrade it"
        )
    if revision != scripts.get_current_head():
        raise CommandError("the database schema is not up to date; run `roadcue migrate`")


@asynccontextmanager
async def open_database(database_url: str) -> AsyncIterator[SessionFactory]:
    """Connect for one command, after checking that the schema is the one that this code expects."""
    engine = create_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(check_schema_revision)
        yield create_session_factory(engine)
    finally:
        await engine.dispose()


@asynccontextmanager
async def open_transaction(database_url: str) -> AsyncIterator[AsyncSession]:
    """Open a session for one command. It commits on exit and rolls back on an exception."""
    async with open_database(database_url) as session_factory, session_factory.begin() as session:
        yield session
