"""Celery's production entry point: `celery --app evenstep.worker worker`."""

from evenstep import create_app

celery = create_app().extensions["celery"]
