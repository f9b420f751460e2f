from dataclasses import dataclass

from sqlalchemy import select

from dormer.core.api import ApiBlueprint, allow_anonymous
from dormer.core.database import db

blueprint = ApiBlueprint("health", __name__)


@dataclass(frozen=True)
class Health:
    database_reachable: bool


def _check_database() -> Health:
    return Health(database_reachable=db.session.scalar(select(1)) == 1)


@blueprint.get("/health")
@allow_anonymous
@blueprint.returns(Health)
def get_health() -> Health:
    """Answer 200 while this process can reach the database."""
    return _check_database()


@blueprint.get("/health/authenticated")
@blueprint.returns(Health)
def get_authenticated_health() -> Health:
    """The same check behind authentication: the baseline of the benchmarks."""
    return _check_database()
