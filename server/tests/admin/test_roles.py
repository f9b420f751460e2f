"""Calls each administrative route as each role."""

import pytest
from flask import url_for

from tests.factories import UserFactory

STAFF_ROUTES = {
    "GET /admin/brokerage",
    "PATCH /admin/features",
    "POST /admin/offices",
    "PUT /admin/offices/<uuid:office_id>",
    "GET /admin/members",
    "POST /admin/members",
    "GET /admin/members/<uuid:user_id>",
    "POST /admin/members/<uuid:user_id>/invitation",
    "POST /admin/member-imports/preview",
    "POST /admin/member-imports",
}
BLUEPRINT_NAMES = {"admin", "admin_members", "sso_settings"}


@pytest.fixture
def routes(app):
    return {
        f"{method} {rule.rule}": (method, rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if rule.endpoint.partition(".")[0] in BLUEPRINT_NAMES
    }


@pytest.fixture
def list_allowed_routes(app, routes, client_for, agent, colleague):
    def list_routes(role):
        client = client_for(UserFactory(office=agent.office, role=role))
        path_values = {"user_id": colleague.id, "office_id": agent.office_id}
        allowed_routes = set()
        for name, (method, rule) in routes.items():
            with app.test_request_context():
                path = url_for(
                    rule.endpoint, **{argument: path_values[argument] for argument in rule.arguments}
                )
            if client.open(path, method=method, json={}).status_code != 403:
                allowed_routes.add(name)
        return allowed_routes

    return list_routes


def test_agent_may_call_no_administrative_route(list_allowed_routes):
    assert list_allowed_routes("agent") == set()


def test_staff_may_call_only_the_staff_routes(list_allowed_routes):
    assert list_allowed_routes("staff") == STAFF_ROUTES


def test_admin_may_call_every_administrative_route(list_allowed_routes, routes):
    assert list_allowed_routes("admin") == routes.keys()
