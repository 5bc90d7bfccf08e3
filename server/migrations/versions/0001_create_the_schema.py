"""Create the schema."""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op
from sqlalchemy.dialects import postgresql

revision: str = "0001"
down_revision: str | None = None


def upgrade() -> None:
    op.create_table(
        "daily_counts",
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column(
            "counter",
            sa.Enum(
                "app_opened",
                "item_saved",
                "item_bought",
                "deal_opened",
                "event_published",
                "paywall_opened",
                name="usagecounter",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("total", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("day", "counter", name=op.f("pk_daily_counts")),
    )
    op.create_table(
        "rate_limit_windows",
        sa.Column("key_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_windows")),
    )
    op.create_table(
        "stores",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("domain", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "country",
            sa.Enum("PL", "UA", "other", name="country", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("price_readable", sa.Boolean(), nullable=False),
        sa.Column("catalog_readable", sa.Boolean(), nullable=False),
        sa.Column("publishes_lowest30", sa.Boolean(), nullable=False),
        sa.Column(
            "catalog_format",
            sa.Enum(
                "shopify",
                "woocommerce",
                "shoper",
                "google",
                "ceneo",
                "yml",
                name="catalogformat",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("catalog_url", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("catalog_currency", sqlmodel.sql.sqltypes.AutoString(length=3), nullable=True),
        sa.Column("catalog_read_on", sa.Date(), nullable=True),
        sa.Column("import_due_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("import_error", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stores")),
        sa.UniqueConstraint("domain", name=op.f("uq_stores_domain")),
    )
    op.create_index(
        op.f("ix_stores_import_due_at"),
        "stores",
        ["import_due_at"],
        unique=False,
        postgresql_where=sa.text("catalog_readable"),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("password_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "locale",
            sa.Enum("en", "uk", "pl", "de", name="locale", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "plan",
            sa.Enum("free", "pro", name="plan", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("pro_expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("is_moderator", sa.Boolean(), nullable=False),
        sa.Column("stats_opt_in", sa.Boolean(), nullable=False),
        sa.Column("notify_drop", sa.Boolean(), nullable=False),
        sa.Column("notify_discount", sa.Boolean(), nullable=False),
        sa.Column("notify_restock", sa.Boolean(), nullable=False),
        sa.Column("push_token", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("previous_refresh_token_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
        sa.UniqueConstraint(
            "previous_refresh_token_hash", name=op.f("uq_auth_sessions_previous_refresh_token_hash")
        ),
        sa.UniqueConstraint("refresh_token_hash", name=op.f("uq_auth_sessions_refresh_token_hash")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "catalog_price_histories",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("url", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("currency", sqlmodel.sql.sqltypes.AutoString(length=3), nullable=False),
        sa.Column("daily_prices", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("last_seen_on", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"],
            ["stores.id"],
            name=op.f("fk_catalog_price_histories_store_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("store_id", "url", name=op.f("pk_catalog_price_histories")),
    )
    op.create_table(
        "collections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(length=60), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_collections_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_collections")),
    )
    op.create_index(op.f("ix_collections_user_id"), "collections", ["user_id"], unique=False)
    op.create_table(
        "deals",
        sa.Column("photo_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("photo_width", sa.Integer(), nullable=True),
        sa.Column("photo_height", sa.Integer(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("url", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("resolved_url", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(length=300), nullable=False),
        sa.Column("image_url", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("price", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("old_price", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("currency", sqlmodel.sql.sqltypes.AutoString(length=3), nullable=False),
        sa.Column("lowest30", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column(
            "lowest_source",
            sa.Enum("store", "ourData", "none", name="lowestsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("deal_date", sa.Date(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("needs_details", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_deals_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deals")),
        sa.UniqueConstraint("store_id", "url", name=op.f("uq_deals_store_id_url")),
    )
    op.create_index(op.f("ix_deals_expires_at"), "deals", ["expires_at"], unique=False)
    op.create_index("ix_deals_feed", "deals", ["store_id", "deal_date", "id"], unique=False)
    op.create_index(
        "ix_deals_incomplete",
        "deals",
        ["store_id", "deal_date", "id"],
        unique=False,
        postgresql_where=sa.text("needs_details"),
    )
    op.create_index(
        "ix_deals_verified",
        "deals",
        ["store_id", "deal_date", "id"],
        unique=False,
        postgresql_where=sa.text("price < lowest30"),
    )
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(length=80), nullable=False),
        sa.Column(
            "occasion",
            sa.Enum("birthday", "wedding", "other", name="occasion", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("note", sqlmodel.sql.sqltypes.AutoString(length=500), nullable=False),
        sa.Column("slug", sqlmodel.sql.sqltypes.AutoString(length=22), nullable=False),
        sa.Column("preview_slug", sqlmodel.sql.sqltypes.AutoString(length=22), nullable=False),
        sa.Column("surprise", sa.Boolean(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "draft",
                "published",
                "paused",
                "finished",
                "removed",
                name="eventstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_events_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
        sa.UniqueConstraint("preview_slug", name=op.f("uq_events_preview_slug")),
        sa.UniqueConstraint("slug", name=op.f("uq_events_slug")),
    )
    op.create_index(
        op.f("ix_events_user_id_created_at_id"),
        "events",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "items",
        sa.Column("photo_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("photo_width", sa.Integer(), nullable=True),
        sa.Column("photo_height", sa.Integer(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("url", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(length=300), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "bought", name="itemstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("bought_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("currency", sqlmodel.sql.sqltypes.AutoString(length=3), nullable=True),
        sa.Column("saved_price", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("target_price", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("price_tracked", sa.Boolean(), nullable=False),
        sa.Column("current_price", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("first_observed_price", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("in_stock", sa.Boolean(), nullable=True),
        sa.Column("restocked_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("discount_confirmed", sa.Boolean(), nullable=False),
        sa.Column("last_checked_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("next_check_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("failed_check_count", sa.Integer(), nullable=False),
        sa.Column("failed_day_count", sa.Integer(), nullable=False),
        sa.Column("last_failed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("tracking_stopped_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_items_store_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_items")),
        sa.UniqueConstraint("url", "user_id", name=op.f("uq_items_url_user_id")),
    )
    op.create_index(
        op.f("ix_items_store_id_next_check_at"),
        "items",
        ["store_id", "next_check_at"],
        unique=False,
        postgresql_where=sa.text("price_tracked AND status = 'active'"),
    )
    op.create_index(
        op.f("ix_items_user_id_status_created_at_id"),
        "items",
        ["user_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "password_resets",
        sa.Column("token_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_password_resets_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_password_resets")),
    )
    op.create_index(
        op.f("ix_password_resets_user_id"), "password_resets", ["user_id"], unique=False
    )
    op.create_table(
        "previews",
        sa.Column("photo_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("photo_width", sa.Integer(), nullable=True),
        sa.Column("photo_height", sa.Integer(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("url", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "failure",
            sa.Enum(
                "invalid_url",
                "address_not_public",
                "unreachable",
                "timeout",
                "too_many_redirects",
                "too_large",
                "blocked",
                "rate_limited",
                "not_found",
                "server_error",
                "robots_disallowed",
                "unsupported_content",
                name="fetchfailure",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("price", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("prior_price", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("currency", sqlmodel.sql.sqltypes.AutoString(length=3), nullable=True),
        sa.Column("in_stock", sa.Boolean(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_previews_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_previews")),
    )
    op.create_index(op.f("ix_previews_user_id"), "previews", ["user_id"], unique=False)
    op.create_table(
        "store_follows",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("followed", sa.Boolean(), nullable=False),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_store_follows_store_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_store_follows_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "store_id", name=op.f("pk_store_follows")),
    )
    op.create_table(
        "store_leases",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_store_leases_store_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", name=op.f("pk_store_leases")),
    )
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("apple", "google", name="appstore", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("store_identifier", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "environment",
            sa.Enum("production", "sandbox", name="storeenvironment", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("product_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "period",
            sa.Enum("monthly", "yearly", name="billingperiod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "inactive",
                "replaced",
                name="subscriptionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("next_refresh_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint(
            "store", "store_identifier", name=op.f("uq_subscriptions_store_store_identifier")
        ),
    )
    op.create_index(
        op.f("ix_subscriptions_next_refresh_at"), "subscriptions", ["next_refresh_at"], unique=False
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("drop", "discount", "restock", name="alertkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("old_price", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("new_price", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("currency", sqlmodel.sql.sqltypes.AutoString(length=3), nullable=False),
        sa.Column("reached_target_price", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("read_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["item_id"], ["items.id"], name=op.f("fk_alerts_item_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_alerts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
        sa.UniqueConstraint("item_id", "kind", "day", name=op.f("uq_alerts_item_id_kind_day")),
    )
    op.create_index(
        "ix_alerts_unread",
        "alerts",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_alerts_user_id_created_at_id"),
        "alerts",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "collection_items",
        sa.Column("collection_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["collection_id"],
            ["collections.id"],
            name=op.f("fk_collection_items_collection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["item_id"], ["items.id"], name=op.f("fk_collection_items_item_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("collection_id", "item_id", name=op.f("pk_collection_items")),
    )
    op.create_index(
        op.f("ix_collection_items_item_id"), "collection_items", ["item_id"], unique=False
    )
    op.create_table(
        "daily_picks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("pick_date", sa.Date(), nullable=False),
        sa.Column("rank", sa.Integer(), nullable=False),
        sa.Column("deal_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("rank BETWEEN 1 AND 10", name=op.f("ck_daily_picks_rank")),
        sa.ForeignKeyConstraint(
            ["deal_id"], ["deals.id"], name=op.f("fk_daily_picks_deal_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_daily_picks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "pick_date", "rank", name=op.f("pk_daily_picks")),
        sa.UniqueConstraint(
            "user_id", "pick_date", "deal_id", name=op.f("uq_daily_picks_user_id_pick_date_deal_id")
        ),
    )
    op.create_index(op.f("ix_daily_picks_deal_id"), "daily_picks", ["deal_id"], unique=False)
    op.create_table(
        "event_gifts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_event_gifts_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["item_id"], ["items.id"], name=op.f("fk_event_gifts_item_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_event_gifts")),
        sa.UniqueConstraint("event_id", "item_id", name=op.f("uq_event_gifts_event_id_item_id")),
    )
    op.create_index(op.f("ix_event_gifts_item_id"), "event_gifts", ["item_id"], unique=False)
    op.create_table(
        "price_points",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("price", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("currency", sqlmodel.sql.sqltypes.AutoString(length=3), nullable=True),
        sa.Column("in_stock", sa.Boolean(), nullable=True),
        sa.Column("discount_confirmed", sa.Boolean(), nullable=False),
        sa.Column("checked_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"], ["items.id"], name=op.f("fk_price_points_item_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_price_points")),
    )
    op.create_index(
        op.f("ix_price_points_item_id_checked_at"),
        "price_points",
        ["item_id", "checked_at"],
        unique=False,
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "offensive",
                "fraud",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(length=500), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "actioned", "dismissed", name="reportstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("decided_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("moderator_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_reports_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["moderator_id"],
            ["users.id"],
            name=op.f("fk_reports_moderator_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_decided_at_id"), "reports", ["decided_at", "id"], unique=False)
    op.create_index(op.f("ix_reports_event_id"), "reports", ["event_id"], unique=False)
    op.create_index(op.f("ix_reports_moderator_id"), "reports", ["moderator_id"], unique=False)
    op.create_index(
        op.f("ix_reports_status_created_at_id"),
        "reports",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "reservations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_gift_id", sa.Uuid(), nullable=False),
        sa.Column("guest_name", sqlmodel.sql.sqltypes.AutoString(length=40), nullable=True),
        sa.Column("guest_token_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_gift_id"],
            ["event_gifts.id"],
            name=op.f("fk_reservations_event_gift_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reservations")),
        sa.UniqueConstraint("event_gift_id", name=op.f("uq_reservations_event_gift_id")),
    )


def downgrade() -> None:
    op.drop_table("reservations")
    op.drop_index(op.f("ix_reports_status_created_at_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_moderator_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_event_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_decided_at_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_price_points_item_id_checked_at"), table_name="price_points")
    op.drop_table("price_points")
    op.drop_index(op.f("ix_event_gifts_item_id"), table_name="event_gifts")
    op.drop_table("event_gifts")
    op.drop_index(op.f("ix_daily_picks_deal_id"), table_name="daily_picks")
    op.drop_table("daily_picks")
    op.drop_index(op.f("ix_collection_items_item_id"), table_name="collection_items")
    op.drop_table("collection_items")
    op.drop_index(op.f("ix_alerts_user_id_created_at_id"), table_name="alerts")
    op.drop_index(
        "ix_alerts_unread", table_name="alerts", postgresql_where=sa.text("read_at IS NULL")
    )
    op.drop_table("alerts")
    op.drop_index(op.f("ix_subscriptions_user_id"), table_name="subscriptions")
    op.drop_index(op.f("ix_subscriptions_next_refresh_at"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_table("store_leases")
    op.drop_table("store_follows")
    op.drop_index(op.f("ix_previews_user_id"), table_name="previews")
    op.drop_table("previews")
    op.drop_index(op.f("ix_password_resets_user_id"), table_name="password_resets")
    op.drop_table("password_resets")
    op.drop_index(op.f("ix_items_user_id_status_created_at_id"), table_name="items")
    op.drop_index(
        op.f("ix_items_store_id_next_check_at"),
        table_name="items",
        postgresql_where=sa.text("price_tracked AND status = 'active'"),
    )
    op.drop_table("items")
    op.drop_index(op.f("ix_events_user_id_created_at_id"), table_name="events")
    op.drop_table("events")
    op.drop_index(
        "ix_deals_verified", table_name="deals", postgresql_where=sa.text("price < lowest30")
    )
    op.drop_index(
        "ix_deals_incomplete", table_name="deals", postgresql_where=sa.text("needs_details")
    )
    op.drop_index("ix_deals_feed", table_name="deals")
    op.drop_index(op.f("ix_deals_expires_at"), table_name="deals")
    op.drop_table("deals")
    op.drop_index(op.f("ix_collections_user_id"), table_name="collections")
    op.drop_table("collections")
    op.drop_table("catalog_price_histories")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_index(
        op.f("ix_stores_import_due_at"),
        table_name="stores",
        postgresql_where=sa.text("catalog_readable"),
    )
    op.drop_table("stores")
    op.drop_table("rate_limit_windows")
    op.drop_table("daily_counts")
