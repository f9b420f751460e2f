from datetime import date, timedelta

import pytest

from dormer.dnc import exports
from tests.dnc.factories import DncEntryFactory, load_area_code
from tests.factories import UserFactory, update_record


@pytest.mark.parametrize(
    "phone",
    [
        "6125550100",
        "(612) 555-0100",
        "612.555.0100",
        "612 555 0100",
        "612/555-0100",
        "612,5550100",
        "1-612-555-0100",
        "16125550100",
        "+1 (612) 555-0100",
        "tel:+16125550100",
        "612-555-0100 ext. 12",
        "\u202a+1\u202f(612)\u00a0555\u20110100\u202c",
        "６１２５５５０１００",
        "Call Pat on 612-555-0100 after 5",
        "612-JKL-0100",
    ],
)
def test_check_reads_a_number_as_typed_or_pasted(check_phone, phone):
    assert check_phone(phone)["phoneE164"] == "+16125550100"


@pytest.mark.parametrize(
    "phone",
    [
        "",
        "555-0100",
        "612555010",
        "61255501000",
        "0125550100",
        "+44 20 7946 0000",
        "6125550100 or 6125550101",
    ],
)
def test_check_refuses_anything_but_one_us_number(check_phone, phone):
    assert check_phone(phone)["fields"] == {"phone": "Enter a 10-digit number"}


def test_internal_result_includes_the_entry(agent, colleague, check_phone):
    DncEntryFactory(brokerage_id=agent.brokerage_id, phone_e164="+16125550100", added_by_id=colleague.id)

    entry = check_phone("6125550100")["entry"]

    assert (entry["reason"], entry["addedByName"]) == ("Asked not to be called", colleague.name)


@pytest.mark.parametrize(("list_date", "expected"), [(date(2026, 12, 11), False), (date(2026, 12, 10), True)])
def test_result_is_stale_after_31_days(agent, check_phone, list_date, expected):
    load_area_code(agent.brokerage_id, 612, [5550100], list_date)

    assert check_phone("6125550101")["isStale"] is expected


def test_history_lists_only_the_callers_checks(client, client_for, colleague, check_phone):
    check_phone("6125550100")
    client_for(colleague).post("/dnc/checks", json={"phone": "6125550101"})

    assert [item["phoneE164"] for item in client.get("/dnc/inquiries").json["items"]] == ["+16125550100"]


@pytest.mark.parametrize(
    ("search", "expected_phones"),
    [
        ({}, ["+16515550101", "+16125550100"]),
        ({"result": "clear"}, ["+16125550100"]),
        ({"search": "(651) 555"}, ["+16515550101"]),
        ({"search": "ortiz"}, ["+16515550101"]),
        ({"toOn": "2027-01-11"}, ["+16125550100"]),
        ({"fromOn": "2027-01-12"}, ["+16515550101"]),
    ],
)
def test_staff_filter_the_brokerages_history(
    agent, colleague, client_for, staff_client, check_phone, clock, search, expected_phones
):
    load_area_code(agent.brokerage_id, 612, [1])
    update_record(colleague, name="Sam Ortiz")
    client_for(UserFactory()).post("/dnc/checks", json={"phone": "6515550102"})
    # 11 PM in the office, and the next day in UTC.
    clock.shift(timedelta(hours=13))
    check_phone("6125550100")
    clock.shift(timedelta(hours=2))
    client_for(colleague).post("/dnc/checks", json={"phone": "6515550101"})

    items = staff_client.post("/dnc/inquiries/search", json=search).json["items"]

    assert [item["phoneE164"] for item in items] == expected_phones


def test_history_export_keeps_a_formula_as_text(agent, staff_client, check_phone):
    update_record(agent, name="=1+1")
    load_area_code(agent.brokerage_id, 612, [5550100])
    check_phone("6125550100")

    lines = staff_client.get("/dnc/inquiries/export").text.splitlines()

    assert lines[1:] == [
        '"2027-01-11 10:00:00 CST","\'=1+1","(612) 555-0100","National list","2027-01-04","No"'
    ]


def test_history_export_over_the_limit_is_refused(staff_client, check_phone, monkeypatch):
    monkeypatch.setattr(exports, "MAX_INQUIRY_ROW_COUNT", 0)
    check_phone("6125550100")

    assert staff_client.get("/dnc/inquiries/export").json["code"] == "export_too_large"


@pytest.mark.parametrize("phone", ["555-0100 Bob", "555-0100 (Bob)", "612-555 cell"])
def test_word_after_an_incomplete_number_is_not_read_as_digits(client, phone):
    response = client.post("/dnc/checks", json={"phone": phone})

    assert response.json["fields"] == {"phone": "Enter a 10-digit number"}
