"""The life of one WebSocket connection."""

import asyncio
import time
from contextlib import suppress
from dataclasses import dataclass

from fastapi import WebSocket, status
from pydantic import TypeAdapter, ValidationError

from roadcue.clock import Clock
from roadcue.realtime.limits import MAX_MESSAGE_COUNT, MESSAGE_WINDOW_S
from roadcue.realtime.schemas import ClientMessage, PongMessage, SubscribedMessage
from roadcue.realtime.subscribers import CLOSED_SOCKET_ERRORS, Subscriber, SubscriberIndex

CLOSE_TIMEOUT_S = 5

client_message_adapter = TypeAdapter[ClientMessage](ClientMessage)


@dataclass(frozen=True)
class CloseReason:
    code: int
    text: str


SLOW_READER = CloseReason(status.WS_1013_TRY_AGAIN_LATER, "The client reads too slowly")
RATE_EXCEEDED = CloseReason(
    status.WS_1008_POLICY_VIOLATION,
    f"The limit is {MAX_MESSAGE_COUNT} messages in {MESSAGE_WINDOW_S} s",
)
INVALID_MESSAGE = CloseReason(
    status.WS_1008_POLICY_VIOLATION, "The message is not a valid ClientMessage"
)


async def serve_connection(
    websocket: WebSocket, subscribers: SubscriberIndex, clock: Clock
) -> None:
    # An overflow expires this timeout, which interrupts the wait for the client's next message.
    overflow_timeout = asyncio.timeout(None)
    subscriber = Subscriber(websocket, on_overflow=lambda: overflow_timeout.reschedule(0))
    try:
        async with overflow_timeout:
            reason = await receive_messages(websocket, subscriber, subscribers, clock)
    except TimeoutError:
        reason = SLOW_READER
    finally:
        subscriber.stop_sending()
        subscribers.remove_subscriber(subscriber)
    if reason:
        await close_connection(websocket, reason)


async def close_connection(websocket: WebSocket, reason: CloseReason) -> None:
    """Send a close frame, unless the client has left or its buffers stay full."""
    with suppress(TimeoutError, *CLOSED_SOCKET_ERRORS):
        await asyncio.wait_for(websocket.close(reason.code, reason.text), CLOSE_TIMEOUT_S)


async def receive_messages(
    websocket: WebSocket, subscriber: Subscriber, subscribers: SubscriberIndex, clock: Clock
) -> CloseReason | None:
    """Answer messages until the client disconnects, or return the rule that it broke."""
    window_end_s, message_count = 0.0, 0
    while (frame := await websocket.receive())["type"] == "websocket.receive":
        if time.monotonic() >= window_end_s:
            window_end_s, message_count = time.monotonic() + MESSAGE_WINDOW_S, 0
        message_count += 1
        if message_count > MAX_MESSAGE_COUNT:
            return RATE_EXCEEDED
        try:
            message = client_message_adapter.validate_json(frame.get("text") or "")
        except ValidationError:
            return INVALID_MESSAGE
        reply: SubscribedMessage | PongMessage
        if message.type == "subscribe":
            subscribers.set_area(subscriber, message)
            reply = SubscribedMessage(type="subscribed", server_time=clock())
        else:
            reply = PongMessage(type="pong", server_time=clock())
        subscriber.push_message(reply.model_dump_json())
    return None
