"""Commands that run the periodic jobs and show their results."""

import asyncio
import signal
from typing import Annotated

import typer
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.clock import get_utc_now
from roadcue.command_runner import load_settings, run_command, run_in_transaction
from roadcue.config import StorageSettings
from roadcue.database import open_database
from roadcue.jobs.definitions import JOBS, JobContext
from roadcue.jobs.models import JobRun
from roadcue.jobs.runner import get_due_time, is_job_healthy, run_job_if_due, run_scheduler
from roadcue.logs import configure_logging

TIME_FORMAT = "%Y-%m-%d %H:%M:%S UTC"

commands = typer.Typer()


@commands.command("run-jobs")
def run_jobs(
    is_single_pass: Annotated[
        bool, typer.Option("--once", help="Run the jobs that are due, then exit.")
    ] = False,
) -> None:
    """Run the daily camera import, expiry, abuse removal and purges until stopped."""
    settings = load_settings(StorageSettings)
    configure_logging(settings.log_level)

    async def run_with_database() -> None:
        async with open_database(settings.database_url) as session_factory:
            context = JobContext(session_factory, settings, get_utc_now)
            await (run_due_jobs(context) if is_single_pass else run_until_signal(context))

    run_command(run_with_database())


async def run_due_jobs(context: JobContext) -> None:
    runs = [await run_job_if_due(job, context) for job in JOBS]
    if any(run and not run.is_successful for run in runs):
        raise typer.Exit(1)


async def run_until_signal(context: JobContext) -> None:
    stop_event = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)
    await run_scheduler(JOBS, context, stop_event)


@commands.command("list-jobs")
def print_jobs(
    is_check: Annotated[
        bool, typer.Option("--check", help="Exit with 1 if a job has failed or is overdue.")
    ] = False,
) -> None:
    """Show each job's last result."""
    runs_by_name = run_in_transaction(load_last_runs)
    for job in JOBS:
        run = runs_by_name.get(job.name)
        if run is None:
            typer.echo(f"{job.name}: never run")
            continue
        status = "succeeded" if run.is_successful else "FAILED"
        typer.echo(
            f"{job.name}: {status} at {run.finished_at:{TIME_FORMAT}}, "
            f"next due at {get_due_time(job, run):{TIME_FORMAT}}\n  {run.result}"
        )
    if is_check and not all(
        is_job_healthy(job, runs_by_name.get(job.name), get_utc_now()) for job in JOBS
    ):
        raise typer.Exit(1)


async def load_last_runs(session: AsyncSession) -> dict[str, JobRun]:
    return {run.name: run for run in await session.scalars(select(JobRun))}
