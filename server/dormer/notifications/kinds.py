"""What Dormer notifies members about, and the channels that each kind uses until a member changes them."""

from dataclasses import dataclass
from enum import StrEnum


class NotificationKind(StrEnum):
    DEADLINE_REMINDER = "deadline_reminder"
    OFFER_EXPIRING = "offer_expiring"
    OFFER_UPDATE = "offer_update"
    SIGNATURE_UPDATE = "signature_update"
    SHOWING_REQUEST = "showing_request"
    SHOWING_UPDATE = "showing_update"
    REFERRAL = "referral"
    DELIVERY_FAILURE = "delivery_failure"
    WORK_REASSIGNED = "work_reassigned"


@dataclass(frozen=True, kw_only=True)
class ChannelPolicy:
    label: str
    description: str
    email_by_default: bool
    # Only a time-critical kind can go by SMS, and only after the member turns that on.
    is_time_critical: bool = False


# A kind without a policy appears in the inbox only.
CHANNEL_POLICIES = {
    NotificationKind.DEADLINE_REMINDER: ChannelPolicy(
        label="Deadline reminders",
        description="At 9:00 AM on the day you chose for each deadline.",
        email_by_default=True,
        is_time_critical=True,
    ),
    NotificationKind.OFFER_EXPIRING: ChannelPolicy(
        label="Offers about to expire",
        description="While there’s still time to answer or follow up.",
        email_by_default=True,
        is_time_critical=True,
    ),
    NotificationKind.OFFER_UPDATE: ChannelPolicy(
        label="Offer updates",
        description="When an offer’s status changes.",
        email_by_default=False,
    ),
    NotificationKind.REFERRAL: ChannelPolicy(
        label="Referrals",
        description="When a colleague refers a client to you.",
        email_by_default=True,
    ),
    NotificationKind.SIGNATURE_UPDATE: ChannelPolicy(
        label="Signatures",
        description="When someone signs or declines a document.",
        email_by_default=True,
    ),
    NotificationKind.SHOWING_REQUEST: ChannelPolicy(
        label="Showing requests",
        description="When a colleague asks you to cover a showing.",
        email_by_default=True,
        is_time_critical=True,
    ),
    NotificationKind.SHOWING_UPDATE: ChannelPolicy(
        label="Showing updates",
        description="When a showing is accepted, cancelled or done, or nobody can take it.",
        email_by_default=True,
        is_time_critical=True,
    ),
}
