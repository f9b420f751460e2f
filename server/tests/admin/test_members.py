from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from dormer.core.clock import get_now
from tests.accounts.helpers import read_link_token, set_password_from_link
from tests.accounts.software_passkey import SoftwarePasskey
from tests.auth.helpers import post_password
from tests.factories import OfficeFactory, UserFactory


@pytest.fixture
def invite(admin_client, agent):
    def post_invitation(client=admin_client, **values):
        invitation = {"name": "Theo Brandt", "email": "theo@northlake.example", "officeId": agent.office_id}
        return client.post("/admin/members", json=invitation | values)

    return post_invitation


@pytest.fixture
def list_names(admin_client):
    return lambda **query: [
        member["name"] for member in admin_client.get("/admin/members", query_string=query).json["items"]
    ]


def test_invited_member_becomes_active_through_the_emailed_link(
    invite, anonymous_client, sent_emails, list_names
):
    invite()
    assert list_names(status="invited") == ["Theo Brandt"]

    set_password_from_link(anonymous_client, read_link_token(sent_emails[-1]))

    assert list_names(status="active") == ["Grace Lindqvist", "Maya Olson", "Theo Brandt"]


def test_search_matches_name_and_email(list_names):
    assert list_names(search="olson maya@") == ["Maya Olson"]


@pytest.mark.parametrize(
    ("email", "expected_message"),
    [
        ("theo@gmail.example", "Use an email that ends in @northlake.example."),
        ("MAYA@northlake.example", "Someone with this email is already a member."),
    ],
)
def test_invitation_refuses_an_unusable_email(invite, email, expected_message):
    assert invite(email=email).json["fields"] == {"email": expected_message}


def test_invitation_refuses_another_brokerages_office(invite):
    assert set(invite(officeId=OfficeFactory().id).json["fields"]) == {"officeId"}


@pytest.mark.parametrize(("role", "expected_status"), [("agent", 201), ("staff", 422), ("admin", 422)])
def test_staff_invite_only_agents(invite, staff_client, role, expected_status):
    assert invite(staff_client, role=role).status_code == expected_status


def test_inviting_an_admin_needs_a_fresh_sign_in(invite, clock):
    clock.shift(timedelta(minutes=10))

    assert invite(role="admin").json["code"] == "fresh_sign_in_required"


def test_resending_voids_the_first_link(invite, admin_client, anonymous_client, sent_emails):
    admin_client.post(f"/admin/members/{invite().json['id']}/invitation")

    statuses = [
        set_password_from_link(anonymous_client, read_link_token(email)).status_code for email in sent_emails
    ]

    assert statuses == [410, 200]


def test_member_who_has_joined_cannot_be_invited_again(staff_client, agent):
    assert staff_client.post(f"/admin/members/{agent.id}/invitation").json["code"] == "member_not_invited"


def test_role_change_applies_to_an_existing_login(admin_client, client, agent):
    admin_client.patch(f"/admin/members/{agent.id}", json={"role": "staff"})

    assert client.get("/admin/members").status_code == 200


def test_role_change_is_in_the_audit_log(admin_client, agent, read_audit_log):
    admin_client.patch(f"/admin/members/{agent.id}", json={"role": "staff"})

    assert read_audit_log() == [("Grace Lindqvist", "Changed Maya Olson from agent to staff")]


@pytest.mark.parametrize("patch", [{"role": "admin"}, {"email": "other@northlake.example"}])
def test_role_and_email_changes_need_a_fresh_sign_in(admin_client, agent, clock, patch):
    clock.shift(timedelta(minutes=10))

    assert (
        admin_client.patch(f"/admin/members/{agent.id}", json=patch).json["code"] == "fresh_sign_in_required"
    )


def test_member_moves_to_another_office(admin_client, agent):
    office = OfficeFactory(brokerage_id=agent.brokerage_id, name="Summit office")

    member = admin_client.patch(f"/admin/members/{agent.id}", json={"officeId": office.id}).json

    assert (member["officeId"], member["officeName"]) == (str(office.id), "Summit office")


def test_email_change_signs_the_member_out_and_tells_the_old_address(
    admin_client, client, agent, sent_emails
):
    admin_client.patch(f"/admin/members/{agent.id}", json={"email": "m.olson@northlake.example"})

    assert client.get("/me").status_code == 401
    assert [email.recipient for email in sent_emails] == ["maya@northlake.example"]


def test_sign_in_reset_removes_every_way_in(admin_client, anonymous_client, client, agent):
    passkey = SoftwarePasskey()
    passkey.register(client)

    admin_client.post(f"/admin/members/{agent.id}/sign-in-reset")

    assert client.get("/me").status_code == 401
    assert post_password(anonymous_client, agent.email).status_code == 401
    assert passkey.sign_in(anonymous_client).status_code == 400


def test_sign_in_reset_emails_a_working_link(admin_client, anonymous_client, agent, sent_emails):
    admin_client.post(f"/admin/members/{agent.id}/sign-in-reset")

    assert set_password_from_link(anonymous_client, read_link_token(sent_emails[-1])).status_code == 200


def test_last_admin_cannot_be_demoted(admin_client, admin):
    assert (
        admin_client.patch(f"/admin/members/{admin.id}", json={"role": "agent"}).json["code"] == "last_admin"
    )


def test_admin_who_has_not_joined_does_not_replace_the_last_admin(admin_client, admin, invite):
    invite(role="admin")

    assert admin_client.post(f"/admin/members/{admin.id}/deactivation", json={}).json["code"] == "last_admin"


def test_two_admins_cannot_deactivate_each_other_at_once(client_for, admin_client, admin):
    other_admin = UserFactory(office=admin.office, role="admin", last_signed_in_at=get_now())
    requests = [(admin_client, other_admin.id), (client_for(other_admin), admin.id)]

    def deactivate(client, user_id):
        return client.post(f"/admin/members/{user_id}/deactivation", json={}).status_code

    with ThreadPoolExecutor() as executor:
        statuses = list(executor.map(deactivate, *zip(*requests, strict=True)))

    assert statuses.count(204) == 1
