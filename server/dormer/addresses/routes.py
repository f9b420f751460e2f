from dataclasses import dataclass

from dormer.addresses.localities import Locality, find_locality
from dormer.core.api import ApiBlueprint
from dormer.core.errors import require_found

blueprint = ApiBlueprint("addresses", __name__)


@dataclass(frozen=True, kw_only=True)
class LocalityQuery:
    postal_code: str


@blueprint.get("/addresses/localities")
@blueprint.query(LocalityQuery)
@blueprint.returns(Locality)
def get_locality(query: LocalityQuery) -> Locality:
    return require_found(find_locality(query.postal_code), f"postal_code={query.postal_code!r}")
