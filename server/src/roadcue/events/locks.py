"""Advisory locks for rules about rows that may not exist yet.

A transaction locks in this order, which prevents deadlocks: the account's row, advisory locks,
then event rows by ascending id.
"""

import math

from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.database import acquire_transaction_lock
from roadcue.events.enums import EventType
from roadcue.events.rules import DUPLICATE_RADIUS_M
from roadcue.geo import METERS_PER_DEGREE

LATITUDE_BAND_M = 1000


async def lock_duplicate_area(session: AsyncSession, event_type: EventType, lat: float) -> None:
    """Serialize reports that could duplicate each other: they always share a latitude band."""
    northing_m = lat * METERS_PER_DEGREE
    bands = {
        math.floor((northing_m + offset_m) / LATITUDE_BAND_M)
        for offset_m in (-DUPLICATE_RADIUS_M, DUPLICATE_RADIUS_M)
    }
    for band in sorted(bands):
        await acquire_transaction_lock(session, f"report:{event_type}:{band}")
