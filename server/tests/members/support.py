from dataclasses import dataclass

from flask.testing import FlaskClient

from porchlight.auth.models import User
from porchlight.members.models import Membership


@dataclass
class SignedInMember:
    user: User
    membership: Membership
    client: FlaskClient

    @property
    def path(self):
        return f"/memberships/{self.membership.id}"


def redeem_code(client, code, **options):
    return client.post(f"/invites/{code}/redeem", **options)


def get_error(response):
    return response.status_code, response.json["code"]
