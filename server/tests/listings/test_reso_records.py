from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dormer.integrations.mls.reso_records import parse_listing

EDINA = {"City": "Edina"}


@pytest.mark.parametrize(
    ("record", "expected_address"),
    [
        (
            {"StreetNumber": 12, "StreetDirPrefix": "W", "StreetName": "1st", "StreetSuffix": "Pl"},
            "12 W 1st Pl",
        ),
        ({"StreetNumber": "12", "StreetName": "Elm", "UnitNumber": "Unit 12"}, "12 Elm #12"),
        (
            {"StreetNumber": "12", "StreetName": "Elm", "StreetDirSuffix": "N", "UnitNumber": "N"},
            "12 Elm N #N",
        ),
        ({"UnparsedAddress": "12 Elm St #4", "UnitNumber": "4"}, "12 Elm St #4"),
        ({"UnparsedAddress": "12 Elm St, Edina, MN 55436", **EDINA}, "12 Elm St"),
        ({"UnparsedAddress": "12 Elm St EDINA MN 55436-1234", **EDINA}, "12 Elm St"),
        ({"UnparsedAddress": "12 Elm St, Edina", **EDINA}, "12 Elm St"),
        ({"UnparsedAddress": "12 Edina Blvd", **EDINA}, "12 Edina Blvd"),
        ({"UnparsedAddress": "12 Elm St 55436", **EDINA}, "12 Elm St"),
        ({"UnparsedAddress": "12 County Road 10450", **EDINA}, "12 County Road 10450"),
        ({"UnparsedAddress": None, "UnitNumber": "4"}, None),
    ],
)
def test_street_line(record, expected_address):
    assert (
        parse_listing({"StateOrProvince": "MN", "PostalCode": "55436", **record}).details.address
        == expected_address
    )


@pytest.mark.parametrize(
    ("record", "name", "expected_value"),
    [
        ({"ListPrice": 114900.0}, "list_price_cents", 114_900_00),
        ({"ListPrice": "1999.99"}, "list_price_cents", 1_999_99),
        ({"ListPrice": "NaN"}, "list_price_cents", None),
        ({"BedroomsTotal": "3"}, "bedroom_count", 3),
        ({"YearBuilt": "0000"}, "year_built", None),
        ({"YearBuilt": 9999}, "year_built", None),
        ({"AssociationYN": None}, "has_hoa", None),
        ({"AssociationYN": False}, "has_hoa", False),
        ({"StandardStatus": "ActiveUnderContract"}, "status", "active_under_contract"),
        ({"StandardStatus": "Active Under Contract"}, "status", "active_under_contract"),
        ({"StandardStatus": "Incomplete"}, "status", "unknown"),
        (
            {"Disclosures": "Owner/Agent, SellerDisclosure"},
            "disclosures",
            ["Owner/Agent", "Seller Disclosure"],
        ),
        ({"Disclosures": ["Well, Septic"]}, "disclosures", ["Well, Septic"]),
        ({"Inclusions": ["Range", "Dryer"]}, "inclusions", "Range, Dryer"),
        ({"OwnerName@Core.Permissions": "None"}, "owner_name", None),
        ({"Sewer": "SepticTank"}, "has_septic", True),
        ({"Sewer": ["Public Sewer"]}, "has_septic", False),
        ({"WaterSource": ["See Remarks"]}, "has_well", None),
        ({"OnMarketDate": "2027-01-02T00:00:00Z"}, "on_market_on", date(2027, 1, 2)),
        ({"OnMarketDate": "TBD"}, "on_market_on", None),
        ({"ListAgentDirectPhone": "(612) 555-0171"}, "list_agent_phone", "+16125550171"),
        ({"ListAgentEmail": "call me"}, "list_agent_email", None),
    ],
)
def test_field_value(record, name, expected_value):
    assert getattr(parse_listing(record).details, name) == expected_value


def test_photo_is_the_first_in_the_order_of_the_mls():
    media = [
        {"Order": 10, "MediaURL": "second"},
        {"Order": "2", "MediaURL": "first", "MediaCategory": "Photo"},
    ]

    assert parse_listing({"Media": media}).photo.url == "first"


def test_documents_are_the_media_of_document_categories():
    media = [
        {"MediaCategory": "Document", "ShortDescription": "Survey"},
        {"MediaCategory": "FloorPlan"},
        {"MediaCategory": "Video"},
    ]

    assert [document.title for document in parse_listing({"Media": media}).documents] == [
        "Survey",
        "Floor Plan",
    ]


FIELD_NAMES = [
    "ListPrice",
    "YearBuilt",
    "Media",
    "Sewer",
    "City",
    "UnparsedAddress",
    "UnitNumber",
    "OnMarketDate",
]
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(),
    lambda children: st.lists(children, max_size=3) | st.dictionaries(st.text(), children, max_size=3),
    max_leaves=5,
)


@given(st.dictionaries(st.sampled_from(FIELD_NAMES), JSON_VALUES))
def test_malformed_fields_do_not_affect_the_others(record):
    assert parse_listing({**record, "ParcelNumber": "04-028"}).details.parcel_number == "04-028"
