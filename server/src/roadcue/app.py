"""Assembly of the FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from roadcue.auth.ports import GoogleVerifier, Mailer
from roadcue.auth.router import router as auth_router
from roadcue.cameras.router import router as cameras_router
from roadcue.clock import Clock
from roadcue.config import ServerSettings
from roadcue.database import create_engine, create_session_factory
from roadcue.error_handlers import register_error_handlers
from roadcue.errors import ErrorResponse
from roadcue.events.router import router as events_router
from roadcue.health import router as health_router
from roadcue.middleware import BodyLimitMiddleware, RequestMiddleware
from roadcue.places.router import router as places_router
from roadcue.realtime.openapi import add_message_schemas
from roadcue.realtime.router import router as realtime_router
from roadcue.routing.router import router as routing_router
from roadcue.users.router import router as users_router

ROUTERS = (
    events_router,
    cameras_router,
    places_router,
    routing_router,
    auth_router,
    users_router,
    realtime_router,
    health_router,
)


def create_base_app() -> FastAPI:
    """Create the application with its routes and no state, which suffices for the OpenAPI file."""
    app = FastAPI(
        title="Roadcue API",
        version=version("roadcue"),
        lifespan=manage_database,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        docs=None,
    )
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    add_message_schemas(app)
    return app


def create_app(
    settings: ServerSettings, mailer: Mailer, google_verifier: GoogleVerifier, clock: Clock
) -> FastAPI:
    app = create_base_app()
    app.state.settings = settings
    app.state.mailer = mailer
    app.state.google_verifier = google_verifier
    app.state.clock = clock
    return app


@asynccontextmanager
async def manage_database(app: FastAPI) -> AsyncIterator[None]:
    """Own the engine. The routers' own lifespans run inside this one."""
    engine = create_engine(app.state.settings.database_url)
    app.state.session_factory = create_session_factory(engine)
    try:
        yield
    finally:
        await engine.dispose()
