from pathlib import Path
from typing import Self
from urllib.parse import urlsplit

from pydantic import Field, model_validator
from sqlalchemy import make_url

from evenstep.settings import DatabaseUrl, RedisUrl, SecretKey, Settings

DATA_DIRECTORY = Path(__file__).parents[1] / ".data"
DEFAULT_DATABASE_NAME = "evenstep_dev"
REDIS_DATABASE_COUNT = 16


class DevSettings(Settings):
    """The production settings, with defaults for a development machine.

    Tests and benchmarks set `database_name`, which isolates them from the development data.
    """

    database_url: DatabaseUrl = "postgresql://localhost"
    database_name: str | None = None
    redis_url: RedisUrl = "redis://localhost:6379/0"
    secret_key: SecretKey = "development-only-secret-key-0123456789"
    media_directory: Path = DATA_DIRECTORY / "media"
    port: int = Field(default=5050, ge=1, le=65535)

    @model_validator(mode="after")
    def select_database(self) -> Self:
        url = make_url(self.database_url)
        name = self.database_name or url.database or DEFAULT_DATABASE_NAME
        self.database_url = url.set(database=name).render_as_string(hide_password=False)
        if "media_directory" not in self.model_fields_set:
            self.media_directory /= name
        return self

    @model_validator(mode="after")
    def select_redis_database(self) -> Self:
        """Use the Redis database after the development one if `database_name` is set."""
        if self.database_name:
            url = urlsplit(self.redis_url)
            index = (int(url.path.strip("/") or 0) + 1) % REDIS_DATABASE_COUNT
            self.redis_url = url._replace(path=f"/{index}").geturl()
        return self
