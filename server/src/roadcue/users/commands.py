"""Moderation commands for accounts."""

from uuid import UUID

import typer

from roadcue.clock import get_utc_now
from roadcue.command_runner import run_in_transaction
from roadcue.users import suspension

commands = typer.Typer()


@commands.command("list-suspended-users")
def list_suspended_users() -> None:
    """List the suspended accounts, oldest suspension first."""
    accounts = run_in_transaction(suspension.find_suspended_accounts)
    # `repr` escapes control characters, so a nickname cannot drive the terminal.
    lines = [
        f"{account.id}  {account.suspended_at:%Y-%m-%d %H:%M} UTC  {account.nickname!r}"
        for account in accounts
    ]
    typer.echo("\n".join(lines) or "No user is suspended.")


@commands.command("suspend-user")
def suspend_user(user_id: UUID) -> None:
    """Stop an account from reporting, voting, reacting and flagging."""
    run_in_transaction(lambda session: suspension.suspend_user(session, user_id, get_utc_now()))
    typer.echo(f"User {user_id} is suspended.")


@commands.command("reinstate-user")
def reinstate_user(user_id: UUID) -> None:
    """End an account's suspension."""
    run_in_transaction(lambda session: suspension.reinstate_user(session, user_id, get_utc_now()))
    typer.echo(f"User {user_id} is reinstated.")
