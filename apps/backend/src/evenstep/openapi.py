"""Writes openapi.json: `python -m evenstep.openapi`. Needs no environment or database."""

import json
from pathlib import Path
from typing import Any

from flask import Flask

from evenstep.api import api
from evenstep.app import BLUEPRINTS

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"


def build_document() -> dict[str, Any]:
    app = Flask("evenstep", static_folder=None)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    with app.app_context():
        return dict(api.spec)


if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(build_document(), indent=2, sort_keys=True) + "\n")
