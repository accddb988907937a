"""Changes to a user's own account."""

from sqlalchemy.orm import Session

from porchlight.auth.models import User
from porchlight.homes.service import list_homes
from porchlight.phone_messages import publish_home_change


def rename_user(session: Session, user: User, display_name: str) -> None:
    user.display_name = display_name
    user.needs_name = False
    for home in list_homes(session, user.id):
        publish_home_change(session, home.id, "members", "methods")
