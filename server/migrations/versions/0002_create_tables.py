"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "brokerages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("subscription_active", sa.Boolean(), nullable=False),
        sa.Column("sso_enforced", sa.Boolean(), nullable=False),
        sa.Column("license_number", sa.Text(), nullable=True),
        sa.Column("supervising_broker_name", sa.Text(), nullable=True),
        sa.Column("supervising_broker_license_number", sa.Text(), nullable=True),
        sa.Column("commissions_enabled", sa.Boolean(), nullable=False),
        sa.Column("vendors_enabled", sa.Boolean(), nullable=False),
        sa.Column("emergency_contacts_enabled", sa.Boolean(), nullable=False),
        sa.Column("resources_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_brokerages")),
    )
    op.create_table(
        "login_throttles",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("window_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_login_throttles")),
    )
    op.create_index(
        op.f("ix_login_throttles_window_ends_at"), "login_throttles", ["window_ends_at"], unique=False
    )
    op.create_table(
        "street_addresses",
        sa.Column("house_number", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("state_code", sa.Text(), nullable=False),
        sa.Column("postal_code", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("house_number", "search_text", name=op.f("pk_street_addresses")),
    )
    op.create_table(
        "accounting_connections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("feed_url", sa.Text(), nullable=True),
        sa.Column("encrypted_token", sa.Text(), nullable=True),
        sa.Column("sync_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "failure",
            sa.Enum(
                "credentials_rejected",
                "forbidden_address",
                "unreachable",
                "timeout",
                "response_too_large",
                "invalid_response",
                name="accountingfailure",
                native_enum=False,
                length=60,
            ),
            nullable=True,
        ),
        sa.Column("synced_row_count", sa.Integer(), nullable=False),
        sa.Column("rejected_row_count", sa.Integer(), nullable=False),
        sa.Column("rejected_rows", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_accounting_connections_brokerage_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounting_connections")),
        sa.UniqueConstraint("brokerage_id", name=op.f("uq_accounting_connections_brokerage_id")),
    )
    op.create_index(
        op.f("ix_accounting_connections_sync_due_at"), "accounting_connections", ["sync_due_at"], unique=False
    )
    op.create_table(
        "dnc_area_codes",
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("area_code", sa.SmallInteger(), nullable=False),
        sa.Column("phone_number_count", sa.Integer(), nullable=False),
        sa.Column("list_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_dnc_area_codes_brokerage_id")
        ),
        sa.PrimaryKeyConstraint("brokerage_id", "area_code", name=op.f("pk_dnc_area_codes")),
    )
    op.create_table(
        "dnc_bitmap_segments",
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("area_code", sa.SmallInteger(), nullable=False),
        sa.Column("segment_index", sa.SmallInteger(), nullable=False),
        sa.Column("compressed_bits", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_dnc_bitmap_segments_brokerage_id")
        ),
        sa.PrimaryKeyConstraint(
            "brokerage_id", "area_code", "segment_index", name=op.f("pk_dnc_bitmap_segments")
        ),
    )
    op.create_table(
        "dnc_subscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("account_number", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_dnc_subscriptions_brokerage_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dnc_subscriptions")),
        sa.UniqueConstraint("brokerage_id", name=op.f("uq_dnc_subscriptions_brokerage_id")),
    )
    op.create_table(
        "document_rule_sets",
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("rules", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_document_rule_sets_brokerage_id")
        ),
        sa.PrimaryKeyConstraint("brokerage_id", name=op.f("pk_document_rule_sets")),
    )
    op.create_table(
        "email_domains",
        sa.Column("domain", sa.Text(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_email_domains_brokerage_id")
        ),
        sa.PrimaryKeyConstraint("domain", name=op.f("pk_email_domains")),
    )
    op.create_index(op.f("ix_email_domains_brokerage_id"), "email_domains", ["brokerage_id"], unique=False)
    op.create_table(
        "email_subscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("unsubscribed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_email_subscriptions_brokerage_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_subscriptions")),
        sa.UniqueConstraint("brokerage_id", "email", name=op.f("uq_email_subscriptions_brokerage_id_email")),
    )
    op.create_table(
        "folders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("allowed_roles", postgresql.ARRAY(sa.Text()), nullable=True),
        sa.Column("effective_roles", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["brokerage_id"], ["brokerages.id"], name=op.f("fk_folders_brokerage_id")),
        sa.ForeignKeyConstraint(["parent_id"], ["folders.id"], name=op.f("fk_folders_parent_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_folders")),
    )
    op.create_index(op.f("ix_folders_brokerage_id_name"), "folders", ["brokerage_id", "name"], unique=False)
    op.create_index(op.f("ix_folders_parent_id"), "folders", ["parent_id"], unique=False)
    op.create_table(
        "mls_connections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "vendor",
            sa.Enum(
                "standard",
                "bridge",
                "trestle",
                "mls_grid",
                "spark",
                name="mlsvendor",
                native_enum=False,
                length=60,
            ),
            nullable=False,
        ),
        sa.Column("base_url", sa.Text(), nullable=False),
        sa.Column("encrypted_secret", sa.Text(), nullable=False),
        sa.Column("token_url", sa.Text(), nullable=True),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.Column("originating_system_name", sa.Text(), nullable=True),
        sa.Column("listing_id_prefix", sa.Text(), nullable=True),
        sa.Column("tested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "test_failure",
            sa.Enum(
                "forbidden_address",
                "unreachable",
                "timeout",
                "credentials_rejected",
                "token_endpoint_invalid",
                "access_denied",
                "resource_not_found",
                "query_rejected",
                "rate_limited",
                "server_error",
                "invalid_response",
                "response_too_large",
                "empty_feed",
                "ambiguous_listing",
                name="mlsfailure",
                native_enum=False,
                length=60,
            ),
            nullable=True,
        ),
        sa.Column("last_success_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_failure_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "last_failure",
            sa.Enum(
                "forbidden_address",
                "unreachable",
                "timeout",
                "credentials_rejected",
                "token_endpoint_invalid",
                "access_denied",
                "resource_not_found",
                "query_rejected",
                "rate_limited",
                "server_error",
                "invalid_response",
                "response_too_large",
                "empty_feed",
                "ambiguous_listing",
                name="mlsfailure",
                native_enum=False,
                length=60,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_mls_connections_brokerage_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mls_connections")),
        sa.UniqueConstraint("brokerage_id", "name", name=op.f("uq_mls_connections_brokerage_id_name")),
    )
    op.create_table(
        "offices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("state_code", sa.Text(), nullable=False),
        sa.Column("postal_address", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("showing_fee_cents", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["brokerage_id"], ["brokerages.id"], name=op.f("fk_offices_brokerage_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offices")),
    )
    op.create_index(op.f("ix_offices_brokerage_id_name"), "offices", ["brokerage_id", "name"], unique=False)
    op.create_table(
        "resources",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column(
            "icon_key",
            sa.Enum(
                "link",
                "home",
                "map",
                "key",
                "calculator",
                "education",
                "marketing",
                "legal",
                name="resourceicon",
                native_enum=False,
                length=60,
            ),
            nullable=False,
        ),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["brokerage_id"], ["brokerages.id"], name=op.f("fk_resources_brokerage_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_resources")),
    )
    op.create_index(
        op.f("ix_resources_brokerage_id_sort_order"),
        "resources",
        ["brokerage_id", "sort_order"],
        unique=False,
    )
    op.create_table(
        "sso_connections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column(
            "protocol",
            sa.Enum("oidc", "oauth2", "saml", name="ssoprotocol", native_enum=False, length=60),
            nullable=False,
        ),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.Column("encrypted_client_secret", sa.Text(), nullable=True),
        sa.Column("issuer_url", sa.Text(), nullable=True),
        sa.Column("authorization_url", sa.Text(), nullable=True),
        sa.Column("token_url", sa.Text(), nullable=True),
        sa.Column("userinfo_url", sa.Text(), nullable=True),
        sa.Column("scope", sa.Text(), nullable=True),
        sa.Column("subject_field", sa.Text(), nullable=True),
        sa.Column("email_field", sa.Text(), nullable=True),
        sa.Column("metadata_url", sa.Text(), nullable=True),
        sa.Column("metadata_xml", sa.Text(), nullable=True),
        sa.Column("tested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_success_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_error_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_sso_connections_brokerage_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sso_connections")),
        sa.UniqueConstraint("brokerage_id", name=op.f("uq_sso_connections_brokerage_id")),
    )
    op.create_table(
        "stored_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("mime_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_stored_files_brokerage_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stored_files")),
    )
    op.create_table(
        "time_of_sale_rules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("state_code", sa.Text(), nullable=False),
        sa.Column("county", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column(
            "condition",
            sa.Enum(
                "always",
                "has_septic",
                "has_well",
                "has_hoa",
                name="propertycondition",
                native_enum=False,
                length=60,
            ),
            nullable=False,
        ),
        sa.Column("min_age_years", sa.Integer(), nullable=True),
        sa.Column(
            "milestone",
            sa.Enum(
                "before_marketing",
                "before_contract",
                "before_option_end",
                "before_closing",
                name="milestone",
                native_enum=False,
                length=60,
            ),
            nullable=False,
        ),
        sa.Column(
            "responsible_party",
            sa.Enum("seller", "buyer", name="responsibleparty", native_enum=False, length=60),
            nullable=False,
        ),
        sa.Column("required", sa.Boolean(), nullable=False),
        sa.Column("valid_day_count", sa.Integer(), nullable=True),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_time_of_sale_rules_brokerage_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_of_sale_rules")),
    )
    op.create_index(
        op.f("ix_time_of_sale_rules_brokerage_id"), "time_of_sale_rules", ["brokerage_id"], unique=False
    )
    op.create_table(
        "company_documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("folder_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_company_documents_brokerage_id")
        ),
        sa.ForeignKeyConstraint(["file_id"], ["stored_files.id"], name=op.f("fk_company_documents_file_id")),
        sa.ForeignKeyConstraint(["folder_id"], ["folders.id"], name=op.f("fk_company_documents_folder_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_company_documents")),
    )
    op.create_index(
        op.f("ix_company_documents_brokerage_id_name_id"),
        "company_documents",
        ["brokerage_id", "name", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_company_documents_file_id"), "company_documents", ["file_id"], unique=False)
    op.create_index(
        op.f("ix_company_documents_folder_id_name_id"),
        "company_documents",
        ["folder_id", "name", "id"],
        unique=False,
    )
    op.create_table(
        "library_forms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "purchase_contract",
                "addendum",
                "buyer_agreement",
                name="formpurpose",
                native_enum=False,
                length=60,
            ),
            nullable=False,
        ),
        sa.Column("is_enabled", sa.Boolean(), nullable=False),
        sa.Column("applicability_json", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("edition_key", sa.Text(), nullable=True),
        sa.Column("assignments_json", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("printed_term_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("layout_json", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("preview_file_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_library_forms_brokerage_id")
        ),
        sa.ForeignKeyConstraint(["file_id"], ["stored_files.id"], name=op.f("fk_library_forms_file_id")),
        sa.ForeignKeyConstraint(
            ["preview_file_id"], ["stored_files.id"], name=op.f("fk_library_forms_preview_file_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_library_forms")),
    )
    op.create_index(
        op.f("ix_library_forms_brokerage_id_title_id"),
        "library_forms",
        ["brokerage_id", "title", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_library_forms_file_id"), "library_forms", ["file_id"], unique=False)
    op.create_index(
        op.f("ix_library_forms_preview_file_id"), "library_forms", ["preview_file_id"], unique=False
    )
    op.create_table(
        "listings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=True),
        sa.Column("mls_number", sa.Text(), nullable=False),
        sa.Column("mls_name", sa.Text(), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cache_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("photo_source_key", sa.Text(), nullable=True),
        sa.Column("photo_file_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "active_under_contract",
                "coming_soon",
                "pending",
                "closed",
                "hold",
                "withdrawn",
                "expired",
                "canceled",
                "unknown",
                name="listingstatus",
                native_enum=False,
                length=60,
            ),
            nullable=False,
        ),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("state_code", sa.Text(), nullable=True),
        sa.Column("postal_code", sa.Text(), nullable=True),
        sa.Column("county", sa.Text(), nullable=True),
        sa.Column("latitude", sa.Double(), nullable=True),
        sa.Column("longitude", sa.Double(), nullable=True),
        sa.Column("list_price_cents", sa.BigInteger(), nullable=True),
        sa.Column("parcel_number", sa.Text(), nullable=True),
        sa.Column("legal_description", sa.Text(), nullable=True),
        sa.Column("inclusions", sa.Text(), nullable=True),
        sa.Column("exclusions", sa.Text(), nullable=True),
        sa.Column("owner_name", sa.Text(), nullable=True),
        sa.Column("listing_terms", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("property_sub_type", sa.Text(), nullable=True),
        sa.Column("year_built", sa.Integer(), nullable=True),
        sa.Column("has_hoa", sa.Boolean(), nullable=True),
        sa.Column("has_well", sa.Boolean(), nullable=True),
        sa.Column("has_septic", sa.Boolean(), nullable=True),
        sa.Column("sewer", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("water_source", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("disclosures", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("documents_available", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("bedroom_count", sa.Integer(), nullable=True),
        sa.Column("bathroom_count", sa.Integer(), nullable=True),
        sa.Column("living_area_square_feet", sa.Integer(), nullable=True),
        sa.Column("days_on_market", sa.Integer(), nullable=True),
        sa.Column("on_market_on", sa.Date(), nullable=True),
        sa.Column("list_agent_name", sa.Text(), nullable=True),
        sa.Column("list_agent_email", sa.Text(), nullable=True),
        sa.Column("list_agent_phone", sa.Text(), nullable=True),
        sa.Column("list_agent_license_number", sa.Text(), nullable=True),
        sa.Column("list_office_name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["brokerage_id"], ["brokerages.id"], name=op.f("fk_listings_brokerage_id")),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["mls_connections.id"],
            name=op.f("fk_listings_connection_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["photo_file_id"], ["stored_files.id"], name=op.f("fk_listings_photo_file_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_listings")),
        sa.UniqueConstraint("connection_id", "mls_number", name=op.f("uq_listings_connection_id_mls_number")),
    )
    op.create_index(op.f("ix_listings_photo_file_id"), "listings", ["photo_file_id"], unique=False)
    op.create_table(
        "office_counting_rules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("state_code", sa.Text(), nullable=False),
        sa.Column(
            "day_unit",
            sa.Enum("calendar", "business", name="dayunit", native_enum=False, length=60),
            nullable=True,
        ),
        sa.Column("rolls_forward", sa.Boolean(), nullable=True),
        sa.Column("end_time", sa.Time(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_office_counting_rules_brokerage_id")
        ),
        sa.ForeignKeyConstraint(
            ["office_id"], ["offices.id"], name=op.f("fk_office_counting_rules_office_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_office_counting_rules")),
        sa.UniqueConstraint(
            "office_id", "state_code", name=op.f("uq_office_counting_rules_office_id_state_code")
        ),
    )
    op.create_table(
        "office_form_answers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("answers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_office_form_answers_brokerage_id")
        ),
        sa.ForeignKeyConstraint(
            ["office_id"], ["offices.id"], name=op.f("fk_office_form_answers_office_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_office_form_answers")),
        sa.UniqueConstraint("office_id", name=op.f("uq_office_form_answers_office_id")),
    )
    op.create_table(
        "office_offer_defaults",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("defaults_json", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_office_offer_defaults_brokerage_id")
        ),
        sa.ForeignKeyConstraint(
            ["office_id"], ["offices.id"], name=op.f("fk_office_offer_defaults_office_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_office_offer_defaults")),
        sa.UniqueConstraint("office_id", name=op.f("uq_office_offer_defaults_office_id")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("agent", "staff", "admin", name="role", native_enum=False, length=60),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("specialties", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("license_number", sa.Text(), nullable=True),
        sa.Column("emergency_contact_name", sa.Text(), nullable=True),
        sa.Column("emergency_contact_phone", sa.Text(), nullable=True),
        sa.Column("mls_member_id", sa.Text(), nullable=True),
        sa.Column("photo_file_id", sa.Uuid(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("last_signed_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sso_signed_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["brokerage_id"], ["brokerages.id"], name=op.f("fk_users_brokerage_id")),
        sa.ForeignKeyConstraint(["office_id"], ["offices.id"], name=op.f("fk_users_office_id")),
        sa.ForeignKeyConstraint(["photo_file_id"], ["stored_files.id"], name=op.f("fk_users_photo_file_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(
        op.f("ix_users_brokerage_id_name_id"), "users", ["brokerage_id", "name", "id"], unique=False
    )
    op.create_index(op.f("ix_users_office_id"), "users", ["office_id"], unique=False)
    op.create_index(op.f("ix_users_photo_file_id"), "users", ["photo_file_id"], unique=False)
    op.create_table(
        "account_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("invitation", "password_reset", name="accountlinkpurpose", native_enum=False, length=60),
            nullable=False,
        ),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_account_links_brokerage_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_account_links_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account_links")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_account_links_token_hash")),
    )
    op.create_index(op.f("ix_account_links_user_id"), "account_links", ["user_id"], unique=False)
    op.create_table(
        "agreement_approvals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("wording_version", sa.Integer(), nullable=False),
        sa.Column("approved_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["approved_by_id"], ["users.id"], name=op.f("fk_agreement_approvals_approved_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_agreement_approvals_brokerage_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_agreement_approvals")),
        sa.UniqueConstraint(
            "brokerage_id",
            "wording_version",
            name=op.f("uq_agreement_approvals_brokerage_id_wording_version"),
        ),
    )
    op.create_table(
        "audit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("ip_address", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_audit_events_actor_id")),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_audit_events_brokerage_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_events")),
    )
    op.create_index(
        op.f("ix_audit_events_brokerage_id_created_at_id"),
        "audit_events",
        ["brokerage_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "authenticators",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_secret", sa.Text(), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_time_step", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_authenticators_brokerage_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_authenticators_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_authenticators")),
        sa.UniqueConstraint("user_id", name=op.f("uq_authenticators_user_id")),
    )
    op.create_table(
        "buyer_agreements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("buyers_json", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("buyer_names", sa.Text(), nullable=False),
        sa.Column("state_code", sa.Text(), nullable=False),
        sa.Column("compensation_basis_points", sa.Integer(), nullable=True),
        sa.Column("compensation_cents", sa.BigInteger(), nullable=True),
        sa.Column("starts_on", sa.Date(), nullable=False),
        sa.Column("expires_on", sa.Date(), nullable=False),
        sa.Column("is_exclusive", sa.Boolean(), nullable=False),
        sa.Column("search_area", sa.Text(), nullable=True),
        sa.Column("protection_day_count", sa.Integer(), nullable=False),
        sa.Column("additional_terms", sa.Text(), nullable=True),
        sa.Column("form_answers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=True),
        sa.Column("is_summary", sa.Boolean(), nullable=False),
        sa.Column("signer_positions_json", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("signed_file_id", sa.Uuid(), nullable=True),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(compensation_basis_points, compensation_cents) = 1",
            name=op.f("ck_buyer_agreements_one_compensation"),
        ),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_buyer_agreements_brokerage_id")
        ),
        sa.ForeignKeyConstraint(["file_id"], ["stored_files.id"], name=op.f("fk_buyer_agreements_file_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_buyer_agreements_owner_id")),
        sa.ForeignKeyConstraint(
            ["signed_file_id"], ["stored_files.id"], name=op.f("fk_buyer_agreements_signed_file_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_buyer_agreements")),
    )
    op.create_index(
        op.f("ix_buyer_agreements_brokerage_id_created_at_id"),
        "buyer_agreements",
        ["brokerage_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_buyer_agreements_file_id"), "buyer_agreements", ["file_id"], unique=False)
    op.create_index(
        op.f("ix_buyer_agreements_owner_id_created_at_id"),
        "buyer_agreements",
        ["owner_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_buyer_agreements_signed_file_id"), "buyer_agreements", ["signed_file_id"], unique=False
    )
    op.create_index(
        op.f("ix_buyer_agreements_updated_at"),
        "buyer_agreements",
        ["updated_at"],
        unique=False,
        postgresql_where="file_id IS NULL",
    )
    op.create_table(
        "dnc_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("phone_e164", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("added_by_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["added_by_id"], ["users.id"], name=op.f("fk_dnc_entries_added_by_id")),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_dnc_entries_brokerage_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dnc_entries")),
        sa.UniqueConstraint(
            "brokerage_id", "phone_e164", name=op.f("uq_dnc_entries_brokerage_id_phone_e164")
        ),
    )
    op.create_index(
        op.f("ix_dnc_entries_brokerage_id_created_at_id"),
        "dnc_entries",
        ["brokerage_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "dnc_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("uploaded_by_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("stored_part_count", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "processing",
                "completed",
                "failed",
                name="dncimportstatus",
                native_enum=False,
                length=60,
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("progress_percent", sa.Integer(), nullable=False),
        sa.Column("phone_number_count", sa.BigInteger(), nullable=False),
        sa.Column("area_code_count", sa.Integer(), nullable=False),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("needs_confirmation", sa.Boolean(), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_dnc_imports_brokerage_id")
        ),
        sa.ForeignKeyConstraint(["uploaded_by_id"], ["users.id"], name=op.f("fk_dnc_imports_uploaded_by_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dnc_imports")),
    )
    op.create_index(
        op.f("ix_dnc_imports_brokerage_id_created_at_id"),
        "dnc_imports",
        ["brokerage_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_dnc_imports_updated_at"),
        "dnc_imports",
        ["updated_at"],
        unique=False,
        postgresql_where="stored_part_count > 0",
    )
    op.create_table(
        "dnc_inquiries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("user_name", sa.Text(), nullable=False),
        sa.Column("phone_e164", sa.Text(), nullable=False),
        sa.Column(
            "result",
            sa.Enum(
                "internal", "national", "clear", "not_covered", name="dncresult", native_enum=False, length=60
            ),
            nullable=False,
        ),
        sa.Column("list_date", sa.Date(), nullable=True),
        sa.Column("is_stale", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_dnc_inquiries_brokerage_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_dnc_inquiries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dnc_inquiries")),
    )
    op.create_index(
        op.f("ix_dnc_inquiries_brokerage_id_created_at_id"),
        "dnc_inquiries",
        ["brokerage_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_dnc_inquiries_brokerage_id_result_created_at_id"),
        "dnc_inquiries",
        ["brokerage_id", "result", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_dnc_inquiries_user_id_created_at_id"),
        "dnc_inquiries",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("response_status", sa.Integer(), nullable=True),
        sa.Column("response_body", sa.LargeBinary(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_idempotency_records_user_id")),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_index(
        op.f("ix_idempotency_records_created_at"), "idempotency_records", ["created_at"], unique=False
    )
    op.create_table(
        "listing_documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("source_key", sa.Text(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "seller_disclosure",
                "lead_disclosure",
                "hoa",
                "other",
                name="listingdocumentkind",
                native_enum=False,
                length=60,
            ),
            nullable=False,
        ),
        sa.Column("is_required", sa.Boolean(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("file_id", sa.Uuid(), nullable=True),
        sa.Column("read_error", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_listing_documents_brokerage_id")
        ),
        sa.ForeignKeyConstraint(["file_id"], ["stored_files.id"], name=op.f("fk_listing_documents_file_id")),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_listing_documents_listing_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_listing_documents")),
    )
    op.create_index(op.f("ix_listing_documents_file_id"), "listing_documents", ["file_id"], unique=False)
    op.create_index(
        op.f("ix_listing_documents_listing_id"), "listing_documents", ["listing_id"], unique=False
    )
    op.create_table(
        "login_challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_login_challenges_brokerage_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_login_challenges_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_login_challenges")),
    )
    op.create_index(op.f("ix_login_challenges_user_id"), "login_challenges", ["user_id"], unique=False)
    op.create_table(
        "login_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=True),
        sa.Column(
            "sign_in_method",
            sa.Enum("password", "passkey", "sso", name="signinmethod", native_enum=False, length=60),
            nullable=False,
        ),
        sa.Column("authenticated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_refreshed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("refresh_generation", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_login_sessions_brokerage_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_login_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_login_sessions")),
    )
    op.create_index(op.f("ix_login_sessions_user_id"), "login_sessions", ["user_id"], unique=False)
    op.create_table(
        "mls_memberships",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["mls_connections.id"],
            name=op.f("fk_mls_memberships_connection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_mls_memberships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_mls_memberships")),
    )
    op.create_index(
        op.f("ix_mls_memberships_connection_id"), "mls_memberships", ["connection_id"], unique=False
    )
    op.create_table(
        "notification_preferences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "deadline_reminder",
                "offer_expiring",
                "offer_update",
                "signature_update",
                "showing_request",
                "showing_update",
                "referral",
                "delivery_failure",
                "work_reassigned",
                name="notificationkind",
                native_enum=False,
                length=60,
            ),
            nullable=False,
        ),
        sa.Column("email_enabled", sa.Boolean(), nullable=False),
        sa.Column("sms_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_notification_preferences_brokerage_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notification_preferences_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification_preferences")),
        sa.UniqueConstraint("user_id", "kind", name=op.f("uq_notification_preferences_user_id_kind")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "deadline_reminder",
                "offer_expiring",
                "offer_update",
                "signature_update",
                "showing_request",
                "showing_update",
                "referral",
                "delivery_failure",
                "work_reassigned",
                name="notificationkind",
                native_enum=False,
                length=60,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("link_path", sa.Text(), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_notifications_brokerage_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "passkey_challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("challenge", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_passkey_challenges_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_passkey_challenges")),
    )
    op.create_index(
        op.f("ix_passkey_challenges_expires_at"), "passkey_challenges", ["expires_at"], unique=False
    )
    op.create_table(
        "passkeys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("credential_id", sa.LargeBinary(), nullable=False),
        sa.Column("public_key", sa.LargeBinary(), nullable=False),
        sa.Column("sign_count", sa.BigInteger(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["brokerage_id"], ["brokerages.id"], name=op.f("fk_passkeys_brokerage_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_passkeys_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_passkeys")),
        sa.UniqueConstraint("credential_id", name=op.f("uq_passkeys_credential_id")),
    )
    op.create_index(op.f("ix_passkeys_user_id"), "passkeys", ["user_id"], unique=False)
    op.create_table(
        "recovery_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_recovery_codes_brokerage_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_recovery_codes_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recovery_codes")),
    )
    op.create_index(op.f("ix_recovery_codes_user_id"), "recovery_codes", ["user_id"], unique=False)
    op.create_table(
        "referrals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("client_name", sa.Text(), nullable=False),
        sa.Column("client_phone", sa.Text(), nullable=True),
        sa.Column("client_email", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["brokerage_id"], ["brokerages.id"], name=op.f("fk_referrals_brokerage_id")),
        sa.ForeignKeyConstraint(["recipient_id"], ["users.id"], name=op.f("fk_referrals_recipient_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_referrals_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_referrals")),
    )
    op.create_index(op.f("ix_referrals_recipient_id"), "referrals", ["recipient_id"], unique=False)
    op.create_index(op.f("ix_referrals_sender_id"), "referrals", ["sender_id"], unique=False)
    op.create_table(
        "review_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_review_links_brokerage_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_review_links_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_review_links")),
        sa.UniqueConstraint("user_id", name=op.f("uq_review_links_user_id")),
    )
    op.create_table(
        "showing_pauses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["agent_id"], ["users.id"], name=op.f("fk_showing_pauses_agent_id")),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_showing_pauses_brokerage_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_showing_pauses")),
        sa.UniqueConstraint("agent_id", name=op.f("uq_showing_pauses_agent_id")),
    )
    op.create_table(
        "sso_flows",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("app_redirect_uri", sa.Text(), nullable=False),
        sa.Column("app_code_challenge", sa.Text(), nullable=False),
        sa.Column("provider_code_verifier", sa.Text(), nullable=False),
        sa.Column("nonce", sa.Text(), nullable=False),
        sa.Column("tester_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["brokerage_id"], ["brokerages.id"], name=op.f("fk_sso_flows_brokerage_id")),
        sa.ForeignKeyConstraint(["tester_id"], ["users.id"], name=op.f("fk_sso_flows_tester_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sso_flows")),
    )
    op.create_index(op.f("ix_sso_flows_expires_at"), "sso_flows", ["expires_at"], unique=False)
    op.create_table(
        "sso_grants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("app_code_challenge", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["brokerage_id"], ["brokerages.id"], name=op.f("fk_sso_grants_brokerage_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sso_grants_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sso_grants")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_sso_grants_code_hash")),
    )
    op.create_table(
        "sso_identities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("issuer", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_sso_identities_brokerage_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sso_identities_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sso_identities")),
        sa.UniqueConstraint(
            "brokerage_id", "issuer", "subject", name=op.f("uq_sso_identities_brokerage_id_issuer_subject")
        ),
        sa.UniqueConstraint("user_id", "issuer", name=op.f("uq_sso_identities_user_id_issuer")),
    )
    op.create_table(
        "transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("state_code", sa.Text(), nullable=False),
        sa.Column("postal_code", sa.Text(), nullable=True),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("mls_number", sa.Text(), nullable=True),
        sa.Column("listing_id", sa.Uuid(), nullable=True),
        sa.Column("has_photo", sa.Boolean(), nullable=False),
        sa.Column(
            "side",
            sa.Enum("buyer", "seller", name="transactionside", native_enum=False, length=60),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "listing",
                "under_contract",
                "closed",
                "cancelled",
                name="transactionstatus",
                native_enum=False,
                length=60,
            ),
            nullable=False,
        ),
        sa.Column(
            "status_priority",
            sa.Integer(),
            sa.Computed(
                "array_position('{cancelled,closed,listing,under_contract}', status)", persisted=True
            ),
            nullable=False,
        ),
        sa.Column("price_cents", sa.BigInteger(), nullable=False),
        sa.Column("pre_contract_price_cents", sa.BigInteger(), nullable=True),
        sa.Column("accepted_on", sa.Date(), nullable=True),
        sa.Column("close_date", sa.Date(), nullable=True),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("requires_retention", sa.Boolean(), nullable=False),
        sa.Column("party_names", sa.Text(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "party_names||' '||address||coalesce(' '||city, '')||coalesce(' '||mls_number, '')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("county", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("year_built", sa.Integer(), nullable=True),
        sa.Column("bedroom_count", sa.Integer(), nullable=True),
        sa.Column("bathroom_count", sa.Integer(), nullable=True),
        sa.Column("has_hoa", sa.Boolean(), nullable=True),
        sa.Column("has_well", sa.Boolean(), nullable=True),
        sa.Column("has_septic", sa.Boolean(), nullable=True),
        sa.Column("property_type", sa.Text(), nullable=True),
        sa.Column("on_market_on", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_transactions_brokerage_id")
        ),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_transactions_listing_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["office_id"], ["offices.id"], name=op.f("fk_transactions_office_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_transactions_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transactions")),
    )
    op.create_index(
        op.f("ix_transactions_brokerage_id_archived_at_id"),
        "transactions",
        ["brokerage_id", "archived_at", "id"],
        unique=False,
        postgresql_where="archived_at IS NOT NULL",
    )
    op.create_index(
        op.f("ix_transactions_brokerage_id_status_priority_created_at_id"),
        "transactions",
        ["brokerage_id", "status_priority", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_transactions_listing_id"), "transactions", ["listing_id"], unique=False)
    op.create_index(
        op.f("ix_transactions_office_id_status_priority_created_at_id"),
        "transactions",
        ["office_id", "status_priority", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transactions_owner_id_status_priority_created_at_id"),
        "transactions",
        ["owner_id", "status_priority", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transactions_search_text"),
        "transactions",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "vendors",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "inspection",
                "lending",
                "title",
                "insurance",
                "legal",
                "photography",
                "staging",
                "moving",
                "cleaning",
                "repairs",
                "plumbing",
                "electrical",
                "hvac",
                "roofing",
                "landscaping",
                "other",
                name="vendortrade",
                native_enum=False,
                length=60,
            ),
            nullable=False,
        ),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("website", sa.Text(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["brokerage_id"], ["brokerages.id"], name=op.f("fk_vendors_brokerage_id")),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_vendors_created_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vendors")),
    )
    op.create_index(
        op.f("ix_vendors_brokerage_id_category"), "vendors", ["brokerage_id", "category"], unique=False
    )
    op.create_table(
        "amendments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("unsigned", "signed", "withdrawn", name="amendmentstatus", native_enum=False, length=60),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum("generated", "uploaded", "summary", name="amendmentsource", native_enum=False, length=60),
            nullable=False,
        ),
        sa.Column("terms_json", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("signed_on", sa.Date(), nullable=True),
        sa.Column("contract_ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "pdf_status",
            sa.Enum("pending", "ready", "failed", name="packetstatus", native_enum=False, length=60),
            nullable=False,
        ),
        sa.Column("file_id", sa.Uuid(), nullable=True),
        sa.Column("signer_positions_json", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("signer_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("signed_file_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["brokerage_id"], ["brokerages.id"], name=op.f("fk_amendments_brokerage_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_amendments_created_by_id")),
        sa.ForeignKeyConstraint(["file_id"], ["stored_files.id"], name=op.f("fk_amendments_file_id")),
        sa.ForeignKeyConstraint(
            ["signed_file_id"], ["stored_files.id"], name=op.f("fk_amendments_signed_file_id")
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_amendments_transaction_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_amendments")),
    )
    op.create_index(
        op.f("ix_amendments_created_at"),
        "amendments",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("pdf_status = 'pending'"),
    )
    op.create_index(op.f("ix_amendments_file_id"), "amendments", ["file_id"], unique=False)
    op.create_index(op.f("ix_amendments_signed_file_id"), "amendments", ["signed_file_id"], unique=False)
    op.create_index(op.f("ix_amendments_transaction_id"), "amendments", ["transaction_id"], unique=False)
    op.create_table(
        "commissions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column("is_linked_manually", sa.Boolean(), nullable=False),
        sa.Column("transaction_external_id", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("pending", "closed", name="commissionstatus", native_enum=False, length=60),
            nullable=False,
        ),
        sa.Column("gross_cents", sa.BigInteger(), nullable=False),
        sa.Column("agent_net_cents", sa.BigInteger(), nullable=False),
        sa.Column("expected_on", sa.Date(), nullable=True),
        sa.Column("closed_on", sa.Date(), nullable=True),
        sa.Column(
            "effective_on",
            sa.Date(),
            sa.Computed("coalesce(closed_on, expected_on)", persisted=True),
            nullable=True,
        ),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["agent_id"], ["users.id"], name=op.f("fk_commissions_agent_id")),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_commissions_brokerage_id")
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_commissions_transaction_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_commissions")),
        sa.UniqueConstraint(
            "brokerage_id", "external_id", name=op.f("uq_commissions_brokerage_id_external_id")
        ),
    )
    op.create_index(
        op.f("ix_commissions_agent_id_status_effective_on"),
        "commissions",
        ["agent_id", "status", "effective_on"],
        unique=False,
    )
    op.create_index(
        op.f("ix_commissions_brokerage_id_status_effective_on"),
        "commissions",
        ["brokerage_id", "status", "effective_on"],
        unique=False,
    )
    op.create_index(op.f("ix_commissions_transaction_id"), "commissions", ["transaction_id"], unique=False)
    op.create_table(
        "contract_terms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("terms_json", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_contract_terms_brokerage_id")
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_contract_terms_transaction_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contract_terms")),
        sa.UniqueConstraint("transaction_id", name=op.f("uq_contract_terms_transaction_id")),
    )
    op.create_table(
        "deadlines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "deadline_type",
            sa.Enum(
                "offer_expiry",
                "earnest_money",
                "additional_earnest_money",
                "option_fee",
                "option",
                "seller_disclosures",
                "inspection",
                "lead_paint",
                "appraisal",
                "financing",
                "title",
                "hoa_review",
                "insurance",
                "sale_of_home",
                "closing_disclosure",
                "walkthrough",
                "closing",
                "possession",
                "listing_task",
                "other_contingency",
                "other",
                name="deadlinetype",
                native_enum=False,
                length=60,
            ),
            nullable=False,
        ),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("remind_days_before", sa.Integer(), nullable=False),
        sa.Column("remind_on", sa.Date(), nullable=True),
        sa.Column("reminder_pending", sa.Boolean(), nullable=False),
        sa.Column(
            "anchor",
            sa.Enum("acceptance", "closing", "document", name="deadlineanchor", native_enum=False, length=60),
            nullable=True,
        ),
        sa.Column("day_count", sa.Integer(), nullable=False),
        sa.Column(
            "day_unit",
            sa.Enum("calendar", "business", name="dayunit", native_enum=False, length=60),
            nullable=False,
        ),
        sa.Column("rolls_forward", sa.Boolean(), nullable=False),
        sa.Column("end_time", sa.Time(), nullable=False),
        sa.Column("document_name", sa.Text(), nullable=True),
        sa.Column("document_received_on", sa.Date(), nullable=True),
        sa.Column("explanation", sa.Text(), nullable=True),
        sa.Column("manually_edited", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["brokerage_id"], ["brokerages.id"], name=op.f("fk_deadlines_brokerage_id")),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_deadlines_transaction_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deadlines")),
    )
    op.create_index(
        "ix_deadlines_open_due_at",
        "deadlines",
        ["brokerage_id", "due_at", "id"],
        unique=False,
        postgresql_where=sa.text("done_at IS NULL AND cancelled_at IS NULL"),
    )
    op.create_index(
        "ix_deadlines_open_remind_on",
        "deadlines",
        ["brokerage_id", "remind_on", "id"],
        unique=False,
        postgresql_where=sa.text("done_at IS NULL AND cancelled_at IS NULL"),
    )
    op.create_index(
        op.f("ix_deadlines_remind_on"),
        "deadlines",
        ["remind_on"],
        unique=False,
        postgresql_where=sa.text("reminder_pending"),
    )
    op.create_index(
        op.f("ix_deadlines_transaction_id_due_at"), "deadlines", ["transaction_id", "due_at"], unique=False
    )
    op.create_table(
        "logged_showings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("shown_on", sa.Date(), nullable=False),
        sa.Column("shown_by", sa.Text(), nullable=True),
        sa.Column("feedback", sa.Text(), nullable=True),
        sa.Column(
            "client_interest",
            sa.Enum("high", "medium", "low", name="clientinterest", native_enum=False, length=60),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_logged_showings_brokerage_id")
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_logged_showings_transaction_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_logged_showings")),
    )
    op.create_index(
        op.f("ix_logged_showings_transaction_id"), "logged_showings", ["transaction_id"], unique=False
    )
    op.create_table(
        "offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "generated",
                "sent",
                "countered",
                "accepted",
                "rejected",
                "withdrawn",
                "expired",
                "terminated",
                name="offerstatus",
                native_enum=False,
                length=60,
            ),
            nullable=False,
        ),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("draft_revision", sa.Integer(), nullable=False),
        sa.Column("prefill_buyer_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("synced_party_names", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("mls_number", sa.Text(), nullable=True),
        sa.Column(
            "mls_check_status",
            sa.Enum(
                "checked",
                "no_mls_number",
                "not_found",
                "not_connected",
                "unavailable",
                name="mlscheckstatus",
                native_enum=False,
                length=60,
            ),
            nullable=False,
        ),
        sa.Column("listing_id", sa.Uuid(), nullable=True),
        sa.Column("listing_terms_json", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expiry_reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("accepted_version_number", sa.Integer(), nullable=True),
        sa.Column("accepted_on", sa.Date(), nullable=True),
        sa.Column("terms_json", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["brokerage_id"], ["brokerages.id"], name=op.f("fk_offers_brokerage_id")),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_offers_listing_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_offers_owner_id")),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["transactions.id"], name=op.f("fk_offers_transaction_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offers")),
    )
    op.create_index(
        op.f("ix_offers_brokerage_id_created_at_id"),
        "offers",
        ["brokerage_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_offers_expires_at"),
        "offers",
        ["expires_at"],
        unique=False,
        postgresql_where="status IN ('sent', 'countered')",
    )
    op.create_index(op.f("ix_offers_listing_id"), "offers", ["listing_id"], unique=False)
    op.create_index(
        op.f("ix_offers_owner_id_created_at_id"), "offers", ["owner_id", "created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_offers_transaction_id"), "offers", ["transaction_id"], unique=False)
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("email", "sms", name="outboxchannel", native_enum=False, length=60),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "sending",
                "sent",
                "failed",
                "cancelled",
                name="outboxstatus",
                native_enum=False,
                length=60,
            ),
            nullable=False,
        ),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("encrypted_payload", sa.Text(), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "failure",
            sa.Enum(
                "not_accepted",
                "outcome_unknown",
                "attachment_missing",
                "sms_unavailable",
                name="outboxfailure",
                native_enum=False,
                length=60,
            ),
            nullable=True,
        ),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_outbox_messages_brokerage_id")
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_outbox_messages_sender_id")),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_outbox_messages_transaction_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_messages")),
    )
    op.create_index(op.f("ix_outbox_messages_recipient"), "outbox_messages", ["recipient"], unique=False)
    op.create_index(
        op.f("ix_outbox_messages_status_due_at"), "outbox_messages", ["status", "due_at"], unique=False
    )
    op.create_index(
        op.f("ix_outbox_messages_transaction_id"), "outbox_messages", ["transaction_id"], unique=False
    )
    op.create_table(
        "parties",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "buyer",
                "seller",
                "listing_agent",
                "buyer_agent",
                "lender",
                "title",
                "other",
                name="partyrole",
                native_enum=False,
                length=60,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("company", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["brokerage_id"], ["brokerages.id"], name=op.f("fk_parties_brokerage_id")),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_parties_transaction_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_parties")),
    )
    op.create_index(op.f("ix_parties_transaction_id"), "parties", ["transaction_id"], unique=False)
    op.create_table(
        "seller_cost_estimates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("listing_fee_basis_points", sa.Integer(), nullable=True),
        sa.Column("closing_cost_basis_points", sa.Integer(), nullable=True),
        sa.Column("mortgage_payoff_cents", sa.BigInteger(), nullable=True),
        sa.Column("other_cost_cents", sa.BigInteger(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_seller_cost_estimates_brokerage_id")
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_seller_cost_estimates_transaction_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_seller_cost_estimates")),
        sa.UniqueConstraint("transaction_id", name=op.f("uq_seller_cost_estimates_transaction_id")),
    )
    op.create_table(
        "showing_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("photo_listing_id", sa.Uuid(), nullable=True),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("window_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("window_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("window_start_on", sa.Date(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("client_name", sa.Text(), nullable=False),
        sa.Column("client_phone", sa.Text(), nullable=True),
        sa.Column("encrypted_access_notes", sa.Text(), nullable=True),
        sa.Column("fee_cents", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "offered",
                "accepted",
                "completed",
                "cancelled",
                "expired",
                name="showingstatus",
                native_enum=False,
                length=60,
            ),
            nullable=False,
        ),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("batch_count", sa.Integer(), nullable=False),
        sa.Column("routing_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_routing_exhausted", sa.Boolean(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("feedback", sa.Text(), nullable=True),
        sa.Column(
            "client_interest",
            sa.Enum("high", "medium", "low", name="clientinterest", native_enum=False, length=60),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["assignee_id"], ["users.id"], name=op.f("fk_showing_requests_assignee_id")),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_showing_requests_brokerage_id")
        ),
        sa.ForeignKeyConstraint(["office_id"], ["offices.id"], name=op.f("fk_showing_requests_office_id")),
        sa.ForeignKeyConstraint(
            ["photo_listing_id"],
            ["listings.id"],
            name=op.f("fk_showing_requests_photo_listing_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["requester_id"], ["users.id"], name=op.f("fk_showing_requests_requester_id")
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_showing_requests_transaction_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_showing_requests")),
    )
    op.create_index(
        op.f("ix_showing_requests_assignee_id_window_start_id"),
        "showing_requests",
        ["assignee_id", "window_start", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_showing_requests_brokerage_id_window_start_on"),
        "showing_requests",
        ["brokerage_id", "window_start_on"],
        unique=False,
    )
    op.create_index(
        op.f("ix_showing_requests_office_id_status"),
        "showing_requests",
        ["office_id", "status"],
        unique=False,
    )
    op.create_index(
        op.f("ix_showing_requests_photo_listing_id"), "showing_requests", ["photo_listing_id"], unique=False
    )
    op.create_index(
        op.f("ix_showing_requests_requester_id_window_start_id"),
        "showing_requests",
        ["requester_id", "window_start", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_showing_requests_routing_due_at"),
        "showing_requests",
        ["routing_due_at"],
        unique=False,
        postgresql_where="routing_due_at IS NOT NULL",
    )
    op.create_index(
        op.f("ix_showing_requests_transaction_id"), "showing_requests", ["transaction_id"], unique=False
    )
    op.create_table(
        "signature_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column(
            "subject_type",
            sa.Enum(
                "document",
                "offer",
                "buyer_agreement",
                "amendment",
                name="subjecttype",
                native_enum=False,
                length=60,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("message", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "finalizing",
                "completed",
                "declined",
                "voided",
                name="signaturerequeststatus",
                native_enum=False,
                length=60,
            ),
            nullable=False,
        ),
        sa.Column("source_file_id", sa.Uuid(), nullable=False),
        sa.Column("signed_file_id", sa.Uuid(), nullable=True),
        sa.Column("is_signed_elsewhere", sa.Boolean(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_signature_requests_brokerage_id")
        ),
        sa.ForeignKeyConstraint(
            ["requester_id"], ["users.id"], name=op.f("fk_signature_requests_requester_id")
        ),
        sa.ForeignKeyConstraint(
            ["signed_file_id"], ["stored_files.id"], name=op.f("fk_signature_requests_signed_file_id")
        ),
        sa.ForeignKeyConstraint(
            ["source_file_id"], ["stored_files.id"], name=op.f("fk_signature_requests_source_file_id")
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_signature_requests_transaction_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_signature_requests")),
    )
    op.create_index(
        op.f("ix_signature_requests_signed_file_id"), "signature_requests", ["signed_file_id"], unique=False
    )
    op.create_index(
        op.f("ix_signature_requests_source_file_id"), "signature_requests", ["source_file_id"], unique=False
    )
    op.create_index(
        op.f("ix_signature_requests_subject_id"),
        "signature_requests",
        ["subject_id"],
        unique=True,
        postgresql_where="status IN ('open', 'finalizing')",
    )
    op.create_index(
        op.f("ix_signature_requests_subject_id_sequence_number"),
        "signature_requests",
        ["subject_id", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_signature_requests_transaction_id"), "signature_requests", ["transaction_id"], unique=False
    )
    op.create_index(
        op.f("ix_signature_requests_updated_at"),
        "signature_requests",
        ["updated_at"],
        unique=False,
        postgresql_where="status = 'finalizing'",
    )
    op.create_table(
        "transaction_activities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("actor_name", sa.Text(), nullable=True),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_transaction_activities_actor_id")),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_transaction_activities_brokerage_id")
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_transaction_activities_transaction_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transaction_activities")),
    )
    op.create_index(
        op.f("ix_transaction_activities_transaction_id_sequence_number"),
        "transaction_activities",
        ["transaction_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "transaction_documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("uploaded_by_id", sa.Uuid(), nullable=False),
        sa.Column("uploaded_by_name", sa.Text(), nullable=False),
        sa.Column("is_retained", sa.Boolean(), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_transaction_documents_brokerage_id")
        ),
        sa.ForeignKeyConstraint(
            ["file_id"], ["stored_files.id"], name=op.f("fk_transaction_documents_file_id")
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_transaction_documents_transaction_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["uploaded_by_id"], ["users.id"], name=op.f("fk_transaction_documents_uploaded_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transaction_documents")),
    )
    op.create_index(
        op.f("ix_transaction_documents_file_id"), "transaction_documents", ["file_id"], unique=False
    )
    op.create_index(
        op.f("ix_transaction_documents_transaction_id_created_at_id"),
        "transaction_documents",
        ["transaction_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "utilities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "electric",
                "gas",
                "water",
                "internet",
                "trash",
                name="utilitytype",
                native_enum=False,
                length=60,
            ),
            nullable=False,
        ),
        sa.Column("provider", sa.Text(), nullable=False),
        sa.Column("account_note", sa.Text(), nullable=True),
        sa.Column("transfer_on", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["brokerage_id"], ["brokerages.id"], name=op.f("fk_utilities_brokerage_id")),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_utilities_transaction_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_utilities")),
    )
    op.create_index(op.f("ix_utilities_transaction_id"), "utilities", ["transaction_id"], unique=False)
    op.create_table(
        "vendor_reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("vendor_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_vendor_reviews_stars_range")),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_vendor_reviews_brokerage_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_vendor_reviews_user_id")),
        sa.ForeignKeyConstraint(
            ["vendor_id"], ["vendors.id"], name=op.f("fk_vendor_reviews_vendor_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vendor_reviews")),
        sa.UniqueConstraint("vendor_id", "user_id", name=op.f("uq_vendor_reviews_vendor_id_user_id")),
    )
    op.create_index(
        op.f("ix_vendor_reviews_vendor_id_updated_at_id"),
        "vendor_reviews",
        ["vendor_id", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "client_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("outbox_message_id", sa.Uuid(), nullable=False),
        sa.Column("party_id", sa.Uuid(), nullable=True),
        sa.Column("party_name", sa.Text(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "activity_report",
                "vendor_list",
                "reminder",
                "review_request",
                name="messagekind",
                native_enum=False,
                length=60,
            ),
            nullable=False,
        ),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "block_reason",
            sa.Enum(
                "no_email",
                "no_phone",
                "unsubscribed",
                "internal_dnc",
                "national_dnc",
                "sms_unavailable",
                "contact_removed",
                "sender_inactive",
                "vendors_unavailable",
                name="blockreason",
                native_enum=False,
                length=60,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_client_messages_brokerage_id")
        ),
        sa.ForeignKeyConstraint(
            ["outbox_message_id"],
            ["outbox_messages.id"],
            name=op.f("fk_client_messages_outbox_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["party_id"], ["parties.id"], name=op.f("fk_client_messages_party_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_client_messages_sender_id")),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_client_messages_transaction_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_client_messages")),
        sa.UniqueConstraint("outbox_message_id", name=op.f("uq_client_messages_outbox_message_id")),
    )
    op.create_index(op.f("ix_client_messages_party_id"), "client_messages", ["party_id"], unique=False)
    op.create_index(
        op.f("ix_client_messages_transaction_id_created_at_id"),
        "client_messages",
        ["transaction_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "comparison_exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("requested_by_id", sa.Uuid(), nullable=False),
        sa.Column(
            "pdf_status",
            sa.Enum("pending", "ready", "failed", name="packetstatus", native_enum=False, length=60),
            nullable=False,
        ),
        sa.Column("document_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_comparison_exports_brokerage_id")
        ),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["transaction_documents.id"],
            name=op.f("fk_comparison_exports_document_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["requested_by_id"], ["users.id"], name=op.f("fk_comparison_exports_requested_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_comparison_exports_transaction_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comparison_exports")),
    )
    op.create_index(
        op.f("ix_comparison_exports_created_at"),
        "comparison_exports",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("pdf_status = 'pending'"),
    )
    op.create_index(
        op.f("ix_comparison_exports_document_id"), "comparison_exports", ["document_id"], unique=False
    )
    op.create_index(
        op.f("ix_comparison_exports_transaction_id"), "comparison_exports", ["transaction_id"], unique=False
    )
    op.create_table(
        "offer_documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "mls", "rule", "agent", "built_in", name="offerdocumentsource", native_enum=False, length=60
            ),
            nullable=False,
        ),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("is_required", sa.Boolean(), nullable=False),
        sa.Column("is_applicable", sa.Boolean(), nullable=False),
        sa.Column("is_buyer_document", sa.Boolean(), nullable=False),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.Column("is_pending_upload", sa.Boolean(), nullable=False),
        sa.Column("mls_file_id", sa.Uuid(), nullable=True),
        sa.Column("mls_read_error", sa.Text(), nullable=True),
        sa.Column("uploaded_file_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_offer_documents_brokerage_id")
        ),
        sa.ForeignKeyConstraint(
            ["mls_file_id"], ["stored_files.id"], name=op.f("fk_offer_documents_mls_file_id")
        ),
        sa.ForeignKeyConstraint(
            ["offer_id"], ["offers.id"], name=op.f("fk_offer_documents_offer_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["uploaded_file_id"], ["stored_files.id"], name=op.f("fk_offer_documents_uploaded_file_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offer_documents")),
        sa.UniqueConstraint("offer_id", "key", name=op.f("uq_offer_documents_offer_id_key")),
    )
    op.create_index(op.f("ix_offer_documents_mls_file_id"), "offer_documents", ["mls_file_id"], unique=False)
    op.create_index(
        op.f("ix_offer_documents_uploaded_file_id"), "offer_documents", ["uploaded_file_id"], unique=False
    )
    op.create_table(
        "offer_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column(
            "author_side",
            sa.Enum("buyer", "seller", name="offerside", native_enum=False, length=60),
            nullable=False,
        ),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("documents_json", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("acknowledged_warnings", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "packet_status",
            sa.Enum("pending", "ready", "failed", name="packetstatus", native_enum=False, length=60),
            nullable=False,
        ),
        sa.Column("failure_message", sa.Text(), nullable=True),
        sa.Column("is_summary", sa.Boolean(), nullable=False),
        sa.Column("counting_rules_json", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=True),
        sa.Column("signer_positions_json", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("signed_file_id", sa.Uuid(), nullable=True),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("executed_file_id", sa.Uuid(), nullable=True),
        sa.Column("exchanged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("recipient_email", sa.Text(), nullable=True),
        sa.Column("outbox_message_id", sa.Uuid(), nullable=True),
        sa.Column("terms_json", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_offer_versions_brokerage_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["users.id"], name=op.f("fk_offer_versions_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["executed_file_id"], ["stored_files.id"], name=op.f("fk_offer_versions_executed_file_id")
        ),
        sa.ForeignKeyConstraint(["file_id"], ["stored_files.id"], name=op.f("fk_offer_versions_file_id")),
        sa.ForeignKeyConstraint(
            ["offer_id"], ["offers.id"], name=op.f("fk_offer_versions_offer_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["outbox_message_id"],
            ["outbox_messages.id"],
            name=op.f("fk_offer_versions_outbox_message_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["signed_file_id"], ["stored_files.id"], name=op.f("fk_offer_versions_signed_file_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offer_versions")),
        sa.UniqueConstraint("offer_id", "number", name=op.f("uq_offer_versions_offer_id_number")),
    )
    op.create_index(
        op.f("ix_offer_versions_created_at"),
        "offer_versions",
        ["created_at"],
        unique=False,
        postgresql_where="packet_status = 'pending'",
    )
    op.create_index(
        op.f("ix_offer_versions_executed_file_id"), "offer_versions", ["executed_file_id"], unique=False
    )
    op.create_index(op.f("ix_offer_versions_file_id"), "offer_versions", ["file_id"], unique=False)
    op.create_index(
        op.f("ix_offer_versions_outbox_message_id"), "offer_versions", ["outbox_message_id"], unique=False
    )
    op.create_index(
        op.f("ix_offer_versions_signed_file_id"), "offer_versions", ["signed_file_id"], unique=False
    )
    op.create_table(
        "received_offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "backup",
                "rejected",
                "withdrawn",
                "terminated",
                name="receivedofferstatus",
                native_enum=False,
                length=60,
            ),
            nullable=False,
        ),
        sa.Column("terms_json", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=True),
        sa.Column("remind_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_received_offers_brokerage_id")
        ),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["transaction_documents.id"],
            name=op.f("fk_received_offers_document_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_received_offers_transaction_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_received_offers")),
    )
    op.create_index(op.f("ix_received_offers_document_id"), "received_offers", ["document_id"], unique=False)
    op.create_index(
        op.f("ix_received_offers_remind_at"),
        "received_offers",
        ["remind_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_received_offers_transaction_id"), "received_offers", ["transaction_id"], unique=False
    )
    op.create_table(
        "showing_invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("showing_request_id", sa.Uuid(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "declined",
                "accepted",
                "taken",
                "withdrawn",
                name="showinginvitationstatus",
                native_enum=False,
                length=60,
            ),
            nullable=False,
        ),
        sa.Column("batch_number", sa.Integer(), nullable=False),
        sa.Column("reply_by", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["agent_id"], ["users.id"], name=op.f("fk_showing_invitations_agent_id")),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_showing_invitations_brokerage_id")
        ),
        sa.ForeignKeyConstraint(
            ["showing_request_id"],
            ["showing_requests.id"],
            name=op.f("fk_showing_invitations_showing_request_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_showing_invitations")),
        sa.UniqueConstraint(
            "showing_request_id", "agent_id", name=op.f("uq_showing_invitations_showing_request_id_agent_id")
        ),
    )
    op.create_index(
        op.f("ix_showing_invitations_agent_id_reply_by"),
        "showing_invitations",
        ["agent_id", "reply_by"],
        unique=False,
    )
    op.create_table(
        "signers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("buyer", "seller", "agent", "other", name="signerrole", native_enum=False, length=60),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "method",
            sa.Enum("in_person", "link", name="signingmethod", native_enum=False, length=60),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("pending", "signed", "declined", name="signerstatus", native_enum=False, length=60),
            nullable=False,
        ),
        sa.Column("position_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("link_token_hash", sa.Text(), nullable=True),
        sa.Column("encrypted_link_token", sa.Text(), nullable=True),
        sa.Column("link_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("link_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("viewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ip_address", sa.Text(), nullable=True),
        sa.Column("host_name", sa.Text(), nullable=True),
        sa.Column("decline_reason", sa.Text(), nullable=True),
        sa.Column("signature_mark", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("initials_mark", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["brokerage_id"], ["brokerages.id"], name=op.f("fk_signers_brokerage_id")),
        sa.ForeignKeyConstraint(
            ["request_id"], ["signature_requests.id"], name=op.f("fk_signers_request_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_signers")),
        sa.UniqueConstraint("link_token_hash", name=op.f("uq_signers_link_token_hash")),
    )
    op.create_index(op.f("ix_signers_request_id"), "signers", ["request_id"], unique=False)
    op.create_table(
        "terminations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("terminated_on", sa.Date(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "inspection",
                "financing",
                "appraisal",
                "mutual_agreement",
                "other",
                name="terminationreason",
                native_enum=False,
                length=60,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("document_id", sa.Uuid(), nullable=True),
        sa.Column(
            "earnest_disposition",
            sa.Enum(
                "returned_to_buyer",
                "paid_to_seller",
                "split",
                "disputed",
                "not_deposited",
                name="earnestdisposition",
                native_enum=False,
                length=60,
            ),
            nullable=False,
        ),
        sa.Column("earnest_cents", sa.BigInteger(), nullable=False),
        sa.Column("seller_share_cents", sa.BigInteger(), nullable=True),
        sa.Column("buyer_names", sa.Text(), nullable=False),
        sa.Column("price_cents", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_terminations_brokerage_id")
        ),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["transaction_documents.id"],
            name=op.f("fk_terminations_document_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_terminations_transaction_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_terminations")),
    )
    op.create_index(op.f("ix_terminations_document_id"), "terminations", ["document_id"], unique=False)
    op.create_index(op.f("ix_terminations_transaction_id"), "terminations", ["transaction_id"], unique=False)
    op.create_table(
        "time_of_sale_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("brokerage_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("rule_id", sa.Uuid(), nullable=True),
        sa.Column("jurisdiction", sa.Text(), nullable=True),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("required", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "done", "waived", name="timeofsalestatus", native_enum=False, length=60),
            nullable=False,
        ),
        sa.Column(
            "milestone",
            sa.Enum(
                "before_marketing",
                "before_contract",
                "before_option_end",
                "before_closing",
                name="milestone",
                native_enum=False,
                length=60,
            ),
            nullable=False,
        ),
        sa.Column(
            "responsible_party",
            sa.Enum("seller", "buyer", name="responsibleparty", native_enum=False, length=60),
            nullable=True,
        ),
        sa.Column("valid_day_count", sa.Integer(), nullable=True),
        sa.Column("issued_on", sa.Date(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("document_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["brokerage_id"], ["brokerages.id"], name=op.f("fk_time_of_sale_items_brokerage_id")
        ),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["transaction_documents.id"],
            name=op.f("fk_time_of_sale_items_document_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_time_of_sale_items_transaction_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_of_sale_items")),
        sa.UniqueConstraint(
            "transaction_id", "rule_id", name=op.f("uq_time_of_sale_items_transaction_id_rule_id")
        ),
    )
    op.create_index(
        op.f("ix_time_of_sale_items_document_id"), "time_of_sale_items", ["document_id"], unique=False
    )
