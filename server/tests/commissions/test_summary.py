from datetime import date

import pytest

from tests.commissions.factories import CommissionFactory
from tests.commissions.queries import get_summary, list_commissions
from tests.factories import update_record


def test_year_to_date_counts_what_closed_this_year(client, agent):
    CommissionFactory(agent=agent, status="closed", closed_on=date(2027, 1, 1), agent_net_cents=100_01)
    CommissionFactory(agent=agent, status="closed", closed_on=date(2026, 12, 31))
    CommissionFactory(agent=agent, expected_on=date(2027, 1, 5))

    assert get_summary(client)["yearToDateCents"] == 100_01


def test_months_end_with_the_last_upcoming_commission(client, agent):
    CommissionFactory(agent=agent, expected_on=date(2027, 2, 26))

    months = get_summary(client)["months"]

    assert (months[0]["startsOn"], months[-1]["startsOn"]) == ("2026-08-01", "2027-02-01")
    assert [month["totals"]["pendingCents"] for month in months] == [0, 0, 0, 0, 0, 0, 9_168_00]


def test_list_is_filtered_by_month(client, agent):
    CommissionFactory(agent=agent, expected_on=date(2027, 1, 31))
    CommissionFactory(agent=agent, expected_on=date(2027, 2, 1))

    assert [item["effectiveOn"] for item in list_commissions(client, month="2027-01-01")] == ["2027-01-31"]


def test_undated_pending_commission_is_listed_last(client, agent):
    CommissionFactory(agent=agent)
    CommissionFactory.create_batch(25, agent=agent, expected_on=date(2027, 1, 29))
    cursor = client.get("/commissions?status=pending").json["nextCursor"]

    assert [item["effectiveOn"] for item in list_commissions(client, status="pending", cursor=cursor)] == [
        None
    ]


@pytest.mark.parametrize(("only_own", "pending_count"), [(False, 2), (True, 1)])
def test_admin_sees_the_brokerage_or_only_their_own(only_own, pending_count, admin_client, admin, agent):
    CommissionFactory(agent=agent)
    CommissionFactory(agent=admin)

    assert get_summary(admin_client, onlyOwn=only_own)["totals"]["pendingCount"] == pending_count


def test_home_has_the_pending_total(client, colleague, sync_items, build_item):
    sync_items(
        build_item("C-1"), build_item("C-2", status="closed"), build_item("C-3", agentEmail=colleague.email)
    )

    assert client.get("/home").json["pendingCommissionCents"] == 9_168_00


def test_home_has_no_total_before_the_first_sync(client):
    assert client.get("/home").json["pendingCommissionCents"] is None


def test_feature_that_is_off_leaves_no_trace(admin_client, admin, sync_items, build_item):
    sync_items(build_item())

    update_record(admin.brokerage, commissions_enabled=False)

    assert admin_client.get("/commissions").json["code"] == "feature_disabled"
    assert admin_client.get("/admin/accounting").json["code"] == "feature_disabled"
    assert admin_client.get("/home").json["pendingCommissionCents"] is None
    assert "accounting" not in admin_client.get("/admin/integrations").text
