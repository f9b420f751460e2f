from dataclasses import replace
from datetime import UTC, date, datetime

import factory

from dormer.offers.defaults import OfferDefaults, create_default_contingencies
from dormer.offers.models import (
    MlsCheckStatus,
    Offer,
    OfferDocument,
    OfferDocumentSource,
    OfferSide,
    OfferVersion,
    PacketStatus,
)
from dormer.offers.terms import FinancingType, OfferParty, OfferProperty, OfferTerms
from tests.factories import ModelFactory, UserFactory
from tests.files.factories import StoredFileFactory

VALID_TERMS = OfferTerms(
    buyers=[OfferParty(name="Jordan Reyes")],
    sellers=[OfferParty(name="Harold Jensen")],
    property=OfferProperty(
        address="218 Orchard Street", city="Minneapolis", state_code="MN", year_built=1994
    ),
    price_cents=500_000_00,
    compensation_basis_points=250,
    earnest_cents=5_000_00,
    earnest_holder="Mill City Title",
    earnest_day_count=3,
    financing=FinancingType.CONVENTIONAL,
    down_payment_basis_points=2000,
    loan_term_years=30,
    contingencies=create_default_contingencies(OfferDefaults()),
    close_date=date(2027, 2, 26),
    expires_at=datetime(2027, 1, 13, 0, tzinfo=UTC),
)


def build_terms(*, property_values=None, contingency_values=None, **values):
    """Return `VALID_TERMS` with the given values replaced."""
    return replace(
        VALID_TERMS,
        property=replace(VALID_TERMS.property, **(property_values or {})),
        contingencies=replace(VALID_TERMS.contingencies, **(contingency_values or {})),
        **values,
    )


class OfferFactory(ModelFactory):
    class Meta:
        model = Offer

    owner = factory.SubFactory(UserFactory)
    brokerage_id = factory.SelfAttribute("owner.brokerage_id")
    timezone = "America/Chicago"
    mls_check_status = MlsCheckStatus.NO_MLS_NUMBER
    terms = VALID_TERMS


class OfferVersionFactory(ModelFactory):
    class Meta:
        model = OfferVersion

    class Params:
        offer = factory.SubFactory(OfferFactory)

    offer_id = factory.SelfAttribute("offer.id")
    brokerage_id = factory.SelfAttribute("offer.brokerage_id")
    created_by_id = factory.SelfAttribute("offer.owner_id")
    number = 1
    author_side = OfferSide.BUYER
    packet_status = PacketStatus.READY
    terms = VALID_TERMS
    file = factory.SubFactory(StoredFileFactory, brokerage_id=factory.SelfAttribute("..brokerage_id"))


class OfferDocumentFactory(ModelFactory):
    class Meta:
        model = OfferDocument

    class Params:
        offer = factory.SubFactory(OfferFactory)

    offer_id = factory.SelfAttribute("offer.id")
    brokerage_id = factory.SelfAttribute("offer.brokerage_id")
    key = factory.Sequence(lambda index: f"agent:{index}")
    source = OfferDocumentSource.AGENT
    sort_order = 0
    title = "Pre-approval letter"
    reason = "Added by you"
    uploaded_file = factory.SubFactory(
        StoredFileFactory, brokerage_id=factory.SelfAttribute("..brokerage_id")
    )
