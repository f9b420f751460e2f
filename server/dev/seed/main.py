"""Sample data, dated relative to today. Every name and address is invented."""

from dev.seed.addresses import seed_street_addresses
from dev.seed.brokerages import PRIMARY_DOMAIN, create_brokerage
from dev.seed.buyer_agreements import seed_buyer_agreements
from dev.seed.commissions import seed_commissions
from dev.seed.company_documents import seed_company_documents
from dev.seed.context import SeedContext
from dev.seed.contracts import seed_contracts
from dev.seed.deadlines import seed_deadlines
from dev.seed.dnc import seed_dnc
from dev.seed.documents import seed_documents
from dev.seed.forms import seed_forms
from dev.seed.members import seed_member_changes
from dev.seed.messages import seed_messages
from dev.seed.notifications import seed_notifications
from dev.seed.offers import seed_offers
from dev.seed.resources import seed_resources
from dev.seed.roster import seed_referrals
from dev.seed.showings import seed_showings
from dev.seed.sso import seed_sso
from dev.seed.transactions import seed_transactions
from dev.seed.vendors import seed_vendors
from dormer.sso.models import SsoProtocol


def add_sample_data(context: SeedContext) -> None:
    """Seed each domain, in the order of the import rules."""
    seed_transactions(context)
    seed_deadlines(context)
    seed_documents(context)
    seed_forms(context)
    seed_buyer_agreements(context)
    seed_offers(context)
    seed_contracts(context)
    seed_dnc(context)
    seed_notifications(context)
    seed_vendors(context)
    seed_showings(context)
    seed_commissions(context)
    seed_referrals(context)
    seed_company_documents(context)
    seed_resources(context)
    seed_messages(context)


def seed_development_data() -> None:
    seed_street_addresses()
    primary_context = create_brokerage("Northlake Realty", PRIMARY_DOMAIN)
    add_sample_data(primary_context)
    seed_member_changes(primary_context)
    add_sample_data(create_brokerage("Riverbend Homes", "riverbend.example"))
    create_brokerage("Prairie Key Realty", "prairiekey.example", subscription_active=False)
    for protocol in SsoProtocol:
        seed_sso(create_brokerage("Harborview Realty", f"{protocol}.example").brokerage, protocol)
