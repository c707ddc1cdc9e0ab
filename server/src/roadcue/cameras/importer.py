"""Import of one source: download, read, check, and replace its rows in one transaction."""

import asyncio
import hashlib
from dataclasses import asdict, dataclass
from datetime import datetime
from importlib.metadata import version
from pathlib import Path
from tempfile import NamedTemporaryFile

from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.cameras.download import CacheValidators, download_source
from roadcue.cameras.identifiers import assign_camera_ids
from roadcue.cameras.models import CameraSource, SourceCamera, SourceSection
from roadcue.cameras.readers import read_camera_file
from roadcue.cameras.readers.records import ReadResult
from roadcue.cameras.report import Changes, ImportReport
from roadcue.cameras.source_rows import apply_changes, find_changes
from roadcue.cameras.sources import SourceConfig
from roadcue.cameras.tiles import lock_camera_tables, rebuild_tiles
from roadcue.database import SessionFactory
from roadcue.errors import CommandError

MAX_REMOVED_PERCENT = 30


@dataclass(frozen=True)
class ImportOptions:
    is_dry_run: bool = False
    is_forced: bool = False


async def import_source(
    session_factory: SessionFactory, source: SourceConfig, options: ImportOptions, now: datetime
) -> ImportReport:
    """Import `source`. A refusal or a failed download is returned as the report's `error`."""
    report = ImportReport(source.name)
    async with session_factory() as session:
        stored_validators = await load_validators(session, source)
    try:
        read_source = await fetch_and_read(
            source, CacheValidators() if options.is_forced else stored_validators
        )
        if read_source is None:
            report.is_unmodified = True
            return report
        result, validators = read_source
        async with session_factory.begin() as session:
            await replace_source_rows(session, result, options, now, report)
            if not options.is_dry_run:
                await session.merge(
                    CameraSource(
                        name=source.name,
                        imported_at=now,
                        config_digest=get_config_digest(source),
                        **asdict(validators),
                    )
                )
    except CommandError as error:
        report.error = str(error)
    return report


def get_config_digest(source: SourceConfig) -> str:
    """Digest what, besides the file, decides the result: the settings and the readers' version."""
    return hashlib.sha256(f"{version('roadcue')} {source.model_dump_json()}".encode()).hexdigest()


async def load_validators(session: AsyncSession, source: SourceConfig) -> CacheValidators:
    stored_source = await session.get(CameraSource, source.name)
    if stored_source is None or stored_source.config_digest != get_config_digest(source):
        return CacheValidators()
    return CacheValidators(stored_source.etag, stored_source.last_modified)


async def fetch_and_read(
    source: SourceConfig, stored_validators: CacheValidators
) -> tuple[ReadResult, CacheValidators] | None:
    """Return the source's content and new validators, or None if the server has no change."""
    if not source.is_remote:
        return await read_source_file(Path(source.location), source), CacheValidators()
    with NamedTemporaryFile(prefix="roadcue-cameras-") as file:
        validators = await download_source(source, stored_validators, file)
        if validators is None:
            return None
        return await read_source_file(Path(file.name), source), validators


async def read_source_file(path: Path, source: SourceConfig) -> ReadResult:
    return await asyncio.to_thread(read_camera_file, path, source.format, source)


async def replace_source_rows(
    session: AsyncSession,
    result: ReadResult,
    options: ImportOptions,
    now: datetime,
    report: ImportReport,
) -> None:
    """Fill in `report`, and apply its changes unless this is a dry run."""
    name = report.source_name
    cameras = assign_camera_ids(name, result)
    sections = {f"{name}:{file_id}": record for file_id, record in result.sections.items()}
    report.skipped, report.warnings = result.skipped, result.warnings
    if not cameras and not sections:
        raise CommandError("the file has no cameras that can be imported")

    await lock_camera_tables(session)
    report.cameras = await find_changes(session, SourceCamera, name, cameras)
    report.sections = await find_changes(session, SourceSection, name, sections)
    if not options.is_forced:
        check_removed_share(report.cameras, report.sections)
    if not options.is_dry_run:
        await apply_changes(session, SourceCamera, name, cameras, report.cameras, now)
        await apply_changes(session, SourceSection, name, sections, report.sections, now)
        report.changed_tile_count = await rebuild_tiles(session, is_map_changed=False)


def check_removed_share(*all_changes: Changes) -> None:
    removed_count = sum(len(changes.removed) for changes in all_changes)
    kept_count = sum(len(changes.changed) + changes.unchanged_count for changes in all_changes)
    stored_count = removed_count + kept_count
    if removed_count * 100 > stored_count * MAX_REMOVED_PERCENT:
        raise CommandError(
            f"the file would remove {removed_count} of {stored_count} entries, more than "
            f"{MAX_REMOVED_PERCENT}%; if that is intended, run import-cameras with --force"
        )
