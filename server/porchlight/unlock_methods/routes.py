from datetime import timedelta

from porchlight.api.blueprints import NO_CONTENT, NoContent, create_blueprint
from porchlight.api.request import get_client_address, get_context, get_current_user_id, get_session
from porchlight.devices.models import Device
from porchlight.errors import ConflictError, ForbiddenError, NotFoundError
from porchlight.permissions import can_delete_method, require_device, require_manager, require_membership
from porchlight.rate_limits.service import RateLimit, count_attempt
from porchlight.schemas import IdPath
from porchlight.unlock_methods import creation, listing, service
from porchlight.unlock_methods.expected_state import load_holders
from porchlight.unlock_methods.models import UnlockMethod
from porchlight.unlock_methods.schemas import (
    CreateMethodBody,
    MethodListQuery,
    MethodListResponse,
    MethodResponse,
)
from porchlight.unlock_methods.synchronization import send_expected_states

# The response reveals whether a password is on the lock, so an admin could search for another person's.
PASSWORD_LIMIT = RateLimit("lock-password", timedelta(days=1), max_per_account=1000, max_per_address=3000)

blueprint = create_blueprint("unlock-methods")


@blueprint.get("/devices/<uuid:id>/methods", responses={200: MethodListResponse})
def list_methods(path: IdPath, query: MethodListQuery) -> MethodListResponse:
    """List a lock's unlock methods, oldest first. A member sees only their own."""
    session = get_session()
    lock, membership = require_device(session, get_current_user_id(), path.id, "lock")
    return listing.list_methods(session, lock, membership, query.status)


@blueprint.post("/devices/<uuid:id>/methods", responses={201: MethodResponse})
def create_method(path: IdPath, body: CreateMethodBody) -> tuple[MethodResponse, int]:
    """Add an unlock method. It is pending until the lock confirms it, and fails after 60 s."""
    session = get_session()
    lock, membership = require_device(session, get_current_user_id(), path.id, "lock", for_update=True)
    require_manager(membership)
    if body.password:
        count_attempt(session, get_context(), PASSWORD_LIMIT, str(membership.user_id), get_client_address())
    try:
        method = creation.create_method(session, get_context().keyring, lock, membership, body)
    except ConflictError:
        session.commit()  # The count is the only change so far, and a rollback would discard it.
        raise
    return listing.serialize_method(session, method, membership), 201


@blueprint.delete("/methods/<uuid:id>", responses={204: None})
def delete_method(path: IdPath) -> NoContent:
    """Delete an unlock method, or cancel its enrollment."""
    session = get_session()
    method = session.get(UnlockMethod, path.id)
    lock = session.get(Device, method.device_id) if method else None
    if method is None or lock is None or lock.removed_at is not None:
        raise NotFoundError("unlock method")
    membership = require_membership(session, get_current_user_id(), lock.home_id, "unlock method")
    holder = load_holders(session, lock.home_id, [method]).get(method.holder_user_id)
    if not can_delete_method(membership, holder):
        raise ForbiddenError("not_allowed", "You can't delete this unlock method")
    service.delete_method(session, method)
    send_expected_states(session, get_context().keyring, [method])
    return NO_CONTENT
