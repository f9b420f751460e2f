from dev.seed.context import SeedContext
from dormer.vendors.categories import VendorTrade
from dormer.vendors.reviews import save_review
from dormer.vendors.schemas import VendorInput, VendorReviewInput
from dormer.vendors.service import create_vendor

# Name, category, and each review's stars and text.
VENDORS: list[tuple[str, VendorTrade, list[tuple[int, str | None]]]] = [
    (
        "Keystone Home Inspections",
        VendorTrade.INSPECTION,
        [
            (5, "Same-day report, and he walks first-time buyers through every page."),
            (5, "Caught a cracked heat exchanger that saved my clients $6,000."),
            (4, "Thorough. Books up a week ahead in spring."),
        ],
    ),
    ("Harborlight Mortgage", VendorTrade.LENDING, [(5, "Closed in 18 days."), (4, None)]),
    ("Mill City Title", VendorTrade.TITLE, [(5, "Always has figures a day early.")]),
    ("Bright Frame Photography", VendorTrade.PHOTOGRAPHY, [(4, "Photos back the next morning."), (4, None)]),
    ("Two Rivers Moving", VendorTrade.MOVING, [(3, "Careful, but two hours late."), (4, None)]),
    ("Birch Plumbing", VendorTrade.PLUMBING, [(5, "Scoped a sewer line on a Saturday.")]),
    ("North Star Heating and Air", VendorTrade.HVAC, []),
]


def seed_vendors(context: SeedContext) -> None:
    for index, (name, category, reviews) in enumerate(VENDORS):
        domain = f"{name.split()[0].lower()}.example"
        vendor_input = VendorInput(
            name=name,
            category=category,
            phone=f"+1612555{160 + index:04}",
            email=f"hello@{domain}",
            website=f"https://{domain}",
        )
        vendor = create_vendor(context.colleagues[0], vendor_input)
        for reviewer, (stars, text) in zip(context.colleagues, reviews, strict=False):
            save_review(reviewer, vendor, VendorReviewInput(stars=stars, text=text))
