import pytest

from dormer.core.database import db
from dormer.time_of_sale.service import apply_rules
from tests.factories import UserFactory
from tests.time_of_sale.factories import TimeOfSaleRuleFactory
from tests.transactions.factories import TransactionFactory
from tests.transactions.queries import list_checklist_labels

HOUSING_REPORT = "Truth-in-housing evaluation report"


@pytest.fixture
def list_labels_for(client, agent):
    """`list_labels_for(**facts)` returns the items that the rules create for such a property."""

    def list_labels(**facts):
        transaction = TransactionFactory(owner=agent, **facts)
        apply_rules(transaction)
        db.session.commit()
        return list_checklist_labels(client, transaction.id)

    return list_labels


@pytest.fixture
def admin_client(client_for, admin):
    return client_for(admin)


@pytest.fixture
def minneapolis_rule(admin_client):
    rules = admin_client.get("/time-of-sale-rules").json["items"]
    return next(rule for rule in rules if rule["city"] == "Minneapolis")


@pytest.mark.parametrize(
    ("facts", "expected_labels"),
    [
        ({"city": "minneapolis"}, [HOUSING_REPORT]),
        ({"city": "St Paul"}, [HOUSING_REPORT]),
        ({"city": "South St. Paul"}, []),
        ({"city": "Bloomington", "state_code": "IN"}, []),
        ({"city": None}, []),
        ({"city": "Shaker Hts.", "state_code": "OH"}, ["Point-of-sale inspection"]),
        ({"state_code": "MA", "has_septic": False}, ["Smoke and CO certificate"]),
        ({"state_code": "MA", "has_septic": None}, ["Smoke and CO certificate", "Title 5 septic inspection"]),
        ({"city": "Austin", "state_code": "TX", "year_built": 2017}, ["Energy audit"]),
        ({"city": "Austin", "state_code": "TX", "year_built": 2018}, []),
        ({"city": "Austin", "state_code": "TX", "year_built": None}, ["Energy audit"]),
    ],
)
def test_default_rules_match_jurisdiction_and_property_facts(list_labels_for, facts, expected_labels):
    assert list_labels_for(**facts) == expected_labels


def test_county_rule_ignores_the_word_county(agent, list_labels_for):
    TimeOfSaleRuleFactory(brokerage_id=agent.brokerage_id, county="Dakota County")

    assert list_labels_for(city="Eagan", county="Dakota") == ["Well water test"]


def test_created_rule_applies_to_new_transactions(admin_client, list_labels_for):
    body = {"label": "Sewer inspection", "stateCode": "MN", "city": "Edina", "milestone": "before_closing"}

    admin_client.post("/time-of-sale-rules", json=body)

    assert list_labels_for(city="Edina") == ["Sewer inspection"]


def test_edited_default_rule_replaces_the_original(admin_client, minneapolis_rule, list_labels_for):
    rule_id = minneapolis_rule.pop("id")

    admin_client.put(f"/time-of-sale-rules/{rule_id}", json=minneapolis_rule | {"label": "TISH report"})

    assert list_labels_for(city="Minneapolis") == ["TISH report"]


def test_deleted_default_rule_stays_deleted(admin_client, minneapolis_rule, list_labels_for):
    admin_client.delete(f"/time-of-sale-rules/{minneapolis_rule['id']}")

    assert list_labels_for(city="Minneapolis") == []


def test_deleting_a_default_rule_leaves_other_brokerages_alone(admin_client, minneapolis_rule, client_for):
    admin_client.delete(f"/time-of-sale-rules/{minneapolis_rule['id']}")

    rules = client_for(UserFactory(role="admin")).get("/time-of-sale-rules").json["items"]

    assert "Minneapolis" in [rule["city"] for rule in rules]
