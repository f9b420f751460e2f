"""The periods that the Texas forms fix, whatever number of days an offer holds."""

from dataclasses import dataclass

from dormer.deadlines.models import DeadlineAnchor, DeadlineType
from dormer.deadlines.timeline_schemas import TimelinePeriod
from dormer.offers.terms import ContingencyKind, OfferTerms, is_financed


@dataclass(frozen=True)
class FixedPeriod:
    text: str
    # None if another deadline covers it.
    period: TimelinePeriod | None = None


# TREC 56-0 ¶C.
LEAD_PAINT_PERIOD = FixedPeriod(
    "14 days after acceptance", TimelinePeriod(deadline_type=DeadlineType.LEAD_PAINT, day_count=14)
)
# TREC 36-11 ¶A.
HOA_REVIEW_PERIOD = FixedPeriod(
    "3 days after receiving the documents",
    TimelinePeriod(
        deadline_type=DeadlineType.HOA_REVIEW,
        day_count=3,
        anchor=DeadlineAnchor.DOCUMENT,
        document_name="HOA documents",
    ),
)
# TREC 40-11 ¶2B.
APPRAISAL_PERIOD = FixedPeriod(
    "Until 3 days before closing",
    TimelinePeriod(deadline_type=DeadlineType.APPRAISAL, day_count=-3, anchor=DeadlineAnchor.CLOSING),
)
# TREC 20-19 ¶5B. A deadline of its own would end at 11:59 PM, seven hours after the right to terminate.
WITHIN_OPTION_PERIOD = FixedPeriod("Within the option period")


def get_fixed_periods(terms: OfferTerms) -> dict[ContingencyKind, FixedPeriod]:
    if terms.property.state_code != "TX":
        return {}
    periods = {ContingencyKind.LEAD_PAINT: LEAD_PAINT_PERIOD, ContingencyKind.HOA_REVIEW: HOA_REVIEW_PERIOD}
    if is_financed(terms):
        periods[ContingencyKind.APPRAISAL] = APPRAISAL_PERIOD
    if terms.option_fee_cents and terms.option_day_count:
        periods[ContingencyKind.INSPECTION] = periods[ContingencyKind.INSURANCE] = WITHIN_OPTION_PERIOD
    return periods
