from datetime import timedelta
from uuid import UUID

from porchlight.api.blueprints import create_blueprint
from porchlight.api.request import get_client_address, get_context, get_current_user_id, get_session
from porchlight.bindings import service
from porchlight.bindings.schemas import (
    BindingResponse,
    CreateBindingBody,
    GatewayStatusResponse,
    SetupCodeResponse,
    ValidateSetupCodeBody,
)
from porchlight.homes.locking import require_locked_home
from porchlight.permissions import require_manager, require_membership, require_visible_home
from porchlight.rate_limits.service import RateLimit, count_attempt
from porchlight.schemas import IdPath

# Both routes that take a setup code reveal whether it is bound, so they share one limit.
SETUP_CODE_LIMIT = RateLimit("setup-code", timedelta(minutes=10), max_per_account=40, max_per_address=120)

blueprint = create_blueprint("bindings")


@blueprint.get("/homes/<uuid:id>/gateway", responses={200: GatewayStatusResponse})
def get_gateway_status(path: IdPath) -> GatewayStatusResponse:
    """Tell whether the home has a connected gateway, which a binding needs."""
    session = get_session()
    require_visible_home(session, get_current_user_id(), path.id)
    gateway = get_context().find_gateway(session, path.id)
    return GatewayStatusResponse(status=service.get_gateway_status(gateway))


@blueprint.post("/homes/<uuid:id>/setup-codes/validate", responses={200: SetupCodeResponse})
def validate_setup_code(path: IdPath, body: ValidateSetupCodeBody) -> SetupCodeResponse:
    """Check a Matter QR text or manual code: 422 if it is invalid, 409 if its device is bound."""
    _authorize_code_attempt(path.id)
    code = service.require_unbound_code(get_session(), get_context().keyring, path.id, body.setup_code)
    return SetupCodeResponse.model_validate(code)


@blueprint.post("/homes/<uuid:id>/bindings", responses={202: BindingResponse})
def create_binding(path: IdPath, body: CreateBindingBody) -> tuple[BindingResponse, int]:
    """Start adding a device. Poll the binding for its outcome, which takes at most 2 minutes."""
    session = get_session()
    _authorize_code_attempt(path.id)
    _, membership = require_locked_home(session, get_current_user_id(), path.id)
    require_manager(membership)
    return service.serialize_binding(service.start_binding(session, get_context(), membership, body)), 202


@blueprint.get("/bindings/<uuid:id>", responses={200: BindingResponse})
def get_binding(path: IdPath) -> BindingResponse:
    """Return a binding with its running stage, or the stage at which it ended."""
    return service.serialize_binding(service.require_binding(get_session(), get_current_user_id(), path.id))


def _authorize_code_attempt(home_id: UUID) -> None:
    session = get_session()
    membership = require_membership(session, get_current_user_id(), home_id)
    require_manager(membership)
    count_attempt(session, get_context(), SETUP_CODE_LIMIT, str(membership.user_id), get_client_address())
    # A refusal rolls back, which must not uncount the attempt.
    session.commit()
