"""Production entry point: `uvicorn ojeada.main:app`."""

from ojeada.application import create_app
from ojeada.context import create_production_services
from ojeada.logs import configure_logging
from ojeada.settings import Settings, load_settings

configure_logging()
settings = load_settings(Settings)
app = create_app(settings, create_production_services(settings))
