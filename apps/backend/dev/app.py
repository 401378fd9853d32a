import flask_migrate
from flask import Flask
from flask_cors import CORS

import evenstep
from dev.routes import blueprint
from dev.services import create_dev_services
from dev.settings import DevSettings
from evenstep.coach.training import update_keyword_weights
from evenstep.content.files import read_content
from evenstep.content.seed import seed_content
from evenstep.settings import load_settings


def create_app(settings: DevSettings | None = None) -> Flask:
    """Build the application with stand-in services, the /dev routes and CORS for the preview."""
    app = evenstep.create_app(create_dev_services(), settings or load_settings(DevSettings))
    app.register_blueprint(blueprint)
    CORS(app, expose_headers=["Retry-After"], max_age=600)
    return app


def prepare_database() -> None:
    """Migrate the current app's database, insert missing content and train the coach."""
    flask_migrate.upgrade()
    seed_content(read_content())
    update_keyword_weights()
