"""The real API with the dev entry's stand-ins, served on loopback."""

import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from roadcue.app import create_app
from roadcue.auth.mailer import SmtpMailer
from roadcue.clock import get_utc_now
from roadcue.config import ServerSettings
from roadcue.logs import configure_logging
from roadcue_dev.dev_database import read_map_digest
from roadcue_dev.fake_google import FakeGoogleVerifier
from roadcue_dev.mail_sink import MailSink
from roadcue_dev.router import router as dev_router
from roadcue_dev.settings import DevSettings

# Constant, so that a session outlives a restart of the dev server.
JWT_SECRET = "roadcue-dev-entry-secret-0123456789abcdef"
LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


async def serve_api(settings: DevSettings, port: int) -> None:
    configure_logging("warning")
    server_settings = ServerSettings(
        database_url=settings.dev_database_url,
        data_directory=settings.data_directory,
        jwt_secret=SecretStr(JWT_SECRET),
    )
    mail_sink = MailSink()
    async with mail_sink.accept_connections() as smtp_url:
        mailer = SmtpMailer(SecretStr(smtp_url), server_settings.mail_from)
        app = create_app(server_settings, mailer, FakeGoogleVerifier(), get_utc_now)
        app.state.mail_sink = mail_sink
        app.state.map_digest = await read_map_digest(settings)
        app.include_router(dev_router)
        app.add_middleware(
            CORSMiddleware,
            allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["*"],
        )
        config = uvicorn.Config(app, port=port, log_level="warning", timeout_graceful_shutdown=2)
        await uvicorn.Server(config).serve()
