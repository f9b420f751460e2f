from dormer.commissions import connections
from dormer.commissions.access import require_commissions_feature
from dormer.commissions.models import AccountingConnection
from dormer.commissions.schemas import AccountingConnectionInput, AccountingConnectionSchema
from dormer.core.api import ApiBlueprint
from dormer.files.schemas import FileUpload, FileUploadSchema
from dormer.users.access import get_current_user, require_role
from dormer.users.models import Role

blueprint = ApiBlueprint("accounting", __name__, url_prefix="/admin")
blueprint.before_request(require_commissions_feature)


@blueprint.get("/accounting")
@require_role(Role.ADMIN)
@blueprint.returns(AccountingConnectionSchema)
def get_accounting_connection() -> AccountingConnection:
    return connections.get_accounting_connection(get_current_user().brokerage_id)


@blueprint.put("/accounting/feed")
@require_role(Role.ADMIN)
@blueprint.body(AccountingConnectionInput)
@blueprint.returns(AccountingConnectionSchema)
def connect_accounting_feed(connection_input: AccountingConnectionInput) -> AccountingConnection:
    return connections.connect_feed(get_current_user(), connection_input)


@blueprint.delete("/accounting/feed")
@require_role(Role.ADMIN)
@blueprint.returns(AccountingConnectionSchema)
def disconnect_accounting_feed() -> AccountingConnection:
    return connections.disconnect_feed(get_current_user())


@blueprint.post("/accounting/imports")
@require_role(Role.ADMIN)
@blueprint.files(FileUploadSchema)
@blueprint.returns(AccountingConnectionSchema)
def import_commission_file(upload: FileUpload) -> AccountingConnection:
    return connections.import_export_file(get_current_user(), upload["file"][0].read())
