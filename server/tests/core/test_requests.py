import pytest
from pydantic import ValidationError

from dormer.core.settings import Settings


def test_health_needs_no_login(anonymous_client):
    assert anonymous_client.get("/health").json == {"databaseReachable": True}


def test_unknown_path_has_the_error_format(client):
    assert client.get("/nothing").json.keys() == {"code", "message"}


def test_malformed_json_is_refused(client):
    assert client.post("/transactions", data="{", content_type="application/json").status_code == 400


def test_json_body_over_one_megabyte_is_refused(client):
    assert client.post("/transactions", json={"address": "x" * 1024 * 1024}).status_code == 413


def test_nul_character_is_refused(client):
    response = client.post("/transactions", json={"address": "a\0b", "side": "buyer", "priceCents": 1})

    assert response.json["fields"] == {"address": "Remove the unsupported characters."}


def test_altered_cursor_is_refused(client):
    assert client.get("/offices?cursor=abc").json["fields"] == {"cursor": "Reload the list."}


def test_rate_limit_counts_each_user_separately(app, settings, client, client_for, colleague):
    app.extensions["settings"] = settings.model_copy(update={"request_rate_limit": "2 per minute"})

    statuses = [caller.get("/me").status_code for caller in (client, client, client, client_for(colleague))]

    assert statuses == [200, 200, 429, 200]


def test_settings_refuse_a_short_secret_key(settings):
    with pytest.raises(ValidationError, match="secret_key"):
        Settings(**settings.model_dump() | {"secret_key": "short"})
