"""The Flask application factory."""

from importlib.metadata import version

from flask import Response
from flask_openapi3.models.info import Info
from werkzeug.middleware.proxy_fix import ProxyFix

from porchlight.api import health
from porchlight.api.application import Application
from porchlight.api.error_handlers import handle_validation_error, register_error_handlers
from porchlight.api.request import database, record_request_time
from porchlight.auth import routes as auth_routes
from porchlight.bindings import routes as binding_routes
from porchlight.commands import routes as command_routes
from porchlight.commands.waiters import WaiterRegistry
from porchlight.context import ServerContext
from porchlight.database import ENGINE_OPTIONS, create_engine_url
from porchlight.devices import routes as device_routes
from porchlight.guides import routes as guide_routes
from porchlight.homes import routes as home_routes
from porchlight.invites import routes as invite_routes
from porchlight.members import routes as member_routes
from porchlight.notifications import routes as notification_routes
from porchlight.receivers import connect_receivers
from porchlight.rooms import routes as room_routes
from porchlight.schemas import ErrorResponse
from porchlight.timers import routes as timer_routes
from porchlight.unlock_events import routes as unlock_event_routes
from porchlight.unlock_methods import routes as unlock_method_routes

BLUEPRINTS = [
    health.blueprint,
    auth_routes.sign_in_blueprint,
    auth_routes.account_blueprint,
    home_routes.blueprint,
    room_routes.blueprint,
    device_routes.blueprint,
    command_routes.blueprint,
    unlock_event_routes.blueprint,
    binding_routes.blueprint,
    guide_routes.blueprint,
    member_routes.blueprint,
    invite_routes.blueprint,
    unlock_method_routes.blueprint,
    timer_routes.blueprint,
    notification_routes.blueprint,
]


def create_unconfigured_app() -> Application:
    """Create an application that has routes but no database, which suffices for the OpenAPI document."""
    app = Application(
        __name__,
        info=Info(title="Porchlight API", version=version("porchlight-server")),
        security_schemes={"bearer": {"type": "http", "scheme": "bearer"}},
        validation_error_model=ErrorResponse,
        validation_error_callback=handle_validation_error,
        doc_ui=False,
        static_folder=None,
    )
    app.before_request(record_request_time)
    register_error_handlers(app)
    app.after_request(_disable_caching)
    for blueprint in BLUEPRINTS:
        app.register_api(blueprint)
    return app


def create_app(context: ServerContext) -> Application:
    settings = context.settings
    connect_receivers()
    app = create_unconfigured_app()
    app.config["SQLALCHEMY_DATABASE_URI"] = create_engine_url(settings.database_url)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = ENGINE_OPTIONS
    database.init_app(app)
    app.extensions["server_context"] = context
    app.extensions["waiter_registry"] = WaiterRegistry(settings.database_url)
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0)  # type: ignore[method-assign]
    return app


def _disable_caching(response: Response) -> Response:
    """Keep responses out of the phone's HTTP cache, which signing out does not clear."""
    response.headers["Cache-Control"] = "no-store"
    return response
