"""Writes an offer on the brokerage's own forms, where any apply."""

from dormer.brokerages.models import Office
from dormer.buyer_agreements.models import BuyerAgreement
from dormer.core.clock import get_today
from dormer.core.database import db
from dormer.files.signer_positions import SignerRole
from dormer.forms.applicability import FormPurpose
from dormer.forms.contact_values import build_office_values
from dormer.forms.form_sets import FormSet, fill_form_set, load_form_set
from dormer.forms.value_formats import format_form_date
from dormer.offers.buyers import get_agreed_compensation
from dormer.offers.descriptions import describe_address
from dormer.offers.form_values import build_form_values, describe_signer
from dormer.offers.models import Offer
from dormer.offers.packet import PacketPart
from dormer.offers.periods import get_office_id
from dormer.offers.terms import OfferTerms

OFFER_FORM_PURPOSES = (FormPurpose.PURCHASE_CONTRACT, FormPurpose.ADDENDUM)


def load_offer_forms(offer: Offer, terms: OfferTerms, agreement: BuyerAgreement | None) -> FormSet:
    office = db.session.get_one(Office, get_office_id(offer))
    term_values = build_form_values(terms, offer.timezone, get_agreed_compensation(agreement))
    values = {
        **build_office_values(offer.owner.brokerage, office),
        **{name: value for name, value in term_values.items() if value},
        "agreement_date": format_form_date(get_today(offer.timezone)),
    }
    return load_form_set(office, OFFER_FORM_PURPOSES, values, terms.form_answers)


def fill_offer_forms(form_set: FormSet, terms: OfferTerms) -> list[PacketPart]:
    signer_names = {
        SignerRole.BUYER: [describe_signer(buyer) for buyer in terms.buyers],
        SignerRole.AGENT: [terms.buyer_agent.name or ""],
    }
    filled_forms = fill_form_set(form_set, signer_names, describe_address(terms.property))
    return [PacketPart(form.title, form.content, form.signer_positions) for form in filled_forms]
