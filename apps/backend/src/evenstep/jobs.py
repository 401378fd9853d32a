"""Celery configuration and the schedule of periodic tasks."""

from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask
from sqlalchemy.exc import DBAPIError

from evenstep.errors import describe_exception

TASK_MODULES = [
    "evenstep.auth.tasks",
    "evenstep.coach.tasks",
    "evenstep.entitlements.tasks",
    "evenstep.media.tasks",
    "evenstep.push.tasks",
]

BEAT_SCHEDULE = {
    "evenstep.auth.tasks.delete_expired_credentials": crontab(minute=10),
    "evenstep.coach.tasks.train_coach": crontab(),
    "evenstep.entitlements.tasks.dispatch_store_checks": crontab(),
    "evenstep.media.tasks.remove_deleted_media": crontab(),
    "evenstep.push.tasks.send_daily_notifications": crontab(),
}


def init_celery(app: Flask, redis_url: str) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Generic only in the type stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                try:
                    return self.run(*args, **kwargs)
                except DBAPIError as error:
                    # Celery logs exception messages, and PostgreSQL's can quote a row.
                    raise RuntimeError(describe_exception(error)) from None

    celery = Celery(app.name, broker=redis_url, task_cls=AppContextTask, include=TASK_MODULES)
    celery.conf.update(
        task_ignore_result=True,
        task_acks_late=True,
        broker_connection_max_retries=None,
        beat_schedule={
            name: {"task": name, "schedule": schedule} for name, schedule in BEAT_SCHEDULE.items()
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery
