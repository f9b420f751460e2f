from datetime import timedelta

import pytest
from werkzeug import Response

from dormer.commissions.tasks import enqueue_due_commission_syncs
from tests.commissions.queries import get_summary, list_external_ids, list_rejection_reasons
from tests.factories import UserFactory, update_record


def test_totals_equal_a_paged_feed_to_the_cent(client, sync_items, build_item):
    pending_items = [build_item(f"P-{index}", agentNetCents=1_000_01) for index in range(33)]
    closed_items = [
        build_item(f"C-{index}", status="closed", agentNetCents=9_999_999_99) for index in range(11)
    ]

    sync_items(*pending_items, *closed_items, build_item("chargeback", agentNetCents=-250_10))

    assert get_summary(client)["totals"] == {
        "pendingCents": 32_750_23,
        "pendingCount": 34,
        "closedCents": 109_999_999_89,
        "closedCount": 11,
    }


@pytest.mark.parametrize(
    ("values", "reason"),
    [
        ({"agentNetCents": 91.68}, "Agent net: Send whole cents, like 916850."),
        ({"agentNetCents": None}, "Agent net: It’s missing."),
        ({"grossCents": 10**30}, "Gross: It’s over $1 billion."),
        ({"status": "void"}, "Status: Use pending or closed."),
        ({"status": ["closed"]}, "Status: Use pending or closed."),
        ({"expectedOn": "2027-02-30"}, "Expected date: Write it like 2027-01-29."),
        ({"address": "905\0Alder"}, "Address: Remove the unsupported characters."),
        ({"id": None}, "ID: It’s missing."),
        ({"id": "C-1"}, "Row 1 has the same ID."),
        ({"agentEmail": "gone@northlake.example"}, "No member has the email gone@northlake.example."),
    ],
)
def test_bad_row_is_reported_while_the_rest_sync(
    values, reason, client, admin_client, sync_items, build_item
):
    sync_items(build_item("C-1"), build_item("C-2") | values, build_item("C-3"))

    assert list_external_ids(client) == ["C-1", "C-3"]
    assert list_rejection_reasons(admin_client) == [reason]


def test_item_that_is_not_an_object_does_not_stop_the_sync(client, sync_items, build_item):
    sync_items(None, build_item(17))

    assert list_external_ids(client) == ["17"]


def test_item_never_reaches_a_member_of_another_brokerage(client_for, sync_items, build_item):
    outsider = UserFactory()

    sync_items(build_item(agentEmail=outsider.email))

    assert list_external_ids(client_for(outsider)) == []


def test_item_that_closes_is_updated_and_not_duplicated(client, sync_items, build_item):
    sync_items(build_item())

    sync_items(build_item(status="closed", agentNetCents=9_000_00))

    assert get_summary(client)["totals"] == {
        "pendingCents": 0,
        "pendingCount": 0,
        "closedCents": 9_000_00,
        "closedCount": 1,
    }


def test_only_missing_pending_items_are_removed(client, sync_items, build_item):
    sync_items(build_item("kept"), build_item("missing"), build_item("closed", status="closed"))

    sync_items(build_item("kept"))

    assert list_external_ids(client) == ["closed", "kept"]


@pytest.mark.parametrize("values", [{"agentNetCents": "n/a"}, {"id": None}])
def test_rejected_row_keeps_its_last_good_figures(values, client, sync_items, build_item):
    sync_items(build_item("C-1"), build_item("C-2"))

    sync_items(build_item("C-1"), build_item("C-2") | values)

    assert get_summary(client)["totals"]["pendingCents"] == 18_336_00


def test_empty_feed_removes_nothing(client, sync_items, build_item):
    sync_items(build_item())

    sync_items()

    assert list_external_ids(client) == ["C-1"]


@pytest.mark.parametrize(
    "response",
    [Response(status=500), Response("<html>Sign in</html>"), Response('{"items": null}'), Response("[]")],
)
def test_failure_on_a_later_page_keeps_the_last_good_figures(response, client, feed, sync_items, build_item):
    sync_items(build_item())
    last_good_summary = get_summary(client)
    feed.responses_by_page[1] = response

    sync_items(*(build_item(f"N-{index}") for index in range(21)))

    assert get_summary(client) == last_good_summary | {"hasSyncFailed": True}


def test_next_page_of_another_origin_is_not_requested(admin_client, feed, sync_items):
    next_page_url = feed.url.replace("http://", "https://")
    feed.responses_by_page[0] = Response(f'{{"items": [], "nextPageUrl": "{next_page_url}"}}')

    sync_items()

    assert admin_client.get("/admin/accounting").json["failureExplanation"].startswith("The answer wasn’t")


def test_feed_can_be_a_csv_export(client, agent, feed, sync_items):
    csv_text = f"ID,Agent email,Status,Gross,Agent net\nC-1,{agent.email},Pending,100,80.25\n"
    feed.responses_by_page[0] = Response(csv_text, mimetype="text/csv")

    sync_items()

    assert get_summary(client)["totals"]["pendingCents"] == 80_25


@pytest.mark.parametrize(("minute_count", "request_count"), [(14, 0), (15, 1)])
def test_scheduler_syncs_every_15_minutes(minute_count, request_count, feed, clock):
    clock.shift(timedelta(minutes=minute_count))

    enqueue_due_commission_syncs.delay()

    assert feed.request_count == request_count


def test_scheduler_skips_a_brokerage_with_the_feature_off(agent, feed, clock):
    update_record(agent.brokerage, commissions_enabled=False)
    clock.shift(timedelta(minutes=15))

    enqueue_due_commission_syncs.delay()

    assert feed.request_count == 0


def test_pull_right_after_a_sync_does_not_read_the_feed_again(client, feed):
    client.post("/commissions/sync")

    assert feed.request_count == 0


def test_event_goes_to_the_changed_agents_and_the_admins(
    admin, colleague, feed, clock, sync_items, build_item, read_socket_events
):
    sync_items(build_item("C-1"))
    feed.items.append(build_item("C-2", agentEmail=colleague.email))
    clock.shift(timedelta(minutes=15))
    read_socket_events()

    enqueue_due_commission_syncs.delay()

    assert set(read_socket_events()) == {
        (f"user:{colleague.id}", "commission:synced"),
        (f"user:{admin.id}", "commission:synced"),
    }


def test_rejected_token_shows_in_the_integration_status(admin_client, feed):
    admin_client.put("/admin/accounting/feed", json={"feedUrl": feed.url, "token": "expired"})

    reports = admin_client.get("/admin/integrations").json["items"]

    assert [report["lastError"] for report in reports if report["kind"] == "accounting"] == [
        "The accounting system refused the token."
    ]


def test_token_is_never_returned(admin_client, feed):
    assert "ledger-token" not in admin_client.get("/admin/accounting").text


def test_disconnecting_keeps_the_commissions_and_stops_syncing(client, admin_client, sync_items, build_item):
    sync_items(build_item("C-1"))

    admin_client.delete("/admin/accounting/feed")
    sync_items(build_item("C-2"))

    assert list_external_ids(client) == ["C-1"]


def test_empty_feed_does_not_mark_pending_commissions_as_synced(client, sync_items, build_item):
    sync_items(build_item())
    synced_at = get_summary(client)["syncedAt"]

    sync_items()

    assert get_summary(client)["syncedAt"] == synced_at
