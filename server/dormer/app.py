"""The application factory."""

from importlib import import_module
from pathlib import Path
from types import ModuleType

from flask import Flask, Response, current_app, request
from flask_mail import Mail
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix
from werkzeug.utils import find_modules

from dormer.auth.authentication import authenticate_request, authenticate_socket
from dormer.core.api import create_api, get_max_upload_bytes
from dormer.core.background import create_celery
from dormer.core.database import commit_session, db, rollback_session
from dormer.core.errors import register_error_handlers
from dormer.core.idempotency import claim_idempotency_key, store_idempotent_response
from dormer.core.logs import configure_logging, register_request_logging
from dormer.core.rate_limits import init_rate_limits
from dormer.core.realtime import init_realtime, socketio
from dormer.core.settings import Settings
from dormer.integrations.registry import Integrations
from dormer.users.access import find_current_user

MAX_JSON_BODY_BYTES = 1024 * 1024
MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(settings: Settings, integrations: Integrations) -> Flask:
    configure_logging()
    app = Flask("dormer", static_folder=None)
    app.config.update(
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        # `hide_parameters` keeps clients' details out of logged exceptions.
        SQLALCHEMY_ENGINE_OPTIONS={"pool_pre_ping": True, "pool_size": 10, "hide_parameters": True},
    )
    app.extensions.update(settings=settings, integrations=integrations)
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    Mail(app)

    _register_request_hooks(app, settings)
    api = create_api(app)
    register_error_handlers(app)
    for module in _import_domain_modules("routes"):
        api.register_blueprint(module.blueprint)
    for module in _import_domain_modules("commands"):
        app.cli.add_command(module.command_group)
    _import_domain_modules("models")
    _import_domain_modules("tasks")
    _import_domain_modules("signature_subject")

    app.extensions["celery"] = create_celery(app, settings)
    init_realtime(app, settings)
    socketio.on_event("connect", authenticate_socket)
    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app


def _import_domain_modules(suffix: str) -> list[ModuleType]:
    """Import each module of the package whose name ends in `suffix`, such as `offers.routes`."""
    return [import_module(name) for name in find_modules("dormer", recursive=True) if name.endswith(suffix)]


def _register_request_hooks(app: Flask, settings: Settings) -> None:
    """Register the hooks in the order that they run before a view."""
    register_request_logging(app)
    app.before_request(_limit_body_size)
    app.before_request(authenticate_request)
    init_rate_limits(app, settings)
    app.before_request(_replay_idempotent_request)
    app.after_request(_add_security_headers)
    app.after_request(_finish_transaction)


def _limit_body_size() -> None:
    is_multipart = request.mimetype == "multipart/form-data"
    view = current_app.view_functions.get(request.endpoint or "")
    request.max_content_length = get_max_upload_bytes(view) if is_multipart else MAX_JSON_BODY_BYTES


def _replay_idempotent_request() -> Response | None:
    user = find_current_user()
    return claim_idempotency_key(user.id) if user else None


def _finish_transaction(response: Response) -> Response:
    if response.status_code < 400:
        store_idempotent_response(response)
        commit_session()
    else:
        rollback_session()
    return response


def _add_security_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers.setdefault("Content-Security-Policy", "default-src 'none'; frame-ancestors 'none'")
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers["Referrer-Policy"] = "no-referrer"
    return response
