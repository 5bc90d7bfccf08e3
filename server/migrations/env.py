import logging

from alembic import context
from sqlalchemy import create_engine

from wishfall.config import DatabaseSettings
from wishfall.database import build_engine_url
from wishfall.metadata import load_metadata

logging.basicConfig(format="%(message)s")
logging.getLogger("alembic.runtime.migration").setLevel(logging.INFO)

engine = create_engine(build_engine_url(DatabaseSettings().database_url))
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=load_metadata())
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
