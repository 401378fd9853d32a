from flask import Flask, Response
from flask_mail import Mail
from werkzeug.middleware.proxy_fix import ProxyFix

from evenstep.account.routes import blueprint as account_blueprint
from evenstep.auth.authentication import init_authentication
from evenstep.auth.routes import blueprint as auth_blueprint
from evenstep.coach.routes import blueprint as coach_blueprint
from evenstep.content.routes import blueprint as content_blueprint
from evenstep.database import init_database
from evenstep.drugs.routes import blueprint as drugs_blueprint
from evenstep.entitlements.routes import blueprint as entitlements_blueprint
from evenstep.errors import register_error_handlers
from evenstep.health import blueprint as health_blueprint
from evenstep.jobs import init_celery
from evenstep.limiter import init_limiter
from evenstep.media.routes import blueprint as media_blueprint
from evenstep.push.routes import blueprint as push_blueprint
from evenstep.services import Services, create_production_services
from evenstep.settings import Settings, load_settings
from evenstep.sync.events import init_events
from evenstep.sync.routes import blueprint as sync_blueprint

MAX_JSON_BODY_BYTES = 4 * 1024 * 1024

BLUEPRINTS = [
    account_blueprint,
    auth_blueprint,
    coach_blueprint,
    content_blueprint,
    drugs_blueprint,
    entitlements_blueprint,
    health_blueprint,
    media_blueprint,
    push_blueprint,
    sync_blueprint,
]


def create_app(services: Services | None = None, settings: Settings | None = None) -> Flask:
    """Build the application. Omitted arguments are built from the environment."""
    settings = settings or load_settings(Settings)
    app = Flask("evenstep", static_folder=None)
    app.config.update(
        SECRET_KEY=settings.secret_key,
        MEDIA_DIRECTORY=settings.media_directory.resolve(),
        MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES,
    )
    app.extensions["services"] = services or create_production_services()
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0)  # type: ignore[method-assign]

    Mail(app)
    init_database(app, settings.database_url)
    init_authentication(app)
    init_limiter(app, settings.redis_url)
    init_celery(app, settings.redis_url)
    init_events(app, settings.redis_url)
    register_error_handlers(app)
    app.after_request(add_privacy_headers)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app


def add_privacy_headers(response: Response) -> Response:
    """Keep health data out of HTTP caches, which phones store unencrypted."""
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
