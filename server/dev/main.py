"""Development entry of the API, the worker and the scheduler."""

from flask_cors import CORS

from dev import e2e_routes
from dev.commands import command_group
from dev.identity_provider import oauth, saml
from dev.integrations import create_development_integrations
from dev.settings import load_development_settings
from dormer.app import create_app

settings = load_development_settings()
app = create_app(settings, create_development_integrations(settings))
celery = app.extensions["celery"]

# The browser preview runs on another port.
CORS(app, max_age=600, expose_headers=["Content-Disposition"])
app.register_blueprint(e2e_routes.blueprint)
app.register_blueprint(oauth.blueprint)
app.register_blueprint(saml.blueprint)
app.cli.add_command(command_group)
