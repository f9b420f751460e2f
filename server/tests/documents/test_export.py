from datetime import UTC, date, datetime, timedelta
from io import BytesIO
from zipfile import ZipFile

import pdfplumber

from dormer.core.clock import get_now
from tests.deadlines.factories import DeadlineFactory
from tests.documents.factories import TransactionDocumentFactory
from tests.files.contents import make_pdf
from tests.time_of_sale.factories import TimeOfSaleItemFactory
from tests.transactions.factories import PartyFactory, UtilityFactory


def export_archive(client, transaction):
    return ZipFile(BytesIO(client.get(f"/transactions/{transaction.id}/export").data))


def read_summary_lines(client, transaction):
    with pdfplumber.open(BytesIO(export_archive(client, transaction).read("Summary.pdf"))) as pdf:
        return pdf.pages[0].extract_text().splitlines()


def test_equally_named_documents_are_both_exported(client, transaction, upload, clock):
    upload(make_pdf(text="First"), name="Addendum 1/2")
    clock.shift(timedelta(minutes=1))
    upload(make_pdf(text="Second"), name="Addendum 1/2")

    archive = export_archive(client, transaction)

    assert archive.read("Documents/01 Addendum 1 2.pdf") == make_pdf(text="First")
    assert archive.read("Documents/02 Addendum 1 2.pdf") == make_pdf(text="Second")


def test_only_an_admin_exports_archived_documents(client, client_for, admin, transaction):
    TransactionDocumentFactory(transaction=transaction, is_retained=True, archived_at=get_now())

    assert export_archive(client, transaction).namelist() == ["Summary.pdf"]
    assert export_archive(client_for(admin), transaction).namelist() == [
        "Summary.pdf",
        "Archived/01 Inspection report.pdf",
    ]


def test_summary_lists_facts_contacts_and_activity(client, transaction, upload):
    PartyFactory(transaction=transaction, name="Linh Nguyễn", phone="+16125550142")
    upload(make_pdf(), name="Survey")

    lines = read_summary_lines(client, transaction)

    assert {"Price $492,500", "Buyer Linh Nguyễn · (612) 555-0142", "Added the document Survey"} <= set(lines)


def test_summary_dates_deadlines_at_the_property(client, transaction):
    DeadlineFactory(
        transaction=transaction, title="Appraisal", due_at=datetime(2027, 1, 20, 5, 59, tzinfo=UTC)
    )

    lines = read_summary_lines(client, transaction)

    assert "Appraisal Tuesday, January 19, 2027 at 11:59 PM CST · Open" in lines


def test_summary_lists_utilities(client, transaction):
    UtilityFactory(transaction=transaction, account_note="#4471", transfer_on=date(2027, 2, 26))

    lines = read_summary_lines(client, transaction)

    assert "Electric Northern Power · #4471 · Transfers Friday, February 26, 2027" in lines


def test_summary_lists_time_of_sale_items(client, transaction):
    TimeOfSaleItemFactory(transaction=transaction, status="waived", note="Buyer assumes it")

    lines = read_summary_lines(client, transaction)

    assert "Smoke certificate Waived · Required · Buyer assumes it" in lines
