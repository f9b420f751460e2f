from datetime import timedelta

from dev.seed.context import SeedContext
from dormer.core.clock import get_now
from dormer.core.database import insert_record
from dormer.dnc.bitmaps import create_empty_bitmap
from dormer.dnc.inquiries import record_inquiry
from dormer.dnc.models import DncEntry, DncSubscription
from dormer.dnc.national_list import replace_area_code

# Each area code lists 555-0196 to 555-0199, and one local number in every `step` outside the 555 exchange.
AGE_DAYS_AND_STEP_BY_AREA_CODE = {612: (6, 7), 651: (6, 9), 952: (34, 11)}
REASONS_BY_PHONE = {
    "+16125550190": "Asked not to be called again after the Linden Avenue open house.",
    "+16515550191": "Listed with another brokerage and asked us to stop calling.",
    "+19525550192": "Wrong number. Asked to be taken off our lists.",
}
CHECKED_PHONES = ["+16125550142", "+16125550197", "+16515550191", "+19525550118", "+12185550164"]


def seed_dnc(context: SeedContext) -> None:
    brokerage_id = context.brokerage.id
    insert_record(DncSubscription(brokerage_id=brokerage_id, account_number="10482913-582913-27"))
    for area_code, (age_days, step) in AGE_DAYS_AND_STEP_BY_AREA_CODE.items():
        bitmap = create_empty_bitmap()
        bitmap[2_000_000:5_500_000:step] = True
        bitmap[5_550_196:5_550_200] = True
        replace_area_code(brokerage_id, area_code, bitmap, context.get_date(-age_days))

    for index, (phone_e164, reason) in enumerate(REASONS_BY_PHONE.items()):
        insert_record(
            DncEntry(
                brokerage_id=brokerage_id,
                phone_e164=phone_e164,
                reason=reason,
                added_by_id=context.colleagues[index].id,
                created_at=context.get_instant(-9 - 12 * index, 14),
            )
        )

    for user_index, user in enumerate([context.agent, *context.colleagues[:2]]):
        for index, phone_e164 in enumerate(CHECKED_PHONES[user_index:]):
            age = timedelta(hours=2 + 7 * index, minutes=47 * user_index + 13 * index)
            record_inquiry(user, phone_e164).created_at = get_now() - age
