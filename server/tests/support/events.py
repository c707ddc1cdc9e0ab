"""Events for tests, placed by their distance from one origin."""

import uuid
from datetime import timedelta

from roadcue.events.enums import EventDirection, EventType
from roadcue.events.models import Event
from roadcue.geo import METERS_PER_DEGREE

ORIGIN = {"lat": 55.75, "lon": 37.6}


def get_position(north_m=0):
    return {**ORIGIN, "lat": ORIGIN["lat"] + north_m / METERS_PER_DEGREE}


async def insert_event(session, now, **columns):
    """Insert an active event without an author. `columns` override the defaults."""
    defaults = {
        "id": uuid.uuid4(),
        "type": EventType.CLOSURE,
        **ORIGIN,
        "direction": EventDirection.BOTH,
        "comment": "",
        "needs_approaches": False,
        "created_at": now,
        "received_at": now,
        "expires_at": now + timedelta(hours=24),
    }
    event = Event(**defaults | columns)
    session.add(event)
    await session.flush()
    return event


async def list_events(client, **query):
    response = await client.get("/events", params=ORIGIN | query)
    return response.raise_for_status().json()["events"]


def get_error(response):
    return response.status_code, response.json()["code"]
