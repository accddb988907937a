from uuid import UUID

from porchlight import permissions
from porchlight.api.blueprints import NO_CONTENT, NoContent, create_blueprint
from porchlight.api.request import get_current_user_id, get_session
from porchlight.members import methods, queries, revocation, service
from porchlight.members.models import Membership
from porchlight.members.schemas import (
    GrantPath,
    MemberMethodListResponse,
    MembershipListResponse,
    MembershipResponse,
    RevokeMembershipBody,
    UpdateMembershipBody,
)
from porchlight.schemas import IdPath

blueprint = create_blueprint("members")


@blueprint.get("/homes/<uuid:id>/members", responses={200: MembershipListResponse})
def list_members(path: IdPath) -> MembershipListResponse:
    """List a home's active memberships: the owner, the admins, then the members."""
    session = get_session()
    actor = permissions.require_membership(session, get_current_user_id(), path.id)
    return MembershipListResponse(items=queries.list_memberships(session, actor))


@blueprint.patch("/memberships/<uuid:id>", responses={200: MembershipResponse})
def update_membership(path: IdPath, body: UpdateMembershipBody) -> MembershipResponse:
    """Change a role, the granted locks or the access window."""
    actor, target = _lock_actor_and_target(path.id)
    permissions.require_membership_editor(actor, target)
    service.update_membership(get_session(), target, body)
    return queries.serialize_membership(get_session(), actor, target)


@blueprint.put("/memberships/<uuid:id>/grants/<uuid:lockId>", responses={200: MembershipResponse})
def add_lock_grant(path: GrantPath) -> MembershipResponse:
    """Grant one lock to a member."""
    return _set_lock_grant(path, is_granted=True)


@blueprint.delete("/memberships/<uuid:id>/grants/<uuid:lockId>", responses={200: MembershipResponse})
def delete_lock_grant(path: GrantPath) -> MembershipResponse:
    """Remove one lock from a member's grants."""
    return _set_lock_grant(path, is_granted=False)


@blueprint.post("/memberships/<uuid:id>/transfer-ownership", responses={200: MembershipResponse})
def transfer_ownership(path: IdPath) -> MembershipResponse:
    """Make this admin the owner. The previous owner becomes an admin."""
    actor, target = _lock_actor_and_target(path.id)
    permissions.require_ownership_transfer(actor, target)
    service.transfer_ownership(get_session(), actor, target)
    return queries.serialize_membership(get_session(), actor, target)


@blueprint.get("/memberships/<uuid:id>/methods", responses={200: MemberMethodListResponse})
def list_member_methods(path: IdPath) -> MemberMethodListResponse:
    """List the pending and active unlock methods that are relevant to revoking this membership."""
    session = get_session()
    actor, target = queries.require_actor_and_target(session, get_current_user_id(), path.id)
    permissions.require_membership_revoker(actor, target)
    return methods.list_member_methods(session, actor, target)


@blueprint.delete("/memberships/<uuid:id>", responses={204: None})
def revoke_membership(path: IdPath, body: RevokeMembershipBody) -> NoContent:
    """Revoke a membership, or leave the home, and delete its unlock methods. The body is optional."""
    actor, target = _lock_actor_and_target(path.id)
    permissions.require_membership_revoker(actor, target)
    methods.delete_created_passwords(get_session(), actor, target, body.delete_method_ids)
    revocation.revoke_membership(get_session(), target)
    return NO_CONTENT


def _lock_actor_and_target(membership_id: UUID) -> tuple[Membership, Membership]:
    user_id = get_current_user_id()
    return queries.require_actor_and_target(get_session(), user_id, membership_id, for_update=True)


def _set_lock_grant(path: GrantPath, *, is_granted: bool) -> MembershipResponse:
    actor, target = _lock_actor_and_target(path.id)
    permissions.require_membership_editor(actor, target)
    service.set_lock_grant(get_session(), target, path.lock_id, is_granted=is_granted)
    return queries.serialize_membership(get_session(), actor, target)
