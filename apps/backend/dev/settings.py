from pathlib import Path
from typing import Self

from pydantic import Field, model_validator
from sqlalchemy import make_url

from evenstep.settings import DatabaseUrl, RedisUrl, SecretKey, Settings

DATA_DIRECTORY = Path(__file__).parents[1] / ".data"


class DevSettings(Settings):
    """The production settings, with defaults for a development machine."""

    database_url: DatabaseUrl = "postgresql://localhost/evenstep_dev"
    database_name: str | None = None
    redis_url: RedisUrl = "redis://localhost:6379/0"
    secret_key: SecretKey = "development-only-secret-key-0123456789"
    media_directory: Path = DATA_DIRECTORY / "media"
    port: int = Field(default=5050, ge=1, le=65535)

    @model_validator(mode="after")
    def apply_database_name(self) -> Self:
        url = make_url(self.database_url).set(database=self.database_name)
        self.database_url = url.render_as_string(hide_password=False)
        if "media_directory" not in self.model_fields_set:
            # Media clean-up removes files that its database does not know, so none are shared.
            self.media_directory /= url.database or "default"
        return self
