"""Reads through the API that several test modules assert on."""


def list_activity_summaries(client, transaction_id):
    """Return the summaries of a transaction's history, newest first."""
    return [
        item["summary"] for item in client.get(f"/transactions/{transaction_id}/activities").json["items"]
    ]


def list_checklist_items(client, transaction_id):
    return client.get(f"/transactions/{transaction_id}/time-of-sale-items").json["items"]


def list_checklist_labels(client, transaction_id):
    return [item["label"] for item in list_checklist_items(client, transaction_id)]
