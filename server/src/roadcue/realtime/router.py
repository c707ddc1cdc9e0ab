import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, WebSocket, status

from roadcue.realtime.background import run_in_background
from roadcue.realtime.connection import serve_connection
from roadcue.realtime.dispatcher import PushDispatcher
from roadcue.realtime.limits import MAX_CONNECTIONS_PER_WORKER
from roadcue.realtime.listener import NotificationListener
from roadcue.realtime.subscribers import SubscriberIndex


@asynccontextmanager
async def manage_pushes(app: FastAPI) -> AsyncIterator[None]:
    state = app.state
    state.subscribers = SubscriberIndex()
    state.connection_slots = asyncio.Semaphore(MAX_CONNECTIONS_PER_WORKER)
    dispatcher = PushDispatcher(
        state.subscribers, state.event_documents, state.session_factory, state.clock
    )
    listener = NotificationListener(
        state.settings.database_url, dispatcher.enqueue_notification, dispatcher.request_resync
    )
    async with (
        run_in_background(dispatcher.dispatch_forever()),
        run_in_background(listener.listen_forever()),
    ):
        await listener.first_attempt_finished.wait()
        yield


router = APIRouter(tags=["realtime"], lifespan=manage_pushes)


@router.websocket("/ws")
async def stream_events(websocket: WebSocket) -> None:
    """Push event changes. They are public, so a bearer header is accepted but never needed."""
    state = websocket.app.state
    await websocket.accept()
    if state.connection_slots.locked():
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER, "The worker is at its limit")
        return
    async with state.connection_slots:
        await serve_connection(websocket, state.subscribers, state.clock)
