"""ASGI middleware for HTTP requests. WebSocket connections pass through unchanged."""

import asyncio
import secrets
import time
from http import HTTPMethod

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from roadcue.database import is_database_unavailable
from roadcue.error_handlers import create_error_response
from roadcue.errors import ApiError, ErrorCode
from roadcue.metrics import REQUEST_DURATION

MAX_BODY_BYTES = 16 * 1024
REQUEST_TIMEOUT_S = 12
RETRY_AFTER_S = 5

logger = structlog.get_logger()


class RequestMiddleware:
    """Gives each request an id, a timeout, a log line, a metric and an answer to any failure."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = secrets.token_hex(8)
        start_time_s = time.perf_counter()
        status_code: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers["X-Request-ID"] = request_id
                # A phone's HTTP cache is keyed by URL, and would give one account another's data.
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                async with asyncio.timeout(REQUEST_TIMEOUT_S):
                    await self.app(scope, receive, send_with_headers)
            except Exception as error:
                response = create_error_response(convert_unhandled_error(error))
                if status_code is None:
                    await response(scope, receive, send_with_headers)
            record_request(scope, status_code, time.perf_counter() - start_time_s)


def convert_unhandled_error(error: Exception) -> ApiError:
    """Log `error` and return its answer."""
    if isinstance(error, TimeoutError) or is_database_unavailable(error):
        logger.warning("service_unavailable", cause=type(error).__name__)
        return ApiError(
            503,
            ErrorCode.SERVICE_UNAVAILABLE,
            "The database is unavailable or the request timed out",
            {"Retry-After": str(RETRY_AFTER_S)},
        )
    logger.error("unhandled_error", exc_info=error)
    return ApiError(500, ErrorCode.INTERNAL_ERROR, "The server failed to process the request")


def record_request(scope: Scope, status_code: int | None, duration_s: float) -> None:
    """Record the route's template and never the URL, whose query holds coordinates."""
    route = scope["route"].path if "route" in scope else "unmatched"
    method = scope["method"] if scope["method"] in HTTPMethod.__members__ else "other"
    REQUEST_DURATION.labels(method, route, status_code).observe(duration_s)
    logger.info(
        "request",
        method=method,
        route=route,
        status=status_code,
        duration_ms=round(duration_s * 1000, 1),
    )


class BodyLimitMiddleware:
    """Refuses a body over `MAX_BODY_BYTES`. Starlette's own limit answers in plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_body_size(int(Headers(scope=scope).get("Content-Length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit if scope["type"] == "http" else receive, send)


def check_body_size(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTES:
        raise HTTPException(413, f"The request body is larger than {MAX_BODY_BYTES} bytes")
