"""The sources file, which lists what the daily import reads."""

import re
import tomllib
from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, ValidationError

from roadcue.cameras.readers import FileFormat
from roadcue.cameras.readers.columns import FieldMapping
from roadcue.cameras.service import REPORTED_SOURCE_NAME
from roadcue.errors import CommandError, describe_validation_error


def validate_source_name(name: str) -> str:
    if not re.fullmatch(r"\w[\w.-]{0,49}", name):
        raise ValueError(f"{name!r} must be up to 50 letters, digits, '_', '.' and '-'")
    if name == REPORTED_SOURCE_NAME:
        raise ValueError(f"{name!r} is reserved for cameras approved from drivers' reports")
    return name


class SourceConfig(FieldMapping):
    name: Annotated[str, AfterValidator(validate_source_name)]
    location: str = Field(min_length=1)
    format: FileFormat | None = None
    max_download_mb: float = Field(default=500, gt=0)
    download_timeout_s: float = Field(default=600, gt=0)

    @property
    def is_remote(self) -> bool:
        return self.location.lower().startswith(("http://", "https://"))


class SourcesFile(BaseModel):
    model_config = ConfigDict(extra="forbid")

    sources: list[SourceConfig] = []


def load_sources(path: Path) -> list[SourceConfig]:
    """Return the listed sources, with their relative paths resolved against the file's own."""
    try:
        sources = SourcesFile.model_validate(tomllib.loads(path.read_text("utf-8-sig"))).sources
    except OSError as error:
        raise CommandError(f"cannot read CAMERA_SOURCES_FILE {path}: {error.strerror}") from error
    except ValidationError as error:
        raise CommandError(f"{path}: {describe_validation_error(error)}") from error
    except (tomllib.TOMLDecodeError, UnicodeDecodeError) as error:
        raise CommandError(f"{path} is not valid TOML in UTF-8: {error}") from error

    names = [source.name for source in sources]
    for source in sources:
        if names.count(source.name) > 1:
            raise CommandError(f"{path}: two sources have the name {source.name!r}")
        if not source.is_remote:
            source.location = str(path.parent / source.location)
    return sources
