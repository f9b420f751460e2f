"""Reports what the applicable forms still need, or cannot state, at the field that corrects it."""

from collections.abc import Iterator

from dormer.forms.form_sets import FormSet
from dormer.offers.compliance.findings import Finding, OfferStep, create_error, create_warning
from dormer.offers.descriptions import get_contingency_field
from dormer.offers.terms import ContingencyKind

FORMS_CHECK_LABEL = "Contract forms"
# The forms and their questions are on the documents step.
FORMS_LOCATION = (OfferStep.DOCUMENTS, "formAnswers")

FIELDS_BY_STEP = {
    OfferStep.BUYERS: {
        "buyer_names": "buyers.0.name",
        "buyer_1_name": "buyers.0.name",
        "buyer_2_name": "buyers.1.name",
        "title_vesting": "titleVesting",
    },
    OfferStep.PROPERTY: {
        "seller_names": "sellers.0.name",
        "street_address": "property.address",
        "full_address": "property.address",
        "county": "property.county",
        "legal_description": "property.legalDescription",
        "property_type": "property.kind",
        "has_hoa": "property.hasHoa",
        "inclusions": "property.inclusions",
        "exclusions": "property.exclusions",
    },
    OfferStep.PRICE: {
        "price": "priceCents",
        "seller_concession": "sellerConcessionCents",
        "compensation_percent": "compensationBasisPoints",
        "compensation_payer": "compensationPayer",
        "escalation_cap": "escalationCapCents",
    },
    OfferStep.EARNEST: {
        "earnest_money": "earnestCents",
        "earnest_holder": "earnestHolder",
        "earnest_days": "earnestDayCount",
        "option_fee": "optionFeeCents",
        "option_days": "optionDayCount",
    },
    OfferStep.FINANCING: {
        "financing_type": "financing",
        "loan_term_years": "loanTermYears",
        "rate_cap_percent": "rateCapBasisPoints",
    },
    OfferStep.CONTINGENCIES: {
        f"{kind}_{suffix}": get_contingency_field(kind)
        for kind in ContingencyKind
        for suffix in ("days", "choice")
    },
    OfferStep.DATES: {
        "closing_date": "closeDate",
        "possession_date": "possessionOn",
        "expiry_date": "expiresAt",
        "additional_terms": "additionalTerms",
    },
}
LOCATIONS_BY_VALUE_NAME = {
    value_name: (step, field)
    for step, fields in FIELDS_BY_STEP.items()
    for value_name, field in fields.items()
}


def check_forms(form_set: FormSet) -> Iterator[Finding]:
    for problem in form_set.evaluation.problems:
        if problem.subject in form_set.resolved_answers:
            step, field = OfferStep.DOCUMENTS, f"formAnswers.{problem.subject}"
        else:
            step, field = LOCATIONS_BY_VALUE_NAME.get(problem.subject, FORMS_LOCATION)
        if problem.is_blocking:
            yield create_error(problem.code, step, field, problem.message)
        else:
            # Warnings are acknowledged by code, so each has its own.
            yield create_warning(f"{problem.code}_{problem.subject}", step, field, problem.message)
