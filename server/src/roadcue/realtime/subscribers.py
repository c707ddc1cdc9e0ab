"""One worker's WebSocket connections, indexed by the areas that they subscribe to."""

import asyncio
import math
from collections import defaultdict
from collections.abc import Callable

from fastapi import WebSocket, WebSocketDisconnect

from roadcue.events.rules import MAX_RADIUS_M
from roadcue.events.schemas import Area
from roadcue.geo import METERS_PER_DEGREE
from roadcue.realtime.limits import MAX_PENDING_PUSH_COUNT

CELL_SIZE_DEG = 0.5
COLUMN_COUNT = round(360 / CELL_SIZE_DEG)

# uvicorn raises RuntimeError for a socket that it has closed itself, as after a missed pong.
CLOSED_SOCKET_ERRORS = (WebSocketDisconnect, RuntimeError)

type Cell = tuple[int, int]


class Subscriber:
    """The sending side of a connection. It calls `on_overflow` if its client falls far behind."""

    def __init__(self, websocket: WebSocket, on_overflow: Callable[[], None]) -> None:
        self._websocket = websocket
        self._on_overflow = on_overflow
        self._pending_messages: list[str] = []
        self._sender: asyncio.Task[None] | None = None
        self._is_stopped = False

    def push_message(self, message: str) -> None:
        if self._is_stopped:
            return
        self._pending_messages.append(message)
        if len(self._pending_messages) > MAX_PENDING_PUSH_COUNT:
            self.stop_sending()
            self._on_overflow()
        elif len(self._pending_messages) == 1:
            # An eager task finishes right here unless the socket's buffer is full, so a healthy
            # connection needs no waiting task.
            sender = asyncio.eager_task_factory(asyncio.get_running_loop(), self._send_pending())
            self._sender = None if sender.done() else sender

    def stop_sending(self) -> None:
        self._is_stopped = True
        if self._sender:
            self._sender.cancel()

    async def _send_pending(self) -> None:
        try:
            while self._pending_messages:
                await self._websocket.send_text(self._pending_messages[0])
                del self._pending_messages[0]
        except CLOSED_SOCKET_ERRORS:
            self._is_stopped = True


class SubscriberIndex:
    def __init__(self) -> None:
        self._cell_by_subscriber: dict[Subscriber, Cell] = {}
        self._areas_by_cell = defaultdict[Cell, dict[Subscriber, tuple[float, float, float]]](dict)

    def set_area(self, subscriber: Subscriber, area: Area) -> None:
        self.remove_subscriber(subscriber)
        cell = get_cell(area.lat, area.lon)
        self._cell_by_subscriber[subscriber] = cell
        self._areas_by_cell[cell][subscriber] = (area.lat, area.lon, area.r / METERS_PER_DEGREE)

    def remove_subscriber(self, subscriber: Subscriber) -> None:
        if cell := self._cell_by_subscriber.pop(subscriber, None):
            del self._areas_by_cell[cell][subscriber]
            if not self._areas_by_cell[cell]:
                del self._areas_by_cell[cell]

    def list_subscribers(self) -> list[Subscriber]:
        return list(self._cell_by_subscriber)

    def find_subscribers(self, lat: float, lon: float) -> list[Subscriber]:
        """Return the subscribers whose area contains the point."""
        # The distance is computed inline, since this runs for thousands of subscribers a push.
        lon_scale = math.cos(math.radians(lat))
        return [
            subscriber
            for cell in get_nearby_cells(lat, lon) & self._areas_by_cell.keys()
            for subscriber, (area_lat, area_lon, radius_deg) in self._areas_by_cell[cell].items()
            if math.hypot(area_lat - lat, ((area_lon - lon + 180) % 360 - 180) * lon_scale)
            <= radius_deg
        ]


def get_cell(lat: float, lon: float) -> Cell:
    return math.floor(lat / CELL_SIZE_DEG), math.floor(lon / CELL_SIZE_DEG) % COLUMN_COUNT


def get_nearby_cells(lat: float, lon: float) -> set[Cell]:
    """Return every cell that can hold the center of an area that contains the point."""
    row, column = get_cell(lat, lon)
    cell_height_m = CELL_SIZE_DEG * METERS_PER_DEGREE
    min_cell_width_m = cell_height_m * math.cos(math.radians(min(abs(lat) + CELL_SIZE_DEG, 90)))
    row_span = math.ceil(MAX_RADIUS_M / cell_height_m)
    column_span = min(math.ceil(MAX_RADIUS_M / min_cell_width_m), COLUMN_COUNT // 2)
    return {
        (row + row_offset, (column + column_offset) % COLUMN_COUNT)
        for row_offset in range(-row_span, row_span + 1)
        for column_offset in range(-column_span, column_span + 1)
    }
