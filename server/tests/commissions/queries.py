def list_commissions(client, **query):
    return client.get("/commissions", query_string=query).json["items"]


def list_external_ids(client):
    return sorted(item["externalId"] for item in list_commissions(client))


def get_summary(client, **query):
    return client.get("/commissions/summary", query_string=query).json


def list_rejection_reasons(admin_client):
    return [row["reason"] for row in admin_client.get("/admin/accounting").json["rejectedRows"]]
