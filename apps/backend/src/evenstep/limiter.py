from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from evenstep.settings import REDIS_TIMEOUTS

limiter = Limiter(
    get_remote_address,
    strategy="moving-window",
    headers_enabled=True,
    in_memory_fallback_enabled=True,
)


def init_limiter(app: Flask, redis_url: str) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = redis_url
    app.config["RATELIMIT_STORAGE_OPTIONS"] = REDIS_TIMEOUTS
    limiter.init_app(app)
