from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from dormer.notifications.models import OutboxChannel

SMS_START_TIME = time(9)
SMS_END_TIME = time(20)


def defer_past_quiet_hours(send_at: datetime, channel: OutboxChannel, timezone: str) -> datetime:
    """Return `send_at`, or the next `SMS_START_TIME` in `timezone` for an SMS outside the allowed hours."""
    local_send_at = send_at.astimezone(ZoneInfo(timezone))
    if channel == OutboxChannel.EMAIL or SMS_START_TIME <= local_send_at.time() < SMS_END_TIME:
        return send_at
    day_offset = 1 if local_send_at.time() >= SMS_END_TIME else 0
    return datetime.combine(
        local_send_at.date() + timedelta(days=day_offset), SMS_START_TIME, ZoneInfo(timezone)
    )
