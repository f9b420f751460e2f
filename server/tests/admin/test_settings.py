from datetime import timedelta

import pytest

from dormer.core.clock import get_now
from dormer.core.database import commit_session
from dormer.offers.approvals import approve_agreement
from tests.auth.helpers import post_password, sign_in_with_code
from tests.factories import UserFactory, update_record
from tests.listings.factories import MlsConnectionFactory

OFFICE = {"name": "Summit office", "timezone": "America/Denver", "stateCode": "co", "showingFeeCents": 5000}
LICENSES = {
    "name": "Northlake Realty",
    "licenseNumber": "40218836",
    "supervisingBrokerName": "Grace Lindqvist",
    "supervisingBrokerLicenseNumber": "20471153",
}


def get_report(client, kind):
    return next(item for item in client.get("/admin/integrations").json["items"] if item["kind"] == kind)


def test_new_office_is_listed_for_agents(staff_client, client):
    staff_client.post("/admin/offices", json=OFFICE)

    assert [office["name"] for office in client.get("/offices").json["items"]] == [
        "Lakes office",
        "Summit office",
    ]


def test_showing_price_reaches_the_offices_agents(staff_client, client, agent):
    staff_client.put(f"/admin/offices/{agent.office_id}", json=OFFICE)

    assert client.get("/me").json["office"]["showingFeeCents"] == 5000


@pytest.mark.parametrize(
    "change",
    [{"name": "LAKES office"}, {"timezone": "Central"}, {"stateCode": "XX"}, {"showingFeeCents": -1}],
)
def test_invalid_office_field_is_refused(staff_client, change):
    assert staff_client.post("/admin/offices", json=OFFICE | change).json["fields"].keys() == change.keys()


def test_toggle_changes_only_its_own_feature(staff_client, client):
    staff_client.patch("/admin/features", json={"emergencyContacts": True, "vendors": False})

    assert client.get("/me").json["brokerage"]["features"] == {
        "commissions": True,
        "vendors": False,
        "emergencyContacts": True,
        "resources": True,
    }


@pytest.mark.parametrize(
    ("is_enabled", "expected_contact"), [(False, None), (True, {"name": "Alex", "phone": "+16515550110"})]
)
def test_emergency_contact_is_sent_only_while_its_feature_is_on(
    staff_client, agent, is_enabled, expected_contact
):
    update_record(agent, emergency_contact_name="Alex", emergency_contact_phone="+16515550110")

    staff_client.patch("/admin/features", json={"emergencyContacts": is_enabled})

    assert staff_client.get(f"/admin/members/{agent.id}").json["emergencyContact"] == expected_contact


def test_toggle_tells_every_members_device(staff_client, agent, read_socket_events):
    staff_client.patch("/admin/features", json={"vendors": False})

    assert read_socket_events() == [(f"brokerage:{agent.brokerage_id}", "member:changed")]


def test_saving_licenses_completes_that_setup_step(admin_client):
    assert not admin_client.get("/admin/setup").json["hasLicenses"]

    admin_client.put("/admin/brokerage", json=LICENSES)

    assert admin_client.get("/admin/setup").json["hasLicenses"]


def test_office_without_an_address_reopens_that_setup_step(admin_client):
    assert admin_client.get("/admin/setup").json["hasOfficeAddresses"]

    admin_client.post("/admin/offices", json=OFFICE)

    assert not admin_client.get("/admin/setup").json["hasOfficeAddresses"]


def test_approving_the_built_in_agreement_completes_the_form_step(admin_client, admin):
    approve_agreement(admin)
    commit_session()

    assert admin_client.get("/admin/setup").json["hasOfferForm"]


def test_email_report_has_the_last_success_and_the_last_error(admin_client, client, integrations, clock):
    client.post("/auth/recovery-codes")
    clock.shift(timedelta(minutes=5))
    integrations.mail_sender.is_available = False
    client.post("/auth/recovery-codes")

    report = get_report(admin_client, "email")

    assert report["lastSuccessAt"] == "2027-01-11T16:00:00+00:00"
    assert report["lastErrorAt"] == "2027-01-11T16:05:00+00:00"


def test_mls_report_names_the_last_failure(admin_client, admin):
    MlsConnectionFactory(brokerage_id=admin.brokerage_id, last_failure="timeout", last_failure_at=get_now())

    report = get_report(admin_client, "mls")

    assert (report["mlsFailure"], report["lastErrorAt"]) == ("timeout", "2027-01-11T16:00:00+00:00")


@pytest.mark.parametrize("kind", ["mls", "sso"])
def test_service_that_is_not_set_up_says_so(admin_client, kind):
    assert not get_report(admin_client, kind)["isConfigured"]


@pytest.fixture
def audit_events(admin_client, anonymous_client, client, agent, clock):
    recovery_code = client.post("/auth/recovery-codes").json["codes"][0]
    clock.shift(timedelta(minutes=1))
    post_password(anonymous_client, agent.email, "wrong")
    clock.shift(timedelta(minutes=1))
    sign_in_with_code(anonymous_client, agent.email, recovery_code)
    clock.shift(timedelta(minutes=1))
    admin_client.patch("/admin/features", json={"emergencyContacts": True})


def test_audit_log_lists_changes_newest_first(audit_events, read_audit_log):
    assert read_audit_log(category="changes") == [
        ("Grace Lindqvist", "Turned on emergency contacts"),
        ("Maya Olson", "Created new recovery codes"),
    ]


def test_audit_log_keeps_failed_sign_ins(audit_events, read_audit_log):
    assert read_audit_log(category="failures") == [("Maya Olson", "Entered a wrong password")]


def test_audit_log_is_searched_by_name_and_summary(audit_events, read_audit_log):
    assert read_audit_log(search="maya signed") == [("Maya Olson", "Signed in with a password")]


def test_audit_log_of_another_brokerage_is_empty(audit_events, client_for):
    assert client_for(UserFactory(role="admin")).get("/admin/audit-log").json["items"] == []
