"""The record of each job's last run."""

from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from roadcue.database import Base


class JobRun(Base):
    """The last finished run of a job. A run that is killed leaves no record, and so is repeated."""

    __tablename__ = "job_runs"

    name: Mapped[str] = mapped_column(primary_key=True)
    started_at: Mapped[datetime]
    finished_at: Mapped[datetime]
    is_successful: Mapped[bool]
    result: Mapped[str]
