"""Commands that manage the schema and the API server."""

import json
from typing import Annotated

import typer

from roadcue.app import create_base_app
from roadcue.command_runner import exit_on_expected_error, load_settings, run_command
from roadcue.config import ServerSettings, StorageSettings
from roadcue.migrations import upgrade_database
from roadcue.server import ServerOptions, run_server

commands = typer.Typer()


@commands.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the database schema."""
    run_command(upgrade_database(load_settings(StorageSettings).database_url))
    typer.echo("The database schema is up to date.")


@commands.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="The number of processes.")] = 1,
    metrics_port: Annotated[
        int | None, typer.Option(min=1, max=65535, help="Serve Prometheus metrics on this port.")
    ] = None,
    metrics_host: Annotated[str, typer.Option(help="The address for metrics.")] = "127.0.0.1",
) -> None:
    """Run the API server."""
    options = ServerOptions(host, port, workers, metrics_host, metrics_port)
    with exit_on_expected_error():
        run_server(load_settings(ServerSettings), options)


@commands.command("print-openapi")
def print_openapi() -> None:
    """Print the API's OpenAPI document."""
    typer.echo(json.dumps(create_base_app().openapi(), indent=2, ensure_ascii=False))
