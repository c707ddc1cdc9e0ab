"""Creation and removal of the dev entry's own database."""

import shutil
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import asyncpg

from roadcue.errors import CommandError
from roadcue_dev.settings import DevSettings

CONNECT_TIMEOUT_S = 5


@asynccontextmanager
async def open_connection(database_url: str) -> AsyncIterator[asyncpg.Connection]:
    try:
        connection = await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_S)
    except (OSError, asyncpg.PostgresError, asyncpg.ClientConfigurationError) as error:
        raise CommandError(
            f"cannot connect to PostgreSQL ({error}); start it, or set DATABASE_URL to its address"
        ) from error
    try:
        yield connection
    finally:
        await connection.close()


def quote_identifier(name: str) -> str:
    return '"' + name.replace('"', '""') + '"'


async def read_map_digest(settings: DevSettings) -> str | None:
    """Return the digest of the map that the dev database holds, or None before an import."""
    async with open_connection(settings.database_url) as connection:
        digest: str | None = await connection.fetchval(
            "SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = $1",
            settings.dev_database_name,
        )
        return digest


async def write_map_digest(settings: DevSettings, hex_digest: str) -> None:
    name = quote_identifier(settings.dev_database_name)
    async with open_connection(settings.database_url) as connection:
        await connection.execute(f"COMMENT ON DATABASE {name} IS '{hex_digest}'")


async def create_database(settings: DevSettings) -> None:
    async with open_connection(settings.database_url) as connection:
        if not await connection.fetchval(
            "SELECT true FROM pg_available_extensions WHERE name = 'postgis'"
        ):
            raise CommandError("PostGIS is not installed on the PostgreSQL server")
        try:
            await connection.execute(
                f"CREATE DATABASE {quote_identifier(settings.dev_database_name)}"
            )
        except asyncpg.InsufficientPrivilegeError as error:
            raise CommandError("the role in DATABASE_URL may not create databases") from error
    settings.data_directory.mkdir(parents=True)


async def drop_database(settings: DevSettings) -> None:
    name = quote_identifier(settings.dev_database_name)
    async with open_connection(settings.database_url) as connection:
        await connection.execute(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")
    shutil.rmtree(settings.data_directory, ignore_errors=True)
