from pathlib import Path
from typing import Annotated, TypeVar

from pydantic import AfterValidator, Field, ValidationError
from pydantic_settings import BaseSettings
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

SettingsT = TypeVar("SettingsT", bound=BaseSettings)

# Requests continue without Redis, so an unresponsive one may delay them only briefly.
REDIS_TIMEOUTS = {"socket_connect_timeout": 1, "socket_timeout": 1}


def require_valid_url(url: str) -> str:
    try:
        make_url(url)
    except ArgumentError:
        raise ValueError("expected scheme://user:password@host:port/database") from None
    return url


DatabaseUrl = Annotated[
    str, Field(pattern=r"^postgres(ql)?(\+\w+)?://"), AfterValidator(require_valid_url)
]
RedisUrl = Annotated[str, Field(pattern=r"^rediss?://"), AfterValidator(require_valid_url)]
SecretKey = Annotated[str, Field(min_length=32)]


class Settings(BaseSettings):
    database_url: DatabaseUrl
    redis_url: RedisUrl
    secret_key: SecretKey
    media_directory: Path
    trusted_proxy_count: int = Field(default=0, ge=0)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit naming each invalid variable."""
    try:
        return settings_class(_env_ignore_empty=True)
    except ValidationError as error:
        problems = [
            f"{'_'.join(map(str, detail['loc'])).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise SystemExit(f"Invalid environment. {'; '.join(problems)}") from None
