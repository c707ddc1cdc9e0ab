"""The production entry: real adapters, and uvicorn with its worker processes."""

import asyncio
import gc
import resource
from contextlib import ExitStack, suppress
from dataclasses import dataclass

import structlog
import uvicorn
from fastapi import FastAPI

from roadcue.app import create_app
from roadcue.auth.google import GoogleTokenVerifier
from roadcue.auth.mailer import SmtpMailer
from roadcue.clock import get_utc_now
from roadcue.config import ServerSettings
from roadcue.database import open_database
from roadcue.logs import configure_logging
from roadcue.metrics import serve_metrics
from roadcue.middleware import REQUEST_TIMEOUT_S
from roadcue.realtime.limits import MAX_MESSAGE_BYTES

CONNECTION_BACKLOG = 4096
# Longer than the idle timeout of common proxies, so that the proxy closes a connection first.
KEEP_ALIVE_TIMEOUT_S = 130
# A worker that imports its modules on a busy host must not be taken for a hung one.
WORKER_HEALTH_TIMEOUT_S = 30
GC_ALLOCATION_THRESHOLD = 50_000

logger = structlog.get_logger()


@dataclass(frozen=True)
class ServerOptions:
    host: str
    port: int
    worker_count: int
    metrics_host: str = "127.0.0.1"
    metrics_port: int | None = None


def create_production_app() -> FastAPI:
    """Create the application of one worker process."""
    settings = ServerSettings()
    configure_logging(settings.log_level)
    app = create_app(
        settings,
        SmtpMailer(settings.smtp_url, settings.mail_from),
        GoogleTokenVerifier(settings.google_client_ids),
        get_utc_now,
    )
    # Full collections would otherwise scan every imported module, and stall requests meanwhile.
    gc.freeze()
    # With thousands of sockets a full collection still takes hundreds of milliseconds.
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app


def run_server(
    settings: ServerSettings,
    options: ServerOptions,
    app_factory: str = "roadcue.server:create_production_app",
) -> None:
    """Serve until SIGINT or SIGTERM, then finish the requests in progress.

    `app_factory` is the import path of the function that creates each worker's application.
    """
    asyncio.run(check_database(settings.database_url))
    configure_logging(settings.log_level)
    raise_open_file_limit()
    with ExitStack() as stack:
        if options.metrics_port:
            stack.enter_context(
                serve_metrics(options.metrics_host, options.metrics_port, options.worker_count)
            )
        logger.info("server_starting", host=options.host, port=options.port)
        uvicorn.run(
            app_factory,
            factory=True,
            host=options.host,
            port=options.port,
            workers=options.worker_count,
            backlog=CONNECTION_BACKLOG,
            forwarded_allow_ips=settings.trusted_proxies,
            timeout_keep_alive=KEEP_ALIVE_TIMEOUT_S,
            timeout_graceful_shutdown=REQUEST_TIMEOUT_S,
            timeout_worker_healthcheck=WORKER_HEALTH_TIMEOUT_S,
            ws_max_size=MAX_MESSAGE_BYTES,
            ws_per_message_deflate=False,
            log_config=None,
            access_log=False,
            server_header=False,
        )


async def check_database(database_url: str) -> None:
    async with open_database(database_url):
        pass


def raise_open_file_limit() -> None:
    """Raise the soft limit to the hard one, since each connected phone holds a descriptor."""
    _, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    # macOS reports an unlimited hard limit but refuses it as the soft one.
    with suppress(ValueError):
        resource.setrlimit(resource.RLIMIT_NOFILE, (hard_limit, hard_limit))
