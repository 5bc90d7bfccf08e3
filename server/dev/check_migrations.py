"""Fails when the migrations differ from the models or cannot be reverted."""

from dev.databases import open_temporary_database, run_alembic

if __name__ == "__main__":
    with open_temporary_database("wishfall_migrations") as database_url:
        run_alembic(database_url, "check")
        run_alembic(database_url, "downgrade", "base")
