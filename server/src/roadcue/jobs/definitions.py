"""The periodic jobs."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime, timedelta

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.auth.maintenance import purge_expired_credentials
from roadcue.cameras.importer import ImportOptions, import_source
from roadcue.cameras.sources import load_sources
from roadcue.clock import Clock
from roadcue.config import StorageSettings
from roadcue.database import SessionFactory
from roadcue.errors import CommandError
from roadcue.events.maintenance import expire_events, purge_finished_events
from roadcue.events.moderation import remove_abusive_events

logger = structlog.get_logger()


@dataclass(frozen=True)
class JobContext:
    session_factory: SessionFactory
    settings: StorageSettings
    clock: Clock


type JobAction = Callable[[JobContext], Awaitable[str]]


@dataclass(frozen=True)
class Job:
    name: str
    interval: timedelta
    action: JobAction
    """Returns the result in one line, or raises."""


async def import_listed_sources(context: JobContext) -> str:
    """Import every source, also after one of them fails."""
    reports = []
    for source in load_sources(context.settings.camera_sources_file):
        report = await import_source(
            context.session_factory, source, ImportOptions(), context.clock()
        )
        logger.info(
            "camera_source_read",
            summary=report.format_summary(),
            details=[line.strip() for line in report.format_details(is_verbose=False)],
        )
        reports.append(report)
    result = "; ".join(report.format_summary() for report in reports)
    if any(report.error for report in reports):
        raise CommandError(result)
    return result or "the sources file lists no source"


def create_counting_action(
    operation: Callable[[AsyncSession, datetime], Awaitable[int]], label: str
) -> JobAction:
    async def run_operation(context: JobContext) -> str:
        async with context.session_factory.begin() as session:
            return f"{await operation(session, context.clock())} {label}"

    return run_operation


JOBS = (
    Job("import-cameras", timedelta(days=1), import_listed_sources),
    Job("expire-events", timedelta(minutes=1), create_counting_action(expire_events, "expired")),
    Job(
        "remove-abusive-events",
        timedelta(minutes=1),
        create_counting_action(remove_abusive_events, "hidden"),
    ),
    Job(
        "purge-events", timedelta(hours=1), create_counting_action(purge_finished_events, "purged")
    ),
    Job(
        "purge-credentials",
        timedelta(hours=1),
        create_counting_action(purge_expired_credentials, "purged"),
    ),
)
