"""An office's usual terms, which every new offer starts from."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo

from marshmallow import validate
from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from dormer.brokerages.models import Office
from dormer.core.database import db
from dormer.core.fields import Cents, Name
from dormer.deadlines.business_days import is_weekend_or_holiday
from dormer.offers.amounts import apply_basis_points
from dormer.offers.models import OfficeOfferDefaults
from dormer.offers.terms import (
    BasisPoints,
    BoundedIntegerField,
    Contingencies,
    Contingency,
    ContingencyChoice,
    ContingencyKind,
    FinancingType,
)

EARNEST_ROUNDING_CENTS = 500_00
DEFAULT_LOAN_TERM_YEARS = 30
PROGRAM_DOWN_PAYMENT_BASIS_POINTS = {FinancingType.FHA: 350, FinancingType.VA: 0, FinancingType.OTHER: 0}


class PeriodField(BoundedIntegerField):
    value_range = validate.Range(1, 365, error="Enter between 1 and 365 days.")


class HourField(BoundedIntegerField):
    value_range = validate.Range(0, 23, error="Choose an hour of the day.")


Period = Annotated[int, PeriodField]


@dataclass(frozen=True, kw_only=True)
class OfferDefaults:
    earnest_basis_points: BasisPoints = 100
    earnest_day_count: Period = 3
    earnest_holder: Name = "the listing broker"
    # Texas only.
    option_fee_cents: Cents = 200_00
    option_day_count: Period = 7
    # For a conventional loan.
    down_payment_basis_points: BasisPoints = 2000
    # Dormer suggests no rate: compensation is negotiated.
    compensation_basis_points: BasisPoints | None = None
    inspection_day_count: Period = 10
    # 40 CFR 745.110.
    lead_paint_day_count: Period = 10
    appraisal_day_count: Period = 17
    financing_day_count: Period = 25
    title_day_count: Period = 20
    hoa_review_day_count: Period = 10
    insurance_day_count: Period = 10
    sale_of_home_day_count: Period = 30
    # Closing and expiry count from the day that the offer is written.
    closing_day_count: Period = 35
    expiry_day_count: Period = 1
    expiry_hour: Annotated[int, HourField] = 18


_DEFAULTS_ADAPTER = TypeAdapter(OfferDefaults)


def get_office_defaults(office_id: UUID) -> OfferDefaults:
    defaults_json = db.session.scalar(
        select(OfficeOfferDefaults.defaults_json).filter_by(office_id=office_id)
    )
    return _DEFAULTS_ADAPTER.validate_python(defaults_json or {})


def save_office_defaults(office: Office, defaults: OfferDefaults) -> None:
    values = {"defaults_json": _DEFAULTS_ADAPTER.dump_python(defaults, mode="json")}
    db.session.execute(
        insert(OfficeOfferDefaults)
        .values(brokerage_id=office.brokerage_id, office_id=office.id, **values)
        .on_conflict_do_update(index_elements=["office_id"], set_=values)
    )


def create_default_contingencies(defaults: OfferDefaults) -> Contingencies:
    return Contingencies(
        **{
            kind.value: Contingency(
                choice=ContingencyChoice.INCLUDED, day_count=getattr(defaults, f"{kind}_day_count")
            )
            for kind in ContingencyKind
        }
    )


def get_default_down_payment_basis_points(defaults: OfferDefaults, financing: FinancingType) -> int:
    return PROGRAM_DOWN_PAYMENT_BASIS_POINTS.get(financing, defaults.down_payment_basis_points)


def calculate_default_earnest_cents(defaults: OfferDefaults, price_cents: int) -> int:
    """Round to the nearest $500, unless that would give nothing or more than the price."""
    exact_cents = apply_basis_points(price_cents, defaults.earnest_basis_points)
    rounded_cents = (
        (exact_cents + EARNEST_ROUNDING_CENTS // 2) // EARNEST_ROUNDING_CENTS * EARNEST_ROUNDING_CENTS
    )
    return rounded_cents if 0 < rounded_cents <= price_cents else exact_cents


def calculate_close_date(today: date, day_count: int, state_code: str) -> date:
    """Return the first business day that is at least `day_count` days after `today`."""
    close_date = today + timedelta(days=day_count)
    while is_weekend_or_holiday(close_date, state_code):
        close_date += timedelta(days=1)
    return close_date


def calculate_default_expiry(defaults: OfferDefaults, today: date, timezone: str) -> datetime:
    expiry_date = today + timedelta(days=defaults.expiry_day_count)
    return datetime.combine(expiry_date, time(defaults.expiry_hour), ZoneInfo(timezone))
