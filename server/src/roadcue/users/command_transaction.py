from collections.abc import Awaitable, Callable
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.clock import get_utc_now
from roadcue.command_runner import load_settings, run_command
from roadcue.config import StorageSettings
from roadcue.database import open_transaction


def run_in_transaction[ResultT](
    operation: Callable[[AsyncSession, datetime], Awaitable[ResultT]],
) -> ResultT:
    """Run `operation` with a session and the current time, and commit."""
    database_url = load_settings(StorageSettings).database_url

    async def run_operation() -> ResultT:
        async with open_transaction(database_url) as session:
            return await operation(session, get_utc_now())

    return run_command(run_operation())


def run_in_transaction[ResultT](operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run `operation` as a command, in one transaction on the database at `DATABASE_URL`."""
    database_url = load_settings(StorageSettings).database_url

    async def run_operation() -> ResultT:
        async with open_transaction(database_url) as session:
            return await operation(session)

    return run_command(run_operation())
