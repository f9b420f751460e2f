"""An invented Minnesota brokerage with its offices and members."""

from functools import cache

from dev.seed.context import SeedContext
from dev.seed.listings import connect_development_mls
from dormer.auth.passwords import hash_password
from dormer.brokerages.models import Brokerage, EmailDomain, Office
from dormer.core.database import insert_record
from dormer.offers.approvals import approve_agreement
from dormer.users.models import Role, User

PRIMARY_DOMAIN = "northlake.example"
PASSWORD = "dormer-dev-password"

# Name, mailbox, specialties, and whether the colleague works in the second office.
COLLEAGUES = [
    ("Daniel Okafor", "daniel", ["Condos", "Investors"], False),
    ("Linh Nguyễn", "linh", ["First-time buyers", "Vietnamese"], False),
    ("Sean O’Connor", "sean", ["Lakefront", "Luxury"], False),
    ("Amina Warsame", "amina", ["New construction", "Somali"], False),
    ("Carlos Medina", "carlos", ["Relocation", "Spanish"], True),
    ("Ingrid Halvorsen", "ingrid", ["Downsizing", "Estates"], True),
]


@cache
def _get_password_hash() -> str:
    return hash_password(PASSWORD)


def create_brokerage(name: str, domain: str, *, subscription_active: bool = True) -> SeedContext:
    brokerage = insert_record(
        Brokerage(
            name=name,
            subscription_active=subscription_active,
            license_number="40218836",
            supervising_broker_name="Grace Lindqvist",
            supervising_broker_license_number="20471153",
        )
    )
    insert_record(EmailDomain(domain=domain, brokerage_id=brokerage.id))
    office = _create_office(brokerage, "Lakes office", "3100 Lakeview Parkway, Minneapolis, MN 55408", 50_00)
    second_office = _create_office(brokerage, "Summit office", "840 Bluff Street, St. Paul, MN 55105", 45_00)
    member_numbers = iter(range(110, 200))

    def create_member(name: str, mailbox: str, role: Role, specialties: list[str], office: Office) -> User:
        member_number = next(member_numbers)
        user = User(
            brokerage_id=brokerage.id,
            brokerage=brokerage,
            office=office,
            role=role,
            name=name,
            email=f"{mailbox}@{domain}",
            phone=f"+16125550{member_number}",
            specialties=specialties,
            license_number=f"40573{member_number}",
            emergency_contact_name=f"Alex {name.split()[-1]}",
            emergency_contact_phone=f"+16515550{member_number}",
            password_hash=_get_password_hash(),
        )
        return insert_record(user)

    context = SeedContext(
        brokerage=brokerage,
        domain=domain,
        office=office,
        second_office=second_office,
        agent=create_member(
            "Maya Olson", "agent", Role.AGENT, ["First-time buyers", "Historic homes"], office
        ),
        staff=create_member("Priya Raman", "staff", Role.STAFF, [], office),
        admin=create_member("Grace Lindqvist", "admin", Role.ADMIN, [], office),
        new_agent=create_member("Theo Brandt", "new", Role.AGENT, [], office),
        colleagues=[
            create_member(name, mailbox, Role.AGENT, specialties, second_office if is_second else office)
            for name, mailbox, specialties, is_second in COLLEAGUES
        ],
    )
    connect_development_mls(context)
    approve_agreement(context.admin)
    return context


def _create_office(brokerage: Brokerage, name: str, postal_address: str, showing_fee_cents: int) -> Office:
    office = Office(
        brokerage_id=brokerage.id,
        name=name,
        timezone="America/Chicago",
        state_code="MN",
        postal_address=postal_address,
        phone="+16125550100",
        showing_fee_cents=showing_fee_cents,
    )
    return insert_record(office)
