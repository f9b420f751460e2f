"""Derives what the writer shows from a draft: figures, dates, documents and compliance findings."""

from dataclasses import replace
from datetime import date

from dormer.buyer_agreements.models import BuyerAgreement
from dormer.core.clock import get_now, get_today
from dormer.core.database import db
from dormer.deadlines.business_days import is_weekend_or_holiday
from dormer.deadlines.calculator import calculate_due_date, describe_non_business_day
from dormer.deadlines.models import DeadlineType
from dormer.forms.form_sets import FormSet
from dormer.forms.schemas import describe_form_set
from dormer.forms.timelines import find_counting_override
from dormer.listings.models import Listing
from dormer.offers import draft_schemas as schemas
from dormer.offers.agreement import find_summary_reason
from dormer.offers.amounts import calculate_amounts
from dormer.offers.buyers import find_buyer_agreement, get_agreed_compensation
from dormer.offers.clauses import list_clauses
from dormer.offers.compliance.checks import ComplianceResult, run_checks
from dormer.offers.compliance.date_rules import is_waivable
from dormer.offers.compliance.findings import ComplianceContext, DocumentProblem
from dormer.offers.defaults import (
    OfferDefaults,
    calculate_default_earnest_cents,
    get_default_down_payment_basis_points,
    get_office_defaults,
)
from dormer.offers.descriptions import (
    CONTINGENCY_LABELS,
    FINANCING_LABELS,
    describe_financing,
    get_contingency_field,
)
from dormer.offers.documents import lacks_file, list_documents
from dormer.offers.listing_prefill import get_listing_state
from dormer.offers.models import Offer
from dormer.offers.periods import (
    get_acceptance_day_counts,
    get_office_id,
    get_state_code,
    resolve_counting_rules,
)
from dormer.offers.state_forms import load_offer_forms
from dormer.offers.terms import FinancingType, OfferTerms, list_applicable_contingencies
from dormer.offers.texas_periods import get_fixed_periods
from dormer.offers.version_history import get_next_version_number


def build_context(offer: Offer, terms: OfferTerms, agreement: BuyerAgreement | None) -> ComplianceContext:
    """Return what the rules about terms need. It reads neither the listing nor the documents."""
    return ComplianceContext(
        terms=terms,
        now=get_now(),
        timezone=offer.timezone,
        agreed_compensation=get_agreed_compensation(agreement),
        closing_day_label=_find_non_business_day_label(terms.close_date, get_state_code(offer, terms)),
    )


def check_draft(offer: Offer, agreement: BuyerAgreement | None, form_set: FormSet) -> ComplianceResult:
    documents = [document for document in list_documents(offer) if not document.is_removed]
    context = replace(
        build_context(offer, offer.terms, agreement),
        listing=get_listing_state(offer),
        document_problems=[
            DocumentProblem(
                field=f"documents.{document.id}",
                title=document.title,
                is_unreadable=bool(document.mls_read_error),
            )
            for document in documents
            if lacks_file(document) and not document.is_pending_upload
        ],
        prefill_buyer_names=offer.prefill_buyer_names,
        buyer_document_titles=[document.title for document in documents if document.is_buyer_document],
        form_set=form_set,
    )
    return run_checks(context)


def review_draft(offer: Offer) -> schemas.OfferDraft:
    db.session.flush()
    terms = offer.terms
    state_code = get_state_code(offer, terms)
    defaults = get_office_defaults(get_office_id(offer))
    agreement = find_buyer_agreement(offer, terms)
    form_set = load_offer_forms(offer, terms, agreement)
    compliance = check_draft(offer, agreement, form_set)
    period_ends, fixed_periods = _calculate_period_ends(offer, terms, form_set), get_fixed_periods(terms)
    return schemas.OfferDraft(
        id=offer.id,
        status=offer.status,
        transaction_id=offer.transaction_id,
        draft_revision=offer.draft_revision,
        next_version_number=get_next_version_number(offer),
        timezone=offer.timezone,
        terms=terms,
        mls_number=offer.mls_number,
        mls_check_status=offer.mls_check_status,
        listing=_describe_listing(offer.listing) if offer.listing else None,
        buyer_agreement=_describe_agreement(agreement) if agreement else None,
        defaults=defaults,
        amounts=calculate_amounts(terms),
        suggested_earnest_cents=terms.price_cents
        and calculate_default_earnest_cents(defaults, terms.price_cents),
        earnest_period_end=period_ends.get(DeadlineType.EARNEST_MONEY),
        option_period_end=period_ends.get(DeadlineType.OPTION),
        has_option_period=state_code == "TX",
        allows_escalation=state_code != "TX",
        financing_options=_list_financing_options(defaults),
        financing_label=describe_financing(terms),
        contingencies=[
            schemas.ApplicableContingency(
                kind=kind,
                field=get_contingency_field(kind),
                label=CONTINGENCY_LABELS[kind],
                is_waivable=is_waivable(terms, kind),
                fixed_period_text=fixed_periods[kind].text if kind in fixed_periods else None,
                period_end=period_ends.get(DeadlineType(kind.value)),
            )
            for kind in list_applicable_contingencies(terms)
        ],
        closing_day_label=_find_non_business_day_label(terms.close_date, state_code),
        documents=_list_document_rows(offer, terms),
        findings=compliance.findings,
        passed_check_labels=compliance.passed_check_labels,
        summary_reason=find_summary_reason(offer, terms, form_set),
        form_questionnaire=describe_form_set(form_set),
        updated_at=offer.updated_at,
    )


def _describe_listing(listing: Listing) -> schemas.OfferListing:
    return schemas.OfferListing(
        id=listing.id,
        status=listing.status,
        list_price_cents=listing.list_price_cents,
        days_on_market=listing.days_on_market,
        has_photo=listing.has_photo,
    )


def _describe_agreement(agreement: BuyerAgreement) -> schemas.MatchedBuyerAgreement:
    return schemas.MatchedBuyerAgreement(
        id=agreement.id,
        is_signed=agreement.signed_at is not None,
        compensation_basis_points=agreement.compensation_basis_points,
        compensation_cents=agreement.compensation_cents,
    )


def _find_non_business_day_label(day: date | None, state_code: str) -> str | None:
    return (
        describe_non_business_day(day, state_code) if day and is_weekend_or_holiday(day, state_code) else None
    )


def _calculate_period_ends(
    offer: Offer, terms: OfferTerms, form_set: FormSet
) -> dict[DeadlineType, schemas.PeriodEnd]:
    state_code = get_state_code(offer, terms)
    rules = resolve_counting_rules(offer, terms, find_counting_override(form_set.resolved_answers))
    period_ends = {}
    for deadline_type, day_count in get_acceptance_day_counts(terms).items():
        due_date = calculate_due_date(
            get_today(offer.timezone),
            day_count,
            rules[deadline_type],
            deadline_type=deadline_type,
            state_code=state_code,
            timezone=offer.timezone,
            anchor_name="acceptance",
        )
        period_ends[deadline_type] = schemas.PeriodEnd(
            due_on=due_date.due_on,
            explanation=due_date.explanation,
            non_business_day_label=_find_non_business_day_label(due_date.due_on, state_code),
        )
    return period_ends


def _list_financing_options(defaults: OfferDefaults) -> list[schemas.FinancingOption]:
    return [
        schemas.FinancingOption(
            financing=financing,
            label=FINANCING_LABELS[financing],
            down_payment_basis_points=get_default_down_payment_basis_points(defaults, financing),
        )
        for financing in FinancingType
    ]


def _list_document_rows(offer: Offer, terms: OfferTerms) -> list[schemas.OfferDocumentRow]:
    clause_texts = {clause.key: clause.text for clause in list_clauses(terms)}
    return [
        schemas.OfferDocumentRow(
            id=document.id,
            source=document.source,
            title=document.title,
            reason=document.reason,
            is_required=document.is_required,
            is_removed=document.is_removed,
            is_pending_upload=document.is_pending_upload,
            lacks_file=lacks_file(document),
            read_error=None if document.file else document.mls_read_error,
            file_id=document.file.id if document.file else None,
            mime_type=document.file.mime_type if document.file else None,
            page_count=document.file.page_count if document.file else None,
            clause_text=clause_texts.get(document.key),
        )
        for document in list_documents(offer)
    ]
