from datetime import timedelta

import pytest

from dormer.core.database import db
from dormer.documents.service import retain_documents_of_file
from dormer.files.service import read_file
from dormer.transactions.activity import list_activities
from tests.documents.factories import TransactionDocumentFactory
from tests.files.contents import build_upload, encrypt_pdf, make_form_pdf, make_image, make_pdf, open_image


@pytest.fixture
def document(transaction):
    return TransactionDocumentFactory(transaction=transaction)


@pytest.fixture
def archived_document(client, transaction):
    document = TransactionDocumentFactory(transaction=transaction, is_retained=True)
    client.delete(f"/documents/{document.id}")
    return document


def list_names(client, transaction, **query):
    response = client.get(f"/transactions/{transaction.id}/documents", query_string=query)
    return [document["name"] for document in response.json["items"]]


def get_page(client, document_id, page_number=1):
    return open_image(client.get(f"/documents/{document_id}/pages/{page_number}").data)


def test_uploads_are_listed_newest_first(client, transaction, upload, clock):
    upload(make_pdf(), name="Disclosure.pdf")
    clock.shift(timedelta(minutes=1))
    upload(make_image(), name="Water heater")

    assert list_names(client, transaction) == ["Water heater", "Disclosure"]


def test_several_photos_become_one_pdf_in_order(client, upload):
    document = upload(make_image(color="black"), make_image("PNG", color="white")).json

    assert (document["file"]["mimeType"], document["file"]["pageCount"]) == ("application/pdf", 2)
    assert [get_page(client, document["id"], number).getpixel((50, 50)) for number in (1, 2)] == [
        (0, 0, 0),
        (255, 255, 255),
    ]


def test_a_pdf_among_several_photos_is_refused(upload):
    assert upload(make_image(), make_pdf()).json["code"] == "file_not_an_image"


def test_refused_upload_adds_no_document(client, transaction, upload):
    response = upload(encrypt_pdf(make_pdf(), "secret"))

    assert (response.status_code, response.json["code"]) == (422, "file_password_protected")
    assert list_names(client, transaction) == []


def test_upload_without_a_file_is_refused(upload):
    assert upload().json["fields"] == {"file": "Choose a file."}


def test_retried_upload_adds_one_document(client, transaction):
    for _ in range(2):
        client.post(
            f"/transactions/{transaction.id}/documents?name=Survey",
            data=build_upload(make_pdf()),
            headers={"Idempotency-Key": "upload-1"},
        )

    assert list_names(client, transaction) == ["Survey"]


def test_content_downloads_under_the_document_name(client, document):
    response = client.get(f"/documents/{document.id}/content")

    assert response.data == make_pdf()
    assert response.headers["Content-Disposition"] == 'attachment; filename="Inspection report.pdf"'


def test_page_image_shows_form_values(client, upload):
    document = upload(make_form_pdf("WWWWWWWW")).json

    darkest_level, _ = get_page(client, document["id"]).convert("L").getextrema()

    assert darkest_level < 60


@pytest.mark.parametrize("page_number", [0, 2])
def test_page_outside_the_document_is_not_found(client, document, page_number):
    assert client.get(f"/documents/{document.id}/pages/{page_number}").status_code == 404


def test_unchanged_page_image_is_not_sent_again(client, document):
    path = f"/documents/{document.id}/pages/1"

    response = client.get(path, headers={"If-None-Match": client.get(path).headers["ETag"]})

    assert response.status_code == 304


def test_thumbnail_is_small(client, document):
    assert open_image(client.get(f"/documents/{document.id}/thumbnail").data).size == (371, 480)


def test_rename_changes_the_listed_name(client, transaction, document):
    client.patch(f"/documents/{document.id}", json={"name": "Radon test"})

    assert list_names(client, transaction) == ["Radon test"]


def test_delete_removes_the_content_from_storage(client, document):
    client.delete(f"/documents/{document.id}")

    with pytest.raises(FileNotFoundError):
        read_file(document.file)


def test_delete_keeps_content_that_another_document_holds(client, transaction, document):
    other_document = TransactionDocumentFactory(transaction=transaction, file=document.file)

    client.delete(f"/documents/{document.id}")

    assert client.get(f"/documents/{other_document.id}/content").data == make_pdf()


def test_archived_document_is_gone_for_the_agent(client, transaction, archived_document):
    assert list_names(client, transaction) == list_names(client, transaction, archived=True) == []
    assert client.get(f"/documents/{archived_document.id}/content").status_code == 404


def test_admin_lists_archived_documents(client_for, admin, transaction, archived_document):
    assert list_names(client_for(admin), transaction, archived=True) == ["Inspection report"]


def test_admin_restores_an_archived_document(client, client_for, admin, transaction, archived_document):
    client_for(admin).post(f"/documents/{archived_document.id}/restore")

    assert list_names(client, transaction) == ["Inspection report"]


def test_sending_a_file_retains_its_document_and_transaction(transaction, document):
    retain_documents_of_file(document.file_id)
    db.session.expire_all()

    assert (document.is_retained, transaction.requires_retention) == (True, True)


def test_each_change_is_recorded_in_the_activity(client, transaction, upload):
    document_path = f"/documents/{upload(make_pdf(), name='Scan').json['id']}"
    client.patch(document_path, json={"name": "Survey"})
    client.delete(document_path)

    assert [activity.summary for activity in list_activities(transaction, None).items] == [
        "Deleted the document Survey",
        "Renamed the document Scan to Survey",
        "Added the document Scan",
    ]


def test_list_query_count_does_not_grow(client, transaction, document, record_queries):
    with record_queries() as statements_for_one:
        list_names(client, transaction)
    TransactionDocumentFactory.create_batch(3, transaction=transaction)
    with record_queries() as statements_for_four:
        list_names(client, transaction)

    assert len(statements_for_four) == len(statements_for_one)
