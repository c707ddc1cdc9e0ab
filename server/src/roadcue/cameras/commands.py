"""Commands that import and remove cameras."""

from typing import Annotated

import typer
from pydantic import ValidationError

from roadcue.cameras.importer import MAX_REMOVED_PERCENT, ImportOptions, import_source
from roadcue.cameras.readers import FileFormat
from roadcue.cameras.report import ImportReport
from roadcue.cameras.service import list_sources, remove_reported_camera, remove_source
from roadcue.cameras.sources import SourceConfig, load_sources
from roadcue.clock import get_utc_now
from roadcue.command_runner import load_settings, run_command, run_in_transaction
from roadcue.config import StorageSettings
from roadcue.database import open_database
from roadcue.errors import CommandError, describe_validation_error

commands = typer.Typer()


@commands.command("import-cameras")
def import_cameras(
    location: Annotated[
        str | None,
        typer.Argument(metavar="[FILE_OR_URL]", help="Without it, the sources file is used."),
    ] = None,
    source_name: Annotated[
        str | None, typer.Option("--source", help="The source whose cameras are replaced.")
    ] = None,
    file_format: Annotated[
        FileFormat | None,
        typer.Option("--format", case_sensitive=False, help="Needed for a speedcam.txt."),
    ] = None,
    is_dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Report and change nothing.")
    ] = False,
    is_forced: Annotated[
        bool,
        typer.Option(
            "--force",
            help=f"Download again, and allow removing over {MAX_REMOVED_PERCENT}% of a source.",
        ),
    ] = False,
    is_verbose: Annotated[
        bool, typer.Option("--verbose", help="List every change and every skipped row.")
    ] = False,
) -> None:
    """Replace the cameras of one source, or of every source in the sources file."""
    settings = load_settings(StorageSettings)
    options = ImportOptions(is_dry_run, is_forced)

    async def import_selected_sources() -> list[ImportReport]:
        sources = select_sources(settings, location, source_name, file_format)
        reports = []
        async with open_database(settings.database_url) as session_factory:
            for source in sources:
                reports.append(await import_source(session_factory, source, options, get_utc_now()))
                print_report(reports[-1], is_dry_run=is_dry_run, is_verbose=is_verbose)
        return reports

    if any(report.error for report in run_command(import_selected_sources())):
        raise typer.Exit(1)


def select_sources(
    settings: StorageSettings,
    location: str | None,
    source_name: str | None,
    file_format: FileFormat | None,
) -> list[SourceConfig]:
    if location is not None:
        if source_name is None:
            raise CommandError("FILE_OR_URL needs --source NAME, the source that it replaces")
        try:
            return [SourceConfig(name=source_name, location=location, format=file_format)]
        except ValidationError as error:
            raise CommandError(f"source {describe_validation_error(error)}") from error
    if file_format:
        raise CommandError("--format needs FILE_OR_URL; a listed source has its own `format`")
    path = settings.camera_sources_file
    sources = [source for source in load_sources(path) if source_name in (None, source.name)]
    if not sources:
        raise CommandError(f"{path} lists no source" + (f" {source_name!r}" if source_name else ""))
    return sources


def print_report(report: ImportReport, *, is_dry_run: bool, is_verbose: bool) -> None:
    is_failed = report.error is not None
    typer.echo(("Error: " if is_failed else "") + report.format_summary(), err=is_failed)
    for line in report.format_details(is_verbose=is_verbose):
        typer.echo(line, err=is_failed)
    if not is_failed:
        typer.echo(
            "  dry run: nothing was changed"
            if is_dry_run
            else f"  tiles with a new version: {report.changed_tile_count}"
        )


@commands.command("list-camera-sources")
def print_sources() -> None:
    """Show each source with its number of cameras and its last import."""
    sources = run_in_transaction(list_sources)
    for name, camera_count, imported_at in sources:
        import_text = f", imported {imported_at:%Y-%m-%d %H:%M} UTC" if imported_at else ""
        typer.echo(f"{name}: {camera_count} cameras{import_text}")
    if not sources:
        typer.echo("No cameras are imported.")


@commands.command("remove-camera-source")
def delete_source(name: str) -> None:
    """Remove every camera and section of a source."""
    run_in_transaction(lambda session: remove_source(session, name))
    typer.echo(f"Removed source {name}.")


@commands.command("remove-reported-camera")
def delete_reported_camera(camera_id: str) -> None:
    """Remove a camera that was approved from a driver's report."""
    run_in_transaction(lambda session: remove_reported_camera(session, camera_id))
    typer.echo(f"Removed camera {camera_id}.")
