"""Execution of jobs.

The database, not the scheduler, knows when a job last ran. So any number of processes can poll
it, and a run that fell due during downtime happens at the first poll.
"""

import asyncio
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler  # type: ignore[import-untyped]  # No stubs.
from sqlalchemy import func, select

from roadcue.database import is_database_unavailable
from roadcue.errors import CommandError
from roadcue.jobs.definitions import Job, JobContext
from roadcue.jobs.models import JobRun

POLL_INTERVAL_S = 10
RETRY_INTERVAL = timedelta(hours=1)
MAX_DELAY = timedelta(hours=1)

logger = structlog.get_logger()


def get_due_time(job: Job, last_run: JobRun) -> datetime:
    interval = job.interval if last_run.is_successful else min(job.interval, RETRY_INTERVAL)
    return last_run.started_at + interval


def is_job_healthy(job: Job, last_run: JobRun | None, now: datetime) -> bool:
    if last_run is None or not last_run.is_successful:
        return False
    return now <= get_due_time(job, last_run) + MAX_DELAY


async def run_job_if_due(job: Job, context: JobContext) -> JobRun | None:
    """Run `job` and return the run, or None if it is not due or another process is running it."""
    async with context.session_factory.begin() as session:
        lock_key = func.hashtextextended(f"job:{job.name}", 0)
        if not await session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
            return None
        last_run = await session.get(JobRun, job.name)
        if last_run and context.clock() < get_due_time(job, last_run):
            return None
        return await session.merge(await execute_job(job, context))


async def execute_job(job: Job, context: JobContext) -> JobRun:
    run = JobRun(name=job.name, started_at=context.clock(), is_successful=False)
    try:
        run.result = await job.action(context)
        run.is_successful = True
        logger.info("job_succeeded", job=job.name, result=run.result)
    except CommandError as error:
        run.result = str(error)
        logger.error("job_failed", job=job.name, result=run.result)
    except Exception as error:
        run.result = f"{type(error).__name__}; the log has the stack"
        logger.error("job_failed", job=job.name, exc_info=error)
    run.finished_at = context.clock()
    return run


async def run_scheduler(
    jobs: Sequence[Job], context: JobContext, stop_event: asyncio.Event
) -> None:
    """Poll each job until `stop_event` is set. A run in progress is then rolled back."""
    tasks: dict[str, asyncio.Task[None]] = {}

    # The poll returns at once, since APScheduler logs a warning for each poll that overlaps.
    async def start_idle_jobs() -> None:
        for job in jobs:
            if job.name not in tasks or tasks[job.name].done():
                tasks[job.name] = asyncio.create_task(poll_job(job, context))

    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        start_idle_jobs,
        "interval",
        seconds=POLL_INTERVAL_S,
        next_run_time=datetime.now(UTC),
        misfire_grace_time=None,
    )
    scheduler.start()
    await stop_event.wait()
    scheduler.shutdown()
    for task in tasks.values():
        task.cancel()
    await asyncio.gather(*tasks.values(), return_exceptions=True)


async def poll_job(job: Job, context: JobContext) -> None:
    try:
        await run_job_if_due(job, context)
    except Exception as error:
        if is_database_unavailable(error):
            logger.warning("database_unavailable", job=job.name)
        else:
            logger.error("job_poll_failed", job=job.name, exc_info=error)
