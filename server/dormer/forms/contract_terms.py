"""The terms that some form must state whenever they are part of an offer or agreement."""

from dataclasses import dataclass

from dormer.forms.applicability import FormPurpose


@dataclass(frozen=True)
class ContractTerm:
    key: str
    # Completes "The form can't state ...".
    label: str
    # Printing any of these states the term. The first is the value to correct.
    value_names: tuple[str, ...]
    # The term is part of the deal when this holds. By default, when any of `value_names` is not empty.
    condition: str | None = None
    # False if a form's fixed wording can state the term.
    needs_field: bool = True


def _define_contingency(name: str, label: str) -> ContractTerm:
    return ContractTerm(name, label, (f"{name}_days",), needs_field=False)


COMPENSATION_VALUE_NAMES = ("compensation_percent", "compensation_amount")
BUYERS_TERM = ContractTerm("buyers", "the buyers’ names", ("buyer_names", "buyer_1_name"))
SECOND_BUYER_TERM = ContractTerm(
    "second_buyer", "the second buyer’s name", ("buyer_2_name", "buyer_names"), "buyer_2_name"
)
ADDITIONAL_TERMS = ContractTerm("additional_terms", "the additional terms", ("additional_terms",))

OFFER_TERMS = [
    BUYERS_TERM,
    SECOND_BUYER_TERM,
    ContractTerm("property", "the property’s address", ("street_address", "full_address")),
    ContractTerm("price", "the price", ("price",)),
    ContractTerm("earnest_money", "the earnest money", ("earnest_money",)),
    ContractTerm("closing", "the closing date", ("closing_date", "closing_month_day")),
    ContractTerm("earnest_holder", "who holds the earnest money", ("earnest_holder",), needs_field=False),
    ContractTerm("earnest_due", "when the earnest money is due", ("earnest_days",), needs_field=False),
    ContractTerm("option_fee", "the option fee", ("option_fee",)),
    ContractTerm("option_period", "the option period", ("option_days",)),
    ContractTerm("expiry", "when the offer expires", ("expiry_date",), needs_field=False),
    ContractTerm(
        "title_vesting",
        "how title is taken",
        ("title_vesting",),
        "title_vesting=joint_tenants|tenants_in_common",
    ),
    ContractTerm("inclusions", "the included items", ("inclusions",)),
    ContractTerm("exclusions", "the excluded items", ("exclusions",)),
    ContractTerm("seller_concession", "the seller’s contribution to closing costs", ("seller_concession",)),
    ContractTerm(
        "compensation",
        "the buyer-broker compensation",
        COMPENSATION_VALUE_NAMES,
        "compensation_payer=seller|listing_broker",
    ),
    ContractTerm("escalation", "the escalation clause", ("escalation_cap",)),
    ContractTerm(
        "loan_amount", "the loan amount or down payment", ("loan_amount", "down_payment"), "loan_amount"
    ),
    ContractTerm("loan", "the loan", ("financing_type",), "financing_type=conventional|fha|va|usda"),
    ContractTerm(
        "seller_financing", "seller financing", ("financing_type",), "financing_type=seller_financing"
    ),
    ContractTerm("assumption", "a loan assumption", ("financing_type",), "financing_type=assumption"),
    ContractTerm("loan_term", "the loan’s term", ("loan_term_years",), needs_field=False),
    ContractTerm("rate_cap", "the highest interest rate", ("rate_cap_percent",)),
    _define_contingency("inspection", "the inspection contingency"),
    _define_contingency("lead_paint", "the lead paint assessment"),
    ContractTerm(
        "lead_paint_waiver",
        "the waiver of the lead paint assessment",
        ("lead_paint_choice",),
        "lead_paint_choice=waived",
        needs_field=False,
    ),
    _define_contingency("appraisal", "the appraisal contingency"),
    _define_contingency("financing", "the financing contingency"),
    _define_contingency("title", "the title review"),
    _define_contingency("hoa_review", "the HOA review"),
    _define_contingency("insurance", "the insurance contingency"),
    _define_contingency("sale_of_home", "the sale of the buyer’s home"),
    ContractTerm(
        "possession",
        "possession on another day than closing",
        ("possession_date",),
        "possession_timing=before_closing|after_closing",
    ),
    ADDITIONAL_TERMS,
]

BUYER_AGREEMENT_TERMS = [
    BUYERS_TERM,
    SECOND_BUYER_TERM,
    ContractTerm("compensation", "the compensation", COMPENSATION_VALUE_NAMES),
    ContractTerm("end_date", "the end date", ("end_date",)),
    ContractTerm("start_date", "the start date", ("start_date",), needs_field=False),
    ContractTerm("search", "what the buyer is looking for", ("search_description",)),
    ContractTerm("protection_period", "the protection period", ("protection_days",)),
    ContractTerm("non_exclusive", "a non-exclusive agreement", ("is_exclusive",), "is_exclusive=no", False),
    ContractTerm("exclusive", "an exclusive agreement", ("is_exclusive",), "is_exclusive=yes", False),
    ADDITIONAL_TERMS,
]


def get_contract_terms(purpose: FormPurpose) -> list[ContractTerm]:
    return BUYER_AGREEMENT_TERMS if purpose == FormPurpose.BUYER_AGREEMENT else OFFER_TERMS
