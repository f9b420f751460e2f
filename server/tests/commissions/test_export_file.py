import io
from datetime import date

import openpyxl
import pytest
from hypothesis import given, strategies

from dormer.core.formatting import format_cents
from dormer.core.spreadsheets import SpreadsheetError
from dormer.integrations.accounting.export_file import read_export_file
from dormer.integrations.accounting.export_values import CellError, parse_date, parse_dollars
from tests.commissions.queries import get_summary, list_commissions, list_external_ids

HEADER = "ID,Agent email,Status,Gross,Agent net,Expected date"


def encode_rows(*rows):
    return "\r\n".join([HEADER, *rows]).encode("utf-8-sig")


def upload_file(client, content):
    return client.post("/admin/accounting/imports", data={"file": (io.BytesIO(content), "commissions.csv")})


@given(strategies.integers(-(10**11), 10**11))
def test_formatted_amount_is_read_to_the_cent(amount_cents):
    assert parse_dollars(format_cents(amount_cents)) == amount_cents


@pytest.mark.parametrize(
    ("text", "cents"),
    [
        ("($1,250.10)", -1_250_10),
        ("250-", -250_00),
        ("$ -", 0),
        ("9168.1", 9_168_10),
        ("0.30000000000000004", 30),
    ],
)
def test_accounting_notation_is_read(text, cents):
    assert parse_dollars(text) == cents


@pytest.mark.parametrize("text", ["1.250", "9168,50", "12.34567", "TBD", "1e5", "--5"])
def test_ambiguous_amount_is_refused(text):
    with pytest.raises(CellError):
        parse_dollars(text)


@pytest.mark.parametrize("text", ["2027-01-05", "1/5/2027", "1/5/27", "Jan 5, 2027", "1/5/2027 12:00 AM"])
def test_date_is_read_in_the_forms_of_us_exports(text):
    assert parse_date(text) == "2027-01-05"


def test_file_with_day_first_dates_is_refused():
    content = encode_rows("C-1,a@n.example,pending,1,1,05/02/2027", "C-2,a@n.example,pending,1,1,29/01/2027")

    with pytest.raises(SpreadsheetError) as error:
        read_export_file(content)

    assert error.value.fields["file"].startswith("Row 3 has the day before the month.")


def test_file_past_the_row_limit_is_refused_and_not_truncated():
    with pytest.raises(SpreadsheetError) as error:
        read_export_file(encode_rows(*["C-1,a@n.example,pending,1,1,"] * 10_001))

    assert "10,000 rows or more" in error.value.fields["file"]


def test_row_with_an_unquoted_comma_is_rejected():
    [row] = read_export_file(b"ID,Email,Status,Gross,Net\nC-1,a@n.example,pending,11,670.00,900.00")

    assert row.reason.startswith("It has more cells than headings.")


def test_workbook_with_a_title_and_a_total_is_read():
    workbook = openpyxl.Workbook()
    workbook.active.append(["Commission report"])
    workbook.active.append(HEADER.split(","))
    workbook.active.append([1041, "a@n.example", "Pending", 11670, 9168.1, date(2027, 1, 29)])
    workbook.active.append(["Total", None, None, 11670, 9168.1])
    content = io.BytesIO()
    workbook.save(content)

    [item] = read_export_file(content.getvalue())

    assert (item.external_id, item.agent_net_cents, item.expected_on) == ("1041", 9_168_10, date(2027, 1, 29))


def test_upload_reports_a_bad_row_and_syncs_the_rest(client, admin_client, agent):
    content = encode_rows(
        f"C-1,{agent.email},Pending,100,TBD,", f'C-2,{agent.email},Pending,"$11,670","$9,168.07",'
    )

    report = upload_file(admin_client, content).json

    assert report["rejectedRows"] == [
        {
            "rowNumber": 2,
            "externalId": "C-1",
            "reason": "Agent net: “TBD” isn’t in dollars and cents. Write it like 9,168.50.",
        }
    ]
    assert get_summary(client)["totals"]["pendingCents"] == 9_168_07


def test_upload_never_removes_items(client, admin_client, agent):
    upload_file(admin_client, encode_rows(f"C-1,{agent.email},pending,1,1,"))

    upload_file(admin_client, encode_rows(f"C-2,{agent.email},pending,1,1,"))

    assert list_external_ids(client) == ["C-1", "C-2"]


def test_upload_without_a_net_column_names_the_columns(admin_client):
    response = upload_file(admin_client, b"ID,Email,Status,Gross\nC-1,a@n.example,pending,1")

    assert "Agent net" in response.json["fields"]["file"]


def test_close_date_of_a_pending_row_is_its_expected_date(client, admin_client, agent):
    content = f"ID,Email,Status,Gross,Net,Close date\nC-1,{agent.email},pending,1,1,1/29/2027"

    upload_file(admin_client, content.encode())

    [commission] = list_commissions(client)
    assert (commission["expectedOn"], commission["closedOn"]) == ("2027-01-29", None)
