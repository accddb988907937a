"""The e-mails that tell owners and admins about a restore."""

from datetime import datetime
from typing import NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from porchlight.auth.models import User
from porchlight.homes.models import Home
from porchlight.members.models import IS_ACTIVE_MEMBERSHIP, Membership
from porchlight.members.queries import list_memberships
from porchlight.members.schemas import MembershipResponse

SUBJECT = "Check who has access to {home_name}"

INTRODUCTION = """Porchlight had to be restored from a backup. Changes made to {home_name} after {time} \
({time_zone}) may be lost, and everyone has been signed out.
"""

OWNER_BODY = """{introduction}
People you removed since then may be listed again, so only you can unlock from the app for now. Everyone \
else is shown as a member whose access has ended. They can still read the unlock log and use the lights. \
Their fingerprints, passwords and cards work as they did before, until you change or remove that person. \
Any that were being added or changed when the backup was made stop working.

Please sign in and do the following:

1. Open Members, and remove anyone who should no longer be there.
2. Open each person who stays. Make them an admin again, or check their locks and choose a time under When.
3. Check each lock's fingerprints, passwords and cards. Newer ones are now called "Added at the lock" and \
belong to nobody, so delete them and add them again.
4. Invite anyone who is missing. Old invite codes no longer work.
5. If a device is missing, factory reset it and add it again. A missing lock's log is lost.
6. Check your timers and rooms. They are as they were in the backup.
7. If you had made someone else the owner, do so again.

The backup has these people. It may be out of date.

{people}

Unlocks from the last 30 days return to the log once your hub reconnects, some without a name. The log \
marks the time in which events may be missing.
"""

ADMIN_BODY = """{introduction}
Fingerprints, passwords and cards work as they did before, unless they were being added or changed when the \
backup was made. Until the owner confirms your access, you are not an admin and can't unlock from the app.

In the backup, the owner is {owner_name}, who can unlock every door. If the home has a different owner now, \
unplug your Porchlight hub and tell the person who runs your Porchlight server.
"""


class Notice(NamedTuple):
    to: str
    subject: str
    body: str


def build_notices(session: Session, dumped_at: datetime) -> list[Notice]:
    """Call this before the suspension, which overwrites the roles and access windows that it reads."""
    owners = session.scalars(select(Membership).where(Membership.role == "owner", IS_ACTIVE_MEMBERSHIP)).all()
    return [notice for owner in owners for notice in _build_home_notices(session, owner, dumped_at)]


def _build_home_notices(session: Session, owner: Membership, dumped_at: datetime) -> list[Notice]:
    home = session.get_one(Home, owner.home_id)
    memberships = list_memberships(session, owner)
    introduction = INTRODUCTION.format(
        home_name=home.name, time=_format_time(dumped_at, home), time_zone=home.time_zone
    )
    people = "\n".join(f"- {item.display_name}: {_describe_access(item, home)}" for item in memberships)
    owner_name = session.get_one(User, owner.user_id).display_name
    bodies_by_role = {
        "owner": OWNER_BODY.format(introduction=introduction, people=people),
        "admin": ADMIN_BODY.format(introduction=introduction, owner_name=owner_name),
    }
    return [
        Notice(email, SUBJECT.format(home_name=home.name), bodies_by_role[membership.role])
        for membership in memberships
        if membership.role in bodies_by_role and (email := session.get_one(User, membership.user_id).email)
    ]


def _describe_access(membership: MembershipResponse, home: Home) -> str:
    edges = {"from": membership.access_start, "until": membership.access_end}
    limits = [f"{word} {_format_time(time, home)}" for word, time in edges.items() if time]
    return " ".join([membership.role, *limits])


def _format_time(time: datetime, home: Home) -> str:
    local_time = time.astimezone(ZoneInfo(home.time_zone))
    return f"{local_time.day} {local_time:%B %Y, %H:%M}"
