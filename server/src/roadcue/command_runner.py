"""Execution of operator commands, with expected failures reported as one line."""

import asyncio
from collections.abc import Coroutine
from typing import NoReturn

import typer
from pydantic import ValidationError

from roadcue.config import StorageSettings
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


def run_command[ResultT](coroutine: Coroutine[object, object, ResultT]) -> ResultT:
    try:
        return asyncio.run(coroutine)
    except CommandError as error:
        exit_with_error(str(error))
