"""The worker's LISTEN connection, which is outside the pool."""

import asyncio
from collections.abc import Callable
from contextlib import suppress

import asyncpg
import structlog

from roadcue.database import CONNECT_TIMEOUT_S
from roadcue.realtime.notifications import CHANNEL, Notification

RECONNECT_DELAY_S = 0.5
HEALTH_CHECK_INTERVAL_S = 5

logger = structlog.get_logger()


class NotificationListener:
    def __init__(
        self,
        database_url: str,
        on_notification: Callable[[Notification], None],
        on_connect: Callable[[], None],
    ) -> None:
        self._database_url = database_url
        self._on_notification = on_notification
        self._on_connect = on_connect
        self.first_attempt_finished = asyncio.Event()

    async def listen_forever(self) -> None:
        """Listen and reconnect. Notifications sent before an `on_connect` call may be lost."""
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception as error:
                # The loop must outlive a database outage.
                logger.warning("notification_listener_failed", error_type=type(error).__name__)
            self.first_attempt_finished.set()
            await asyncio.sleep(RECONNECT_DELAY_S)

    async def _listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(
            self._database_url, timeout=CONNECT_TIMEOUT_S, command_timeout=CONNECT_TIMEOUT_S
        )
        try:
            terminated = asyncio.Event()
            connection.add_termination_listener(lambda _connection: terminated.set())
            await connection.add_listener(CHANNEL, self._handle_payload)
            self._on_connect()
            self.first_attempt_finished.set()
            while True:
                with suppress(TimeoutError):
                    await asyncio.wait_for(terminated.wait(), HEALTH_CHECK_INTERVAL_S)
                # Raises on a closed connection, and times out on one that the network dropped.
                await connection.execute("SELECT 1")
        finally:
            connection.terminate()

    def _handle_payload(
        self, _connection: object, _pid: int, _channel: str, payload: object
    ) -> None:
        self._on_notification(Notification.model_validate_json(str(payload)))
