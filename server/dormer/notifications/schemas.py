from dataclasses import dataclass

from marshmallow import fields

from dormer.core.schemas import ResponseSchema
from dormer.notifications.kinds import NotificationKind


class InboxNotificationSchema(ResponseSchema):
    id = fields.UUID()
    kind = fields.Enum(NotificationKind)
    title = fields.String()
    body = fields.String()
    link_path = fields.String(allow_none=True)
    read_at = fields.DateTime(allow_none=True)
    created_at = fields.DateTime()


@dataclass(frozen=True)
class UnreadNotificationCount:
    unread_count: int


@dataclass(frozen=True, kw_only=True)
class ChannelSettings:
    kind: NotificationKind
    label: str
    description: str
    is_time_critical: bool
    email_enabled: bool
    sms_enabled: bool


@dataclass(frozen=True, kw_only=True)
class NotificationSettings:
    # False while the operator has configured no SMS gateway.
    is_sms_available: bool
    kinds: list[ChannelSettings]


@dataclass(frozen=True, kw_only=True)
class ChannelSettingsInput:
    kind: NotificationKind
    email_enabled: bool
    sms_enabled: bool
