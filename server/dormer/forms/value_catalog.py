"""The named values that a field map can print. Offers and buyer agreements supply them as strings."""

from dataclasses import dataclass, field

from dormer.forms.applicability import FormPurpose
from dormer.forms.questions import YES_NO_OPTIONS


@dataclass(frozen=True)
class ValueDefinition:
    name: str
    label: str
    # Printed in a preview.
    sample: str
    # Labels by option value, for a value that checkboxes can show.
    options: dict[str, str] = field(default_factory=dict)


CONTINGENCY_OPTIONS = {"included": "Included", "waived": "Waived"}
FINANCING_OPTIONS = {
    "cash": "Cash",
    "conventional": "Conventional",
    "fha": "FHA",
    "va": "VA",
    "usda": "USDA",
    "seller_financing": "Seller financing",
    "assumption": "Loan assumption",
}
PROPERTY_TYPE_OPTIONS = {
    "single_family": "Single-family home",
    "townhouse": "Townhouse",
    "condominium": "Condominium",
    "multi_family": "Multi-family",
    "land": "Land",
    "other": "Other",
}
VESTING_OPTIONS = {
    "sole_owner": "Sole owner",
    "joint_tenants": "Joint tenants",
    "tenants_in_common": "Tenants in common",
}
PAYER_OPTIONS = {"seller": "Seller", "listing_broker": "Listing broker", "buyer": "Buyer"}
POSSESSION_OPTIONS = {
    "at_closing": "At closing",
    "before_closing": "Before closing",
    "after_closing": "After closing",
}


def _define_party(name: str, label: str, sample_name: str, sample_suffix: str) -> list[ValueDefinition]:
    return [
        ValueDefinition(f"{name}_name", f"{label}’s name", sample_name),
        ValueDefinition(f"{name}_address", f"{label}’s address", f"{sample_suffix} Elm Row, Sampleton"),
        ValueDefinition(f"{name}_phone", f"{label}’s phone", f"(612) 555-01{sample_suffix}"),
        ValueDefinition(f"{name}_email", f"{label}’s email", f"{name.replace('_', '')}@example.com"),
    ]


def _define_contingency(name: str, label: str, sample_day_count: int) -> list[ValueDefinition]:
    return [
        ValueDefinition(f"{name}_days", f"{label}: days after acceptance", str(sample_day_count)),
        ValueDefinition(f"{name}_choice", label, "included", CONTINGENCY_OPTIONS),
    ]


BUYER_VALUES = [
    ValueDefinition("buyer_names", "All buyers’ names", "Linh Nguyễn and Sean O’Connor"),
    ValueDefinition("buyer_phones", "All buyers’ phones", "(612) 555-0111, (612) 555-0112"),
    ValueDefinition("buyer_emails", "All buyers’ emails", "buyer1@example.com, buyer2@example.com"),
    *_define_party("buyer_1", "First buyer", "Linh Nguyễn", "11"),
    *_define_party("buyer_2", "Second buyer", "Sean O’Connor", "12"),
]
BROKERAGE_VALUES = [
    ValueDefinition("agent_name", "Agent’s name", "Avery Sample"),
    ValueDefinition("agent_license", "Agent’s license number", "40111222"),
    ValueDefinition("agent_phone", "Agent’s phone", "(612) 555-0131"),
    ValueDefinition("agent_email", "Agent’s email", "agent@example.com"),
    ValueDefinition("brokerage_name", "Brokerage’s name", "Sample Realty"),
    ValueDefinition("brokerage_license", "Brokerage’s license number", "20333444"),
    ValueDefinition("office_address", "Office address", "100 Main Street, Sampleton"),
    ValueDefinition("office_phone", "Office phone", "(612) 555-0132"),
    ValueDefinition("supervising_broker_name", "Supervising broker’s name", "Blake Sample"),
    ValueDefinition("supervising_broker_license", "Supervising broker’s license number", "30555666"),
]
COMMON_VALUES = [
    ValueDefinition("agreement_date", "Date written", "January 11, 2027"),
    ValueDefinition("state_code", "State", "MN"),
    ValueDefinition("compensation_percent", "Buyer-broker compensation, as a percent", "2.5"),
    ValueDefinition("compensation_amount", "Buyer-broker compensation, in dollars", "12,312.50"),
    ValueDefinition("additional_terms", "Additional terms", "Seller leaves the paint cans in the garage."),
]

OFFER_VALUE_GROUPS = {
    "Buyers": [
        *BUYER_VALUES,
        ValueDefinition("title_vesting", "How title is taken", "joint_tenants", VESTING_OPTIONS),
    ],
    "Sellers": [
        ValueDefinition("seller_names", "All sellers’ names", "Maria Alvarez and Tom Alvarez"),
        ValueDefinition("seller_phones", "All sellers’ phones", "(612) 555-0121, (612) 555-0122"),
        ValueDefinition("seller_emails", "All sellers’ emails", "seller1@example.com, seller2@example.com"),
        *_define_party("seller_1", "First seller", "Maria Alvarez", "21"),
        *_define_party("seller_2", "Second seller", "Tom Alvarez", "22"),
    ],
    "Property": [
        ValueDefinition("full_address", "Full address", "218 Orchard Street, Sampleton, MN 55408"),
        ValueDefinition("street_address", "Street address", "218 Orchard Street"),
        ValueDefinition("city", "City", "Sampleton"),
        ValueDefinition("postal_code", "ZIP code", "55408"),
        ValueDefinition("county", "County", "Lakeland"),
        ValueDefinition("parcel_number", "Parcel number", "04-028-24-31-0117"),
        ValueDefinition("legal_description", "Legal description", "Lot 12, Block 4, Orchard Hills"),
        ValueDefinition("legal_lot", "Lot", "12"),
        ValueDefinition("legal_block", "Block", "4"),
        ValueDefinition("legal_subdivision", "Subdivision", "Orchard Hills"),
        ValueDefinition("property_type", "Property type", "single_family", PROPERTY_TYPE_OPTIONS),
        ValueDefinition("year_built", "Year built", "1962"),
        ValueDefinition("is_lead_paint_regulated", "Lead paint rules apply", "yes", YES_NO_OPTIONS),
        ValueDefinition("has_hoa", "Has an owners association", "yes", YES_NO_OPTIONS),
        ValueDefinition("has_well", "Has a well", "no", YES_NO_OPTIONS),
        ValueDefinition("has_septic", "Has a septic system", "no", YES_NO_OPTIONS),
        ValueDefinition("inclusions", "Included items", "Refrigerator, washer and dryer"),
        ValueDefinition("exclusions", "Excluded items", "Dining room chandelier"),
    ],
    "Price and earnest money": [
        ValueDefinition("price", "Price", "492,500.00"),
        ValueDefinition("seller_concession", "Seller’s contribution to closing costs", "4,000.00"),
        ValueDefinition("compensation_payer", "Who pays the buyer’s broker", "seller", PAYER_OPTIONS),
        ValueDefinition(
            "is_buyer_paying_compensation", "Buyer pays part of the compensation", "no", YES_NO_OPTIONS
        ),
        ValueDefinition("buyer_compensation_percent", "Buyer’s part of the compensation, as a percent", ""),
        ValueDefinition("buyer_compensation_amount", "Buyer’s part of the compensation, in dollars", ""),
        ValueDefinition("escalation_increment", "Escalation increment", "2,000.00"),
        ValueDefinition("escalation_cap", "Escalation cap", "505,000.00"),
        ValueDefinition("earnest_money", "Earnest money", "5,000.00"),
        ValueDefinition("earnest_holder", "Who holds the earnest money", "Sample Title Company"),
        ValueDefinition("earnest_days", "Earnest money: days after acceptance", "3"),
        ValueDefinition("option_fee", "Option fee", "200.00"),
        ValueDefinition("option_days", "Option period in days", "10"),
    ],
    "Financing": [
        ValueDefinition("financing_type", "Financing", "conventional", FINANCING_OPTIONS),
        ValueDefinition("loan_amount", "Loan amount", "394,000.00"),
        ValueDefinition("down_payment", "Down payment, with the earnest money", "98,500.00"),
        ValueDefinition("cash_at_closing", "Cash at closing, after the earnest money", "93,500.00"),
        ValueDefinition("loan_term_years", "Loan term in years", "30"),
        ValueDefinition("rate_cap_percent", "Highest interest rate", "7.25"),
    ],
    "Contingencies": [
        *_define_contingency("inspection", "Inspection", 9),
        *_define_contingency("lead_paint", "Lead paint assessment", 10),
        *_define_contingency("appraisal", "Appraisal", 17),
        *_define_contingency("financing", "Financing contingency", 25),
        *_define_contingency("title", "Title review", 20),
        *_define_contingency("hoa_review", "HOA review", 12),
        *_define_contingency("insurance", "Insurance", 8),
        *_define_contingency("sale_of_home", "Sale of the buyer’s home", 30),
        ValueDefinition("home_to_sell_address", "Address of the buyer’s home", "11 Elm Row, Sampleton"),
    ],
    "Dates": [
        ValueDefinition("closing_date", "Closing date", "February 26, 2027"),
        ValueDefinition("closing_month_day", "Closing month and day", "February 26"),
        ValueDefinition("closing_year_suffix", "Last two digits of the closing year", "27"),
        ValueDefinition("possession_date", "Possession date", "February 26, 2027"),
        ValueDefinition("possession_timing", "Possession", "at_closing", POSSESSION_OPTIONS),
        ValueDefinition("expiry_date", "Date the offer expires", "January 12, 2027"),
        ValueDefinition("expiry_time", "Time the offer expires", "6:00 PM CST"),
    ],
    "Your brokerage": BROKERAGE_VALUES,
    "Listing side": [
        ValueDefinition("listing_agent_name", "Listing agent’s name", "Casey Example"),
        ValueDefinition("listing_agent_license", "Listing agent’s license number", "40777888"),
        ValueDefinition("listing_agent_phone", "Listing agent’s phone", "(612) 555-0141"),
        ValueDefinition("listing_agent_email", "Listing agent’s email", "listing@example.com"),
        ValueDefinition("listing_brokerage_name", "Listing brokerage’s name", "Example Homes"),
        ValueDefinition("listing_brokerage_license", "Listing brokerage’s license number", "20999000"),
    ],
    "General": [
        *COMMON_VALUES,
        ValueDefinition("other_addenda", "Names of the brokerage’s own addenda", "Sample Addendum"),
    ],
}

BUYER_AGREEMENT_VALUE_GROUPS = {
    "Buyers": BUYER_VALUES,
    "Agreement": [
        ValueDefinition("start_date", "Start date", "January 12, 2027"),
        ValueDefinition("end_date", "End date", "July 11, 2027"),
        ValueDefinition("search_description", "What the buyer is looking for", "A house in Sampleton"),
        ValueDefinition("protection_days", "Protection period in days", "60"),
        ValueDefinition("is_exclusive", "Exclusive agreement", "yes", YES_NO_OPTIONS),
        *COMMON_VALUES,
    ],
    "Your brokerage": BROKERAGE_VALUES,
}


def get_value_groups(purpose: FormPurpose) -> dict[str, list[ValueDefinition]]:
    return BUYER_AGREEMENT_VALUE_GROUPS if purpose == FormPurpose.BUYER_AGREEMENT else OFFER_VALUE_GROUPS


def get_value_definitions(purpose: FormPurpose) -> dict[str, ValueDefinition]:
    return {
        definition.name: definition for group in get_value_groups(purpose).values() for definition in group
    }
