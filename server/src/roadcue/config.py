"""Settings, read from environment variables and from a `.env` file in the working directory."""

from pathlib import Path
from typing import Annotated, Literal
from urllib.parse import urlsplit

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_JWT_SECRET_BYTES = 32
MIN_JWT_SECRET_DISTINCT_CHARACTERS = 10


def is_smtp_url(text: str) -> bool:
    try:
        url = urlsplit(text)
        return url.scheme in ("smtp", "smtps") and bool(url.hostname) and url.port != 0
    # The parser's own message can quote a part of the password.
    except ValueError:
        return False


class StorageSettings(BaseSettings):
    """Settings that every command needs."""

    model_config = SettingsConfigDict(env_file=".env", extra="ignore", env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")
    data_directory: Path = Path("data")
    camera_sources_file: Path = Path("camera-sources.toml")
    log_level: Literal["debug", "info", "warning", "error"] = "info"


class ServerSettings(StorageSettings):
    """Settings that only the API server needs."""

    jwt_secret: SecretStr
    smtp_url: SecretStr | None = None
    mail_from: str = "Roadcue <roadcue@localhost>"
    google_client_ids: Annotated[list[str], NoDecode] = []
    trusted_proxies: str = "127.0.0.1,::1"

    @field_validator("jwt_secret")
    @classmethod
    def validate_jwt_secret(cls, jwt_secret: SecretStr) -> SecretStr:
        secret_bytes = jwt_secret.get_secret_value().encode()
        if (
            len(secret_bytes) < MIN_JWT_SECRET_BYTES
            or len(set(secret_bytes)) < MIN_JWT_SECRET_DISTINCT_CHARACTERS
        ):
            raise ValueError(
                f"must be at least {MIN_JWT_SECRET_BYTES} random bytes; "
                "generate one with `openssl rand -hex 32`"
            )
        return jwt_secret

    @field_validator("smtp_url")
    @classmethod
    def validate_smtp_url(cls, smtp_url: SecretStr | None) -> SecretStr | None:
        if smtp_url and not is_smtp_url(smtp_url.get_secret_value()):
            raise ValueError(
                "must be smtp[s]://[user:password@]host[:port], "
                "with the user and password percent-encoded"
            )
        return smtp_url

    @field_validator("google_client_ids", mode="before")
    @classmethod
    def split_client_ids(cls, client_ids: str | list[str]) -> list[str]:
        return client_ids.replace(",", " ").split() if isinstance(client_ids, str) else client_ids
