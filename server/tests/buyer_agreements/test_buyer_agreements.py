from datetime import UTC, date, datetime

import pytest

from dormer.buyer_agreements.models import AgreementBuyer
from dormer.buyer_agreements.service import list_current_buyer_agreements
from dormer.core.clock import get_now
from tests.buyer_agreements.factories import BuyerAgreementFactory
from tests.buyer_agreements.requests import build_terms, create_agreement


def test_new_agreement_is_unsigned_and_names_its_buyers(client):
    agreement = create_agreement(client).json

    assert (agreement["status"], agreement["buyerNames"]) == ("unsigned", "Jordan Reyes and Linh Nguyễn")


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"buyers": []}, {"buyers": "Add between 1 and 6 buyers."}),
        ({"buyers": [{"name": " "}]}, {"buyers.0.name": "This can’t be blank."}),
        (
            {"compensationBasisPoints": None},
            {"compensationBasisPoints": "Enter either a rate or a flat fee."},
        ),
        ({"compensationCents": 100}, {"compensationBasisPoints": "Enter either a rate or a flat fee."}),
        ({"compensationBasisPoints": 1001}, {"compensationBasisPoints": "Enter a rate between 0% and 10%."}),
        ({"startsOn": "2027-04-12"}, {"expiresOn": "It can’t end before it starts."}),
        ({"startsOn": "2027-01-01", "expiresOn": "2027-01-10"}, {"expiresOn": "That date has passed."}),
        ({"expiresOn": "2029-01-12"}, {"expiresOn": "It can’t last more than two years."}),
        ({"protectionDayCount": 181}, {"protectionDayCount": "Enter a number of days up to 180."}),
    ],
)
def test_create_rejects_invalid_terms(client, overrides, expected_fields):
    assert create_agreement(client, **overrides).json["fields"] == expected_fields


def test_create_accepts_a_term_of_one_day(client):
    assert create_agreement(client, expiresOn="2027-01-11").status_code == 201


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [
        (datetime(2027, 4, 5, 4, 59, tzinfo=UTC), "signed"),
        (datetime(2027, 4, 5, 5, 0, tzinfo=UTC), "expired"),
    ],
)
def test_agreement_expires_at_midnight_in_the_office(client, agent, clock, now, expected_status):
    agreement = BuyerAgreementFactory(owner=agent, expires_on=date(2027, 4, 4), signed_at=get_now())
    clock.move_to(now)

    assert client.get(f"/buyer-agreements/{agreement.id}").json["status"] == expected_status


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_signed_agreement_cannot_be_changed(client, agent, method):
    agreement = BuyerAgreementFactory(owner=agent, signed_at=get_now())

    response = client.open(f"/buyer-agreements/{agreement.id}", method=method, json=build_terms())

    assert response.json["code"] == "buyer_agreement_signed"


def test_signed_agreement_can_be_cancelled(client, agent):
    agreement = BuyerAgreementFactory(owner=agent, signed_at=get_now())

    assert client.post(f"/buyer-agreements/{agreement.id}/cancel").json["status"] == "cancelled"


def test_deleted_agreement_leaves_the_list(client, agent):
    client.delete(f"/buyer-agreements/{BuyerAgreementFactory(owner=agent).id}")

    assert client.get("/buyer-agreements").json["items"] == []


def test_search_finds_any_buyer(client, agent):
    BuyerAgreementFactory(owner=agent)
    BuyerAgreementFactory(
        owner=agent, buyers=[AgreementBuyer(name="Ana Diaz"), AgreementBuyer(name="Mei Tanaka")]
    )

    items = client.get("/buyer-agreements?search=tanaka").json["items"]

    assert [item["buyerNames"] for item in items] == ["Ana Diaz and Mei Tanaka"]


def test_list_query_count_does_not_grow_with_rows(client, agent, record_queries):
    BuyerAgreementFactory(owner=agent)
    with record_queries() as statements_for_one:
        client.get("/buyer-agreements")
    BuyerAgreementFactory.create_batch(4, owner=agent)

    with record_queries() as statements_for_five:
        client.get("/buyer-agreements")

    assert len(statements_for_five) == len(statements_for_one)


@pytest.mark.parametrize(
    "values",
    [
        {"expires_on": date(2027, 1, 10)},
        {"starts_on": date(2027, 1, 12)},
        {"cancelled_at": datetime(2027, 1, 8, tzinfo=UTC)},
        {"archived_at": datetime(2027, 1, 8, tzinfo=UTC)},
    ],
)
def test_current_agreements_omit_one_that_is_not_in_force(agent, values):
    BuyerAgreementFactory(owner=agent, **values)

    assert list_current_buyer_agreements(agent) == []


def test_current_agreements_list_a_signed_one_first(agent):
    unsigned = BuyerAgreementFactory(owner=agent)
    signed = BuyerAgreementFactory(
        owner=agent, signed_at=get_now(), created_at=datetime(2027, 1, 4, tzinfo=UTC)
    )

    assert list_current_buyer_agreements(agent) == [signed, unsigned]
