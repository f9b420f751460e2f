from datetime import UTC, datetime

import pytest

from dormer.core.database import db
from tests.contracts.api import (
    accept_offer,
    create_amendment,
    get_contract_overview,
    get_deadlines_by_title,
    get_due_dates,
    get_term_texts,
    get_transaction,
    mark_signed,
    read_pdf_lines,
    record_offer,
)
from tests.documents.factories import TransactionDocumentFactory
from tests.factories import update_record
from tests.transactions.factories import TransactionFactory


def sign_amendment(client, transaction, **values):
    assert mark_signed(client, create_amendment(client, transaction, **values).json).status_code == 204


def preview_amendment(client, transaction, **values):
    return client.post(f"/transactions/{transaction.id}/amendments/preview", json=values).json


def build_extension(transaction, title, due_on):
    return [{"deadlineId": str(get_deadlines_by_title(transaction)[title].id), "dueOn": due_on}]


def read_amendment_pdf(client, amendment):
    return read_pdf_lines(client.get(f"/amendments/{amendment['id']}/content").data)


def test_unsigned_amendment_changes_nothing(client, contract):
    due_dates = get_due_dates(contract)

    create_amendment(client, contract, priceCents=490_000_00, closeDate="2027-03-12")

    assert get_contract_overview(client, contract)["contract"]["summary"] == (
        "$500,000, closing February 26. Amendment 1 is not signed yet."
    )
    assert get_due_dates(contract) == due_dates


def test_signed_amendment_changes_price_credit_and_repairs(client, contract):
    sign_amendment(
        client, contract, priceCents=490_000_00, sellerConcessionCents=3_500_00, repairs="New roof"
    )

    texts = get_term_texts(client, contract)
    assert get_transaction(client, contract)["priceCents"] == 490_000_00
    assert (texts["Seller pays toward closing costs"], texts["Loan"]) == ("$3,500", "$392,000")
    assert texts["Repairs, from Amendment 1"] == "New roof"


def test_credit_can_be_removed(client, contract):
    sign_amendment(client, contract, sellerConcessionCents=3_500_00)

    sign_amendment(client, contract, sellerConcessionCents=0)

    assert "Seller pays toward closing costs" not in get_term_texts(client, contract)


def test_delayed_closing_moves_only_the_deadlines_that_count_from_it(client, contract):
    due_dates = get_due_dates(contract)

    sign_amendment(client, contract, closeDate="2027-03-11")

    assert get_due_dates(contract) == due_dates | {
        "Closing Disclosure": "2027-03-08",
        "Final walkthrough": "2027-03-10",
        "Closing": "2027-03-11",
    }


def test_delayed_closing_moves_a_closing_deadline_that_was_edited_by_hand(client, contract):
    closing = get_deadlines_by_title(contract)["Closing"]
    update_record(closing, manually_edited=True, due_at=datetime(2027, 2, 26, 16, tzinfo=UTC))

    sign_amendment(client, contract, closeDate="2027-03-11")

    assert get_deadlines_by_title(contract)["Closing"].due_at == datetime(2027, 3, 11, 16, tzinfo=UTC)


def test_delayed_closing_states_and_applies_the_new_possession_date(client, listing):
    accept_offer(client, record_offer(client, listing, possessionOn="2027-02-28").json)

    amendment = create_amendment(client, listing, closeDate="2027-03-11").json
    mark_signed(client, amendment)

    assert amendment["terms"]["changes"][1]["newText"] == "Saturday, March 13, 2027"
    assert get_due_dates(listing)["Possession"] == "2027-03-13"


@pytest.mark.parametrize("state_code", ["FL", "WA", "CA", "TX", "CO"])
def test_amended_weekend_dates_do_not_roll_forward(client, listing, state_code):
    update_record(listing, state_code=state_code)
    accept_offer(client, record_offer(client, listing).json)
    deadlines = build_extension(listing, "Inspection ends", "2027-01-23")

    sign_amendment(client, listing, deadlines=deadlines, possessionOn="2027-02-27")

    due_dates = get_due_dates(listing)
    assert (due_dates["Inspection ends"], due_dates["Possession"]) == ("2027-01-23", "2027-02-27")


def test_extended_deadline_survives_a_later_closing_change(client, contract):
    sign_amendment(client, contract, deadlines=build_extension(contract, "Inspection ends", "2027-01-22"))

    sign_amendment(client, contract, closeDate="2027-03-11")

    assert get_term_texts(client, contract)["Inspection ends"] == "Friday, January 22, 2027"


def test_deadline_deleted_before_signing_is_restored(client, contract):
    deadlines = build_extension(contract, "Inspection ends", "2027-01-22")
    amendment = create_amendment(client, contract, deadlines=deadlines).json
    db.session.delete(get_deadlines_by_title(contract)["Inspection ends"])
    db.session.commit()

    mark_signed(client, amendment)

    assert get_due_dates(contract)["Inspection ends"] == "2027-01-22"


def test_transaction_marked_under_contract_without_an_offer_can_be_amended(client, agent):
    transaction = TransactionFactory(owner=agent)
    dates = {"acceptedOn": "2027-01-08", "closeDate": "2027-02-26"}
    client.post(f"/transactions/{transaction.id}/contract", json=dates)

    sign_amendment(client, transaction, sellerConcessionCents=2_000_00, closeDate="2027-03-05")

    assert get_term_texts(client, transaction) == {
        "Price": "$492,500",
        "Seller pays toward closing costs": "$2,000",
        "Accepted": "Friday, January 8, 2027",
        "Closing": "Friday, March 5, 2027",
    }


def test_marking_signed_again_does_not_undo_a_later_amendment(client, contract):
    first = create_amendment(client, contract, priceCents=490_000_00).json
    mark_signed(client, first)
    sign_amendment(client, contract, priceCents=485_000_00)

    mark_signed(client, first)

    assert get_transaction(client, contract)["priceCents"] == 485_000_00


def test_withdrawn_amendment_cannot_be_signed(client, contract):
    amendment = create_amendment(client, contract, priceCents=490_000_00).json
    client.post(f"/amendments/{amendment['id']}/withdrawal")

    assert mark_signed(client, amendment).json["code"] == "amendment_not_open"


def test_two_unsigned_amendments_cannot_change_one_term(client, contract):
    create_amendment(client, contract, priceCents=490_000_00)

    assert create_amendment(client, contract, priceCents=485_000_00).json["fields"] == {
        "priceCents": "Amendment 1 already changes this. Revise or withdraw it first."
    }


def test_revision_withdraws_the_original_and_keeps_its_number(client, contract):
    original = create_amendment(client, contract, priceCents=490_000_00).json

    create_amendment(client, contract, priceCents=485_000_00, replacesAmendmentId=original["id"])

    amendments = get_contract_overview(client, contract)["amendments"]
    assert {(item["title"], item["status"], item["terms"]["priceCents"]) for item in amendments} == {
        ("Amendment 1", "withdrawn", 490_000_00),
        ("Amendment 1", "unsigned", 485_000_00),
    }


def test_amendment_that_repeats_the_current_terms_is_refused(client, contract):
    response = create_amendment(client, contract, priceCents=500_000_00, closeDate="2027-02-26")

    assert response.json["code"] == "amendment_empty"


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"priceCents": 0}, "priceCents"),
        ({"priceCents": 4_900_00}, "priceCents"),
        ({"sellerConcessionCents": 500_000_00}, "sellerConcessionCents"),
        ({"closeDate": "2027-01-07"}, "closeDate"),
        ({"possessionOn": "2027-01-07"}, "possessionOn"),
    ],
)
def test_invalid_amendment_names_its_field(client, contract, values, expected_field):
    assert list(create_amendment(client, contract, **values).json["fields"]) == [expected_field]


def test_deadline_cannot_be_extended_past_closing(client, contract):
    response = create_amendment(
        client, contract, deadlines=build_extension(contract, "Appraisal", "2027-02-27")
    )

    assert list(response.json["fields"].values()) == ["Choose a date between acceptance and closing."]


def test_signing_date_cannot_be_in_the_future(client, contract):
    amendment = create_amendment(client, contract, priceCents=490_000_00).json

    assert list(mark_signed(client, amendment, signedOn="2027-01-12").json["fields"]) == ["signedOn"]


def test_active_listing_cannot_be_amended(client, listing):
    assert create_amendment(client, listing, priceCents=490_000_00).json["code"] == "not_under_contract"


def test_preview_shows_deadlines_that_an_earlier_closing_moves_or_passes(client, contract):
    entries = preview_amendment(client, contract, closeDate="2027-01-29")["timeline"]["entries"]

    assert [(entry["title"], entry["dueOn"], entry["warning"]) for entry in entries] == [
        ("Closing Disclosure", "2027-01-26", None),
        ("Final walkthrough", "2027-01-28", None),
        ("Loan commitment", "2027-02-02", "This falls after closing."),
    ]


def test_preview_warns_of_a_credit_above_the_loans_limit(client, contract):
    [warning] = preview_amendment(client, contract, sellerConcessionCents=31_000_00)["warnings"]

    assert warning.startswith("The seller’s contribution is $1,000 over this loan’s limit of 6%.")


def test_generated_pdf_prints_each_value_beside_its_label(client, contract):
    amendment = create_amendment(client, contract, priceCents=490_000_00, repairs="Fix <b>roof</b>").json

    assert set(read_amendment_pdf(client, amendment)) >= {
        "Seller Ellen Nguyễn",
        "Price $490,000 (was $500,000)",
        "Repairs Fix <b>roof</b>",
        "Ellen Nguyễn, Seller Date",
    }


@pytest.mark.parametrize("state_code", ["TX", "CO"])
def test_state_with_a_mandatory_form_gets_a_summary_without_signature_lines(client, contract, state_code):
    update_record(contract, state_code=state_code)

    lines = read_amendment_pdf(client, create_amendment(client, contract, priceCents=490_000_00).json)

    assert lines[0] == "Summary of proposed changes"
    assert "Ellen Nguyễn, Seller Date" not in lines


def test_uploaded_amendment_keeps_its_own_file(client, contract):
    document = TransactionDocumentFactory(transaction=contract)

    amendment = create_amendment(client, contract, priceCents=490_000_00, documentId=str(document.id)).json

    assert (amendment["source"], amendment["fileId"]) == ("uploaded", str(document.file_id))


def test_signed_copy_replaces_the_generated_file(client, contract):
    amendment = create_amendment(client, contract, priceCents=490_000_00).json
    document = TransactionDocumentFactory(transaction=contract)

    mark_signed(client, amendment, signedDocumentId=str(document.id))

    assert get_contract_overview(client, contract)["amendments"][0]["fileId"] == str(document.file_id)
