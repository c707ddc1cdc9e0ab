"""Execution of routing work off the event loop, on the graph of the current map."""

import asyncio
import uuid
from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from pathlib import Path

from roadcue.database import SessionFactory
from roadcue.errors import ApiError, ErrorCode
from roadcue.maps.graph_storage import lock_cached_graph
from roadcue.routing.graph import RoutingGraph

ROUTING_THREAD_COUNT = 2
MAX_CONCURRENT_REQUEST_COUNT = 32


class GraphRunner:
    """One worker process's routing threads and loaded graph."""

    def __init__(self, session_factory: SessionFactory, cache_directory: Path) -> None:
        self._session_factory = session_factory
        self._cache_directory = cache_directory
        self._executor = ThreadPoolExecutor(ROUTING_THREAD_COUNT, thread_name_prefix="routing")
        self._load_lock = asyncio.Lock()
        self._map_id: uuid.UUID | None = None
        self._graph: RoutingGraph | None = None
        self._request_count = 0

    @contextmanager
    def admit_request(self) -> Iterator[None]:
        """Count a request as in progress, or refuse it at once when too many are."""
        if self._request_count >= MAX_CONCURRENT_REQUEST_COUNT:
            raise ApiError(
                503,
                ErrorCode.SERVICE_UNAVAILABLE,
                f"{MAX_CONCURRENT_REQUEST_COUNT} route requests are already in progress",
                {"Retry-After": "1"},
            )
        self._request_count += 1
        try:
            yield
        finally:
            self._request_count -= 1

    async def get_graph(self, map_id: uuid.UUID) -> RoutingGraph:
        """Return the graph of `map_id`, or the previous graph while another request loads it."""
        if self._graph is not None and self._load_lock.locked():
            return self._graph
        async with self._load_lock:
            if self._graph is None or self._map_id != map_id:
                async with lock_cached_graph(
                    self._session_factory, map_id, self._cache_directory
                ) as archive_path:
                    self._graph = await self.run_in_thread(
                        RoutingGraph, archive_path, ROUTING_THREAD_COUNT
                    )
                self._map_id = map_id
            return self._graph

    async def run_in_thread[*ArgumentsT, ResultT](
        self, function: Callable[[*ArgumentsT], ResultT], *arguments: *ArgumentsT
    ) -> ResultT:
        loop = asyncio.get_running_loop()
        return await loop.run_in_executor(self._executor, function, *arguments)

    def close(self) -> None:
        self._executor.shutdown(cancel_futures=True)
