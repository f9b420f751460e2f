from dev.seed.context import SeedContext
from dormer.resources.models import ResourceIcon
from dormer.resources.schemas import ResourceInput
from dormer.resources.service import create_resource

RESOURCES = [
    ("MLS portal", "https://mls.example", ResourceIcon.HOME),
    ("Lockbox access", "https://lockbox.example", ResourceIcon.KEY),
    ("County property map", "https://county.example/map", ResourceIcon.MAP),
    ("Mortgage calculator", "https://lender.example/calculator", ResourceIcon.CALCULATOR),
    ("Continuing education", "https://courses.example", ResourceIcon.EDUCATION),
    ("Order signs", "https://signs.example", ResourceIcon.MARKETING),
]


def seed_resources(context: SeedContext) -> None:
    for title, url, icon_key in RESOURCES:
        create_resource(context.staff, ResourceInput(title=title, url=url, icon_key=icon_key))
