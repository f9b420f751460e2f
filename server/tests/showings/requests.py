from datetime import timedelta

from tests.showings.factories import WINDOW_START


def post_showing(client, window_start=WINDOW_START, **values):
    body = {
        "address": "77 Harbor Lane",
        "windowStart": window_start.isoformat(),
        "windowEnd": (window_start + timedelta(hours=1)).isoformat(),
        "clientName": "Jordan Reyes",
        "clientPhone": "612-555-0142",
        "accessNotes": "Lockbox 4417",
        "expectedFeeCents": 50_00,
    }
    return client.post("/showings", json=body | values)


def create_showing_path(client, **values):
    return f"/showings/{post_showing(client, **values).json['id']}"


def list_pending_names(client, showing_path):
    recipients = client.get(showing_path).json["routedTo"]
    return [recipient["name"] for recipient in recipients if recipient["status"] == "pending"]


def list_notification_titles(client):
    return [notification["title"] for notification in client.get("/notifications").json["items"]]


def get_error(response):
    return response.status_code, response.json["code"]
