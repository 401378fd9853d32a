"""The development entry point: `python -m dev prepare|api|worker`."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager

import click
from redis import Redis, RedisError
from sqlalchemy.exc import DBAPIError
from werkzeug.serving import run_simple

from dev.app import create_app, prepare_database
from dev.databases import create_database_if_missing, drop_database
from dev.settings import DATA_DIRECTORY, DevSettings
from evenstep.limiter import limiter
from evenstep.settings import REDIS_TIMEOUTS, load_settings


def require_redis(redis_url: str) -> None:
    try:
        Redis.from_url(redis_url, **REDIS_TIMEOUTS).ping()
    except RedisError as error:
        raise click.ClickException(
            f"Cannot use Redis. Start it, or set REDIS_URL. {error}"
        ) from None


@contextmanager
def report_database_errors() -> Iterator[None]:
    try:
        yield
    except DBAPIError as error:
        raise click.ClickException(
            "Cannot use PostgreSQL. Start it, or set DATABASE_URL"
            f" (postgresql://user:password@host/database). {str(error.orig).splitlines()[0]}"
        ) from None


@click.group()
@click.pass_context
def cli(context: click.Context) -> None:
    context.obj = load_settings(DevSettings)
    require_redis(context.obj.redis_url)
    context.with_resource(report_database_errors())


@cli.command("prepare")
@click.option("--reset", is_flag=True, help="Drop the database and clear rate limits first.")
@click.pass_obj
def prepare_environment(settings: DevSettings, reset: bool) -> None:
    """Create the database if it is missing, migrate it and seed the content."""
    if reset:
        drop_database(settings.database_url)
    create_database_if_missing(settings.database_url)
    with create_app().app_context():
        prepare_database()
    if reset:
        limiter.reset()


@cli.command("api")
@click.pass_obj
def run_api(settings: DevSettings) -> None:
    """Serve HTTP and Socket.IO on every interface, so that a phone can connect."""
    create_database_if_missing(settings.database_url)
    # Request lines would bury the sign-in codes.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    click.echo(f"API listening on http://localhost:{settings.port}")
    run_simple("0.0.0.0", settings.port, create_app(), threaded=True)


@cli.command("worker")
@click.pass_obj
def run_worker(settings: DevSettings) -> None:
    """Run a Celery worker and its scheduler."""
    create_database_if_missing(settings.database_url)
    DATA_DIRECTORY.mkdir(exist_ok=True)
    schedule_path = DATA_DIRECTORY / "celerybeat-schedule"
    create_app().extensions["celery"].worker_main(
        ["--quiet", "worker", "--pool=solo", "--beat", f"--schedule={schedule_path}"]
    )


if __name__ == "__main__":
    cli()
