"""The table metadata of all features, for migrations and for tools that walk the schema."""

from importlib import import_module
from pathlib import Path

from sqlalchemy import MetaData

from wishfall.tables import Table


def load_metadata() -> MetaData:
    for models_path in sorted(Path(__file__).parent.glob("*/models.py")):
        import_module(f"wishfall.{models_path.parent.name}.models")
    return Table.metadata
