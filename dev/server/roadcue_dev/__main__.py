"""Commands that `npm run dev` and the end-to-end tests run."""

from pathlib import Path

import typer
import uvicorn
from fastapi import FastAPI

from roadcue.command_runner import run_command
from roadcue_dev.api_server import serve_api
from roadcue_dev.dev_database import drop_database
from roadcue_dev.preparation import prepare_database
from roadcue_dev.settings import DevSettings

commands = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@commands.command("prepare")
def prepare_dev_database() -> None:
    """Create and migrate the dev database, and import the map when it has changed."""
    prepare_database(DevSettings())


@commands.command("drop")
def drop_dev_database() -> None:
    """Remove the dev database and its data directory."""
    run_command(drop_database(DevSettings()))


@commands.command("serve-api")
def serve_dev_api(port: int) -> None:
    """Serve the API on a prepared dev database."""
    run_command(serve_api(DevSettings(), port))


@commands.command("serve-export")
def serve_web_export(port: int, directory: Path) -> None:
    """Serve a static export of the app's dev entry."""
    app = FastAPI(openapi_url=None)
    app.frontend("/", directory=directory, fallback="index.html")
    uvicorn.run(app, port=port, log_level="warning")


if __name__ == "__main__":
    commands()
