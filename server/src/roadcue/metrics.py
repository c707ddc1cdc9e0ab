"""Prometheus metrics. They have a port of their own, so the API's proxy cannot expose them."""

import os
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from tempfile import TemporaryDirectory

from prometheus_client import REGISTRY, CollectorRegistry, Histogram, start_http_server
from prometheus_client.multiprocess import MultiProcessCollector

from roadcue.errors import CommandError

REQUEST_DURATION = Histogram(
    "roadcue_http_request_duration_seconds",
    "Time from the arrival of an HTTP request to the end of its response.",
    labelnames=("method", "route", "status"),
)


@contextmanager
def serve_metrics(host: str, port: int, worker_count: int) -> Iterator[None]:
    """Serve the sum over all workers. Enter this before they start."""
    with ExitStack() as stack:
        registry = REGISTRY
        if worker_count > 1:
            directory = stack.enter_context(TemporaryDirectory(prefix="roadcue-metrics-"))
            os.environ["PROMETHEUS_MULTIPROC_DIR"] = directory
            registry = CollectorRegistry()
            MultiProcessCollector(registry)  # type: ignore[no-untyped-call]  # Untyped upstream.
        try:
            server, _thread = start_http_server(port, host, registry)
        except OSError as error:
            raise CommandError(
                f"cannot serve metrics on {host}:{port}: {error.strerror}"
            ) from error
        with server:
            yield
            server.shutdown()
