"""Moderation commands for events."""

from uuid import UUID

import typer

from roadcue.clock import get_utc_now
from roadcue.command_runner import run_in_transaction
from roadcue.events import moderation
from roadcue.events.camera_approval import approve_camera
from roadcue.events.models import Event

commands = typer.Typer()


def format_event(event: Event) -> str:
    """Describe `event`. Drivers' text goes through `repr`, which escapes control characters."""
    author = f"{event.author_nickname!r} {event.author_id}" if event.author_id else "deleted"
    heading_deg = event.traffic_heading_deg
    heading = "both directions" if heading_deg is None else f"heading {heading_deg:.0f}"
    return (
        f"{event.id}  {event.type}  {event.state}  {event.created_at:%Y-%m-%d %H:%M} UTC\n"
        f"  position: {event.lat:.5f}, {event.lon:.5f}, {heading}\n"
        f"  author:   {author}\n"
        f"  comment:  {event.comment!r}\n"
        f"  votes:    {event.confirms} confirm, {event.refutes} refute"
    )


@commands.command("list-flagged-events")
def list_flagged_events() -> None:
    """List the events that drivers reported as abusive, most flagged first."""
    flagged_events = run_in_transaction(
        lambda session: moderation.find_flagged_events(session, get_utc_now())
    )
    entries = [
        f"{format_event(event)}\n  flags:    {flag_count}" for event, flag_count in flagged_events
    ]
    typer.echo("\n\n".join(entries) or "No event is flagged.")


@commands.command("list-reported-cameras")
def list_reported_cameras() -> None:
    """List the fixed cameras that drivers reported, best confirmed first."""
    events = run_in_transaction(
        lambda session: moderation.find_reported_cameras(session, get_utc_now())
    )
    typer.echo("\n\n".join(map(format_event, events)) or "No reported camera awaits review.")


@commands.command("remove-event")
def remove_event(event_id: UUID) -> None:
    """Hide an event from every driver."""
    run_in_transaction(lambda session: moderation.remove_event(session, event_id, get_utc_now()))
    typer.echo(f"Event {event_id} is hidden.")


@commands.command("restore-event")
def restore_event(event_id: UUID) -> None:
    """Dismiss an event's flags, and show it again if it is hidden."""
    run_in_transaction(lambda session: moderation.restore_event(session, event_id, get_utc_now()))
    typer.echo(f"Event {event_id} is active, and its flags are dismissed.")


@commands.command("approve-camera")
def approve_reported_camera(event_id: UUID) -> None:
    """Move a reported fixed camera into the camera database."""
    camera_id = run_in_transaction(lambda session: approve_camera(session, event_id, get_utc_now()))
    typer.echo(f"Event {event_id} is now camera {camera_id}.")
