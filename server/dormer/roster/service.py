"""Lists and searches the active members of a brokerage."""

import re
import unicodedata

from sqlalchemy import ColumnElement, func, literal_column

from dormer.brokerages.models import Office
from dormer.core.database import db
from dormer.core.pagination import Page, paginate
from dormer.core.search import match_search_terms
from dormer.roster.access import select_roster_members
from dormer.roster.schemas import RosterQuery
from dormer.users.models import User

PHONE_SEARCH_PATTERN = re.compile(r"[+(]*[0-9][0-9\s().-]*")
# Combining accents and apostrophes, so that "nguyen" finds Nguyễn and "oconnor" finds O'Connor.
IGNORED_CHARACTERS_PATTERN = "[\u0300-\u036f'’]"


def count_members(user: User) -> int:
    statement = select_roster_members(user).with_only_columns(func.count(), maintain_column_froms=True)
    return db.session.scalars(statement).one()


def list_members(user: User, query: RosterQuery, search_text: str = "") -> Page[User]:
    statement = select_roster_members(user)
    if query.office_id:
        statement = statement.where(User.office_id == query.office_id)
    if search_text:
        statement = statement.join(Office, Office.id == User.office_id).where(_match_members(search_text))
    return paginate(statement, [User.name, User.id], query.cursor)


def _match_members(search_text: str) -> ColumnElement[bool]:
    if PHONE_SEARCH_PATTERN.fullmatch(search_text):
        search_text = re.sub(r"[^0-9]", "", search_text)
    member_text = func.concat_ws(
        " ", User.name, Office.name, User.email, User.phone, func.array_to_string(User.specialties, " ")
    )
    return match_search_terms(
        func.regexp_replace(
            func.normalize(member_text, literal_column("NFD")), IGNORED_CHARACTERS_PATTERN, "", "g"
        ),
        re.sub(IGNORED_CHARACTERS_PATTERN, "", unicodedata.normalize("NFD", search_text)),
    )
