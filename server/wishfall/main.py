"""The production API entry point: `uvicorn wishfall.main:app`."""

from wishfall.application import create_app
from wishfall.config import load_settings
from wishfall.context import create_production_dependencies
from wishfall.logs import configure_logging

configure_logging()
settings = load_settings()
app = create_app(settings, create_production_dependencies(settings))
