"""The dependencies that an entry point hands to each server process."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import cached_property
from uuid import UUID

from sqlalchemy.orm import Session

from porchlight.config import Settings
from porchlight.crypto import Keyring
from porchlight.gateways.models import Gateway
from porchlight.mail import MailSender
from porchlight.notifications.push import PushSender

# Returns the gateway through which a home, given by its id, binds new devices.
GatewayLookup = Callable[[Session, UUID], Gateway | None]


@dataclass(frozen=True)
class ServerContext:
    settings: Settings
    mail_sender: MailSender
    push_sender: PushSender
    find_gateway: GatewayLookup

    @cached_property
    def keyring(self) -> Keyring:
        return Keyring(self.settings.secret_key.get_secret_value())
