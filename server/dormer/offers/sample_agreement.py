"""The built-in agreement filled with invented values, for an admin to read before approving it."""

from dataclasses import replace
from datetime import UTC, date, datetime
from functools import cache

from dormer.deadlines.counting_rules import CountingRule
from dormer.files.pdf_rendering import convert_html_to_pdf
from dormer.files.pdfs import merge_pdfs
from dormer.offers.agreement import render_agreement_html
from dormer.offers.defaults import OfferDefaults, create_default_contingencies
from dormer.offers.periods import get_acceptance_day_counts
from dormer.offers.terms import (
    Contingencies,
    Contingency,
    ContingencyChoice,
    ContingencyKind,
    FinancingType,
    OfferParty,
    OfferProperty,
    OfferTerms,
)

TERMS_WITH_EVERY_CLAUSE = OfferTerms(
    buyers=[OfferParty(name="Sample Buyer")],
    sellers=[OfferParty(name="Sample Seller")],
    property=OfferProperty(
        address="1 Sample Street (every clause)",
        city="Sample City",
        year_built=1950,
        has_hoa=True,
        has_well=True,
        has_septic=True,
    ),
    price_cents=400_000_00,
    seller_concession_cents=5_000_00,
    compensation_cents=8_000_00,
    escalation_increment_cents=2_000_00,
    escalation_cap_cents=420_000_00,
    earnest_cents=4_000_00,
    earnest_holder="the listing broker",
    earnest_day_count=3,
    financing=FinancingType.FHA,
    down_payment_basis_points=350,
    loan_term_years=30,
    contingencies=create_default_contingencies(OfferDefaults()),
    has_home_to_sell=True,
    home_to_sell_address="2 Sample Street",
    close_date=date(2030, 3, 1),
    possession_on=date(2030, 3, 4),
    expires_at=datetime(2030, 1, 22, 18, tzinfo=UTC),
    additional_terms="The agent’s own text appears here.",
)
TERMS_WITH_EVERY_WAIVER = replace(
    TERMS_WITH_EVERY_CLAUSE,
    property=replace(TERMS_WITH_EVERY_CLAUSE.property, address="1 Sample Street (every waiver)"),
    financing=FinancingType.CONVENTIONAL,
    contingencies=Contingencies(
        **{kind.value: Contingency(choice=ContingencyChoice.WAIVED) for kind in ContingencyKind}
    ),
)


@cache
def render_sample_agreement() -> bytes:
    """Return two copies in one PDF, so that the admin sees each contingency both kept and waived."""
    contents = []
    for terms in (TERMS_WITH_EVERY_CLAUSE, TERMS_WITH_EVERY_WAIVER):
        counting_rules = dict.fromkeys(get_acceptance_day_counts(terms), CountingRule())
        contents.append(convert_html_to_pdf(render_agreement_html(terms, "UTC", 1, counting_rules)).content)
    return merge_pdfs(contents)
