from sqlalchemy import func, select

from tests.support.databases import execute_statement
from tests.support.servers import wait_until


async def test_pool_replaces_a_connection_that_the_server_closed(session_factory, database_url):
    async with session_factory() as session:
        old_pid = await session.scalar(select(func.pg_backend_pid()))
        pooled_connection = await (await session.connection()).get_raw_connection()
        driver_connection = pooled_connection.driver_connection
    await execute_statement(database_url, f"SELECT pg_terminate_backend({old_pid})")
    await wait_until(driver_connection.is_closed)

    async with session_factory() as session:
        assert await session.scalar(select(func.pg_backend_pid())) != old_pid
