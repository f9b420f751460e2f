"""When a form applies."""

from dataclasses import dataclass, field
from enum import StrEnum

from marshmallow.validate import Range

from dormer.core.fields import StateCode
from dormer.forms.expressions import NamedValues


class FormPurpose(StrEnum):
    PURCHASE_CONTRACT = "purchase_contract"
    # Added to the purchase contract, or to the built-in agreement.
    ADDENDUM = "addendum"
    BUYER_AGREEMENT = "buyer_agreement"


class FormPropertyType(StrEnum):
    SINGLE_FAMILY = "single_family"
    TOWNHOUSE = "townhouse"
    CONDOMINIUM = "condominium"
    MULTI_FAMILY = "multi_family"
    LAND = "land"
    OTHER = "other"


class FormFinancingType(StrEnum):
    CASH = "cash"
    CONVENTIONAL = "conventional"
    FHA = "fha"
    VA = "va"
    USDA = "usda"
    SELLER_FINANCING = "seller_financing"
    ASSUMPTION = "assumption"


@dataclass(frozen=True, kw_only=True)
class FormApplicability:
    """An empty list or `None` matches everything."""

    state_codes: list[StateCode] = field(default_factory=list)
    property_types: list[FormPropertyType] = field(default_factory=list)
    financing_types: list[FormFinancingType] = field(default_factory=list)
    has_hoa: bool | None = None
    # An unknown year matches, as it does for the lead disclosure.
    built_before_year: int | None = field(
        default=None, metadata={"validate": Range(1800, 2200, error="Enter a four-digit year.")}
    )


def is_applicable(applicability: FormApplicability, values: NamedValues) -> bool:
    """An unknown property type matches, so that `evaluation` can ask for it instead of skipping the form."""
    year_built, year_limit = values.get("year_built"), applicability.built_before_year
    property_type = values.get("property_type")
    return all(
        [
            not applicability.state_codes or values.get("state_code") in applicability.state_codes,
            not (applicability.property_types and property_type)
            or property_type in applicability.property_types,
            not applicability.financing_types
            or values.get("financing_type") in applicability.financing_types,
            applicability.has_hoa in (None, values.get("has_hoa") == "yes"),
            year_limit is None or not year_built or int(year_built) < year_limit,
        ]
    )


def is_overlapping(first: FormApplicability, second: FormApplicability) -> bool:
    """Return whether some purchase matches both. Two year limits always overlap."""
    option_pairs: list[tuple[set[str], set[str]]] = [
        (set(first.state_codes), set(second.state_codes)),
        (set(first.property_types), set(second.property_types)),
        (set(first.financing_types), set(second.financing_types)),
    ]
    has_shared_options = all(not left or not right or left & right for left, right in option_pairs)
    return has_shared_options and {first.has_hoa, second.has_hoa} != {True, False}
