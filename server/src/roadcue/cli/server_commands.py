"""Commands that manage the schema and the API server."""

import json

import typer

from roadcue.app import create_base_app
from roadcue.command_runner import load_settings, run_command
from roadcue.config import StorageSettings
from roadcue.migrations import upgrade_database

commands = typer.Typer()


@commands.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the database schema."""
    run_command(upgrade_database(load_settings(StorageSettings).database_url))
    typer.echo("The database schema is up to date.")


@commands.command("print-openapi")
def print_openapi() -> None:
    """Print the API's OpenAPI document."""
    typer.echo(json.dumps(create_base_app().openapi(), indent=2, ensure_ascii=False))
