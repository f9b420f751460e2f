from tests.deadlines.factories import OfficeCountingRuleFactory
from tests.factories import OfficeFactory


def put_rule(client, office, **values):
    return client.put("/counting-rules", json={"officeId": str(office.id), "stateCode": "MN"} | values)


def list_overrides(response):
    return [
        (state["stateCode"], state["rollsForward"], state["endTime"])
        for state in response.json["offices"][0]["states"]
    ]


def test_override_of_another_state_is_listed_after_the_state_of_the_office(client_for, staff):
    response = put_rule(client_for(staff), staff.office, stateCode="IA", endTime="17:00")

    assert list_overrides(response) == [
        ("MN", None, None),
        ("IA", None, "17:00:00"),
    ]


def test_empty_override_restores_the_preset(client_for, staff):
    OfficeCountingRuleFactory(office=staff.office, rolls_forward=True)

    assert list_overrides(put_rule(client_for(staff), staff.office)) == [("MN", None, None)]


def test_office_of_another_brokerage_is_not_found(client_for, staff):
    assert put_rule(client_for(staff), OfficeFactory(), rollsForward=True).status_code == 404
