import io

import openpyxl
import pytest
from sqlalchemy import select

from dormer.core.audit import AuditEvent
from dormer.core.database import db
from dormer.dnc.internal_import import read_phone_sheet
from tests.dnc.factories import DncEntryFactory


@pytest.fixture
def entry(agent):
    return DncEntryFactory(brokerage_id=agent.brokerage_id, phone_e164="+16125550100", reason="@home, =no")


@pytest.fixture
def import_file(staff_client):
    def post_file(content):
        return staff_client.post("/dnc/entries/import", data={"file": (io.BytesIO(content), "list.csv")}).json

    return post_file


def test_agent_adds_a_number(client, check_phone):
    client.post("/dnc/entries", json={"phone": "612.555.0100", "reason": "Asked by phone"})

    assert check_phone("6125550100")["result"] == "internal"


def test_entry_requires_a_reason(client):
    response = client.post("/dnc/entries", json={"phone": "6125550100", "reason": " "})

    assert response.json["fields"] == {"reason": "Enter a reason."}


def test_listed_number_cannot_be_added_again(client, entry):
    response = client.post("/dnc/entries", json={"phone": "6125550100", "reason": "Again"})

    assert response.json["fields"] == {"phone": "This number is already on the internal list."}


def test_removed_number_is_no_longer_internal(staff_client, entry, check_phone):
    staff_client.delete(f"/dnc/entries/{entry.id}")

    assert check_phone("6125550100")["result"] == "not_covered"


def test_removal_is_audited(staff, staff_client, entry):
    staff_client.delete(f"/dnc/entries/{entry.id}")

    event = db.session.scalars(select(AuditEvent)).one()
    assert event.actor_id == staff.id
    assert event.summary == "Removed (612) 555-0100 from the internal Do Not Call list"


@pytest.mark.parametrize("search", ["555-0100", "home"])
def test_search_matches_number_or_reason(agent, staff_client, entry, search):
    DncEntryFactory(brokerage_id=agent.brokerage_id)

    items = staff_client.post("/dnc/entries/search", json={"search": search}).json["items"]

    assert [item["phoneE164"] for item in items] == ["+16125550100"]


def test_export_keeps_a_formula_as_text(staff_client, entry):
    lines = staff_client.get("/dnc/entries/export").text.splitlines()

    assert lines[1:] == ['"(612) 555-0100","\'@home, =no","","2027-01-11 10:00:00 CST"']


def test_import_reports_added_listed_and_invalid_rows(import_file, entry):
    result = import_file(b"Phone\n612-555-0100\n612-555-0101\n555-0102\n6.1255501E+09\n")

    assert result == {"addedCount": 1, "alreadyListedCount": 1, "invalidRowNumbers": [4, 5]}


@pytest.mark.parametrize(
    "content",
    [
        b"Name,Phone,Reason\nPat,(612) 555-0100,Asked\n",
        b"Phone numbers not to call\r\n\r\nName;Notes;Mobile\r\nPat;Asked;6125550100.0\r\n",
        b"Area code,Number,Comment\n612,555-0100,Asked\n",
        "Telephone\tReason\n+1 612 555 0100\tAsked\n".encode("utf-16"),
    ],
)
def test_import_finds_the_phone_and_reason_columns(content):
    assert read_phone_sheet(content).reasons_by_phone == {"+16125550100": "Asked"}


def test_import_reads_a_list_without_headings():
    sheet = read_phone_sheet(b"Pat,612-555-0100\nSam,651-555-0101\n")

    assert list(sheet.reasons_by_phone) == ["+16125550100", "+16515550101"]


def test_import_reads_every_sheet_of_a_workbook():
    workbook = openpyxl.Workbook()
    workbook.active.append([6125550100])
    workbook.create_sheet().append(["651-555-0101"])
    output = io.BytesIO()
    workbook.save(output)

    assert list(read_phone_sheet(output.getvalue()).reasons_by_phone) == ["+16125550100", "+16515550101"]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [(b"Name\nPat\n", "No phone numbers were found."), (b"6125550100\n" * 10_001, "Split the list")],
    ids=["no_numbers", "too_many_rows"],
)
def test_import_refuses_a_file_with_its_cause(import_file, content, expected_message):
    assert import_file(content)["fields"]["file"].startswith(expected_message)


def test_import_reads_home_and_work_columns():
    sheet = read_phone_sheet(b"Name,Cell,Home,Work #\nPat,612-555-0100,612-555-0101,612-555-0102\n")

    assert list(sheet.reasons_by_phone) == ["+16125550100", "+16125550101", "+16125550102"]


def test_import_detects_a_column_whose_first_rows_are_empty():
    sheet = read_phone_sheet(b"Pat,612-555-0100,\n" * 50 + b"Sam,612-555-0101,612-555-0102\n")

    assert "+16125550102" in sheet.reasons_by_phone


def test_import_refuses_too_many_rows_when_blank_lines_separate_them(import_file):
    assert import_file(b"6125550100\n\n" * 6000)["fields"]["file"].startswith("Split the list")
