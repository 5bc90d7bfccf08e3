class CatalogError(Exception):
    """The catalog cannot be read to its end, so no part of it may be used."""


class InvalidRowError(Exception):
    """One row is unusable. The message is a constant, so that skipped rows are counted by it."""
