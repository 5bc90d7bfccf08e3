from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import event

from wishfall.context import AppContext


@contextmanager
def record_statements(context: AppContext) -> Iterator[list[str]]:
    """Yield a list that collects the SQL statements that `context` executes."""
    statements: list[str] = []

    def append_statement(_connection: object, _cursor: object, statement: str, *_: object) -> None:
        statements.append(statement)

    event.listen(context.engine.sync_engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(context.engine.sync_engine, "before_cursor_execute", append_statement)
