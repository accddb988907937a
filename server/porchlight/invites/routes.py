from porchlight.api.blueprints import NO_CONTENT, NoContent, create_blueprint
from porchlight.api.request import get_client_address, get_context, get_current_user_id, get_session
from porchlight.invites import redemption, service
from porchlight.invites.schemas import CreateInviteBody, InviteCodePath, InviteListResponse, InviteResponse
from porchlight.members.locking import require_membership_for_update
from porchlight.members.queries import serialize_membership
from porchlight.members.schemas import MembershipResponse
from porchlight.permissions import require_manager, require_membership
from porchlight.schemas import IdPath

blueprint = create_blueprint("invites")


@blueprint.post("/invites", responses={201: InviteResponse})
def create_invite(body: CreateInviteBody) -> tuple[InviteResponse, int]:
    """Create a code that works once, for 48 hours."""
    session, keyring = get_session(), get_context().keyring
    actor = require_membership_for_update(session, get_current_user_id(), body.home_id)
    require_manager(actor)
    invite = service.create_invite(session, keyring, actor, body.role)
    return service.serialize_invite(keyring, actor, invite), 201


@blueprint.get("/homes/<uuid:id>/invites", responses={200: InviteListResponse})
def list_invites(path: IdPath) -> InviteListResponse:
    """List the invites that can still be redeemed, newest first."""
    session, keyring = get_session(), get_context().keyring
    actor = require_membership(session, get_current_user_id(), path.id)
    require_manager(actor)
    invites = service.list_pending_invites(session, path.id)
    return InviteListResponse(items=[service.serialize_invite(keyring, actor, invite) for invite in invites])


@blueprint.delete("/invites/<uuid:id>", responses={204: None})
def cancel_invite(path: IdPath) -> NoContent:
    """Cancel an unused invite."""
    session = get_session()
    invite, actor = service.require_invite_for_update(session, get_current_user_id(), path.id)
    require_manager(actor)
    service.cancel_invite(session, invite)
    return NO_CONTENT


@blueprint.post("/invites/<code>/redeem", responses={200: MembershipResponse})
def redeem_invite(path: InviteCodePath) -> MembershipResponse:
    """Join a home. The code may be in any letter case, with spaces or hyphens."""
    session, user_id = get_session(), get_current_user_id()
    membership = redemption.redeem_invite(session, get_context(), user_id, path.code, get_client_address())
    return serialize_membership(session, membership, membership)
