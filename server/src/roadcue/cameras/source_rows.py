"""Comparison of a file's records with the stored rows of its source, and their replacement."""

from collections.abc import Mapping
from datetime import datetime

from sqlalchemy import delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.cameras.models import SourceCamera, SourceSection
from roadcue.cameras.readers.records import CameraRecord, SectionRecord
from roadcue.cameras.report import Changes

type SourceModel = type[SourceCamera] | type[SourceSection]
type Records = Mapping[str, CameraRecord] | Mapping[str, SectionRecord]


async def find_changes(
    session: AsyncSession, model: SourceModel, source_name: str, records: Records
) -> Changes:
    field_names = (CameraRecord if model is SourceCamera else SectionRecord)._fields
    rows = await session.execute(
        select(model.id, *model.__table__.columns[field_names]).where(model.source == source_name)
    )
    stored_values = {row.id: tuple(row[1:]) for row in rows}
    kept_ids = records.keys() & stored_values.keys()
    changed_ids = [row_id for row_id in kept_ids if records[row_id] != stored_values[row_id]]
    return Changes(
        added=sorted(records.keys() - kept_ids),
        changed=sorted(changed_ids),
        removed=sorted(stored_values.keys() - kept_ids),
        unchanged_count=len(kept_ids) - len(changed_ids),
    )


async def apply_changes(
    session: AsyncSession,
    model: SourceModel,
    source_name: str,
    records: Records,
    changes: Changes,
    now: datetime,
) -> None:
    """Write only the rows that differ, so that the others keep their `updated_at`."""
    await session.execute(
        delete(model).where(model.id == func.any(changes.removed + changes.changed))
    )
    rows = [
        {"id": row_id, "source": source_name, "updated_at": now, **records[row_id]._asdict()}
        for row_id in changes.added + changes.changed
    ]
    if rows:
        await session.execute(insert(model).execution_options(render_nulls=True), rows)
