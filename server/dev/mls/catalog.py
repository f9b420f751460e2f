"""The invented listings of the development MLS, as RESO `Property` records."""

import zlib
from dataclasses import dataclass, field
from datetime import timedelta

from dev.mls.attachments import FLOOR_PLAN, HOA_DOCUMENTS, LEAD_DISCLOSURE, SELLER_DISCLOSURE
from dormer.addresses.localities import find_locality
from dormer.core.clock import get_today

SLOW_MLS_NUMBER = "6412900"
UNREACHABLE_MLS_NUMBER = "6412999"
MEDIA_URL = "https://media.lakes-mls.example"

OWNER_NAMES = [
    "Harold Jensen and Ruth Jensen",
    "Anita Desai",
    "Owen Faber and Tessa Faber",
    "Joan Pruitt",
    "Tou Vang and Mai Vang",
    "Peter Aune",
]
# Name, email, phone, license and office.
LISTING_AGENTS = [
    ("Nora Whitfield", "nora@bluestem.example", "612-555-0171", "40611204", "Bluestem Realty"),
    ("Victor Almeida", "victor@millcity.example", "612-555-0184", "40588317", "Mill City Homes"),
    ("Hannah Strand", "hannah@tamarack.example", "651-555-0193", "40622950", "Tamarack Group"),
]


@dataclass(frozen=True)
class CatalogEntry:
    mls_number: str
    address: str
    city: str
    postal_code: str
    price_dollars: int
    year_built: int
    bedroom_count: int
    bathroom_count: int
    days_on_market: int
    status: str = "Active"
    attachment_titles: tuple[str, ...] = (SELLER_DISCLOSURE,)
    overrides: dict[str, object] = field(default_factory=dict)


OLDER_HOME = (SELLER_DISCLOSURE, LEAD_DISCLOSURE)
WITH_HOA = (SELLER_DISCLOSURE, HOA_DOCUMENTS)
TOWNHOUSE: dict[str, object] = {"AssociationYN": True, "PropertySubType": "Townhouse"}
CONDOMINIUM: dict[str, object] = {"AssociationYN": True, "PropertySubType": "Condominium"}
RURAL: dict[str, object] = {
    "WaterSource": ["Well"],
    "Sewer": ["Septic Tank"],
    "Disclosures": ["Well Disclosure", "Septic Disclosure"],
}

# fmt: off
ENTRIES = [
    CatalogEntry("6412087", "218 Orchard Street", "Minneapolis", "55408", 485_000, 1926, 3, 2, 9,
                 "Active", (*OLDER_HOME, FLOOR_PLAN)),
    CatalogEntry("6412140", "77 Cedar Ridge Circle", "Plymouth", "55446", 412_000, 2004, 3, 3, 4,
                 "Active", WITH_HOA, TOWNHOUSE),
    CatalogEntry("6412215", "3317 Harriet Lane", "Minneapolis", "55409", 539_900, 1998, 4, 3, 12),
    CatalogEntry("6412302", "1846 Ashland Row", "St. Paul", "55104", 374_500, 1914, 3, 2, 21,
                 "Active", OLDER_HOME),
    CatalogEntry("6412356", "9040 Heron Marsh Trail", "Stillwater", "55082", 648_000, 1989, 4, 3, 33,
                 "Active", (SELLER_DISCLOSURE,), RURAL),
    CatalogEntry("6412411", "410 O’Leary Street #304", "Minneapolis", "55401", 289_000, 2016, 2, 2, 2,
                 "Active", (*WITH_HOA, FLOOR_PLAN), CONDOMINIUM),
    CatalogEntry("6412468", "77 Harbor Lane", "Wayzata", "55391", 1_195_000, 2019, 5, 4, 6, "Active", ()),
    CatalogEntry("6411873", "4128 Linden Avenue", "Minneapolis", "55410", 489_000, 1926, 3, 2, 7,
                 "Pending", OLDER_HOME),
    CatalogEntry("6411902", "905 Alder Court", "St. Paul", "55116", 394_900, 1952, 3, 2, 14,
                 "Pending", OLDER_HOME),
    CatalogEntry("6411958", "26 Birch Hollow Road", "Edina", "55436", 715_000, 1987, 4, 3, 18),
    CatalogEntry("6412019", "1530 Summit Place", "Bloomington", "55431", 344_900, 1961, 3, 2, 3,
                 "Active", OLDER_HOME),
    CatalogEntry("6408214", "52 Garden Terrace", "Richfield", "55423", 315_000, 1949, 2, 1, 11,
                 "Closed", OLDER_HOME),
    CatalogEntry("6407655", "814 Juniper Lane", "Roseville", "55113", 409_900, 1984, 4, 2, 40, "Withdrawn"),
    CatalogEntry("6403390", "2209 Garfield Terrace", "Minneapolis", "55405", 359_000, 1921, 3, 1, 5,
                 "Closed", OLDER_HOME),
    CatalogEntry("6401127", "67 Prairie View Drive", "Woodbury", "55129", 535_000, 2011, 4, 3, 16, "Closed"),
    CatalogEntry("7730215", "2604 Pecan Hollow Drive", "Austin", "78745", 525_000, 1974, 3, 2, 15,
                 "Active", (*OLDER_HOME, HOA_DOCUMENTS), {"AssociationYN": True}),
    CatalogEntry("8841036", "1375 Larkspur Way", "Denver", "80220", 689_000, 1992, 4, 3, 10),
]
# fmt: on

ENTRIES_BY_MLS_NUMBER = {entry.mls_number: entry for entry in ENTRIES}
MLS_NUMBERS_BY_ADDRESS = {entry.address: entry.mls_number for entry in ENTRIES}


def build_record(entry: CatalogEntry) -> dict[str, object]:
    index = ENTRIES.index(entry)
    checksum = zlib.crc32(entry.mls_number.encode())
    locality = find_locality(entry.postal_code)
    assert locality is not None
    agent_name, agent_email, agent_phone, agent_license, office_name = LISTING_AGENTS[index % 3]
    subdivision = f"{entry.address.split()[1]} Park Addition"
    return {
        "ListingId": entry.mls_number,
        "StandardStatus": entry.status,
        "UnparsedAddress": entry.address,
        "City": entry.city,
        "StateOrProvince": locality.state_code,
        "PostalCode": entry.postal_code,
        "CountyOrParish": locality.county,
        "ListPrice": entry.price_dollars,
        "ParcelNumber": f"{checksum % 36 + 1:02}-028-24-{checksum % 44 + 11}-{entry.mls_number[-4:]}",
        "TaxLegalDescription": f"Lot {checksum % 24 + 1}, Block {checksum % 7 + 1}, {subdivision}",
        "Inclusions": "Range, refrigerator, dishwasher, washer and dryer",
        "Exclusions": "Dining room light fixture" if index % 4 == 0 else None,
        "OwnerName": OWNER_NAMES[index % len(OWNER_NAMES)],
        "ListingTerms": ["Cash", "Conventional", "FHA", "VA Loan"],
        "PropertySubType": "Single Family Residence",
        "YearBuilt": entry.year_built,
        "AssociationYN": False,
        "Sewer": ["Public Sewer"],
        "WaterSource": ["Public"],
        "BedroomsTotal": entry.bedroom_count,
        "BathroomsTotalInteger": entry.bathroom_count,
        "LivingArea": 420 * entry.bedroom_count + 230 * entry.bathroom_count + checksum % 20 * 10,
        "DaysOnMarket": entry.days_on_market,
        "OnMarketDate": _get_on_market_date(entry),
        "ListAgentFullName": agent_name,
        "ListAgentEmail": agent_email,
        "ListAgentDirectPhone": agent_phone,
        "ListAgentStateLicense": agent_license,
        "ListOfficeName": office_name,
        "Media": [
            _build_media(entry, "Photo", "Photo"),
            *(_build_media(entry, "Document", title) for title in entry.attachment_titles),
        ],
        **entry.overrides,
    }


def _get_on_market_date(entry: CatalogEntry) -> str | None:
    """An off-market listing has none, because its days on market stopped counting."""
    on_market_date = get_today("America/Chicago") - timedelta(days=entry.days_on_market)
    return on_market_date.isoformat() if entry.status == "Active" else None


def _build_media(entry: CatalogEntry, category: str, title: str) -> dict[str, object]:
    return {
        "MediaCategory": category,
        "ShortDescription": title,
        "MediaURL": f"{MEDIA_URL}/{entry.mls_number}/{title}",
    }
