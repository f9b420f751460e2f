"""The usual periods of a purchase, offered as a starting point for the contract's own."""

from dormer.deadlines.models import DeadlineAnchor, DeadlineType
from dormer.deadlines.timeline_schemas import PeriodSuggestion, TimelinePeriod
from dormer.transactions.models import Transaction

LEAD_PAINT_BAN_YEAR = 1978

DEADLINE_TITLES = {
    DeadlineType.OFFER_EXPIRY: "Offer expires",
    DeadlineType.EARNEST_MONEY: "Earnest money",
    DeadlineType.ADDITIONAL_EARNEST_MONEY: "Additional earnest money",
    DeadlineType.OPTION_FEE: "Option fee",
    DeadlineType.OPTION: "Option period ends",
    DeadlineType.SELLER_DISCLOSURES: "Seller disclosures",
    DeadlineType.INSPECTION: "Inspection ends",
    DeadlineType.LEAD_PAINT: "Lead paint period ends",
    DeadlineType.APPRAISAL: "Appraisal",
    DeadlineType.FINANCING: "Loan commitment",
    DeadlineType.TITLE: "Title review ends",
    DeadlineType.HOA_REVIEW: "HOA review ends",
    DeadlineType.INSURANCE: "Insurance review ends",
    DeadlineType.SALE_OF_HOME: "Sale of buyer’s home",
    DeadlineType.CLOSING_DISCLOSURE: "Closing Disclosure",
    DeadlineType.WALKTHROUGH: "Final walkthrough",
    DeadlineType.CLOSING: "Closing",
    DeadlineType.POSSESSION: "Possession",
    DeadlineType.LISTING_TASK: "Listing task",
    DeadlineType.OTHER_CONTINGENCY: "Contingency ends",
    DeadlineType.OTHER: "Contract deadline",
}

CLOSING_DISCLOSURE_PERIOD = TimelinePeriod(
    deadline_type=DeadlineType.CLOSING_DISCLOSURE, day_count=-3, anchor=DeadlineAnchor.CLOSING
)
WALKTHROUGH_PERIOD = TimelinePeriod(
    deadline_type=DeadlineType.WALKTHROUGH, day_count=-1, anchor=DeadlineAnchor.CLOSING
)


def get_period_title(period: TimelinePeriod) -> str:
    return period.title or DEADLINE_TITLES[period.deadline_type]


def suggest_periods(transaction: Transaction) -> list[PeriodSuggestion]:
    is_texas = transaction.state_code == "TX"
    may_have_lead_paint = transaction.year_built is None or transaction.year_built < LEAD_PAINT_BAN_YEAR
    closing, document = DeadlineAnchor.CLOSING, DeadlineAnchor.DOCUMENT
    if is_texas:
        state_periods = [
            _suggest_period(DeadlineType.OPTION_FEE, 3),
            _suggest_period(DeadlineType.OPTION, 10),
            _suggest_period(DeadlineType.LEAD_PAINT, 14, is_usual=may_have_lead_paint),
            _suggest_period(DeadlineType.APPRAISAL, -3, closing),
        ]
    else:
        state_periods = [
            _suggest_period(DeadlineType.INSPECTION, 10),
            _suggest_period(DeadlineType.LEAD_PAINT, 10, is_usual=may_have_lead_paint),
            _suggest_period(DeadlineType.APPRAISAL, 17),
        ]
    return [
        _suggest_period(DeadlineType.EARNEST_MONEY, 3),
        *state_periods,
        _suggest_period(DeadlineType.FINANCING, 25),
        _suggest_period(
            DeadlineType.HOA_REVIEW,
            3 if is_texas else 10,
            document,
            document_name="HOA documents",
            is_usual=bool(transaction.has_hoa),
        ),
        _suggest_period(DeadlineType.CLOSING_DISCLOSURE, CLOSING_DISCLOSURE_PERIOD.day_count, closing),
        _suggest_period(DeadlineType.WALKTHROUGH, WALKTHROUGH_PERIOD.day_count, closing),
        _suggest_period(DeadlineType.TITLE, 5, document, document_name="title commitment", is_usual=False),
        _suggest_period(DeadlineType.SELLER_DISCLOSURES, 7, is_usual=False),
        _suggest_period(DeadlineType.ADDITIONAL_EARNEST_MONEY, 14, is_usual=False),
        _suggest_period(DeadlineType.INSURANCE, 14, is_usual=False),
        _suggest_period(DeadlineType.SALE_OF_HOME, 30, is_usual=False),
        _suggest_period(DeadlineType.POSSESSION, 1, closing, is_usual=False),
    ]


def _suggest_period(
    deadline_type: DeadlineType,
    day_count: int,
    anchor: DeadlineAnchor = DeadlineAnchor.ACCEPTANCE,
    *,
    document_name: str | None = None,
    is_usual: bool = True,
) -> PeriodSuggestion:
    return PeriodSuggestion(
        deadline_type=deadline_type,
        title=DEADLINE_TITLES[deadline_type],
        day_count=day_count,
        anchor=anchor,
        document_name=document_name,
        is_usual=is_usual,
    )
