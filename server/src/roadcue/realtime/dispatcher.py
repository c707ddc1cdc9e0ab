"""Delivery of notifications to one worker's subscribers, in commit order."""

import asyncio
from collections.abc import Collection, Mapping
from uuid import UUID

import orjson
import structlog

from roadcue.clock import Clock
from roadcue.database import SessionFactory
from roadcue.events.documents import EventDocumentCache
from roadcue.realtime.notifications import Notification
from roadcue.realtime.schemas import CamerasUpdatedMessage, EventRemovedMessage, ResyncMessage
from roadcue.realtime.subscribers import Subscriber, SubscriberIndex

MAX_BATCH_SIZE = 100
RETRY_DELAY_S = 0.5

logger = structlog.get_logger()


class PushDispatcher:
    def __init__(
        self,
        subscribers: SubscriberIndex,
        documents: EventDocumentCache,
        session_factory: SessionFactory,
        clock: Clock,
    ) -> None:
        self._subscribers = subscribers
        self._documents = documents
        self._session_factory = session_factory
        self._clock = clock
        self._deliveries = asyncio.Queue[tuple[Notification, list[Subscriber]]]()

    def enqueue_notification(self, notification: Notification) -> None:
        if recipients := self._subscribers.find_subscribers(notification.lat, notification.lon):
            self._deliveries.put_nowait((notification, recipients))

    def request_resync(self) -> None:
        message = ResyncMessage(type="resync").model_dump_json()
        for subscriber in self._subscribers.list_subscribers():
            subscriber.push_message(message)

    async def dispatch_forever(self) -> None:
        while True:
            batch = [await self._deliveries.get()]
            while len(batch) < MAX_BATCH_SIZE and not self._deliveries.empty():
                batch.append(self._deliveries.get_nowait())
            documents = await self._load_documents({item.event_id for item, _ in batch})
            for notification, recipients in batch:
                if message := serialize_push(notification, documents):
                    for subscriber in recipients:
                        subscriber.push_message(message)
                    # Requests and blocked senders get a turn during a burst.
                    await asyncio.sleep(0)

    async def _load_documents(self, event_ids: Collection[UUID]) -> dict[UUID, bytes]:
        """Retry until the database answers, so that an outage delays pushes and loses none."""
        while True:
            try:
                async with self._session_factory() as session:
                    return await self._documents.load_documents(session, event_ids, self._clock())
            except Exception as error:
                logger.warning("push_load_failed", error_type=type(error).__name__)
                await asyncio.sleep(RETRY_DELAY_S)


def serialize_push(notification: Notification, documents: Mapping[UUID, bytes]) -> str | None:
    """Return the message, or None for an event that has since ended, whose removal follows."""
    if notification.type == "cameras.updated":
        return CamerasUpdatedMessage(type=notification.type).model_dump_json()
    if notification.type == "event.removed":
        return EventRemovedMessage.model_validate(dict(notification)).model_dump_json()
    if document := documents.get(notification.event_id):
        message = {"type": notification.type, "event": orjson.Fragment(document)}
        return orjson.dumps(message).decode()
    return None
