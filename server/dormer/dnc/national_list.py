"""The brokerage's copy of the national registry, by area code."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

import numpy as np
from sqlalchemy import delete, insert, select

from dormer.core.database import db
from dormer.dnc.bitmaps import Bitmap, encode_segments
from dormer.dnc.models import DncAreaCode, DncBitmapSegment


def list_area_codes(brokerage_id: UUID) -> Sequence[DncAreaCode]:
    statement = select(DncAreaCode).filter_by(brokerage_id=brokerage_id).order_by(DncAreaCode.area_code)
    return db.session.scalars(statement).all()


def replace_area_code(brokerage_id: UUID, area_code: int, bitmap: Bitmap, list_date: date) -> DncAreaCode:
    """Replace the area code's data with `bitmap`, which has at least one set bit."""
    key = {"brokerage_id": brokerage_id, "area_code": area_code}
    db.session.execute(delete(DncBitmapSegment).filter_by(**key))
    db.session.execute(
        insert(DncBitmapSegment),
        [
            {**key, "segment_index": segment_index, "compressed_bits": compressed_bits}
            for segment_index, compressed_bits in encode_segments(bitmap)
        ],
    )
    return db.session.merge(
        DncAreaCode(**key, phone_number_count=int(np.count_nonzero(bitmap)), list_date=list_date)
    )
