from uuid import UUID

from dormer.core.api import ApiBlueprint
from dormer.core.pagination import Page, PageQuery
from dormer.listings import connections, document_rules, memberships
from dormer.listings.access import get_visible_connection
from dormer.listings.admin_schemas import (
    DocumentRuleList,
    MlsConnectionInput,
    MlsConnectionSchema,
    MlsMember,
    MlsMemberInput,
    MlsMemberQuery,
)
from dormer.listings.models import MlsConnection
from dormer.users.access import get_current_user, get_visible_user, require_role
from dormer.users.models import Role

blueprint = ApiBlueprint("mls_admin", __name__)


@blueprint.get("/mls/connections")
@require_role(Role.ADMIN)
@blueprint.query(PageQuery)
@blueprint.returns_page(MlsConnectionSchema)
def list_mls_connections(query: PageQuery) -> Page[MlsConnection]:
    return connections.list_connections(get_current_user(), query.cursor)


@blueprint.post("/mls/connections")
@require_role(Role.ADMIN)
@blueprint.body(MlsConnectionInput)
@blueprint.returns(MlsConnectionSchema, 201)
def create_mls_connection(connection_input: MlsConnectionInput) -> MlsConnection:
    return connections.create_connection(get_current_user(), connection_input)


@blueprint.get("/mls/connections/<uuid:mls_connection_id>")
@require_role(Role.ADMIN)
@blueprint.returns(MlsConnectionSchema)
def get_mls_connection(mls_connection_id: UUID) -> MlsConnection:
    return get_visible_connection(get_current_user(), mls_connection_id)


@blueprint.put("/mls/connections/<uuid:mls_connection_id>")
@require_role(Role.ADMIN)
@blueprint.body(MlsConnectionInput)
@blueprint.returns(MlsConnectionSchema)
def update_mls_connection(connection_input: MlsConnectionInput, mls_connection_id: UUID) -> MlsConnection:
    connection = get_visible_connection(get_current_user(), mls_connection_id)
    connections.update_connection(get_current_user(), connection, connection_input)
    return connection


@blueprint.delete("/mls/connections/<uuid:mls_connection_id>")
@require_role(Role.ADMIN)
@blueprint.returns_nothing()
def delete_mls_connection(mls_connection_id: UUID) -> None:
    admin = get_current_user()
    connections.delete_connection(admin, get_visible_connection(admin, mls_connection_id))


@blueprint.post("/mls/connections/<uuid:mls_connection_id>/test")
@require_role(Role.ADMIN)
@blueprint.returns(MlsConnectionSchema)
def run_mls_connection_test(mls_connection_id: UUID) -> MlsConnection:
    connection = get_visible_connection(get_current_user(), mls_connection_id)
    connections.run_connection_test(connection)
    return connection


@blueprint.post("/mls/connections/<uuid:mls_connection_id>/members")
@require_role(Role.ADMIN)
@blueprint.returns(MlsConnectionSchema)
def link_unlinked_mls_members(mls_connection_id: UUID) -> MlsConnection:
    connection = get_visible_connection(get_current_user(), mls_connection_id)
    memberships.link_unlinked_members(get_current_user(), connection)
    return connection


@blueprint.get("/mls/members")
@require_role(Role.ADMIN)
@blueprint.query(MlsMemberQuery)
@blueprint.returns_page(MlsMember)
def list_mls_members(query: MlsMemberQuery) -> Page[MlsMember]:
    return memberships.list_members(get_current_user(), query)


@blueprint.put("/mls/members/<uuid:mls_user_id>")
@require_role(Role.ADMIN)
@blueprint.body(MlsMemberInput)
@blueprint.returns(MlsMember)
def update_mls_member(member_input: MlsMemberInput, mls_user_id: UUID) -> MlsMember:
    admin = get_current_user()
    user = get_visible_user(admin, mls_user_id)
    connection_id = member_input.connection_id
    connection = get_visible_connection(admin, connection_id) if connection_id else None
    return memberships.link_member(admin, user, connection, member_input.mls_member_id)


@blueprint.get("/mls/document-rules")
@require_role(Role.ADMIN)
@blueprint.returns(DocumentRuleList)
def list_document_rules() -> DocumentRuleList:
    return DocumentRuleList(rules=document_rules.list_document_rules(get_current_user().brokerage_id))


@blueprint.put("/mls/document-rules")
@require_role(Role.ADMIN)
@blueprint.body(DocumentRuleList)
@blueprint.returns(DocumentRuleList)
def replace_document_rules(rule_list: DocumentRuleList) -> DocumentRuleList:
    document_rules.replace_document_rules(get_current_user(), rule_list.rules)
    return rule_list
