"""The result of importing one source, and its text."""

from collections import defaultdict
from dataclasses import dataclass, field

from roadcue.cameras.readers.records import RowProblem

MAX_LISTED_REASON_COUNT = 30
MAX_LISTED_LOCATION_COUNT = 5


@dataclass(frozen=True)
class Changes:
    """The ids that an import adds, changes and removes."""

    added: list[str] = field(default_factory=list)
    changed: list[str] = field(default_factory=list)
    removed: list[str] = field(default_factory=list)
    unchanged_count: int = 0

    def format_counts(self) -> str:
        return (
            f"{len(self.added)} added, {len(self.changed)} changed, "
            f"{len(self.removed)} removed, {self.unchanged_count} unchanged"
        )


@dataclass
class ImportReport:
    source_name: str
    cameras: Changes = field(default_factory=Changes)
    sections: Changes = field(default_factory=Changes)
    skipped: list[RowProblem] = field(default_factory=list)
    warnings: list[RowProblem] = field(default_factory=list)
    changed_tile_count: int = 0
    is_unmodified: bool = False
    error: str | None = None

    def format_summary(self) -> str:
        if self.error:
            return f"{self.source_name}: {self.error}. Its cameras are unchanged."
        if self.is_unmodified:
            return f"{self.source_name}: not modified since the last download"
        return f"{self.source_name}: {self.cameras.format_counts()}, {len(self.skipped)} skipped"

    def format_details(self, *, is_verbose: bool) -> list[str]:
        lines = []
        if self.sections != Changes():
            lines.append(f"sections: {self.sections.format_counts()}")
        if is_verbose:
            for changes in (self.cameras, self.sections):
                lines += [f"added {entry_id}" for entry_id in changes.added]
                lines += [f"changed {entry_id}" for entry_id in changes.changed]
                lines += [f"removed {entry_id}" for entry_id in changes.removed]
        for label, problems in (("skipped", self.skipped), ("warning", self.warnings)):
            if is_verbose:
                lines += [f"{label} {location}: {reason}" for location, reason in problems]
            else:
                lines += format_problem_groups(label, problems)
        return [f"  {line}" for line in lines]


def format_problem_groups(label: str, problems: list[RowProblem]) -> list[str]:
    """Return one line for each reason, the most frequent first, with its first locations."""
    locations_by_reason = defaultdict(list)
    for location, reason in problems:
        locations_by_reason[reason].append(location)
    groups = sorted(locations_by_reason.items(), key=lambda group: -len(group[1]))
    lines = []
    for reason, locations in groups[:MAX_LISTED_REASON_COUNT]:
        listed_locations = ", ".join(locations[:MAX_LISTED_LOCATION_COUNT])
        unlisted_count = len(locations) - MAX_LISTED_LOCATION_COUNT
        suffix = f" and {unlisted_count} more" if unlisted_count > 0 else ""
        lines.append(f"{label}: {reason} ({listed_locations}{suffix})")
    if len(groups) > MAX_LISTED_REASON_COUNT:
        lines.append(
            f"{label}: {len(groups) - MAX_LISTED_REASON_COUNT} more reasons; see --verbose"
        )
    return lines
