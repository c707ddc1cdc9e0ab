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
MAX_LOAD_WAIT_S = 5


class GraphRunner:
    """One worker process's routing threads and loaded graph."""

    def __init__(self, session_factory: SessionFactory, cache_directory: Path) -> None:
        self._session_factory = session_factory
        self._cache_directory = cache_directory
        self._executor = ThreadPoolExecutor(ROUTING_THREAD_COUNT, thread_name_prefix="routing")
        self._load_task: asyncio.Task[None] | None = None
        self._map_id: uuid.UUID | None = None
        self._graph: RoutingGraph | None = None
        self._request_count = 0

    @contextmanager
    def admit_request(self) -> Iterator[None]:
        """Count a request as in progress, or refuse it at once when too many are."""
        if self._request_count >= MAX_CONCURRENT_REQUEST_COUNT:
            raise create_busy_error(f"{MAX_CONCURRENT_REQUEST_COUNT} routes are being planned")
        self._request_count += 1
        try:
            yield
        finally:
            self._request_count -= 1

    async def get_graph(self, map_id: uuid.UUID) -> RoutingGraph:
        """Return the graph of `map_id`, or the previous graph while that one is slow to load."""
        if self._graph is not None and self._map_id == map_id:
            return self._graph
        # Loading is a task of its own, since a large graph takes longer than a request may.
        if self._load_task is None or self._load_task.done():
            self._load_task = asyncio.create_task(self._load_graph(map_id))
        load_task = self._load_task
        await asyncio.wait([load_task], timeout=MAX_LOAD_WAIT_S)
        if load_task.done():
            load_task.result()
        if self._graph is None:
            raise create_busy_error("The routing graph is loading")
        return self._graph

    async def _load_graph(self, map_id: uuid.UUID) -> None:
        async with lock_cached_graph(self._session_factory, map_id, self._cache_directory) as path:
            self._graph = await asyncio.to_thread(RoutingGraph, path, ROUTING_THREAD_COUNT)
        self._map_id = map_id

    async def run_in_thread[*ArgumentsT, ResultT](
        self, function: Callable[[*ArgumentsT], ResultT], *arguments: *ArgumentsT
    ) -> ResultT:
        loop = asyncio.get_running_loop()
        return await loop.run_in_executor(self._executor, function, *arguments)

    async def aclose(self) -> None:
        if self._load_task is not None:
            self._load_task.cancel()
            await asyncio.wait([self._load_task])
        self._executor.shutdown(cancel_futures=True)
        # pyvalhalla prints a leak warning for each actor that is alive when Python exits.
        self._graph = None


def create_busy_error(message: str) -> ApiError:
    return ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, message, {"Retry-After": "1"})
