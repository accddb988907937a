"""A home with one caller of each kind, and one resource of each kind for a request to name."""

import secrets

from dev.simulator.device import SimulatedDevice
from porchlight.auth.sessions import create_session_token
from porchlight.auth.sign_in import send_sign_in_code
from porchlight.bindings.models import Binding
from porchlight.clock import get_current_time
from porchlight.gateways.connections import open_connection
from porchlight.invites.service import create_invite, serialize_invite
from porchlight.notifications.models import Alert
from porchlight.timers.schemas import CreateTimerBody
from porchlight.timers.service import create_timer
from tests.support.mail import extract_sign_in_code

CALLERS = ("owner", "admin", "member", "revoked_member", "other_owner", "nobody")


class Scenario:
    """`variables` has the value of each `$name` in the route table."""

    def __init__(self, factory, context):
        self._factory = factory
        self._context = context
        owner, other_owner = factory.create_user(), factory.create_user()
        factory.create_home(other_owner)
        home = factory.create_home(owner)
        open_connection(factory.session, factory.gateway_tokens[home.id])
        lock = factory.create_lock(home)
        member = factory.create_user()
        membership = factory.create_membership(home, member, granted_lock_ids=[lock.id])
        users = {
            "owner": owner,
            "admin": factory.create_member(home, "admin"),
            "member": member,
            # Only the status separates this membership from an admin's.
            "revoked_member": factory.create_member(
                home, "admin", granted_lock_ids=[lock.id], status="revoked", revoked_at=get_current_time()
            ),
            "other_owner": other_owner,
        }
        self.headers = {"nobody": {}} | {
            caller: {"Authorization": f"Bearer {create_session_token(factory.session, user.id)}"}
            for caller, user in users.items()
        }
        self.variables = {
            "home_id": home.id,
            "lock_id": lock.id,
            "member_user_id": member.id,
            "room_id": factory.create_room(home).id,
            "method_id": factory.create_method(lock).id,
            "binding_id": self._create_binding(home).id,
            "member_alert_id": self._create_alert(membership, lock).id,
            "setup_code": SimulatedDevice(type="lock").setup_code,
            **self._create_target_memberships(home),
            **self._create_switch_and_timer(home),
            **self._create_sign_in_code(),
        }

    def _create_binding(self, home):
        binding = Binding(home_id=home.id, device_type="lock", setup_code_hash="", status="succeeded")
        return self._factory.save_row(binding)

    def _create_alert(self, membership, lock):
        ids = {"membership_id": membership.id, "user_id": membership.user_id, "device_id": lock.id}
        return self._factory.save_row(Alert(**ids, kind="unlocked", title="", body="", is_push_pending=False))

    def _create_target_memberships(self, home):
        """Create a member and an admin who are not callers, and an invite from that admin."""
        factory, keyring = self._factory, self._context.keyring
        member = factory.create_membership(home, factory.create_user())
        admin = factory.create_membership(home, factory.create_user(), "admin")
        invite = create_invite(factory.session, keyring, admin, "member")
        return {
            "membership_id": member.id,
            "admin_membership_id": admin.id,
            "invite_id": invite.id,
            "invite_code": serialize_invite(keyring, admin, invite).code,
        }

    def _create_switch_and_timer(self, home):
        switch = self._factory.create_switch(home)
        body = CreateTimerBody(action="on", time_of_day="07:00", repeat="daily")
        return {"switch_id": switch.id, "timer_id": create_timer(self._factory.session, switch, body).id}

    def _create_sign_in_code(self):
        email = f"{secrets.token_hex(4)}@example.com"
        send_sign_in_code(self._factory.session, self._context, email, client_address=email)
        self._factory.session.commit()
        (message,) = self._context.mail_sender.list_messages(email)
        return {"email": email, "sign_in_code": extract_sign_in_code(message["body"])}
