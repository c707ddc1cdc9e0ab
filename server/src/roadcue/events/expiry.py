"""Expiry inside each API worker, so that it is pushed even when no job process runs."""

import asyncio

import structlog

from roadcue.clock import Clock
from roadcue.database import SessionFactory
from roadcue.events.maintenance import expire_events

EXPIRY_INTERVAL_S = 1

logger = structlog.get_logger()


async def run_expiry_loop(session_factory: SessionFactory, clock: Clock) -> None:
    while True:
        await asyncio.sleep(EXPIRY_INTERVAL_S)
        try:
            async with session_factory.begin() as session:
                await expire_events(session, clock())
        except Exception as error:
            # The loop must outlive a database outage.
            logger.warning("event_expiry_failed", error_type=type(error).__name__)
