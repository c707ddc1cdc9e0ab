"""The `roadcue` command."""

import typer

from roadcue.cameras.commands import commands as camera_commands
from roadcue.cli.server_commands import commands as server_commands
from roadcue.events.commands import commands as event_commands
from roadcue.jobs.commands import commands as job_commands
from roadcue.maps.commands import commands as map_commands
from roadcue.users.commands import commands as user_commands

app = typer.Typer(
    help="Operate a Roadcue server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
for commands in (
    server_commands,
    map_commands,
    camera_commands,
    job_commands,
    event_commands,
    user_commands,
):
    app.add_typer(commands)
