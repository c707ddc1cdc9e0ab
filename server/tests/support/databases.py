"""Throwaway databases on the PostgreSQL server that `DATABASE_URL` names."""

import os
import uuid
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import asyncpg
from sqlalchemy import make_url, text
from sqlalchemy.ext.asyncio import AsyncSession

from tests.support.servers import wait_until

ADMIN_DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://localhost/postgres")


async def execute_statement(database_url: str, statement: str) -> None:
    connection = await asyncpg.connect(database_url)
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


@asynccontextmanager
async def create_temporary_database() -> AsyncIterator[str]:
    name = f"roadcue_test_{uuid.uuid4().hex}"
    await execute_statement(ADMIN_DATABASE_URL, f"CREATE DATABASE {name}")
    try:
        yield make_url(ADMIN_DATABASE_URL).set(database=name).render_as_string(hide_password=False)
    finally:
        await execute_statement(ADMIN_DATABASE_URL, f"DROP DATABASE {name} WITH (FORCE)")


async def delete_all_rows(database_url: str) -> None:
    await execute_statement(
        database_url,
        """
        DO $$ DECLARE table_name text; BEGIN
            FOR table_name IN
                SELECT tablename FROM pg_tables WHERE schemaname = 'public'
                AND tablename NOT IN ('alembic_version', 'spatial_ref_sys')
            LOOP EXECUTE format('DELETE FROM %I', table_name); END LOOP;
        END $$
        """,
    )


async def wait_for_lock_waiter(session: AsyncSession) -> None:
    """Wait until another connection is blocked by a lock that `session` holds."""
    query = text("SELECT true FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
    await wait_until(lambda: session.scalar(query), timeout_s=90)
