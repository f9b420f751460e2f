"""Walks every route and checks whom it refuses.

Each domain lists its path parameters in `tests/<domain>/route_records.py`, as functions that create a
record for a member and return the parameter's value: in `OWNED_RECORDS` if only its owner and admins may
see it, and in `BROKERAGE_RECORDS` if colleagues may. A route with an unlisted parameter fails these tests.
"""

from importlib import import_module

import pytest
from flask import url_for
from flask_smorest import Blueprint
from werkzeug.utils import find_modules

from dormer.core.api import is_anonymous_allowed
from dormer.users.access import get_allowed_roles
from tests.factories import UserFactory

# Making a route public is a decision that has to be written down here too.
PUBLIC_PATH_PREFIXES = ("/auth/", "/public/", "/.well-known/", "/health")

RECORD_MODULES = [
    import_module(name) for name in find_modules("tests", recursive=True) if name.endswith(".route_records")
]
OWNED_RECORDS = {
    name: create for module in RECORD_MODULES for name, create in getattr(module, "OWNED_RECORDS", {}).items()
}
BROKERAGE_RECORDS = {
    name: create
    for module in RECORD_MODULES
    for name, create in getattr(module, "BROKERAGE_RECORDS", {}).items()
}


@pytest.fixture
def routes(app):
    return [
        (method, rule, app.view_functions[rule.endpoint])
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    ]


@pytest.fixture
def private_routes(routes):
    return [(method, rule, view) for method, rule, view in routes if not is_anonymous_allowed(view)]


@pytest.fixture
def path_values(agent):
    return {name: create_record(agent) for name, create_record in (OWNED_RECORDS | BROKERAGE_RECORDS).items()}


@pytest.fixture
def find_unrefused_routes(app, path_values, monkeypatch):
    def find_routes(client, routes, refusal_statuses):
        # A view has to refuse before it uses the body, so it gets none instead of a valid one.
        monkeypatch.setattr(Blueprint.ARGUMENTS_PARSER, "parse", lambda *_, **__: None)
        unrefused_routes = []
        for method, rule, _ in routes:
            with app.test_request_context():
                path = url_for(rule.endpoint, **{name: path_values[name] for name in rule.arguments})
            status = client.open(path, method=method).status_code
            if status not in refusal_statuses:
                unrefused_routes.append(f"{method} {rule.rule} answered {status}")
        return unrefused_routes

    return find_routes


def find_leaking_lists(client, private_routes, record_ids):
    leaking_paths = []
    for method, rule, _ in private_routes:
        if method == "GET" and not rule.arguments:
            response_text = client.get(rule.rule).get_data().decode(errors="replace")
            if any(str(record_id) in response_text for record_id in record_ids):
                leaking_paths.append(rule.rule)
    return leaking_paths


def test_public_routes_have_a_public_prefix(routes):
    public_paths = [rule.rule for _, rule, view in routes if is_anonymous_allowed(view)]

    assert [path for path in public_paths if not path.startswith(PUBLIC_PATH_PREFIXES)] == []


def test_every_route_refuses_an_anonymous_caller(anonymous_client, private_routes, find_unrefused_routes):
    assert find_unrefused_routes(anonymous_client, private_routes, {401}) == []


def test_every_record_route_refuses_another_brokerage(client_for, private_routes, find_unrefused_routes):
    record_routes = [
        route for route in private_routes if any(name.endswith("_id") for name in route[1].arguments)
    ]

    assert find_unrefused_routes(client_for(UserFactory(role="admin")), record_routes, {404}) == []


@pytest.mark.parametrize("role", ["agent", "staff"])
def test_every_owned_record_route_refuses_a_colleague(
    role, agent, client_for, private_routes, find_unrefused_routes
):
    owned_routes = [route for route in private_routes if route[1].arguments & OWNED_RECORDS.keys()]
    client = client_for(UserFactory(office=agent.office, role=role))

    assert find_unrefused_routes(client, owned_routes, {403, 404}) == []


@pytest.mark.parametrize("role", ["agent", "staff"])
def test_every_restricted_route_refuses_other_roles(
    role, agent, client_for, private_routes, find_unrefused_routes
):
    restricted_routes = [route for route in private_routes if role not in get_allowed_roles(route[2])]
    client = client_for(UserFactory(office=agent.office, role=role))

    assert find_unrefused_routes(client, restricted_routes, {403}) == []


def test_no_list_shows_records_of_another_brokerage(client_for, private_routes, path_values):
    record_ids = [value for name, value in path_values.items() if name.endswith("_id")]

    assert find_leaking_lists(client_for(UserFactory(role="admin")), private_routes, record_ids) == []


def test_no_list_shows_owned_records_of_a_colleague(client_for, colleague, private_routes, path_values):
    record_ids = [path_values[name] for name in OWNED_RECORDS]

    assert find_leaking_lists(client_for(colleague), private_routes, record_ids) == []
