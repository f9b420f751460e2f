from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from dormer.core.database import db
from dormer.messages.models import ReviewLink
from dormer.users.models import User


def find_review_url(user: User) -> str | None:
    return db.session.scalar(select(ReviewLink.url).filter_by(user_id=user.id))


def save_review_url(user: User, url: str) -> None:
    db.session.execute(
        insert(ReviewLink)
        .values(brokerage_id=user.brokerage_id, user_id=user.id, url=url)
        .on_conflict_do_update(index_elements=["user_id"], set_={"url": url})
    )
