"""Work that each API worker polls for, so that it is done even when no job process runs."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import datetime

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.clock import Clock
from roadcue.database import SessionFactory

POLL_INTERVAL_S = 0.5

logger = structlog.get_logger()


async def poll_forever(
    operation: Callable[[AsyncSession, datetime], Awaitable[int]],
    session_factory: SessionFactory,
    clock: Clock,
) -> None:
    """After each interval, repeat `operation`, a transaction at a time, until it returns 0."""
    while True:
        await asyncio.sleep(POLL_INTERVAL_S)
        try:
            row_count = None
            while row_count != 0:
                async with session_factory.begin() as session:
                    row_count = await operation(session, clock())
        except Exception as error:
            # The loop must outlive a database outage.
            logger.warning("poll_failed", operation=operation.__name__, cause=type(error).__name__)
