"""Creates committed rows with valid defaults."""

import secrets
from datetime import timedelta

from porchlight.auth.models import User
from porchlight.auth.sessions import create_session_token
from porchlight.clock import get_current_time
from porchlight.devices.models import Device
from porchlight.gateways.service import find_home_gateway, register_gateway
from porchlight.homes.models import Home
from porchlight.members.models import Membership
from porchlight.rooms.models import Room
from porchlight.unlock_methods.models import LIVE_STATUSES, UnlockMethod


class Factory:
    def __init__(self, session, app):
        self.session = session
        self.gateway_tokens = {}
        self._app = app

    def save_row(self, row):
        self.session.add(row)
        self.session.commit()
        return row

    def create_user(self, **fields):
        defaults = {"email": f"{secrets.token_hex(4)}@example.com", "display_name": "Maya"}
        return self.save_row(User(**defaults | fields))

    def create_token(self, user):
        token = create_session_token(self.session, user.id)
        self.session.commit()
        return token

    def create_client(self, user):
        """Return an HTTP client that is signed in as `user`."""
        client = self._app.test_client()
        client.token = self.create_token(user)
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {client.token}"
        return client

    def create_home(self, owner=None, **fields):
        """Create a home with its owner's membership and a registered gateway."""
        home = self.save_row(Home(**{"name": "Flat", "time_zone": "Europe/Berlin"} | fields))
        self.create_membership(home, owner or self.create_user(), role="owner")
        self.gateway_tokens[home.id] = register_gateway(self.session, home.id)
        self.session.commit()
        return home

    def create_membership(self, home, user, role="member", **fields):
        return self.save_row(Membership(home_id=home.id, user_id=user.id, role=role, **fields))

    def create_member(self, home, role="member", **membership_fields):
        """Create a user with a membership of `home`, and return the user."""
        user = self.create_user()
        self.create_membership(home, user, role, **membership_fields)
        return user

    def create_room(self, home, name="Hallway", sort_order=0):
        return self.save_row(Room(home_id=home.id, name=name, sort_order=sort_order))

    def create_lock(self, home, **fields):
        return self._create_device(home, {"type": "lock", "name": "Front door", "bolt": "locked"} | fields)

    def create_switch(self, home, **fields):
        return self._create_device(home, {"type": "switch", "name": "Desk lamp", "power": False} | fields)

    def create_method(self, lock, holder=None, **fields):
        defaults = {"kind": "password", "label": "Door code", "slot": 1, "status": "active"}
        status = fields.get("status", "active")
        defaults |= {"is_confirmed": status in ("active", "deleted"), "is_on_lock": status in LIVE_STATUSES}
        holder_user_id = holder.id if holder else None
        return self.save_row(
            UnlockMethod(device_id=lock.id, holder_user_id=holder_user_id, **defaults | fields)
        )

    def _create_device(self, home, fields):
        defaults = {
            "home_id": home.id,
            "gateway_id": find_home_gateway(self.session, home.id).id,
            "hardware_id": secrets.token_hex(6),
            "online": True,
            "created_at": get_current_time() - timedelta(days=30),
        }
        return self.save_row(Device(**defaults | fields))
