from threading import Thread

import humps
import pytest
from flask import Flask
from werkzeug.serving import make_server

from dev.identity_provider import oauth, saml
from dev.identity_provider.connections import build_connection_values
from tests.auth.helpers import create_member
from tests.sso.helpers import FLOW_INPUT, visit_provider


@pytest.fixture(scope="session")
def provider_origin():
    provider = Flask("identity_provider")
    provider.register_blueprint(oauth.blueprint)
    provider.register_blueprint(saml.blueprint)
    server = make_server("127.0.0.1", 0, provider)
    Thread(target=server.serve_forever).start()
    yield f"http://127.0.0.1:{server.port}"
    server.shutdown()


@pytest.fixture
def agent(app):
    return create_member()


@pytest.fixture
def admin_client(client_for, admin):
    return client_for(admin)


@pytest.fixture
def save_connection(admin_client, provider_origin):
    def save(protocol, **changes):
        values = build_connection_values(protocol, provider_origin) | {"protocol": protocol} | changes
        return admin_client.put("/admin/sso/connection", json=humps.camelize(values))

    return save


@pytest.fixture
def run_test_sign_in(admin_client, anonymous_client, admin):
    def run(email=admin.email):
        authorization_url = admin_client.post("/admin/sso/test", json=FLOW_INPUT).json["authorizationUrl"]
        return visit_provider(anonymous_client, authorization_url, email)

    return run


@pytest.fixture
def enforce_sso(admin_client, save_connection, run_test_sign_in):
    def enforce(protocol):
        assert save_connection(protocol).status_code == 200
        assert run_test_sign_in() == {"test": "passed"}
        assert admin_client.put("/admin/sso/enforcement", json={"isEnforced": True}).json["isEnforced"]

    return enforce


@pytest.fixture
def read_last_error(admin_client):
    return lambda: admin_client.get("/admin/sso").json["connection"]["lastError"]
