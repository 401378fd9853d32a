from flask import Flask
from flask_cors import CORS

import evenstep
from dev.routes import blueprint
from dev.services import create_dev_services
from dev.settings import DevSettings
from evenstep.settings import load_settings


def create_app() -> Flask:
    """Build the application with stand-in services, the /dev routes and CORS for the preview."""
    app = evenstep.create_app(create_dev_services(), load_settings(DevSettings))
    app.register_blueprint(blueprint)
    CORS(app, expose_headers=["Retry-After"], max_age=600)
    return app
