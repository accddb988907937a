"""The demo home's owner, admin, member and former member, and a pending invite."""

from datetime import timedelta

from dev.seed.demo_home import DemoHome
from porchlight.auth.models import User
from porchlight.clock import get_current_time
from porchlight.invites.service import create_invite
from porchlight.members.models import Membership, Role

FORMER_MEMBER_AGE = timedelta(days=21)


def seed_members(demo: DemoHome, email_suffix: str) -> None:
    def add_member(name: str, role: Role) -> Membership:
        created_at = demo.home.created_at
        user = User(
            email=f"{name.lower()}{email_suffix}@example.com", display_name=name, created_at=created_at
        )
        demo.session.add(user)
        demo.session.flush()
        demo.users[name] = user
        membership = Membership(home_id=demo.home.id, user_id=user.id, role=role, created_at=created_at)
        demo.session.add(membership)
        return membership

    owner = add_member("Alex", "owner")
    add_member("Sam", "admin")
    add_member("Maya", "member").granted_lock_ids = [demo.devices["Front door"].id]
    former_membership = add_member("Jo", "member")
    former_membership.status = "revoked"
    former_membership.revoked_at = get_current_time() - FORMER_MEMBER_AGE
    create_invite(demo.session, demo.keyring, owner, "member")
