"""Assignment of stable ids to the cameras of a file."""

import hashlib
import re
from collections import defaultdict

from roadcue.cameras.readers.records import CameraEntry, CameraRecord, ReadResult, RowProblem

MAX_FILE_ID_LENGTH = 100
DERIVED_ID_LENGTH = 12


def assign_camera_ids(source_name: str, result: ReadResult) -> dict[str, CameraRecord]:
    """Return the cameras by id, whatever the order of the rows.

    Real lists reuse an id for different cameras, so all but one of those get a suffix.
    A row that repeats another is added to `result.skipped`.
    """
    records_by_base_id: dict[str, list[CameraRecord]] = defaultdict(list)
    for entry in result.cameras:
        records = records_by_base_id[get_base_id(entry)]
        if entry.record in records:
            result.skipped.append(RowProblem(entry.location, "repeats an earlier camera"))
        else:
            records.append(entry.record)

    records_by_id = {}
    for base_id, records in records_by_base_id.items():
        first_record, *other_records = sorted(records, key=repr)
        records_by_id[f"{source_name}:{base_id}"] = first_record
        for record in other_records:
            records_by_id[f"{source_name}:{base_id}~{get_short_digest(repr(record))}"] = record
    return records_by_id


def get_base_id(entry: CameraEntry) -> str:
    """Return the file's id, or else one that stays the same when only the limit changes."""
    file_id, record = entry.file_id, entry.record
    if file_id and file_id.isprintable() and len(file_id) <= MAX_FILE_ID_LENGTH:
        # Some exporters write the integer 12 as 12.0.
        return re.sub(r"^(\d+)[.,]0$", r"\1", file_id)
    return get_short_digest(f"{record.lat} {record.lon} {record.kind} {record.heading_deg}")


def get_short_digest(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()[:DERIVED_ID_LENGTH]
