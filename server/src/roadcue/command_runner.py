"""Execution of operator commands, with expected failures reported as one line."""

import asyncio
from collections.abc import Awaitable, Callable, Coroutine, Iterator
from contextlib import contextmanager
from typing import NoReturn

import typer
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.config import StorageSettings
from roadcue.database import DatabaseUnavailableError, open_transaction
from roadcue.errors import CommandError


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def load_settings[SettingsT: StorageSettings](settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        exit_with_error(
            "; ".join(f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        )


@contextmanager
def exit_on_expected_error() -> Iterator[None]:
    try:
        yield
    except (CommandError, OSError) as error:
        exit_with_error(str(error))
    except DatabaseUnavailableError as error:
        exit_with_error(f"cannot reach the database at DATABASE_URL: {error}")
    except DBAPIError as error:
        exit_with_error(f"the database reported: {' '.join(str(error.orig).split())}")


def run_command[ResultT](coroutine: Coroutine[object, object, ResultT]) -> ResultT:
    with exit_on_expected_error():
        return asyncio.run(coroutine)


def run_in_transaction[ResultT](operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run `operation` as a command, in one transaction on the database at `DATABASE_URL`."""
    database_url = load_settings(StorageSettings).database_url

    async def run_operation() -> ResultT:
        async with open_transaction(database_url) as session:
            return await operation(session)

    return run_command(run_operation())
