"""Events as serialized JSON, for the two hot paths: `GET /events` and pushes."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from cachetools import FIFOCache
from sqlalchemy import Float, bindparam, false, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.events.models import Event
from roadcue.events.queries import is_active_at, is_within
from roadcue.events.rules import MAX_RESULT_COUNT
from roadcue.events.schemas import Area, RoadEvent

CACHE_SIZE_BYTES = 64 * 2**20

AREA_CENTER = func.geography(
    func.ST_Point(bindparam("lon", type_=Float), bindparam("lat", type_=Float), 4326)
)
AREA_REVISIONS_QUERY = (
    select(Event.id, Event.revision)
    .where(is_active_at(bindparam("now")), is_within(AREA_CENTER, bindparam("r", type_=Float)))
    .order_by(func.ST_Distance(Event.location, AREA_CENTER, false()))
    .limit(MAX_RESULT_COUNT)
)


class EventDocumentCache:
    """One worker's cache of serialized events.

    It is keyed by id and revision, and callers read the revision from the database, so it needs
    no invalidation and is never stale.
    """

    def __init__(self) -> None:
        self._documents = FIFOCache[tuple[UUID, int], bytes](CACHE_SIZE_BYTES, getsizeof=len)

    async def list_area_documents(
        self, session: AsyncSession, area: Area, now: datetime
    ) -> list[bytes]:
        """Return the active events in `area`, nearest first. `session` must be unused so far."""
        # Without a transaction, the common case takes one round trip instead of three.
        connection = await session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        rows = await connection.execute(AREA_REVISIONS_QUERY, {**area.model_dump(), "now": now})
        documents = {
            event_id: self._documents.get((event_id, revision)) for event_id, revision in rows.all()
        }
        missing_ids = [event_id for event_id, document in documents.items() if document is None]
        documents.update(await self.load_documents(session, missing_ids, now))
        return [document for document in documents.values() if document is not None]

    async def load_documents(
        self, session: AsyncSession, event_ids: Collection[UUID], now: datetime
    ) -> dict[UUID, bytes]:
        """Serialize those of `event_ids` that are still active, at their current revision."""
        if not event_ids:
            return {}
        documents = {}
        query = select(Event).where(Event.id.in_(event_ids), is_active_at(now))
        for event in await session.scalars(query):
            document = RoadEvent.model_validate(event).model_dump_json().encode()
            documents[event.id] = self._documents[event.id, event.revision] = document
        return documents
