"""Settings of the dev entry. None of them is required."""

from pathlib import Path

from pydantic_settings import BaseSettings
from sqlalchemy import make_url

DATA_ROOT = Path(__file__).parents[2] / ".data"


class DevSettings(BaseSettings):
    database_url: str = "postgresql://localhost/postgres"
    """Address of the PostgreSQL server. The database that it names is never changed."""
    dev_database_name: str = "roadcue_dev"
    dev_map_file: Path | None = None

    @property
    def dev_database_url(self) -> str:
        url = make_url(self.database_url).set(database=self.dev_database_name)
        return url.render_as_string(hide_password=False)

    @property
    def data_directory(self) -> Path:
        return DATA_ROOT / self.dev_database_name
