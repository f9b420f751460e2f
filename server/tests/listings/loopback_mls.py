"""A RESO server on loopback, for tests of the production adapter."""

import re
import threading
from contextlib import contextmanager
from dataclasses import replace

from flask import Flask, request

from dormer.core.encryption import encrypt_secret
from dormer.integrations.mls.reso_client import create_reso_client_factory
from tests.listings.fakes import connect_mls
from tests.loopback import serve_on_loopback


class LoopbackMls:
    def __init__(self):
        self.url = None
        self.records = []
        self.contents_by_name = {}
        # Flask responses, or functions that return one, for the next `Property` or token requests.
        self.property_responses = []
        self.token_responses = []
        self.requests = []
        self.stop_event = threading.Event()

    def list_requests(self, path_prefix):
        return [received for received in self.requests if received.path.startswith(path_prefix)]

    def respond(self, path):
        request.get_data(parse_form_data=True)
        self.requests.append(request._get_current_object())
        if path.startswith("media/"):
            return self.contents_by_name.get(path.removeprefix("media/"), ("", 404))
        queued_responses = self.token_responses if path == "token" else self.property_responses
        if queued_responses:
            response = queued_responses.pop(0)
            return response() if callable(response) else response
        if path == "token":
            return {"access_token": f"token-{len(self.list_requests('/token'))}", "expires_in": 3600}
        match = re.search(r"ListingId eq '(.*)'$", request.args.get("$filter", ""))
        records = [record for record in self.records if not match or record.get("ListingId") == match[1]]
        return {"value": records[: int(request.args["$top"])]}


@contextmanager
def serve_loopback_mls():
    mls = LoopbackMls()
    server_app = Flask(__name__)
    server_app.add_url_rule("/<path:path>", view_func=mls.respond, methods=["GET", "POST"])
    with serve_on_loopback(server_app) as url:
        mls.url = url
        try:
            yield mls
        finally:
            mls.stop_event.set()


def use_production_adapter(app):
    integrations = app.extensions["integrations"]
    create_client = create_reso_client_factory(integrations.http_client)
    app.extensions["integrations"] = replace(integrations, create_mls_client=create_client)


def connect_loopback_mls(app, user, mls, **connection_values):
    use_production_adapter(app)
    values = {
        "base_url": f"{mls.url}/odata",
        "encrypted_secret": encrypt_secret("secret"),
        **connection_values,
    }
    return connect_mls(user, **values)
