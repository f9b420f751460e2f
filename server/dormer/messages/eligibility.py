"""Whether a contact may be messaged. Checked while composing, when queueing and again at send time."""

from dormer.dnc.lookup import find_dnc_listing
from dormer.dnc.models import DncResult
from dormer.integrations.registry import get_integrations
from dormer.messages.models import BlockReason
from dormer.messages.opt_outs import is_unsubscribed
from dormer.notifications.models import OutboxChannel
from dormer.transactions.models import Party

BLOCK_EXPLANATIONS = {
    BlockReason.NO_EMAIL: "This contact has no email address.",
    BlockReason.NO_PHONE: "This contact has no phone number.",
    BlockReason.UNSUBSCRIBED: "This contact unsubscribed from your brokerage’s emails.",
    BlockReason.INTERNAL_DNC: "This number is on your brokerage’s Do Not Call list.",
    BlockReason.NATIONAL_DNC: "This number is on the national Do Not Call list.",
    BlockReason.SMS_UNAVAILABLE: "Text messages aren’t set up for your brokerage.",
    BlockReason.CONTACT_REMOVED: "The contact was removed from this transaction.",
    BlockReason.SENDER_INACTIVE: "The sender’s account is no longer active.",
    BlockReason.VENDORS_UNAVAILABLE: "These vendors are no longer available to share.",
}
DNC_BLOCK_REASONS = {
    DncResult.INTERNAL: BlockReason.INTERNAL_DNC,
    DncResult.NATIONAL: BlockReason.NATIONAL_DNC,
}


class MessageBlockedError(Exception):
    def __init__(self, reason: BlockReason) -> None:
        super().__init__(f"message blocked with reason={reason}")
        self.reason = reason
        self.explanation = BLOCK_EXPLANATIONS[reason]


def get_allowed_recipient(party: Party, channel: OutboxChannel) -> str:
    """Return the party's address on `channel`, or raise `MessageBlockedError`."""
    return _get_allowed_email(party) if channel == OutboxChannel.EMAIL else _get_allowed_phone(party)


def find_block_explanation(party: Party, channel: OutboxChannel) -> str | None:
    try:
        get_allowed_recipient(party, channel)
    except MessageBlockedError as error:
        return error.explanation
    return None


def _get_allowed_email(party: Party) -> str:
    if not party.email:
        raise MessageBlockedError(BlockReason.NO_EMAIL)
    if is_unsubscribed(party.brokerage_id, party.email):
        raise MessageBlockedError(BlockReason.UNSUBSCRIBED)
    return party.email


def _get_allowed_phone(party: Party) -> str:
    if get_integrations().sms_sender is None:
        raise MessageBlockedError(BlockReason.SMS_UNAVAILABLE)
    if not party.phone:
        raise MessageBlockedError(BlockReason.NO_PHONE)
    listing = find_dnc_listing(party.brokerage_id, party.phone)
    if listing.is_listed:
        raise MessageBlockedError(DNC_BLOCK_REASONS[listing.result])
    return party.phone
