from datetime import date

import factory

from dormer.core.database import db
from dormer.dnc.bitmaps import create_empty_bitmap
from dormer.dnc.models import DncEntry, DncImport
from dormer.dnc.national_list import replace_area_code
from tests.factories import ModelFactory


class DncEntryFactory(ModelFactory):
    class Meta:
        model = DncEntry

    phone_e164 = factory.Sequence(lambda index: f"+1612556{index:04}")
    reason = "Asked not to be called"


class DncImportFactory(ModelFactory):
    class Meta:
        model = DncImport

    file_name = "612.txt"


def load_area_code(brokerage_id, area_code, local_numbers, list_date=date(2027, 1, 4)):
    bitmap = create_empty_bitmap()
    bitmap[list(local_numbers)] = True
    replace_area_code(brokerage_id, area_code, bitmap, list_date)
    db.session.commit()
