"""Requests and readers that the contract tests share. Today is Monday, January 11, 2027."""

from io import BytesIO

import pdfplumber
from sqlalchemy import select

from dormer.core.database import db
from dormer.deadlines.models import Deadline
from dormer.deadlines.scheduling import get_local_date

FINANCED_TERMS = {
    "buyerNames": ["Priya Raman", "Dev Raman"],
    "agentName": "Casey Lund",
    "agentBrokerageName": "Harbor Realty",
    "priceCents": 500_000_00,
    "compensationBasisPoints": 250,
    "earnestCents": 5_000_00,
    "earnestDayCount": 3,
    "financing": "conventional",
    "downPaymentBasisPoints": 2000,
    "contingencyDayCounts": {"inspection": 10, "appraisal": 17, "financing": 25},
    "closeDate": "2027-02-26",
    "expiresAt": "2027-01-13T00:00:00Z",
}


def record_offer(client, listing, **terms):
    return client.post(f"/transactions/{listing.id}/received-offers", json={"terms": FINANCED_TERMS | terms})


def get_offer_overview(client, listing):
    return client.get(f"/transactions/{listing.id}/received-offers").json


def get_offer_statuses(client, listing):
    return {offer["buyerLabel"]: offer["status"] for offer in get_offer_overview(client, listing)["offers"]}


def build_acceptance(offer, **values):
    terms = offer["terms"]
    dates = {
        "acceptedOn": "2027-01-08",
        "closeDate": terms["closeDate"],
        "possessionOn": terms["possessionOn"],
    }
    return dates | {"priceCents": terms["priceCents"]} | values


def accept_offer(client, offer, **values):
    return client.post(f"/received-offers/{offer['id']}/acceptance", json=build_acceptance(offer, **values))


def get_transaction(client, transaction):
    return client.get(f"/transactions/{transaction.id}").json


def get_contract_overview(client, transaction):
    return client.get(f"/transactions/{transaction.id}/contract").json


def get_term_texts(client, transaction):
    lines = get_contract_overview(client, transaction)["contract"]["termLines"]
    return {line["label"]: line["text"] for line in lines}


def create_amendment(client, transaction, **values):
    return client.post(f"/transactions/{transaction.id}/amendments", json=values)


def mark_signed(client, amendment, **values):
    return client.post(f"/amendments/{amendment['id']}/signing", json={"signedOn": "2027-01-11"} | values)


def terminate(client, transaction, **values):
    body = {
        "terminatedOn": "2027-01-11",
        "reason": "inspection",
        "earnestDisposition": "returned_to_buyer",
        "earnestCents": 5_000_00,
        "returnsToActive": True,
    }
    return client.post(f"/transactions/{transaction.id}/terminations", json=body | values)


def get_deadlines_by_title(transaction):
    statement = select(Deadline).filter_by(transaction_id=transaction.id, cancelled_at=None)
    return {
        deadline.title: deadline
        for deadline in db.session.scalars(statement.execution_options(populate_existing=True))
    }


def get_due_dates(transaction):
    return {
        title: get_local_date(deadline.due_at, transaction.timezone).isoformat()
        for title, deadline in get_deadlines_by_title(transaction).items()
    }


def read_pdf_lines(content):
    """Return each printed line from left to right, so that a value is checked beside its label."""
    with pdfplumber.open(BytesIO(content)) as pdf:
        return [line["text"] for page in pdf.pages for line in page.extract_text_lines()]
