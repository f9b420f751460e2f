import pytest

from dormer.core.database import db
from dormer.offers.approvals import approve_agreement
from tests.files.contents import make_pdf
from tests.listings.fakes import publish_listing


@pytest.fixture
def approved_agreement(admin):
    approve_agreement(admin)
    db.session.commit()


@pytest.fixture
def listing(agent, approved_agreement):
    """218 Orchard Street, MLS 6412087, listed at $485,000 with one required and one optional document."""
    publish_listing(agent, attachments={"Seller Disclosure": make_pdf(3), "Floor plan": make_pdf(1)})
