"""Which channels, besides the inbox, each kind of notification uses for a member."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from dormer.core.database import db
from dormer.core.errors import InvalidFieldsError
from dormer.integrations.registry import get_integrations
from dormer.notifications.kinds import CHANNEL_POLICIES
from dormer.notifications.models import NotificationPreference
from dormer.notifications.schemas import ChannelSettings, ChannelSettingsInput, NotificationSettings
from dormer.users.models import User


def get_notification_settings(user: User) -> NotificationSettings:
    preferences = db.session.scalars(select(NotificationPreference).filter_by(user_id=user.id))
    preferences_by_kind = {preference.kind: preference for preference in preferences}
    kinds = []
    for kind, policy in CHANNEL_POLICIES.items():
        preference = preferences_by_kind.get(kind)
        kinds.append(
            ChannelSettings(
                kind=kind,
                label=policy.label,
                description=policy.description,
                is_time_critical=policy.is_time_critical,
                email_enabled=preference.email_enabled if preference else policy.email_by_default,
                sms_enabled=preference.sms_enabled if preference else False,
            )
        )
    return NotificationSettings(is_sms_available=get_integrations().sms_sender is not None, kinds=kinds)


def save_channel_settings(user: User, settings: ChannelSettingsInput) -> None:
    policy = CHANNEL_POLICIES.get(settings.kind)
    if policy is None:
        raise InvalidFieldsError({"kind": "This notification appears only in the app."})
    if settings.sms_enabled and not policy.is_time_critical:
        raise InvalidFieldsError({"smsEnabled": "Only time-critical notifications can be texted."})
    channels = {"email_enabled": settings.email_enabled, "sms_enabled": settings.sms_enabled}
    db.session.execute(
        insert(NotificationPreference)
        .values(brokerage_id=user.brokerage_id, user_id=user.id, kind=settings.kind, **channels)
        .on_conflict_do_update(index_elements=["user_id", "kind"], set_=channels)
    )
