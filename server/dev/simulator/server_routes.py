"""The control API's routes for readiness, fake mail, fake push notifications and demo accounts."""

from flask import Blueprint, abort, request
from pydantic import Field
from sqlalchemy import select

from dev.context import find_simulator_gateway
from dev.fake_mail import FakeMailSender
from dev.fake_push import FakePushSender
from dev.seed.seeder import DemoSeeder
from dev.settings import DevSettings
from dev.simulator.device_routes import JsonObject
from porchlight.auth.models import User
from porchlight.auth.schemas import RequestCodeBody, SessionResponse, UserResponse
from porchlight.auth.sessions import create_session_token
from porchlight.clock import get_current_time
from porchlight.database import SessionFactory
from porchlight.errors import UnavailableError
from porchlight.schemas import RequestBody


class CreateDemoHomeBody(RequestBody):
    extra_switch_count: int = Field(default=0, ge=0, le=1000)


def create_server_blueprint(
    settings: DevSettings, session_factory: SessionFactory, seeder: DemoSeeder
) -> Blueprint:
    blueprint = Blueprint("server", __name__)
    started_at = get_current_time()

    @blueprint.get("/health")
    def get_health() -> JsonObject:
        with session_factory() as session:
            gateway = find_simulator_gateway(session)
        if gateway and gateway.connection_id and gateway.last_seen_at and gateway.last_seen_at > started_at:
            return {"status": "ok"}
        raise UnavailableError("gateway_disconnected", "The simulator's gateway is not connected")

    @blueprint.get("/mail")
    def list_mail() -> JsonObject:
        return {"items": FakeMailSender(settings.dev_state_directory).list_messages(request.args.get("to"))}

    @blueprint.get("/push-notifications")
    def list_push_notifications() -> JsonObject:
        return {"items": FakePushSender(settings.dev_state_directory).list_notifications()}

    @blueprint.post("/sessions")
    def create_session() -> tuple[JsonObject, int]:
        """Sign in to an existing account without a code."""
        email = RequestCodeBody.model_validate(request.json).email
        with session_factory.begin() as session:
            user = session.scalar(select(User).filter_by(email=email)) or abort(404)
            token = create_session_token(session, user.id)
        return SessionResponse(token=token, user=UserResponse.model_validate(user)).model_dump(
            mode="json"
        ), 201

    @blueprint.post("/demo-homes")
    def create_demo_home() -> tuple[JsonObject, int]:
        """Create an independent copy of the demo home, with its own accounts and devices."""
        body = CreateDemoHomeBody.model_validate(request.get_json(silent=True))
        demo = seeder.seed_home_copy(body.extra_switch_count)
        return {
            "homeId": demo.home.id,
            "users": {name: {"id": user.id, "email": user.email} for name, user in demo.users.items()},
            "devices": {
                name: {"id": device.id, "hardwareId": device.hardware_id}
                for name, device in demo.devices.items()
            },
        }, 201

    return blueprint
