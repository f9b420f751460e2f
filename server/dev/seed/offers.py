import json
from dataclasses import replace
from datetime import datetime
from typing import Any

from dev.mls.catalog import MLS_NUMBERS_BY_ADDRESS
from dev.seed.context import SeedContext
from dormer.files.models import PDF_MIME_TYPE
from dormer.files.service import store_generated_file
from dormer.files.signer_positions import serialize_positions
from dormer.offers.buyers import prefill_buyers
from dormer.offers.contract_terms import save_contract_terms
from dormer.offers.creation import create_offer
from dormer.offers.defaults import OfferDefaults
from dormer.offers.documents import (
    PACKET_DOCUMENTS_ADAPTER,
    lacks_file,
    list_packet_documents,
    sync_documents,
)
from dormer.offers.draft_schemas import OfferCreationInput
from dormer.offers.models import Offer, OfferSide, OfferStatus, OfferVersion, PacketStatus
from dormer.offers.negotiation import mark_sent, record_counter
from dormer.offers.packet import Packet
from dormer.offers.packet_tasks import render_packet
from dormer.offers.schemas import CounterInput
from dormer.offers.terms import FinancingType, OfferParty
from dormer.offers.transaction_sync import sync_transaction
from dormer.offers.version_history import append_version

_packets_by_terms: dict[str, Packet] = {}


def seed_offers(context: SeedContext) -> None:
    _seed_past_offer(context, "814 Juniper Lane", ["Tess Lindgren"], OfferStatus.REJECTED, day_offset=-40)
    _seed_past_offer(
        context,
        "4128 Linden Avenue",
        ["Nora Castellan", "Eli Castellan"],
        OfferStatus.ACCEPTED,
        day_offset=-11,
    )
    _seed_countered_offer(context)

    sent_offer = _write_offer(
        context,
        "1846 Ashland Row",
        ["Mei Tanaka"],
        financing=FinancingType.FHA,
        down_payment_basis_points=350,
        seller_concession_cents=4_000_00,
    )
    sync_transaction(sent_offer, context.agent)
    mark_sent(_add_version(sent_offer, sent_offer.created_at), context.agent)

    _write_offer(context, "77 Cedar Ridge Circle", ["Omar Haddad", "Leila Haddad"])


def _write_offer(context: SeedContext, address: str, buyer_names: list[str], **values: Any) -> Offer:
    offer = create_offer(context.agent, OfferCreationInput(mls_number=MLS_NUMBERS_BY_ADDRESS[address]))
    buyers = [
        OfferParty(name=name, email=f"{name.lower().replace(' ', '.')}@example.com") for name in buyer_names
    ]
    prefill_buyers(offer, buyers, None, OfferDefaults())
    # Each seeded brokerage has its own email domain, which would keep it from reusing a rendered packet.
    offer.terms = replace(offer.terms, buyer_agent=replace(offer.terms.buyer_agent, email=None), **values)
    sync_documents(offer)
    for document in offer.documents:
        document.is_pending_upload = lacks_file(document)
    return offer


def _add_version(offer: Offer, created_at: datetime) -> OfferVersion:
    version = OfferVersion(
        author_side=OfferSide.BUYER,
        created_by_id=offer.owner_id,
        created_at=created_at,
        terms_json=offer.terms_json,
        documents_json=PACKET_DOCUMENTS_ADAPTER.dump_python(list_packet_documents(offer), mode="json"),
        packet_status=PacketStatus.READY,
    )
    append_version(offer, version)
    cache_key = json.dumps(offer.terms_json)
    if cache_key not in _packets_by_terms:
        _packets_by_terms[cache_key], _ = render_packet(version)
    packet = _packets_by_terms[cache_key]
    version.file = store_generated_file(offer.brokerage_id, packet.content, PDF_MIME_TYPE)
    version.signer_positions_json = serialize_positions(packet.signer_positions)
    offer.status, offer.created_at = OfferStatus.GENERATED, created_at
    return version


def _seed_countered_offer(context: SeedContext) -> None:
    offer = _write_offer(context, "3317 Harriet Lane", ["Jordan Reyes", "Sam Reyes"])
    list_price_cents = offer.terms.price_cents or 0
    offer.terms = replace(
        offer.terms, price_cents=list_price_cents - 12_000_00, expires_at=context.get_instant(0, 18)
    )
    sync_transaction(offer, context.agent)
    version = _add_version(offer, context.get_instant(-1, 14))
    mark_sent(version, context.agent)
    version.exchanged_at, version.recipient_email = version.created_at, offer.terms.listing_agent.email
    counter_terms = replace(
        offer.terms,
        price_cents=list_price_cents - 3_000_00,
        earnest_cents=7_500_00,
        expires_at=context.get_instant(1, 12),
    )
    record_counter(offer, context.agent, CounterInput(terms=counter_terms))


def _seed_past_offer(
    context: SeedContext, address: str, buyer_names: list[str], status: OfferStatus, day_offset: int
) -> None:
    transaction = context.transactions_by_address[address]
    offer = _write_offer(
        context,
        address,
        buyer_names,
        price_cents=transaction.price_cents,
        compensation_basis_points=250,
        close_date=transaction.close_date or context.get_date(day_offset + 35),
        expires_at=context.get_instant(day_offset + 1, 18),
    )
    offer.transaction = transaction
    version = _add_version(offer, context.get_instant(day_offset, 15))
    version.exchanged_at, version.recipient_email = version.created_at, offer.terms.listing_agent.email
    offer.status = status
    if status == OfferStatus.ACCEPTED:
        offer.accepted_version_number, offer.accepted_on = version.number, transaction.accepted_on
        version.executed_file = version.file
        save_contract_terms(transaction, offer.terms)
